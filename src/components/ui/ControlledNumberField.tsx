import type { FieldPath, FieldValues } from 'react-hook-form';

import { NumberField, type NumberFieldProps } from './NumberField';
import { useControlledInput, type ControlledInputProps } from './useControlledInput';

type OwnProps = Omit<NumberFieldProps, 'ref' | 'value' | 'onChangeText' | 'onBlur'>;

/** A NumberField bound to a react-hook-form field. The field's error message must be translated already. */
export function ControlledNumberField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Output = Values,
>({ control, name, rules, error, ...fieldProps }: OwnProps & ControlledInputProps<Values, Name, Output>) {
  const inputProps = useControlledInput({ control, name, rules });
  return <NumberField {...fieldProps} {...inputProps} error={error ?? inputProps.error} />;
}
