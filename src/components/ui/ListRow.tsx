import type { ReactNode } from 'react';
import {
  Pressable,
  useWindowDimensions,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import {
  createThemedStyles,
  maxFontScales,
  opacities,
  sizes,
  spacing,
  type FontWeight,
  type TextTone,
} from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface ListRowProps extends Pick<PressableProps, 'role' | 'aria-checked' | 'testID'> {
  title: string;
  subtitle?: string;
  /** A plain leading icon. Use `leading` for an Avatar. */
  icon?: IconName;
  leading?: ReactNode;
  /** Secondary text before the chevron, such as a count or the current setting. */
  value?: string;
  /** Rendered inside the pressable area, so it must not be a control itself when `onPress` is set. */
  trailing?: ReactNode;
  /** Defaults to true for a pressable row without `trailing`. */
  hasChevron?: boolean;
  hasDivider?: boolean;
  /** The color of the title and the icon. */
  tone?: TextTone;
  titleWeight?: FontWeight;
  subtitleLineCount?: number;
  onPress?: () => void;
  onLongPress?: () => void;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  onPress,
  onLongPress,
  hasChevron = Boolean(onPress) && !trailing,
  hasDivider = false,
  tone,
  titleWeight = subtitle ? 'medium' : 'regular',
  subtitleLineCount = 2,
  isDisabled = false,
  accessibilityLabel,
  style,
  ...rowProps
}: ListRowProps) {
  const styles = useStyles();
  const rowStyle = [styles.row, hasDivider && styles.divider, style];
  // The subtitle keeps its contrast, because it says why the row is disabled.
  const disabledStyle = isDisabled && styles.disabled;
  // A locked switch still applies, so only its track is dimmed.
  const titleStyle = rowProps.role !== 'switch' && disabledStyle;
  // Large text leaves no room for `value` beside the title.
  const isValueStacked = useWindowDimensions().fontScale > maxFontScales.fixed;

  const content = (
    <>
      {icon && <Icon name={icon} tone={tone ?? 'secondary'} style={titleStyle} />}
      {leading}
      <View style={styles.texts}>
        <Text tone={tone} weight={titleWeight} numberOfLines={3} style={titleStyle}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" tone="secondary" numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        ) : null}
        {value && isValueStacked ? (
          <Text variant="small" tone="secondary">
            {value}
          </Text>
        ) : null}
      </View>
      {value && !isValueStacked ? (
        <Text variant="small" tone="secondary" align="right" numberOfLines={3} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing ? <View style={disabledStyle}>{trailing}</View> : null}
      {hasChevron && <Icon name="chevron-forward" tone="tertiary" style={disabledStyle} />}
    </>
  );

  if (!onPress && !onLongPress) {
    return (
      <View {...rowProps} aria-label={accessibilityLabel} style={rowStyle}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      {...rowProps}
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress && (() => onPress())}
      onLongPress={onLongPress && (() => onLongPress())}
      style={({ pressed }) => [rowStyle, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  divider: { borderBottomWidth: sizes.border, borderBottomColor: colors.border },
  pressed: { backgroundColor: colors.raised },
  disabled: { opacity: opacities.disabled },
  texts: { flex: 1 },
  value: { maxWidth: '40%' },
}));
