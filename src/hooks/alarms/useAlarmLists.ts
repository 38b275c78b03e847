import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import {
  getAlarmAssetsQuery,
  getAlarmHistoryQuery,
  getAlarmListQuery,
  getCriticalAlarmsQuery,
  type Alarm,
  type AlarmHistoryFilter,
  type AlarmListName,
} from '../../api/alarms';
import { flattenPages } from '../../api/pagination';
import { sortAlarms } from '../../utils/alarmRules';
import { useCurrentEcosystem } from '../session/useCurrentEcosystem';

const FAILED_QUERY_RETRY_INTERVAL_MS = 5_000;

/** Events update only a list that has loaded, so a failed load must not wait for the next reconnection. */
const RETRY_AFTER_ERROR = {
  refetchInterval: (query: { state: { error: unknown } }) =>
    query.state.error ? FAILED_QUERY_RETRY_INTERVAL_MS : false,
} as const;

function countAlarms(alarms: Alarm[]) {
  return { count: alarms.length, isCritical: alarms.some((alarm) => alarm.severity === 'critical') };
}

export function useAlarmList(listName: AlarmListName) {
  return useQuery({ ...getAlarmListQuery(useCurrentEcosystem().id, listName), select: sortAlarms });
}

export function useAlarmCount(listName: AlarmListName) {
  const { data } = useQuery({
    ...getAlarmListQuery(useCurrentEcosystem().id, listName),
    ...RETRY_AFTER_ERROR,
    select: countAlarms,
  });
  return data ?? countAlarms([]);
}

export function useAlarmHistory(filter: AlarmHistoryFilter) {
  return useInfiniteQuery({
    ...getAlarmHistoryQuery(useCurrentEcosystem().id, filter),
    select: flattenPages,
  });
}

export function useAlarmAssets() {
  return useQuery(getAlarmAssetsQuery(useCurrentEcosystem().id));
}

export function useCriticalAlarms() {
  return useQuery({ ...getCriticalAlarmsQuery(), ...RETRY_AFTER_ERROR, select: sortAlarms }).data;
}
