/** The app's light palette, for mail and server-rendered pages. */
export const brandColors = {
  background: '#FBFAF5',
  gradientStart: '#FFF176',
  accentSubtle: '#FFF9C4',
  surface: '#FFFFFF',
  border: '#E6E4DA',
  inputBorder: '#8F8D83',
  text: '#14141F',
  textSecondary: '#5C5C68',
  accent: '#FFD700',
  highlight: '#1A1A2E',
  danger: '#B3261E',
} as const;

export const SYSTEM_FONT_STACK =
  '-apple-system, BlinkMacSystemFont, Segoe UI, Roboto, Helvetica, Arial, sans-serif';
