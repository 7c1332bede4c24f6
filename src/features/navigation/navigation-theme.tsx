import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { useTheme } from '@/hooks/use-theme';

/** Gives the navigators and the status bar the app's colour scheme. */
export function NavigationTheme({ children }: { children: ReactNode }): ReactNode {
  const { colors, scheme } = useTheme();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;

  return (
    <ThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <StatusBar style="auto" />
      {children}
    </ThemeProvider>
  );
}
