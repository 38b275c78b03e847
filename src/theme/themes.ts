import { darkColors, lightColors, type Colors, type ColorScheme } from './colors';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
}

export const themes: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: lightColors },
  dark: { scheme: 'dark', colors: darkColors },
};
