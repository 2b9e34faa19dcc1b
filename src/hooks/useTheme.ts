import { createContext, use } from 'react';

import { darkColors, lightColors, type Colors } from '../theme';

interface Theme {
  scheme: 'dark' | 'light';
  colors: Colors;
}

export const THEMES = {
  dark: { scheme: 'dark', colors: darkColors },
  light: { scheme: 'light', colors: lightColors },
} satisfies Record<string, Theme>;

export const ThemeContext = createContext<Theme>(THEMES.dark);

export function useTheme(): Theme {
  return use(ThemeContext);
}

export function useColors(): Colors {
  return useTheme().colors;
}
