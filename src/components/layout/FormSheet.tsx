import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveForm } from '../../hooks/useSaveForm';
import { ConfirmSheet } from '../ui';

interface FormSheetProps {
  /** The result of `useSaveForm`. */
  form: Pick<ReturnType<typeof useSaveForm>, 'isDirty' | 'isSubmitting' | 'error' | 'submitForm'>;
  title: string;
  description?: string;
  /** Defaults to "Save". */
  confirmLabel?: string;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet around a form that saves to the server. Once the form is dirty, only its buttons close it. */
export function FormSheet({ form, confirmLabel, ...sheetProps }: FormSheetProps) {
  const { t } = useTranslation();

  return (
    <ConfirmSheet
      {...sheetProps}
      isVisible
      isDismissible={!form.isDirty}
      confirmLabel={confirmLabel ?? t('actions.save')}
      isBusy={form.isSubmitting}
      error={form.error}
      onConfirm={form.submitForm}
    />
  );
}
