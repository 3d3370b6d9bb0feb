import { create } from 'zustand';
import type { AppearancePreference } from '../theme';

interface PreferencesState {
  appearance: AppearancePreference;
  selectedCenterId: string | null;
}

export const usePreferencesStore = create<PreferencesState>(() => ({
  appearance: 'system',
  selectedCenterId: null,
}));

export function selectCenter(selectedCenterId: string): void {
  usePreferencesStore.setState({ selectedCenterId });
}

export function setAppearance(appearance: AppearancePreference): void {
  usePreferencesStore.setState({ appearance });
}
