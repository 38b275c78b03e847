import { Pressable, View } from 'react-native';

import { createThemedStyles, opacities, radii, sizes, spacing } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface FilterChipProps {
  label: string;
  onPress: () => void;
  /** Omit it for a chip that runs an action, such as a suggested reply. */
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
}

/** A pressable chip. Its target is 48 high and includes the vertical space between wrapped lines. */
export function FilterChip({ label, onPress, isSelected, icon, trailingIcon }: FilterChipProps) {
  const styles = useStyles();
  const tone = isSelected ? 'onInverse' : 'primary';
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size="sm" tone={tone} />}
        <Text variant="small" weight="medium" tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size="sm" tone={tone} />}
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  pressed: { opacity: opacities.pressed },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: sizes.border,
    borderColor: colors.border,
    borderRadius: radii.chip,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.inverse, backgroundColor: colors.inverse },
  label: { flexShrink: 1 },
}));
