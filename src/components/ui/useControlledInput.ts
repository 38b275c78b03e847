import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';

export interface ControlledInputProps<Values extends FieldValues, Name extends FieldPath<Values>, Output> {
  control: Control<Values, unknown, Output>;
  /** The path of a string value in the form. */
  name: Name;
  rules?: UseControllerProps<Values, Name>['rules'];
}

/** Maps a react-hook-form field to the props of a TextField or NumberField. */
export function useControlledInput<Values extends FieldValues, Name extends FieldPath<Values>, Output>(
  controllerProps: ControlledInputProps<Values, Name, Output>,
) {
  const { field, fieldState } = useController(controllerProps);
  return {
    ref: field.ref,
    value: String(field.value ?? ''),
    onChangeText: (text: string) => field.onChange(text),
    onBlur: field.onBlur,
    error: fieldState.error?.message,
  };
}
