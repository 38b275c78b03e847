import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { TextInputProps } from 'react-native';

import { createThemedStyles, opacities, radii, sizes, spacing, typography, useTheme } from '../../theme';

interface FieldState {
  isFocused?: boolean;
  hasError?: boolean;
  isDisabled?: boolean;
}

/** The box and input styles that all fields share, and the theme's colors for a `TextInput`. */
export function useFieldStyles({ isFocused, hasError, isDisabled }: FieldState) {
  const styles = useStyles();
  const { scheme, colors } = useTheme();
  const isInSheet = useBottomSheetInternal(true) !== null;

  const inputColorProps: TextInputProps = {
    placeholderTextColor: colors.text.tertiary,
    selectionColor: colors.accent,
    keyboardAppearance: scheme,
  };
  const boxStyle = [
    styles.box,
    isInSheet && styles.boxInSheet,
    (isFocused || hasError) && styles.boxHighlighted,
    hasError && styles.boxWithError,
    isDisabled && styles.boxDisabled,
  ];
  return { boxStyle, inputStyle: styles.input, inputColorProps };
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.field,
    // The wider highlight border replaces this padding, so the content does not shift on focus.
    padding: sizes.focusBorder - sizes.border,
    borderWidth: sizes.border,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  boxInSheet: { backgroundColor: colors.background },
  boxHighlighted: { padding: 0, borderWidth: sizes.focusBorder, borderColor: colors.accent },
  boxWithError: { borderColor: colors.text.critical },
  boxDisabled: { opacity: opacities.disabled },
  // No lineHeight: iOS misplaces the text of a single-line input that has one.
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text.primary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
