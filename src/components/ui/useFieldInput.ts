import type { TextInputProps } from 'react-native';

import { useFieldStyles } from './useFieldStyles';
import { useInputFocus } from './useInputFocus';
import { useInputText } from './useInputText';

/** Returns a field's styles and the props for its TextInput, which follow its focus and error state. */
export function useFieldInput(inputProps: TextInputProps, hasError = false) {
  const { isFocused, handleFocus, handleBlur } = useInputFocus(inputProps);
  const textProps = useInputText(inputProps, isFocused);
  const { boxStyle, inputStyle, inputColorProps } = useFieldStyles({
    isFocused,
    hasError,
    isDisabled: inputProps.editable === false,
  });
  const textInputProps = {
    ...inputColorProps,
    ...inputProps,
    ...textProps,
    onFocus: handleFocus,
    onBlur: handleBlur,
  };

  return { boxStyle, inputStyle, textInputProps };
}
