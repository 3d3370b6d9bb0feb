import { createContext } from 'react';

export interface ScreenInsets {
  /** The height of what overlaps the bottom of scrolling content: home indicator or tab bar. */
  bottomInset: number;
  /** The height of the footer, which sits on top of an open keyboard. */
  footerHeight: number;
}

export const ScreenInsetsContext = createContext<ScreenInsets>({ bottomInset: 0, footerHeight: 0 });
