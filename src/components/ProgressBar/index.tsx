import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { durationsMs, radii, useAppTheme } from '../../theme';

interface ProgressBarProps {
  value: number;
  max?: number;
  /** Read by screen readers. */
  label: string;
  isOnHighlight?: boolean;
}

export default function ProgressBar({
  value,
  max = 1,
  label,
  isOnHighlight = false,
}: ProgressBarProps): ReactElement {
  const { palette } = useAppTheme();
  const percent = max > 0 ? Math.round(100 * Math.min(1, Math.max(0, value / max))) : 0;
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%`, { duration: durationsMs.medium }),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[
        styles.track,
        { backgroundColor: isOnHighlight ? palette.highlightTrack : palette.surfaceVariant },
      ]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: palette.accent }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.full, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.full },
});
