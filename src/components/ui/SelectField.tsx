import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { opacities, spacing } from '../../theme';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { OptionSheet, type OptionValue, type SelectOption } from './OptionSheet';
import { Text } from './Text';
import { useFieldStyles } from './useFieldStyles';

interface SelectFieldProps<Value extends OptionValue> extends FieldProps {
  options: readonly SelectOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
  isDisabled?: boolean;
}

export function SelectField<Value extends OptionValue>({
  options,
  value,
  onChange,
  placeholder,
  isDisabled,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const { t } = useTranslation('ui');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { boxStyle } = useFieldStyles({ hasError: Boolean(fieldProps.error), isDisabled });
  const selectedOption = options.find((option) => option.value === value);
  const displayText = selectedOption?.label ?? placeholder ?? t('field.choose');

  return (
    <Field {...fieldProps}>
      <Pressable
        role="button"
        aria-label={`${fieldProps.label}, ${displayText}`}
        aria-expanded={isSheetVisible}
        disabled={isDisabled}
        onPress={() => setIsSheetVisible(true)}
        style={({ pressed }) => [boxStyle, pressed && styles.pressed]}
      >
        <Text tone={selectedOption ? 'primary' : 'tertiary'} numberOfLines={2} style={styles.value}>
          {displayText}
        </Text>
        <Icon name="chevron-down" tone="tertiary" style={styles.chevron} />
      </Pressable>
      <OptionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={fieldProps.label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  chevron: { marginRight: spacing.md },
  pressed: { opacity: opacities.pressed },
});
