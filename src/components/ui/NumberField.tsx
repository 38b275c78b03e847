import { Platform, TextInput, View, type TextInputProps } from 'react-native';

import { createThemedStyles, maxFontScales, spacing, typography } from '../../theme';
import { Field } from './Field';
import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';
import { useFieldInput } from './useFieldInput';

export interface NumberFieldProps extends Omit<TextFieldProps, 'isSecure' | 'trailingIcon' | 'multiline'> {
  /** `large` is the reading input of a step or an action; `regular` matches a TextField in a form. */
  size?: 'large' | 'regular';
}

const NUMBER_INPUT_PROPS: TextInputProps = {
  // The iOS number pads have no minus key.
  keyboardType: Platform.select({ ios: 'numbers-and-punctuation', default: 'numeric' }),
  autoCorrect: false,
  autoComplete: 'off',
  returnKeyType: 'done',
};

/** Holds the text as typed. Read it with `parseNumber` of `useFormatter`. */
export function NumberField({ size = 'large', ...fieldProps }: NumberFieldProps) {
  const SizedField = size === 'large' ? LargeField : TextField;
  return <SizedField {...NUMBER_INPUT_PROPS} {...fieldProps} />;
}

function LargeField({ label, isLabelHidden, hint, error, style, unit, ...inputProps }: TextFieldProps) {
  const styles = useStyles();
  const hasError = Boolean(error);
  const { boxStyle, inputStyle, textInputProps } = useFieldInput(inputProps, hasError);

  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error} style={style}>
      <View style={boxStyle}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={maxFontScales.fixed}

          {...textInputProps}

          style={[inputStyle, styles.input, hasError && styles.inputWithError]}
        />
        {unit ? (
          <Text
            variant="heading"
            weight="medium"
            tone="secondary"
            numberOfLines={2}
            maxFontSizeMultiplier={maxFontScales.fixed}
            style={styles.unit}
          >
            {unit}
          </Text>
        ) : null}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: { minHeight: 80, fontFamily: typography.display.fontFamily, fontSize: typography.display.fontSize },
  inputWithError: { color: colors.text.critical },
  unit: { maxWidth: '45%', marginRight: spacing.lg },
}));
