import { StyleSheet } from 'react-native';

import { useTheme } from './ThemeProvider';
import { themes, type Theme } from './themes';

/**
 * Builds one StyleSheet per color scheme and returns the hook that selects the current one.
 *
 * @example
 * const useStyles = createThemedStyles(({ colors }) => ({ row: { backgroundColor: colors.surface } }));
 */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create<Styles>(buildStyles(themes.light)),
    dark: StyleSheet.create<Styles>(buildStyles(themes.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
