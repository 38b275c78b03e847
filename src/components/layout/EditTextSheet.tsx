import { useTranslation } from 'react-i18next';

import { useSaveForm } from '../../hooks/useSaveForm';
import { ConfirmSheet, ControlledTextField, type TextFieldProps } from '../ui';

interface EditTextSheetProps extends Pick<
  TextFieldProps,
  'label' | 'maxLength' | 'autoCapitalize' | 'autoComplete'
> {
  title: string;
  description?: string;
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
  initialText,
  validate,
  save,
  onClose,
  ...fieldProps
}: EditTextSheetProps) {
  const { t } = useTranslation();
  const form = useSaveForm<{ text: string }>({
    defaultValues: { text: initialText },
    save: ({ text }) => save(text.trim()).then(onClose),
  });

  return (
    <ConfirmSheet
      isVisible
      onClose={onClose}
      isDismissible={!form.isDirty}
      title={title}
      description={description}
      confirmLabel={t('actions.save')}
      isBusy={form.isSubmitting}
      error={form.error}
      onConfirm={form.submit}
    >
      <ControlledTextField
        {...fieldProps}
        control={form.control}
        name="text"
        rules={{ validate: (text) => validate(text.trim()) }}
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
    </ConfirmSheet>
  );
}
