import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing, useTheme, type StatusTone } from '../../theme';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: StatusTone;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'variant' | 'isBusy'>;
  style?: StyleProp<ViewStyle>;
}

const ICON_CIRCLE_SIZE = 88;

/** Fills the free space and centers itself in it; scrolls when that space is too small. */
export function EmptyState({ icon, title, message, tone = 'neutral', action, style }: EmptyStateProps) {
  const { colors } = useTheme();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, style]}
    >
      <View style={[styles.iconCircle, { backgroundColor: colors.tint[tone] }]}>
        <Icon name={icon} size="xl" tone={tone} />
      </View>
      <Text role="heading" variant="heading" align="center" style={styles.text}>
        {title}
      </Text>
      {message ? (
        <Text variant="small" tone="secondary" align="center" style={styles.text}>
          {message}
        </Text>
      ) : null}
      {action && <Button variant="secondary" size="regular" {...action} style={styles.action} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  iconCircle: {
    width: ICON_CIRCLE_SIZE,
    height: ICON_CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
  },
  text: { width: '100%', maxWidth: 340 },
  action: { maxWidth: '100%', marginTop: spacing.md, paddingHorizontal: spacing.xl },
});
