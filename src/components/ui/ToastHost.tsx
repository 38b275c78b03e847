import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, motion, radii, sizes, spacing } from '../../theme';
import { Button } from './Button';
import { Icon, statusIcons } from './Icon';
import { Text } from './Text';
import { hideToast, useToastStore } from './toast';

const SHORT_DURATION_MS = 3_000;
const LONG_DURATION_MS = 6_000;
/** An action narrows the message, which with large text would otherwise reach the strips at the bottom. */
const MAX_LINE_COUNT_WITH_ACTION = 3;
const ENTERING = FadeInUp.duration(motion.fastMs);
const EXITING = FadeOut.duration(motion.fastMs);

/** Shows the toast at the top, where it covers neither the main action nor the keyboard. */
export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { toast, minTop } = useToastStore();

  useEffect(() => {
    if (!toast) return;
    const durationMs = toast.action || toast.tone === 'critical' ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(hideToast, durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, tone = 'neutral', action } = toast;

  return (
    <Animated.View
      testID="toast"
      entering={ENTERING}
      exiting={EXITING}
      pointerEvents={action ? 'box-none' : 'none'}
      style={[styles.host, { top: Math.max(insets.top, minTop) + spacing.xs }]}
    >
      <View role="alert" style={styles.toast}>
        {tone !== 'neutral' && <Icon name={statusIcons[tone]} tone={tone} />}
        <Text
          variant="small"
          weight="medium"
          numberOfLines={action && MAX_LINE_COUNT_WITH_ACTION}
          style={styles.message}
        >
          {message}
        </Text>
        {action && (
          <Button
            label={action.label}
            variant="link"
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          />
        )}
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  host: { position: 'absolute', left: spacing.gutter, right: spacing.gutter, alignItems: 'center' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderWidth: sizes.border,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.raised,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  message: { flex: 1, marginVertical: spacing.md },
}));
