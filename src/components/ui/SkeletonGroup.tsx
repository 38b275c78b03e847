import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { opacities } from '../../theme';

interface SkeletonGroupProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

const PULSE_DURATION_MS = 900;

/** Pulses its Skeleton blocks with one animation and announces them as "Loading". */
export function SkeletonGroup({ children, style }: SkeletonGroupProps) {
  const { t } = useTranslation('ui');
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (isMotionReduced) return;
    opacity.set(withRepeat(withTiming(opacities.disabled, { duration: PULSE_DURATION_MS }), -1, true));
    return () => cancelAnimation(opacity);
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-busy
      aria-label={t('state.loading')}
      style={[style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}
