import { createContext, createElement, use, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { DARK_THEME, LIGHT_THEME, type Theme } from '@/constants/theme';

const ThemeContext = createContext(LIGHT_THEME);

/** Subscribes to the system's colour scheme once for the whole tree. */
export function AppThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return createElement(ThemeContext, { value: theme }, children);
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
