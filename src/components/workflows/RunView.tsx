import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Run } from '../../api/runs';
import { useHasRole } from '../../hooks/session/useCurrentEcosystem';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRunProgress } from '../../hooks/workflows/useRunProgress';
import { isRunOpen } from '../../utils/workflows/runs';
import { AppScreen } from '../layout/AppScreen';
import { BottomBar, Button, ButtonRow, MenuSheet } from '../ui';
import { CancelRunSheet } from './CancelRunSheet';
import { RunRecord } from './RunRecord';
import { RunSteps } from './RunSteps';

/** The assignee of an open run gets its steps; everyone else gets its record. */
export function RunView({ run }: { run: Run }) {
  const { t } = useTranslation(['workflows', 'common']);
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
        closeLabel={t('common:actions.close')}
        onClose={() => setSheet(null)}
      />
      {sheet === 'cancel' && <CancelRunSheet runId={run.id} onClose={() => setSheet(null)} />}
    </>
  );
}
