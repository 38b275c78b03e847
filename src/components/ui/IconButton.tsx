import { ActivityIndicator, Pressable, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, opacities, radii, sizes, useTheme, type TextTone } from '../../theme';
import { Icon, type IconName, type IconSize } from './Icon';
import { usePressGuard } from './usePressGuard';

export interface IconButtonProps {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  /** When it returns a promise, the button is busy until that promise settles. */
  onPress: () => unknown;
  variant?: 'plain' | 'raised' | 'inverse';
  tone?: TextTone;
  iconSize?: IconSize;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  tone = variant === 'inverse' ? 'onInverse' : 'primary',
  iconSize = 'lg',
  isBusy = false,
  isDisabled = false,
  style,
  testID,
}: IconButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isPending, handlePress } = usePressGuard(onPress);
  const showsSpinner = isBusy || isPending;

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={showsSpinner}
      disabled={isDisabled || showsSpinner}
      onPress={handlePress}
      testID={testID}
      style={({ pressed }) => [
        styles.button,
        styles[variant],
        pressed && styles.pressed,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {showsSpinner ? (
        <ActivityIndicator aria-hidden color={colors.text[tone]} />
      ) : (
        <Icon name={icon} size={iconSize} tone={tone} />
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  plain: { backgroundColor: colors.transparent },
  raised: { backgroundColor: colors.raised },
  inverse: { backgroundColor: colors.inverse },
  pressed: { opacity: opacities.pressed, transform: [{ scale: 0.9 }] },
  disabled: { opacity: opacities.disabled },
}));
