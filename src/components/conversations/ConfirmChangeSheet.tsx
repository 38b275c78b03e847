import { useMutation } from '@tanstack/react-query';

import { getErrorMessage } from '../../i18n/getErrorMessage';
import { ConfirmSheet, type ButtonVariant } from '../ui';

interface ConfirmChangeSheetProps {
  title: string;
  description: string;
  confirmLabel: string;
  confirmVariant?: Extract<ButtonVariant, 'destructive' | 'inverse'>;
  applyChange: () => Promise<unknown>;
  onClose: () => void;
}

/** Closes once `applyChange` has succeeded, and shows its failure otherwise. */
export function ConfirmChangeSheet({
  applyChange,
  confirmVariant = 'destructive',
  ...sheetProps
}: ConfirmChangeSheetProps) {
  const change = useMutation({ mutationFn: applyChange, onSuccess: sheetProps.onClose });
  return (
    <ConfirmSheet
      {...sheetProps}
      isVisible
      confirmVariant={confirmVariant}
      isBusy={change.isPending}
      error={change.isError ? getErrorMessage(change.error) : undefined}
      onConfirm={() => change.mutate()}
    />
  );
}
