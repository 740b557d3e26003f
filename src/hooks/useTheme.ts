import { createContext, useContext } from 'react';
import { DEFAULT_SETTINGS } from '../domain/settings';
import { type Theme, THEMES } from '../theme/themes';

export const ThemeContext = createContext(THEMES[DEFAULT_SETTINGS.themeId]);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
