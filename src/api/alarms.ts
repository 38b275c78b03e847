import { infiniteQueryOptions, queryOptions, type QueryKey } from '@tanstack/react-query';

import { sortAlarms } from '../utils/alarmRules';
import { api, type Schemas } from './client';
import { queryClient } from './queryClient';

export type Alarm = Schemas['Alarm'];
export type AlarmDetail = Schemas['AlarmDetail'];
export type AlarmSeverity = Schemas['AlarmSeverity'];
export type AlarmTimelineEntry = Schemas['AlarmTimelineEntry'];
export type PreviousOccurrence = Schemas['PreviousOccurrence'];

export type AlarmListName = 'open' | 'shelved';

export interface AlarmHistoryFilter {
  severity?: AlarmSeverity;
  asset?: string;
}

export const MAX_ALARM_COMMENT_LENGTH = 1000;

/** Every query of this module starts with this key. */
export const ALARMS_KEY = ['alarms'] as const;

export function getAlarmHistoryKey(ecosystemId: string) {
  return [...ALARMS_KEY, ecosystemId, 'history'] as const;
}

/** Storage cuts off the end of a long list, so the most important alarms must come first. */
function createListMeta(queryKey: QueryKey) {
  return { getStoredData: () => sortAlarms(queryClient.getQueryData<Alarm[]>(queryKey) ?? []) };
}

export function getAlarmListQuery(ecosystemId: string, stateFilter: AlarmListName) {
  const queryKey = [...ALARMS_KEY, ecosystemId, stateFilter];
  return queryOptions({
    queryKey,
    meta: createListMeta(queryKey),
    queryFn: async ({ signal }) =>
      (
        await api.get('/ecosystems/{id}/alarms', {
          path: { id: ecosystemId },
          query: { stateFilter },
          signal,
        })
      ).items,
    // Structural sharing compares by index, so one removal would copy, and re-render, every later row.
    structuralSharing: false,
  });
}

export function getAlarmHistoryQuery(ecosystemId: string, filter: AlarmHistoryFilter) {
  return infiniteQueryOptions({
    queryKey: [...getAlarmHistoryKey(ecosystemId), filter],
    queryFn: ({ pageParam, signal }) =>
      api.get('/ecosystems/{id}/alarms', {
        path: { id: ecosystemId },
        query: { stateFilter: 'history', ...filter, cursor: pageParam || undefined },
        signal,
      }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
  });
}

export function getAlarmAssetsQuery(ecosystemId: string) {
  return queryOptions({
    queryKey: [...getAlarmHistoryKey(ecosystemId), 'assets'],
    queryFn: async ({ signal }) =>
      (await api.get('/ecosystems/{id}/alarm-assets', { path: { id: ecosystemId }, signal })).items,
  });
}

/** The unacknowledged critical alarms of all the user's ecosystems. */
export function getCriticalAlarmsQuery() {
  const queryKey = [...ALARMS_KEY, 'critical'];
  return queryOptions({
    queryKey,
    meta: createListMeta(queryKey),
    queryFn: async ({ signal }) => (await api.get('/me/critical-alarms', { signal })).items,
  });
}

export function getAlarmQuery(alarmId: string) {
  return queryOptions({
    queryKey: [...ALARMS_KEY, 'detail', alarmId],
    queryFn: ({ signal }) => api.get('/alarms/{id}', { path: { id: alarmId }, signal }),
  });
}

export type AlarmAction =
  | { kind: 'acknowledge' | 'escalate'; comment?: string }
  | { kind: 'comment' | 'close'; comment: string }
  | { kind: 'shelve'; comment: string; durationMinutes: number }
  | { kind: 'unshelve' };

export function sendAlarmAction(alarmId: string, action: AlarmAction): Promise<Alarm> {
  const path = { id: alarmId };
  switch (action.kind) {
    case 'acknowledge':
      return api.post('/alarms/{id}/ack', { path, body: { comment: action.comment } });
    case 'escalate':
      return api.post('/alarms/{id}/escalate', { path, body: { comment: action.comment } });
    case 'comment':
      return api.post('/alarms/{id}/comments', { path, body: { comment: action.comment } });
    case 'close':
      return api.post('/alarms/{id}/close', { path, body: { reason: action.comment } });
    case 'shelve':
      return api.post('/alarms/{id}/shelve', {
        path,
        body: { reason: action.comment, durationMinutes: action.durationMinutes },
      });
    case 'unshelve':
      return api.post('/alarms/{id}/unshelve', { path });
  }
}
