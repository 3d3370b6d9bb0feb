import type { AppearancePreference } from '../../../src/theme';

export function applyAppearance(appearance: AppearancePreference): void {
  document.documentElement.style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
}
