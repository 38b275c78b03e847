import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing, useTheme, type StatusTone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { StatusDot } from './StatusDot';
import { Text } from './Text';

interface ChipProps {
  label: string;
  tone?: StatusTone;
  icon?: IconName;
  hasDot?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** A static tag. In a column, pass `alignSelf: 'flex-start'` to keep it from stretching. */
export function Chip({ label, tone = 'neutral', icon, hasDot, accessibilityLabel, style }: ChipProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.chip, { backgroundColor: colors.tint[tone] }, style]}>
      {hasDot && <StatusDot tone={tone} />}
      {icon && <Icon name={icon} size="xs" tone={tone} />}
      <Text
        aria-label={accessibilityLabel}
        variant="caption"
        weight="medium"
        tone={tone}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.chip,
  },
  label: { flexShrink: 1 },
});
