import { useTranslation } from 'react-i18next';

import type { Run } from '../../api/runs';
import { useRunEditor } from '../../hooks/workflows/useRunEditor';
import { useWorkflowTexts } from '../../hooks/workflows/useWorkflowTexts';
import { RunRequest } from './RunRequest';
import { StepperScreen } from './StepperScreen';
import { SyncStatus } from './SyncStatus';

export function RunSteps({ run, onOpenMenu }: { run: Run; onOpenMenu?: () => void }) {
  const { t } = useTranslation('workflows');
  const { getSteps, getTemplateName } = useWorkflowTexts();
  const editor = useRunEditor(run);

  return (
    <StepperScreen
      title={getTemplateName(run)}
      subtitle={run.asset ?? undefined}
      actions={onOpenMenu && [{ icon: 'ellipsis-horizontal', label: t('manage.menu'), onPress: onOpenMenu }]}
      steps={getSteps(run)}
      editor={editor}
      resolvesAlarm={run.alarmId !== null}
      introduction={<RunRequest run={run} />}
      status={<SyncStatus run={run} />}
    />
  );
}
