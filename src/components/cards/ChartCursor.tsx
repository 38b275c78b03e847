import { View } from 'react-native';

import { createThemedStyles, maxFontScales, radii, spacing } from '../../theme';
import type { PlotBox } from '../../utils/cards/chartLayout';
import { Text } from '../ui';

interface ChartCursorProps {
  x: number;
  y: number;
  box: PlotBox;
  color: string;
  value: string;
  details: string[];
}

const DOT_SIZE = 12;

/** The line, dot and readout of the scrubbed point. The readout stays on the side away from the finger. */
export function ChartCursor({ x, y, box, color, value, details }: ChartCursorProps) {
  const styles = useStyles();
  const isOnLeftHalf = x < (box.left + box.right) / 2;
  const side = isOnLeftHalf ? { left: x + spacing.md } : { right: box.right - x + spacing.md };
  const textProps = { tone: 'onInverse', maxFontSizeMultiplier: maxFontScales.fixed } as const;

  return (
    <>
      <View style={[styles.line, { left: x, top: box.top, height: box.bottom - box.top }]} />
      <View style={[styles.dot, { left: x - DOT_SIZE / 2, top: y - DOT_SIZE / 2, backgroundColor: color }]} />
      <View testID="chart-readout" style={[styles.readout, side]}>
        <Text {...textProps} weight="semibold">
          {value}
        </Text>
        <Text {...textProps} variant="caption">
          {details.join('\n')}
        </Text>
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: { position: 'absolute', width: 1, backgroundColor: colors.text.tertiary },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderWidth: 2,
    borderColor: colors.inverse,
    borderRadius: radii.pill,
  },
  readout: {
    position: 'absolute',
    top: 0,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.chip,
    backgroundColor: colors.inverse,
  },
}));
