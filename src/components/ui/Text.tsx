import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

import {
  fontFamilies,
  maxFontScales,
  typography,
  useTheme,
  type FontWeight,
  type TextTone,
  type TextVariant,
} from '../../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: TextTone;
  /** Overrides the weight of `variant`. */
  weight?: FontWeight;
  align?: TextStyle['textAlign'];
}

const LARGE_VARIANTS: readonly TextVariant[] = ['display', 'title', 'reading'];

export function Text({ variant = 'body', tone = 'primary', weight, align, style, ...textProps }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={LARGE_VARIANTS.includes(variant) ? maxFontScales.large : undefined}
      {...textProps}
      style={[
        typography[variant],
        { color: colors.text[tone] },
        weight && { fontFamily: fontFamilies[weight] },
        align && { textAlign: align },
        style,
      ]}
    />
  );
}
