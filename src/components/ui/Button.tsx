import { ActivityIndicator, Pressable, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, opacities, radii, sizes, spacing, useTheme, type TextTone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { usePressGuard } from './usePressGuard';

export type ButtonVariant = 'accent' | 'inverse' | 'secondary' | 'destructive' | 'link';

export interface ButtonProps {
  label: string;
  /** When it returns a promise, the button is busy until that promise settles. */
  onPress: () => unknown;
  variant?: ButtonVariant;
  /** `large` is 56 high, for the bottom bar and a sheet's main action; `regular` is 48. */
  size?: 'large' | 'regular';
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers where it is ambiguous, as in a list. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

const labelTones: Record<ButtonVariant, TextTone> = {
  accent: 'onAccent',
  inverse: 'onInverse',
  secondary: 'primary',
  destructive: 'critical',
  link: 'accent',
};

export function Button({
  label,
  onPress,
  variant = 'accent',
  size = 'large',
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
  testID,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isPending, handlePress } = usePressGuard(onPress);
  const showsSpinner = isBusy || isPending;
  const isLink = variant === 'link';
  const tone = isDisabled ? 'tertiary' : labelTones[variant];

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={showsSpinner}
      disabled={isDisabled || showsSpinner}
      onPress={handlePress}
      testID={testID}
      style={({ pressed }) => [
        styles.button,
        styles[size],
        styles[variant],
        isDisabled && !isLink && styles.secondary,
        pressed && styles.pressed,
        style,
      ]}
    >
      {showsSpinner && <ActivityIndicator aria-hidden color={colors.text[tone]} />}
      {!showsSpinner && icon && <Icon name={icon} tone={tone} />}
      <Text
        variant={isLink ? 'small' : 'body'}
        weight={isLink ? 'medium' : 'semibold'}
        tone={tone}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  large: { minHeight: sizes.mainAction },
  regular: { minHeight: sizes.touchTarget },
  accent: { backgroundColor: colors.accent },
  inverse: { backgroundColor: colors.inverse },
  secondary: { backgroundColor: colors.raised },
  destructive: { backgroundColor: colors.raised },
  link: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
  pressed: { opacity: opacities.pressed },
  label: { flexShrink: 1 },
}));
