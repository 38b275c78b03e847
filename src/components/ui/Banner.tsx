import {
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { opacities, radii, sizes, spacing, typography, useTheme, type StatusTone } from '../../theme';
import { statusIcons, type IconName } from './Icon';
import { LineIcon } from './LineIcon';
import { Text } from './Text';
import { useIosAnnouncement } from './useIosAnnouncement';

/** With less width for the message, the action moves to its own line. */
const MIN_MESSAGE_WIDTH = 150;

/** Makes one line of text as high as a touch target. */
const LINE_PADDING = (sizes.touchTarget - typography.small.lineHeight) / 2;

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
  useIosAnnouncement(isStrip || tone === 'critical' ? message : undefined);
  const messageStyle = isStrip
    ? styles.stripMessage
    : [styles.cardMessage, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }];
  return (
    <View
      role={tone === 'critical' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, styles[variant], { backgroundColor: colors.tint[tone] }, style]}
    >
      <View style={!isStrip && styles.cardIcon}>
        <LineIcon name={icon} size={isStrip ? 'sm' : 'md'} tone={tone} />
      </View>
      <View style={isStrip ? styles.stripContent : styles.cardContent}>
        <Text variant="small" tone={tone} style={messageStyle}>
          {message}
        </Text>
        {action && (
          <Pressable
            role="button"
            onPress={() => action.onPress()}
            style={({ pressed }) => [styles.action, !isStrip && styles.cardAction, pressed && styles.pressed]}
          >
            <Text
              variant="small"
              weight="semibold"
              tone={tone === 'neutral' ? 'accent' : tone}
              align="center"
            >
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
  cardIcon: { alignSelf: 'flex-start', marginTop: LINE_PADDING },
  cardContent: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: spacing.md,
    rowGap: spacing.sm,
    paddingVertical: LINE_PADDING,
  },
  stripContent: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  cardMessage: { flexGrow: 1, flexShrink: 1 },
  stripMessage: { flexShrink: 1, paddingVertical: spacing.sm },
  action: {
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
  // The touch target extends into the card's padding, so the label stays close to the message.
  cardAction: { marginVertical: -LINE_PADDING, paddingVertical: LINE_PADDING },
  pressed: { opacity: opacities.pressed },
});
