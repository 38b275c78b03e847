import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { createNextPageLoader } from '../../api/pagination';
import { useFinishedRuns } from '../../hooks/workflows/useRunLists';
import { CardSkeleton, EmptyState, NextPageFooter, QueryBoundary } from '../ui';
import { RunList } from './RunList';

export function FinishedRuns() {
  const { t } = useTranslation('workflows');
  const query = useFinishedRuns();

  const emptyState = (
    <EmptyState
      icon="time-outline"
      title={t('tasks.empty.finished.title')}
      message={t('tasks.empty.finished.message')}
    />
  );

  return (
    <QueryBoundary query={query} skeleton={<CardSkeleton style={styles.skeleton} />}>
      {(runs) => (
        <RunList
          runs={runs}
          emptyState={emptyState}
          onEndReached={createNextPageLoader(query)}
          ListFooterComponent={
            <NextPageFooter
              query={query}
              skeleton={<CardSkeleton cardCount={1} style={styles.skeleton} />}
              errorMessage={t('tasks.pageFailed')}
            />
          }
        />
      )}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingTop: 0 },
});
