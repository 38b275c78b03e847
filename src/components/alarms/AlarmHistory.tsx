import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { AlarmHistoryFilter } from '../../api/alarms';
import { useAlarmHistory } from '../../hooks/alarms/useAlarmLists';
import { spacing } from '../../theme';
import { Banner, CardSkeleton, EmptyState, QueryBoundary } from '../ui';
import { AlarmHistoryFilters } from './AlarmHistoryFilters';
import { AlarmList } from './AlarmList';

export function AlarmHistory() {
  const { t } = useTranslation(['alarms', 'common']);
  const [filter, setFilter] = useState<AlarmHistoryFilter>({});
  const query = useAlarmHistory(filter);
  const isFiltered = Boolean(filter.severity ?? filter.asset);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  const emptyState = isFiltered ? (
    <EmptyState
      icon="funnel-outline"
      title={t('history.noMatch')}
      action={{ label: t('history.clearFilters'), onPress: () => setFilter({}) }}
    />
  ) : (
    <EmptyState icon="time-outline" title={t('history.empty')} message={t('history.emptyHint')} />
  );

  const footer =
    query.isFetchNextPageError && !query.isFetching ? (
      <Banner
        message={t('history.pageFailed')}
        action={{ label: t('common:actions.retry'), onPress: loadNextPage }}
        style={styles.failure}
      />
    ) : (
      <CardSkeleton cardCount={1} style={styles.skeleton} />
    );

  return (
    <>
      {(isFiltered || Boolean(query.data?.length)) && (
        <AlarmHistoryFilters filter={filter} onChange={setFilter} />
      )}
      <QueryBoundary
        key={JSON.stringify(filter)}
        query={query}
        skeleton={<CardSkeleton style={styles.skeleton} />}
      >
        {(alarms) => (
          <AlarmList
            alarms={alarms}
            emptyState={emptyState}
            onEndReached={loadNextPage}
            ListFooterComponent={query.hasNextPage ? footer : null}
          />
        )}
      </QueryBoundary>
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingTop: 0 },
  failure: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});
