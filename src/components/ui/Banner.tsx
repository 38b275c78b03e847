import {
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { opacities, radii, sizes, spacing, useTheme, type StatusTone } from '../../theme';
import { Icon, statusIcons, type IconName } from './Icon';
import { Text } from './Text';

/** With less room for the message, the action moves to its own line. */
const MIN_MESSAGE_WIDTH = 150;

interface BannerProps {
  message: string;
  tone?: StatusTone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  /** `strip` is the slim, centered, edge-to-edge form under a header, as for "Offline". */
  variant?: 'card' | 'strip';
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  tone = 'neutral',
  icon = tone === 'neutral' ? 'information-circle-outline' : statusIcons[tone],
  action,
  variant = 'card',
  style,
}: BannerProps) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const isStrip = variant === 'strip';
  const messageStyle = isStrip
    ? styles.stripMessage
    : [styles.cardMessage, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }];
  return (
    <View
      role={tone === 'critical' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, styles[variant], { backgroundColor: colors.tint[tone] }, style]}
    >
      <Icon name={icon} size={isStrip ? 'sm' : 'md'} tone={tone} />
      <View style={isStrip ? styles.stripContent : styles.cardContent}>
        <Text variant="small" tone={tone} style={messageStyle}>
          {message}
        </Text>
        {action && (
          <Pressable
            role="button"
            onPress={() => action.onPress()}
            style={({ pressed }) => [styles.action, pressed && styles.pressed]}
          >
            <Text variant="small" weight="semibold" tone={tone} align="center">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.md },
  card: { gap: spacing.md, borderRadius: radii.control },
  strip: { gap: spacing.sm, justifyContent: 'center' },
  cardContent: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  stripContent: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  cardMessage: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.md },
  stripMessage: { flexShrink: 1, paddingVertical: spacing.sm },
  action: {
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
  pressed: { opacity: opacities.pressed },
});
