import { StyleSheet } from 'react-native';

import { maxFontScales } from '../../theme';
import { Text, type TextProps } from '../ui';

/** A caption at an absolute position over a chart. */
export function ChartLabel({ style, ...textProps }: TextProps) {
  return (
    <Text
      aria-hidden
      variant="caption"
      tone="tertiary"
      numberOfLines={1}
      maxFontSizeMultiplier={maxFontScales.fixed}
      {...textProps}
      style={[styles.label, style]}
    />
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', pointerEvents: 'none', userSelect: 'none' },
});
