import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { opacities, radii, sizes, spacing, useTheme, type StatusTone } from '../../theme';
import { Icon, statusIcons, type IconName } from './Icon';
import { Text } from './Text';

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
  const isStrip = variant === 'strip';
  return (
    <View
      role={tone === 'critical' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, styles[variant], { backgroundColor: colors.tint[tone] }, style]}
    >
      <Icon name={icon} size={isStrip ? 'sm' : 'md'} tone={tone} />
      <Text variant="small" tone={tone} style={isStrip ? styles.stripMessage : styles.cardMessage}>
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
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.md },
  card: { gap: spacing.md, borderRadius: radii.control },
  strip: { gap: spacing.sm, justifyContent: 'center' },
  cardMessage: { flex: 1, paddingVertical: spacing.md },
  stripMessage: { flexShrink: 1, paddingVertical: spacing.sm },
  action: {
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    maxWidth: '45%',
    minHeight: sizes.touchTarget,
  },
  pressed: { opacity: opacities.pressed },
});
