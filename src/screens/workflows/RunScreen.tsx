import { useTranslation } from 'react-i18next';

import { hasErrorStatus } from '../../api/apiError';
import { AppScreen } from '../../components/layout/AppScreen';
import { CardSkeleton, QueryBoundary } from '../../components/ui';
import { RunView } from '../../components/workflows/RunView';
import { useRun } from '../../hooks/workflows/useRun';
import type { ScreenProps } from '../../navigation/routes';
import { useRunDraftStore } from '../../stores/runDraftStore';

export function RunScreen({ route }: ScreenProps<'Run'>) {
  const { t } = useTranslation('workflows');
  const { runId } = route.params;
  const query = useRun(runId);
  // The store notifies before the query does. Without this subscription, deleting a finished run's draft
  // would render the outdated open run, which shows its first step and creates a new draft.
  useRunDraftStore((state) => state.drafts[runId]);

  if (query.data && !hasErrorStatus(query.error, 404)) return <RunView run={query.data} />;
  return (
    <AppScreen title={t('run.title')}>
      <QueryBoundary query={query} skeleton={<CardSkeleton />} />
    </AppScreen>
  );
}
