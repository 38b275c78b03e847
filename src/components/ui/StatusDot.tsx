import { StyleSheet, View } from 'react-native';

import { radii, sizes, useTheme, type TextTone } from '../../theme';

interface StatusDotProps {
  tone: TextTone;
}

/** Render it beside a text that names the status. */
export function StatusDot({ tone }: StatusDotProps) {
  const { colors } = useTheme();
  return <View style={[styles.dot, { backgroundColor: colors.text[tone] }]} />;
}

const styles = StyleSheet.create({
  dot: { width: sizes.dot, height: sizes.dot, borderRadius: radii.pill },
});
