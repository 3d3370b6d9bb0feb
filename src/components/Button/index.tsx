import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radii, sizes, spacing, useAppTheme, type AppTheme } from '../../theme';
import AppText from '../AppText';
import Touchable from '../Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'contrast' | 'danger' | 'text';

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors(
  { palette, tones }: AppTheme,
  variant: ButtonVariant | 'disabled',
): { fill: string; text: string; border?: string } {
  return {
    primary: { fill: palette.accent, text: palette.onAccent },
    secondary: { fill: palette.surface, text: palette.text, border: palette.border },
    contrast: {
      fill: palette.highlight,
      text: palette.onHighlight,
      border: palette.highlightTrack,
    },
    danger: tones.danger,
    text: { fill: 'transparent', text: palette.text },
    disabled: { fill: palette.surfaceVariant, text: palette.textSecondary },
  }[variant];
}

export default function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const colors = getButtonColors(useAppTheme(), isDisabled ? 'disabled' : variant);

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors.fill, borderColor: colors.border ?? colors.fill },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors.text} />}
      {Icon && !isLoading && <Icon size={isCompact ? 18 : 20} color={colors.text} />}
      <AppText
        variant={isCompact ? 'label' : 'bodyStrong'}
        isCentered
        style={[styles.label, { color: colors.text }]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  compact: { minHeight: sizes.touchTarget },
  label: { flexShrink: 1 },
});
