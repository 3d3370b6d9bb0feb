import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { durationsMs, radii, useAppTheme } from '../../theme';
import ListRow from '../ListRow';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
}

export default function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { palette } = useAppTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: durationsMs.short }) },
    ],
  }));

  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View
          style={[
            styles.track,
            { backgroundColor: value ? palette.selected : palette.inputBorder },
            rowProps.isDisabled && styles.disabled,
          ]}
        >
          <Animated.View
            style={[
              styles.thumb,
              { backgroundColor: value ? palette.onSelected : palette.onHighlight },
              thumbStyle,
            ]}
          />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 30 + THUMB_TRAVEL, padding: 3, borderRadius: radii.full },
  disabled: { opacity: 0.4 },
  thumb: { width: 24, height: 24, borderRadius: radii.full },
});
