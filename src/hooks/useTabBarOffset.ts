import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme';

/** Returns the distance between the floating tab bar and the bottom edge of the screen. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom + spacing.xs, spacing.lg);
}
