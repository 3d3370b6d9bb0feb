import { useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { spacing, useAppTheme } from '../../theme';

const GRADIENT_HEIGHT = 340;

interface ScreenBackgroundProps {
  children?: ReactNode;
}

/** Draws the gradient and keeps its children clear of the status bar and side insets. */
export default function ScreenBackground({ children }: ScreenBackgroundProps): ReactElement {
  const { palette } = useAppTheme();
  const insets = useSafeAreaInsets();
  const gradientId = useId();
  const padding = {
    paddingTop: Math.max(insets.top, spacing.md),
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.fill, { backgroundColor: palette.background }]}>
      <Svg aria-hidden width="100%" height={GRADIENT_HEIGHT} style={styles.gradient}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={palette.gradientStart} />
            <Stop offset={150 / GRADIENT_HEIGHT} stopColor={palette.gradientMiddle} />
            <Stop offset={1} stopColor={palette.background} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <View style={[styles.fill, padding]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  gradient: { position: 'absolute' },
});
