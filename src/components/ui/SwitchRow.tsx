import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles, motion, radii, spacing } from '../../theme';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'hasDivider' | 'style' | 'testID'
> {
  value: boolean;
  /** Omit it for a switch that is locked at `value`. */
  onChange?: (value: boolean) => void;
}

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;

/** The whole row is the switch, so that it can be hit with gloves. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: motion.fastMs }) }],
  }));

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      subtitleLineCount={0}
      isDisabled={!onChange}
      onPress={() => onChange?.(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <Animated.View style={[styles.thumb, value && styles.thumbOn, thumbPosition]} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  trackOn: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.text.tertiary,
  },
  thumbOn: { backgroundColor: colors.text.onAccent },
}));
