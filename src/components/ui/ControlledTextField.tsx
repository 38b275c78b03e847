import type { FieldPath, FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';
import { useControlledInput, type ControlledInputProps } from './useControlledInput';

type OwnProps = Omit<TextFieldProps, 'ref' | 'value' | 'onChangeText' | 'onBlur'>;

/** A TextField bound to a react-hook-form field. The field's error message must be translated already. */
export function ControlledTextField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Output = Values,
>({ control, name, rules, error, ...fieldProps }: OwnProps & ControlledInputProps<Values, Name, Output>) {
  const inputProps = useControlledInput({ control, name, rules });
  return <TextField {...fieldProps} {...inputProps} error={error ?? inputProps.error} />;
}
