import { useTranslation } from 'react-i18next';

import { cancelRun } from '../../api/runs';
import { cacheRun } from '../../sync/workflows/runCache';
import { ConfirmRequestSheet } from '../layout/ConfirmRequestSheet';

interface CancelRunSheetProps {
  runId: string;
  onClose: () => void;
}

export function CancelRunSheet({ runId, onClose }: CancelRunSheetProps) {
  const { t } = useTranslation('workflows');

  return (
    <ConfirmRequestSheet
      title={t('manage.cancelTitle')}
      description={t('manage.cancelMessage')}
      confirmLabel={t('manage.cancel')}
      cancelLabel={t('manage.keep')}
      confirmVariant="destructive"
      request={() => cancelRun(runId).then(cacheRun)}
      onClose={onClose}
    />
  );
}
