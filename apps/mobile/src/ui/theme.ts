import { createContext, useContext } from 'react';

import { darkPalette, lightPalette, panicPalette, type Palette } from './palettes';

interface Theme {
  isDark: boolean;
  colors: Palette;
}

export const themes = {
  light: { isDark: false, colors: lightPalette },
  dark: { isDark: true, colors: darkPalette },
  /** Panic help is dark whatever the appearance setting. */
  panic: { isDark: true, colors: panicPalette },
} satisfies Record<string, Theme>;

export const ThemeContext = createContext<Theme>(themes.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export function useColors(): Palette {
  return useTheme().colors;
}
