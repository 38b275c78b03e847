import { useTranslation } from 'react-i18next';

import { useCancelRun } from '../../hooks/workflows/useRunManagement';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { ConfirmSheet } from '../ui';

interface CancelRunSheetProps {
  runId: string;
  onClose: () => void;
}

export function CancelRunSheet({ runId, onClose }: CancelRunSheetProps) {
  const { t } = useTranslation('workflows');
  const { mutate, isPending, error } = useCancelRun(runId);

  return (
    <ConfirmSheet
      isVisible
      title={t('manage.cancelTitle')}
      description={t('manage.cancelMessage')}
      confirmLabel={t('manage.cancel')}
      cancelLabel={t('manage.keep')}
      confirmVariant="destructive"
      isBusy={isPending}
      error={error ? getErrorMessage(error) : undefined}
      onConfirm={() => mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
