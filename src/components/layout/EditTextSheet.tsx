import { useSaveForm } from '../../hooks/useSaveForm';
import { ControlledTextField, type TextFieldProps } from '../ui';
import { FormSheet } from './FormSheet';

interface EditTextSheetProps extends Pick<
  TextFieldProps,
  'label' | 'maxLength' | 'autoCapitalize' | 'autoComplete'
> {
  title: string;
  description?: string;
  confirmLabel?: string;
  initialText: string;
  /** Receives the trimmed text, and returns true or the error to show. */
  validate: (text: string) => true | string;
  save: (text: string) => Promise<void>;
  onClose: () => void;
}

/** Edits one line of text that is stored on the server. */
export function EditTextSheet({
  title,
  description,
  confirmLabel,
  initialText,
  validate,
  save,
  onClose,
  ...fieldProps
}: EditTextSheetProps) {
  const form = useSaveForm<{ text: string }>({
    defaultValues: { text: initialText },
    save: ({ text }) => save(text.trim()).then(onClose),
  });

  return (
    <FormSheet
      form={form}
      title={title}
      description={description}
      confirmLabel={confirmLabel}
      onClose={onClose}
    >
      <ControlledTextField
        {...fieldProps}
        control={form.control}
        name="text"
        rules={{ validate: (text) => validate(text.trim()) }}
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
    </FormSheet>
  );
}
