import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';

import { useTheme } from '../theme';

export function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme();

  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.background,
        text: colors.text.primary,
        border: colors.border,
        notification: colors.criticalFill,
      },
    }),
    [scheme, colors],
  );
}
