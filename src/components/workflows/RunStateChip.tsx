import { useTranslation } from 'react-i18next';

import type { Run } from '../../api/runs';
import { useRunProgress } from '../../hooks/workflows/useRunProgress';
import { isRunOpen } from '../../utils/workflows/runs';
import { Chip, statusIcons } from '../ui';

export function RunStateChip({ run }: { run: Run }) {
  const { t } = useTranslation('workflows');
  const { draft, isWaitingToSync } = useRunProgress(run);

  if (draft?.error) return <Chip label={t('states.notSynced')} tone="critical" icon={statusIcons.critical} />;
  if (isWaitingToSync) return <Chip label={t('states.waitingToSync')} icon="cloud-upload-outline" />;
  if (isRunOpen(run) && run.assigneeId === null) {
    return <Chip label={t('states.unassigned')} tone="warning" icon={statusIcons.warning} />;
  }
  switch (draft && run.state === 'assigned' ? 'in_progress' : run.state) {
    case 'assigned':
      return <Chip label={t('states.assigned')} tone="info" hasDot />;
    case 'in_progress':
      return <Chip label={t('states.inProgress')} />;
    case 'completed':
      return <Chip label={t('states.completed')} tone="ok" icon={statusIcons.ok} />;
    case 'cancelled':
      return <Chip label={t('states.cancelled')} icon="close-circle-outline" />;
  }
}
