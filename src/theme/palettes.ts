export type Tone = 'warning' | 'info' | 'success' | 'review' | 'danger' | 'neutral';

export interface ToneColors {
  text: string;
  fill: string;
}

export const lightPalette = {
  background: '#FBFAF5',
  gradientStart: '#FFF176',
  gradientMiddle: '#FFF9C4',
  surface: '#FFFFFF',
  surfaceVariant: '#F1F0EA',
  border: '#E6E4DA',
  inputBorder: '#8F8D83',
  text: '#14141F',
  textSecondary: '#5C5C68',
  selected: '#1A1A2E',
  onSelected: '#FFFFFF',
  accent: '#FFD700',
  onAccent: '#14141F',
  highlight: '#1A1A2E',
  onHighlight: '#FFFFFF',
  onHighlightSecondary: '#C3C3D4',
  highlightTrack: '#3D3D52',
  accentSubtle: '#FFF6BD',
  onAccentSubtle: '#14141F',
  scrim: '#00000099',
  shadow: '#14141F0F',
  floatingShadow: '#14141F29',
};

export type Palette = typeof lightPalette;
export type ColorName = keyof Palette;

export const darkPalette: Palette = {
  background: '#121212',
  gradientStart: '#121212',
  gradientMiddle: '#121212',
  surface: '#1E1E1E',
  surfaceVariant: '#2A2A2A',
  border: '#333333',
  inputBorder: '#77777F',
  text: '#FFFFFF',
  textSecondary: '#B0B0B0',
  selected: '#FFD700',
  onSelected: '#14141F',
  accent: '#FFD700',
  onAccent: '#14141F',
  highlight: '#23233B',
  onHighlight: '#FFFFFF',
  onHighlightSecondary: '#C3C3D4',
  highlightTrack: '#45455E',
  accentSubtle: '#3A330B',
  onAccentSubtle: '#FFD700',
  scrim: '#000000B3',
  shadow: '#00000000',
  floatingShadow: '#00000080',
};

export const lightTones: Record<Tone, ToneColors> = {
  warning: { text: '#7A4F00', fill: '#FFF1CC' },
  info: { text: '#0B5CAD', fill: '#E3F0FF' },
  success: { text: '#17692F', fill: '#E1F6E6' },
  review: { text: '#5236B8', fill: '#EEE9FF' },
  danger: { text: '#B3261E', fill: '#FDE7E5' },
  neutral: { text: '#3D3D4A', fill: '#ECECEF' },
};

export const darkTones: Record<Tone, ToneColors> = {
  warning: { text: '#FFD27A', fill: '#3A2E0B' },
  info: { text: '#9CCBFF', fill: '#12304D' },
  success: { text: '#8FE0A5', fill: '#14351F' },
  review: { text: '#C6B8FF', fill: '#2A2350' },
  danger: { text: '#FFB4AB', fill: '#451A17' },
  neutral: { text: '#D5D5DC', fill: '#303036' },
};
