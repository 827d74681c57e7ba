import { createContext, useContext } from 'react';

import type { Purpose } from '@/domain/dictionary/purpose';

import {
  type ColorPair,
  darkColors,
  darkPurposeColors,
  lightColors,
  lightPurposeColors,
  type ThemeColors,
} from './colors';

export type ColorScheme = 'light' | 'dark';

export interface Theme {
  colorScheme: ColorScheme;
  colors: ThemeColors;
  purposeColors: Record<Purpose, ColorPair>;
}

export const themes: Record<ColorScheme, Theme> = {
  light: { colorScheme: 'light', colors: lightColors, purposeColors: lightPurposeColors },
  dark: { colorScheme: 'dark', colors: darkColors, purposeColors: darkPurposeColors },
};

export const ThemeContext = createContext<Theme>(themes.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
