import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { darkPalette, darkTones, lightPalette, lightTones } from './palettes';
import type { Palette, Tone, ToneColors } from './palettes';

export type AppearancePreference = 'system' | 'light' | 'dark';

export interface AppTheme {
  colorScheme: 'light' | 'dark';
  palette: Palette;
  tones: Record<Tone, ToneColors>;
}

const lightTheme: AppTheme = { colorScheme: 'light', palette: lightPalette, tones: lightTones };
const darkTheme: AppTheme = { colorScheme: 'dark', palette: darkPalette, tones: darkTones };

const AppThemeContext = createContext(lightTheme);

interface AppThemeProviderProps {
  appearance: AppearancePreference;
  children: ReactNode;
}

export function AppThemeProvider({ appearance, children }: AppThemeProviderProps): ReactElement {
  const systemColorScheme = useColorScheme();
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;

  return (
    <AppThemeContext value={colorScheme === 'dark' ? darkTheme : lightTheme}>
      {children}
    </AppThemeContext>
  );
}

export function useAppTheme(): AppTheme {
  return useContext(AppThemeContext);
}
