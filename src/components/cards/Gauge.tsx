import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useDerivedValue, withTiming } from 'react-native-reanimated';
import Svg, { Line, Path } from 'react-native-svg';

import { motion, useTheme, type TextTone } from '../../theme';

interface GaugeProps {
  /** From 0 to 1; null without a value. */
  fraction: number | null;
  /** Where the limits lie, from 0 to 1. */
  limitFractions: number[];
  tone: TextTone;
  /** Shown inside the arc. */
  children: ReactNode;
}

const WIDTH = 160;
const HEIGHT = 88;
const CENTER = { x: 80, y: 80 };
const RADIUS = 66;
const STROKE_WIDTH = 12;
const LIMIT_TICK_RADII = { inner: 75, outer: 79 };
const ARC_LENGTH = Math.PI * RADIUS;
const ARC_PATH = `M ${CENTER.x - RADIUS} ${CENTER.y} a ${RADIUS} ${RADIUS} 0 0 1 ${2 * RADIUS} 0`;
/** A dash without length has no round caps on every platform. */
const MIN_FRACTION = 0.001;

const AnimatedPath = Animated.createAnimatedComponent(Path);

function getArcPoint(fraction: number, radius: number) {
  const angle = Math.PI * fraction;
  return { x: CENTER.x - radius * Math.cos(angle), y: CENTER.y - radius * Math.sin(angle) };
}

export function Gauge({ fraction, limitFractions, tone, children }: GaugeProps) {
  const { colors } = useTheme();
  const targetOffset = ARC_LENGTH * (1 - Math.max(fraction ?? 0, MIN_FRACTION));
  const dashOffset = useDerivedValue(() => withTiming(targetOffset, { duration: motion.slowMs }));
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: dashOffset.value }));
  const arcProps = { d: ARC_PATH, fill: 'none', strokeWidth: STROKE_WIDTH, strokeLinecap: 'round' } as const;

  return (
    <View style={styles.gauge}>
      <Svg
        aria-hidden
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        width="100%"
        height="100%"
        style={StyleSheet.absoluteFill}
      >
        <Path {...arcProps} stroke={colors.border} />
        {fraction !== null && (
          <AnimatedPath
            {...arcProps}
            stroke={colors.text[tone]}
            strokeDasharray={[ARC_LENGTH, 2 * ARC_LENGTH]}
            animatedProps={animatedProps}
          />
        )}
        {limitFractions.map((limitFraction, index) => {
          const inner = getArcPoint(limitFraction, LIMIT_TICK_RADII.inner);
          const outer = getArcPoint(limitFraction, LIMIT_TICK_RADII.outer);
          return (
            <Line
              key={index}
              x1={inner.x}
              y1={inner.y}
              x2={outer.x}
              y2={outer.y}
              stroke={colors.text.tertiary}
              strokeWidth={2}
              strokeLinecap="round"
            />
          );
        })}
      </Svg>
      <View style={styles.center}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { width: '100%', aspectRatio: WIDTH / HEIGHT, justifyContent: 'flex-end' },
  center: { alignItems: 'center', alignSelf: 'center', width: '68%' },
});
