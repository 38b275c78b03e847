import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import type { TextInputProps } from 'react-native';

type InputTextProps = Pick<TextInputProps, 'value' | 'onChangeText'>;

/**
 * Returns the `value` and `onChangeText` for a TextInput. A sheet's portal delivers a new `value` one
 * render late, which would reset the text and move the caret on each key press. Inside a sheet the
 * typed text is therefore shown until `value` changes or the input loses focus.
 */
export function useInputText({ value, onChangeText }: InputTextProps, isFocused: boolean): InputTextProps {
  const isInSheet = useBottomSheetInternal(true) !== null;
  const [draft, setDraft] = useState<{ text: string; replacedValue: string } | null>(null);

  if (draft && (draft.replacedValue !== value || !isFocused)) setDraft(null);
  if (!isInSheet || value === undefined) return { value, onChangeText };

  return {
    value: draft?.text ?? value,
    onChangeText: (text) => {
      setDraft({ text, replacedValue: value });
      onChangeText?.(text);
    },
  };
}
