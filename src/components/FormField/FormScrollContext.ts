import { createContext } from 'react';
import type { View } from 'react-native';

export interface FormScroll {
  /** Scrolls to `field` and announces `message`. Only the first call after a submit has an effect. */
  revealError(field: View, message: string): void;
}

export const FormScrollContext = createContext<FormScroll | null>(null);
