import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { createThemedStyles, motion, radii, useTheme, type TextTone } from '../../theme';

interface LinearGaugeProps {
  /** From 0 to 1; null without a value. */
  fraction: number | null;
  /** Where the limits lie, from 0 to 1. */
  limitFractions: number[];
  tone: TextTone;
}

const HEIGHT = 14;
const TRACK_HEIGHT = 4;
const KNOB_BORDER_WIDTH = 2;
const KNOB_SIZE = HEIGHT + KNOB_BORDER_WIDTH;

/** The gauge of a compact card: a knob on a scale with a tick at each limit. */
export function LinearGauge({ fraction, limitFractions, tone }: LinearGaugeProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = useDerivedValue(() => withTiming((fraction ?? 0) * 100, { duration: motion.slowMs }));
  const fillStyle = useAnimatedStyle(() => ({ width: `${percent.value}%` }));
  const backgroundColor = colors.text[tone];

  return (
    <View aria-hidden style={styles.gauge}>
      <View style={styles.track} />
      {limitFractions.map((limitFraction, index) => (
        <View key={index} style={[styles.limit, { left: `${limitFraction * 100}%` }]} />
      ))}
      {fraction !== null && (
        <Animated.View style={[styles.fill, { backgroundColor }, fillStyle]}>
          <View style={[styles.knob, { backgroundColor }]} />
        </Animated.View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  gauge: { height: HEIGHT, justifyContent: 'center' },
  track: { height: TRACK_HEIGHT, borderRadius: radii.pill, backgroundColor: colors.border },
  limit: {
    position: 'absolute',
    width: 2,
    height: HEIGHT - 2,
    marginLeft: -1,
    borderRadius: radii.pill,
    backgroundColor: colors.text.tertiary,
  },
  fill: { position: 'absolute', height: TRACK_HEIGHT, justifyContent: 'center', borderRadius: radii.pill },
  knob: {
    position: 'absolute',
    right: -KNOB_SIZE / 2,
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    borderWidth: KNOB_BORDER_WIDTH,
    borderColor: colors.surface,
    borderRadius: radii.pill,
  },
}));
