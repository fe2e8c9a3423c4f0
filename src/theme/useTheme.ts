import { createContext, use } from 'react';

import { DARK_COLORS, type ThemeColors } from './colors';

export const ThemeContext = createContext<ThemeColors>(DARK_COLORS);

export function useTheme(): ThemeColors {
  return use(ThemeContext);
}
