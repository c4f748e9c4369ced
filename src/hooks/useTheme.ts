import { createContext, use } from 'react';
import { DARK_COLORS, LIGHT_COLORS, type Palette } from '../constants/colors';

interface Theme {
  isDark: boolean;
  colors: Palette;
}

export const THEMES = {
  light: { isDark: false, colors: LIGHT_COLORS },
  dark: { isDark: true, colors: DARK_COLORS },
};

export const ThemeContext = createContext<Theme>(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}
