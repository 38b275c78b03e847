import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';

import { opacities, sizes, spacing, useTheme } from '../../theme';
import { Icon, Text, useIosAnnouncement, type IconName } from '../ui';
import { usePressGuard } from '../ui/usePressGuard';

interface StatusLineProps {
  text: string;
  /** A second line, such as the reason. */
  detail?: string;
  /** Without an icon the line shows a spinner. */
  icon?: IconName;
  tone?: 'tertiary' | 'warning' | 'critical';
  align?: 'left' | 'center' | 'right';
  /** Makes VoiceOver read the line when it appears or changes. */
  isAnnounced?: boolean;
  /** Adds "Try again", and makes the whole line its target. */
  onRetry?: () => Promise<unknown>;
}

/** The status caption under a pending or failed message. */
export function StatusLine({
  text,
  detail,
  icon,
  tone = 'tertiary',
  align = 'right',
  isAnnounced = false,
  onRetry,
}: StatusLineProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isPending, handlePress } = usePressGuard(() => onRetry?.());
  useIosAnnouncement(isAnnounced ? [text, detail].filter(Boolean).join('. ') : undefined);

  const content = (
    <View aria-live="polite" style={[styles.lines, styles[align]]}>
      <View style={styles.line}>
        {icon ? (
          <Icon name={icon} size="xs" tone={tone} />
        ) : (
          <ActivityIndicator aria-hidden color={colors.text[tone]} style={styles.spinner} />
        )}
        <Text variant="caption" tone={tone} align={align} style={styles.text}>
          {text}
        </Text>
      </View>
      {detail && (
        <Text variant="caption" tone={tone} align={align} style={styles.detail}>
          {detail}
        </Text>
      )}
      {onRetry && (
        <Text variant="caption" weight="semibold" tone={tone} style={styles.retry}>
          {t('actions.retry')}
        </Text>
      )}
    </View>
  );

  if (!onRetry) return content;
  return (
    <Pressable
      role="button"
      aria-label={[text, detail, t('actions.retry')].filter(Boolean).join('. ')}
      disabled={isPending}
      onPress={handlePress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  lines: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, maxWidth: '100%' },
  left: { justifyContent: 'flex-start' },
  center: { justifyContent: 'center' },
  right: { justifyContent: 'flex-end' },
  line: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.xs, maxWidth: '100%' },
  text: { flexShrink: 1 },
  detail: { width: '100%' },
  retry: { textDecorationLine: 'underline' },
  spinner: { width: sizes.icon.xs, height: sizes.icon.xs, transform: [{ scale: 0.6 }] },
  // The negative margin enlarges the touch target without adding space between messages.
  button: {
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
    paddingVertical: spacing.md,
  },
  pressed: { opacity: opacities.pressed },
});
