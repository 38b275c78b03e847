import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, sizes, useTheme, type StatusTone } from '../../theme';
import { getInitials } from '../../utils/getInitials';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface AvatarProps {
  /** `person` is round with initials, `machine` square with the chip icon, `ecosystem` square with initials. */
  kind?: 'person' | 'machine' | 'ecosystem';
  name?: string;
  /** Replaces the initials or the chip icon. */
  icon?: IconName;
  size?: keyof typeof sizes.avatar;
  tone?: StatusTone;
  style?: StyleProp<ViewStyle>;
}

const metricsBySize = {
  sm: { textVariant: 'caption', iconSize: 'sm', squareRadius: radii.chip },
  md: { textVariant: 'small', iconSize: 'lg', squareRadius: radii.control },
  lg: { textVariant: 'reading', iconSize: 'xl', squareRadius: radii.card },
} as const;

/** Hidden from screen readers: callers always render the name beside it. */
export function Avatar({
  kind = 'person',
  name = '',
  icon,
  size = 'md',
  tone = 'neutral',
  style,
}: AvatarProps) {
  const { colors } = useTheme();
  const { textVariant, iconSize, squareRadius } = metricsBySize[size];
  const iconName = icon ?? (kind === 'machine' ? 'hardware-chip-outline' : undefined);
  const shape = {
    width: sizes.avatar[size],
    height: sizes.avatar[size],
    borderRadius: kind === 'person' ? radii.pill : squareRadius,
    backgroundColor: colors.tint[tone],
  };

  return (
    <View aria-hidden style={[styles.avatar, shape, style]}>
      {iconName ? (
        <Icon name={iconName} size={iconSize} tone={tone} />
      ) : (
        <Text variant={textVariant} weight="semibold" tone={tone} allowFontScaling={false}>
          {getInitials(name)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ avatar: { alignItems: 'center', justifyContent: 'center' } });
