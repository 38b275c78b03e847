import { createContext, useContext } from 'react';
import {
  Platform,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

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

/** Android gives a whole line the height of its last span, so a small unit would clip the number before it. */
const NESTED_TEXT_STYLE = Platform.select({ android: { lineHeight: undefined } });

const IsInsideTextContext = createContext(false);

export function Text({ variant = 'body', tone = 'primary', weight, align, style, ...textProps }: TextProps) {
  const { colors } = useTheme();
  const isNested = useContext(IsInsideTextContext);
  return (
    <IsInsideTextContext value>
      <NativeText
        maxFontSizeMultiplier={LARGE_VARIANTS.includes(variant) ? maxFontScales.large : undefined}
        {...textProps}
        style={[
          typography[variant],
          isNested && NESTED_TEXT_STYLE,
          { color: colors.text[tone] },
          weight && { fontFamily: fontFamilies[weight] },
          align && { textAlign: align },
          style,
        ]}
      />
    </IsInsideTextContext>
  );
}
