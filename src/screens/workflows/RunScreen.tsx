import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorStatus } from '../../api/apiError';
import type { Run } from '../../api/runs';
import { AppScreen } from '../../components/layout/AppScreen';
import { BottomBar, Button, ButtonRow, CardSkeleton, MenuSheet, QueryBoundary } from '../../components/ui';
import { CancelRunSheet } from '../../components/workflows/CancelRunSheet';
import { RunRecord } from '../../components/workflows/RunRecord';
import { RunRequest } from '../../components/workflows/RunRequest';
import { StepperScreen } from '../../components/workflows/StepperScreen';
import { SyncStatus } from '../../components/workflows/SyncStatus';
import { useHasRole } from '../../hooks/session/useCurrentEcosystem';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRun, useRunProgress } from '../../hooks/workflows/useRun';
import { useRunEditor } from '../../hooks/workflows/useRunEditor';
import { useWorkflowTexts } from '../../hooks/workflows/useWorkflowTexts';
import type { ScreenProps } from '../../navigation/routes';
import { useRunDraftStore } from '../../stores/runDraftStore';
import { isRunOpen } from '../../utils/workflows/runs';

function RunSteps({ run, onOpenMenu }: { run: Run; onOpenMenu?: () => void }) {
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

/** The assignee of an open run gets its steps; everyone else gets its record. */
function LoadedRun({ run }: { run: Run }) {
  const { t } = useTranslation('workflows');
  const navigation = useAppNavigation();
  const { canAnswer, isWaitingToSync } = useRunProgress(run);
  const canManage = useHasRole('supervisor') && isRunOpen(run) && !isWaitingToSync;
  const [sheet, setSheet] = useState<'menu' | 'cancel' | null>(null);

  const reassign = {
    label: t('manage.reassign'),
    onPress: () => navigation.navigate('ReassignRun', { runId: run.id }),
  };
  const cancel = { label: t('manage.cancel'), onPress: () => setSheet('cancel') };
  const footer = canManage && (
    <BottomBar>
      <ButtonRow>
        <Button {...reassign} variant={run.assigneeId === null ? 'accent' : 'secondary'} />
        <Button {...cancel} variant="destructive" />
      </ButtonRow>
    </BottomBar>
  );

  return (
    <>
      {canAnswer ? (
        <RunSteps run={run} onOpenMenu={canManage ? () => setSheet('menu') : undefined} />
      ) : (
        <AppScreen title={t('run.title')} footer={footer}>
          <RunRecord run={run} />
        </AppScreen>
      )}
      <MenuSheet
        isVisible={sheet === 'menu'}
        items={[
          { ...reassign, icon: 'person-outline' },
          { ...cancel, icon: 'close-circle-outline', isDestructive: true },
        ]}
        onClose={() => setSheet(null)}
      />
      {sheet === 'cancel' && <CancelRunSheet runId={run.id} onClose={() => setSheet(null)} />}
    </>
  );
}

export function RunScreen({ route }: ScreenProps<'Run'>) {
  const { t } = useTranslation('workflows');
  const { runId } = route.params;
  const query = useRun(runId);
  // The store notifies before the query does. Without this subscription, deleting a finished run's draft
  // would render the outdated open run, which shows its first step and creates a new draft.
  useRunDraftStore((state) => state.drafts[runId]);

  if (query.data && !hasErrorStatus(query.error, 404)) return <LoadedRun run={query.data} />;
  return (
    <AppScreen title={t('run.title')}>
      <QueryBoundary query={query} skeleton={<CardSkeleton />} />
    </AppScreen>
  );
}
