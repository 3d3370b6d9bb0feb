import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { radii, sizes, useAppTheme, type ColorName } from '../../theme';
import Touchable from '../Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  color?: ColorName;
  isFilled?: boolean;
  isLoading?: boolean;
}

export default function IconButton({
  icon: Icon,
  label,
  onPress,
  color = 'text',
  isFilled = false,
  isLoading = false,
}: IconButtonProps): ReactElement {
  const { palette } = useAppTheme();
  const filledStyle = [
    styles.filled,
    { backgroundColor: palette.surface, borderColor: palette.border },
  ];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      style={[styles.button, isFilled && filledStyle]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={palette[color]} />
      ) : (
        <Icon size={22} color={palette[color]} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  filled: { borderWidth: 1 },
});
