import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, useAppTheme } from '../../theme';
import AppText from '../AppText';
import Touchable from '../Touchable';

export interface SegmentOption<Value extends string> {
  value: Value;
  label: string;
  count?: number;
}

export interface SegmentedControlProps<Value extends string> {
  options: SegmentOption<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function formatSegmentLabel({ label, count }: SegmentOption<string>): string {
  return count === undefined ? label : `${label} ${count}`;
}

export default function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { palette } = useAppTheme();

  return (
    <View role="tablist" style={[styles.track, { backgroundColor: palette.surfaceVariant }]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View
              style={[
                styles.segment,
                { backgroundColor: isSelected ? palette.selected : palette.surfaceVariant },
              ]}
            >
              <AppText
                variant="label"
                color={isSelected ? 'onSelected' : 'textSecondary'}
                isCentered
                maxFontSizeMultiplier={1.5}
              >
                {formatSegmentLabel(option)}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.control },
  touchTarget: { flex: 1, minHeight: sizes.touchTarget, padding: 3 },
  segment: { flexGrow: 1, justifyContent: 'center', padding: spacing.xs, borderRadius: radii.chip },
});
