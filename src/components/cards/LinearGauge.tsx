import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import Svg, { Line } from 'react-native-svg';

import { useLayoutWidth } from '../../hooks/cards/useLayoutWidth';
import { createThemedStyles, motion, radii, useTheme, type TextTone } from '../../theme';

interface LinearGaugeProps {
  /** From 0 to 1; null without a value. */
  fraction: number | null;
  /** Where the limits lie, from 0 to 1. */
  limitFractions: number[];
  tone: TextTone;
}

const HEIGHT = 16;
const SEGMENT_HEIGHT = 10;
const SEGMENT_PATTERN = [3, 2];

function Segments({ width, color }: { width: number; color: string }) {
  return (
    <Svg width={width} height={HEIGHT} style={{ position: 'absolute' }}>
      <Line
        x1={0}
        x2={width}
        y1={HEIGHT / 2}
        y2={HEIGHT / 2}
        stroke={color}
        strokeWidth={SEGMENT_HEIGHT}
        strokeDasharray={SEGMENT_PATTERN}
      />
    </Svg>
  );
}

/** The gauge of a compact card: a segmented meter with a tick at each limit. A knob would suggest a slider. */
export function LinearGauge({ fraction, limitFractions, tone }: LinearGaugeProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { width, onLayout } = useLayoutWidth();
  const percent = useDerivedValue(() => withTiming((fraction ?? 0) * 100, { duration: motion.slowMs }));
  const fillStyle = useAnimatedStyle(() => ({ width: `${percent.value}%` }));

  return (
    <View aria-hidden onLayout={onLayout} style={styles.gauge}>
      <Segments width={width} color={colors.border} />
      <Animated.View style={[styles.fill, fillStyle]}>
        <Segments width={width} color={colors.text[tone]} />
      </Animated.View>
      {limitFractions.map((limitFraction, index) => (
        <View key={index} style={[styles.limit, { left: `${limitFraction * 100}%` }]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  gauge: { height: HEIGHT },
  fill: { height: HEIGHT, overflow: 'hidden' },
  limit: {
    position: 'absolute',
    width: 2,
    height: HEIGHT,
    marginLeft: -1,
    borderRadius: radii.pill,
    backgroundColor: colors.text.secondary,
  },
}));
