import { Appearance } from 'react-native';
import type { AppearancePreference } from '../../../theme';

export function applyAppearance(appearance: AppearancePreference): void {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
}
