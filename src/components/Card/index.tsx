import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, spacing, useAppTheme } from '../../theme';

interface CardProps {
  /** The navy card for what is happening now. Its text uses the `onHighlight` colors. */
  isHighlighted?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export default function Card({ isHighlighted = false, style, children }: CardProps): ReactElement {
  const { palette } = useAppTheme();
  const variantStyle = isHighlighted
    ? [styles.highlighted, { backgroundColor: palette.highlight }]
    : [
        styles.outlined,
        {
          backgroundColor: palette.surface,
          borderColor: palette.border,
          boxShadow: `0 2px 6px ${palette.shadow}`,
        },
      ];

  return <View style={[styles.card, variantStyle, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, gap: spacing.md },
  outlined: { borderWidth: 1, borderRadius: radii.card },
  highlighted: { borderRadius: radii.sheet },
});
