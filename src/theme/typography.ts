import { Platform, type TextStyle } from 'react-native';

/** Each Lexend weight is its own family: Android ignores `fontWeight` on fonts loaded at run time. */
export const fontFamilies = {
  regular: 'Lexend_400Regular',
  medium: 'Lexend_500Medium',
  semibold: 'Lexend_600SemiBold',
  bold: 'Lexend_700Bold',
  monospace: Platform.select({ ios: 'Menlo', default: 'monospace' }),
};

export type FontWeight = Exclude<keyof typeof fontFamilies, 'monospace'>;

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 44, lineHeight: 52, letterSpacing: -1 },
  title: { fontFamily: fontFamilies.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.3 },
  reading: { fontFamily: fontFamilies.semibold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: fontFamilies.semibold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 24 },
  small: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: fontFamilies.medium,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  code: { fontFamily: fontFamilies.monospace, fontSize: 13, lineHeight: 20 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Upper bounds of the system font scale: for text that is already large, and for text in a fixed box. */
export const maxFontScales = { large: 1.5, fixed: 1.2 } as const;
