import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import type { BlurEvent, FocusEvent, TextInputProps } from 'react-native';

/**
 * Tracks a text input's focus. Inside a sheet it also registers the input as the keyboard target,
 * which @gorhom/bottom-sheet requires of custom inputs before it moves above the keyboard.
 */
export function useInputFocus({ onFocus, onBlur }: Pick<TextInputProps, 'onFocus' | 'onBlur'>) {
  const [isFocused, setIsFocused] = useState(false);
  const keyboardState = useBottomSheetInternal(true)?.animatedKeyboardState;

  function handleFocus(event: FocusEvent) {
    const { target } = event.nativeEvent;
    keyboardState?.set((state) => ({ ...state, target }));
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event: BlurEvent) {
    const { target } = event.nativeEvent;
    keyboardState?.set((state) => (state.target === target ? { ...state, target: undefined } : state));
    setIsFocused(false);
    onBlur?.(event);
  }

  return { isFocused, handleFocus, handleBlur };
}
