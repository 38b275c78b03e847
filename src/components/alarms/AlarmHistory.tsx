import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { AlarmHistoryFilter } from '../../api/alarms';
import { createNextPageLoader } from '../../api/pagination';
import { useAlarmHistory } from '../../hooks/alarms/useAlarmLists';
import { CardSkeleton, EmptyState, NextPageFooter, QueryBoundary } from '../ui';
import { AlarmHistoryFilters } from './AlarmHistoryFilters';
import { AlarmList } from './AlarmList';

export function AlarmHistory() {
  const { t } = useTranslation('alarms');
  const [filter, setFilter] = useState<AlarmHistoryFilter>({});
  const query = useAlarmHistory(filter);
  const isFiltered = Boolean(filter.severity ?? filter.asset);

  const emptyState = isFiltered ? (
    <EmptyState
      icon="funnel-outline"
      title={t('history.noMatch')}
      action={{ label: t('history.clearFilters'), onPress: () => setFilter({}) }}
    />
  ) : (
    <EmptyState icon="time-outline" title={t('history.empty')} message={t('history.emptyHint')} />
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
            onEndReached={createNextPageLoader(query)}
            ListFooterComponent={
              <NextPageFooter
                query={query}
                skeleton={<CardSkeleton cardCount={1} style={styles.skeleton} />}
                errorMessage={t('history.pageFailed')}
              />
            }
          />
        )}
      </QueryBoundary>
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingTop: 0 },
});
