import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFinishedRuns } from '../../hooks/workflows/useRunLists';
import { spacing } from '../../theme';
import { Banner, CardSkeleton, EmptyState, QueryBoundary } from '../ui';
import { RunList } from './RunList';

export function FinishedRuns() {
  const { t } = useTranslation(['workflows', 'common']);
  const query = useFinishedRuns();

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  const footer =
    query.isFetchNextPageError && !query.isFetching ? (
      <Banner
        message={t('tasks.pageFailed')}
        action={{ label: t('common:actions.retry'), onPress: loadNextPage }}
        style={styles.failure}
      />
    ) : (
      <CardSkeleton cardCount={1} style={styles.skeleton} />
    );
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
          onEndReached={loadNextPage}
          ListFooterComponent={query.hasNextPage ? footer : null}
        />
      )}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingTop: 0 },
  failure: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});
