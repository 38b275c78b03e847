import { createContext, useContext, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import type { ColorScheme } from './colors';
import { themes, type Theme } from './themes';

export type ThemePreference = 'system' | ColorScheme;

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

const ThemeContext = createContext(themes.light);

export function ThemeProvider({ preference, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  return <ThemeContext value={themes[scheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
