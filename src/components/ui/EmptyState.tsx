import { useState } from 'react';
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
const ICON_AND_PADDING_HEIGHT = ICON_CIRCLE_SIZE + spacing.lg + 2 * spacing.lg;

/** Fills the free space and centers itself in it; in too small a space it omits the icon, then scrolls. */
export function EmptyState({ icon, title, message, tone = 'neutral', action, style }: EmptyStateProps) {
  const { colors } = useTheme();
  const [availableHeight, setAvailableHeight] = useState(Infinity);
  const [bodyHeight, setBodyHeight] = useState(0);
  const hasIcon = availableHeight >= bodyHeight + ICON_AND_PADDING_HEIGHT;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onLayout={(event) => setAvailableHeight(event.nativeEvent.layout.height)}
      contentContainerStyle={[styles.content, style]}
    >
      {hasIcon && (
        <View style={[styles.iconCircle, { backgroundColor: colors.tint[tone] }]}>
          <Icon name={icon} size="xl" tone={tone} />
        </View>
      )}
      <View onLayout={(event) => setBodyHeight(event.nativeEvent.layout.height)} style={styles.body}>
        <Text role="heading" variant="heading" align="center" style={styles.text}>
          {title}
        </Text>
        {message ? (
          <Text variant="small" tone="secondary" align="center" style={styles.text}>
            {message}
          </Text>
        ) : null}
        {action && <Button variant="secondary" size="regular" {...action} style={styles.action} />}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
  body: { alignSelf: 'stretch', alignItems: 'center', gap: spacing.sm },
  iconCircle: {
    width: ICON_CIRCLE_SIZE,
    height: ICON_CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  text: { width: '100%', maxWidth: 340 },
  action: { maxWidth: '100%', marginTop: spacing.md, paddingHorizontal: spacing.xl },
});
