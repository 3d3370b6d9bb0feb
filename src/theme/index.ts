export * from './AppThemeProvider';
export * from './tokens';
export type { ColorName, Palette, Tone, ToneColors } from './palettes';
