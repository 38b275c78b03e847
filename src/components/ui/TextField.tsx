import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { spacing, typography } from '../../theme';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useFieldInput } from './useFieldInput';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style' | 'secureTextEntry'> {
  /** Masks the text and adds a button that reveals it. */
  isSecure?: boolean;
  unit?: string;
  trailingIcon?: IconName;
  ref?: Ref<TextInput>;
}

const SECURE_INPUT_PROPS: TextInputProps = { autoCapitalize: 'none', autoCorrect: false };

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  isSecure = false,
  unit,
  trailingIcon,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation('ui');
  const [isRevealed, setIsRevealed] = useState(false);
  const { boxStyle, inputStyle, textInputProps } = useFieldInput(inputProps, Boolean(error));

  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error} style={style}>
      <View style={boxStyle}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          {...(isSecure && SECURE_INPUT_PROPS)}
          {...textInputProps}
          secureTextEntry={isSecure && !isRevealed}
          style={[inputStyle, inputProps.multiline && styles.multiline]}
        />
        {unit ? (
          <Text tone="secondary" numberOfLines={1} style={styles.trailing}>
            {unit}
          </Text>
        ) : null}
        {trailingIcon && <Icon name={trailingIcon} tone="tertiary" style={styles.trailing} />}
        {isSecure && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'field.hideText' : 'field.showText')}
            iconSize="md"
            tone="tertiary"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 100,
    maxHeight: 220,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
  trailing: { maxWidth: '40%', marginRight: spacing.lg - spacing.xxs },
});
