import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, maxFontScales, radii, spacing } from '../../theme';
import { Text } from './Text';

interface BadgeProps {
  count: number;
  tone?: 'accent' | 'critical' | 'neutral';
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const MAX_COUNT = 99;
const textTones = { accent: 'onAccent', critical: 'onCritical', neutral: 'secondary' } as const;

/** Renders nothing for a count of zero. */
export function Badge({ count, tone = 'accent', accessibilityLabel, style }: BadgeProps) {
  const styles = useStyles();
  if (count <= 0) return null;
  return (
    <View style={[styles.badge, styles[tone], style]}>
      <Text
        aria-label={accessibilityLabel}
        variant="caption"
        weight="semibold"
        tone={textTones[tone]}
        maxFontSizeMultiplier={maxFontScales.fixed}
      >
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: spacing.xs + spacing.xxs,
    borderRadius: radii.pill,
  },
  accent: { backgroundColor: colors.accent },
  critical: { backgroundColor: colors.criticalFill },
  neutral: { backgroundColor: colors.raised },
}));
