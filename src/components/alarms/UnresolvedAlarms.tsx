import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { AlarmListName } from '../../api/alarms';
import { useAlarmList } from '../../hooks/alarms/useAlarmLists';
import { useIsLive, useIsOffline } from '../../hooks/useConnection';
import { CardSkeleton, EmptyState, QueryBoundary } from '../ui';
import { AlarmList } from './AlarmList';
import { NoOpenAlarms } from './NoOpenAlarms';

interface UnresolvedAlarmsProps extends Pick<ComponentProps<typeof AlarmList>, 'onScroll'> {
  listName: AlarmListName;
}

export function UnresolvedAlarms({ listName, onScroll }: UnresolvedAlarmsProps) {
  const { t } = useTranslation('alarms');
  const query = useAlarmList(listName);
  const isLive = useIsLive();
  const isOffline = useIsOffline();
  const skeleton = <CardSkeleton style={styles.skeleton} />;

  function renderEmptyState() {
    if (isOffline || query.isError) {
      return (
        <EmptyState
          icon="cloud-offline-outline"
          title={t('empty.unknown')}
          message={t('empty.unknownHint')}
        />
      );
    }
    if (!isLive || query.isFetching) return skeleton;
    if (listName === 'open') return <NoOpenAlarms />;
    return <EmptyState icon="moon-outline" title={t('empty.shelved')} message={t('empty.shelvedHint')} />;
  }

  return (
    <QueryBoundary query={query} skeleton={skeleton}>
      {(alarms) => <AlarmList alarms={alarms} emptyState={renderEmptyState()} onScroll={onScroll} />}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({ skeleton: { paddingTop: 0 } });
