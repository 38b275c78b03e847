import {
  getAlarmListQuery,
  getAlarmQuery,
  getCriticalAlarmsQuery,
  getAlarmHistoryKey,
  type Alarm,
} from '../api/alarms';
import { queryClient } from '../api/queryClient';
import type { SocketEvents } from '../api/socket';
import { getServices } from '../services/services';
import { useAlarmArrivalStore } from '../stores/alarmArrivalStore';
import { getAlarmListName, isUnacknowledgedCritical } from '../utils/alarmRules';
import type { AreaSync } from './areaSync';
import { updateCachedData } from './cacheUpdates';
import { acceptRevision, removeByRevision, upsertByRevision } from './revisions';

function updateListEntry(alarms: Alarm[], alarm: Alarm, belongsToList: boolean): Alarm[] {
  return belongsToList ? upsertByRevision(alarms, alarm) : removeByRevision(alarms, alarm);
}

/** Plain repeats can arrive every second, and they are the only change that adds no timeline entry. */
function isPlainRepeat(cached: Alarm, alarm: Alarm): boolean {
  return (
    alarm.revision - cached.revision === alarm.occurrenceCount - cached.occurrenceCount &&
    alarm.peakSeverity === cached.peakSeverity &&
    alarm.shelvedUntil === cached.shelvedUntil
  );
}

function updateDetail(alarm: Alarm): void {
  const { queryKey } = getAlarmQuery(alarm.id);
  updateCachedData(queryKey, (detail) => {
    if (alarm.revision <= detail.revision) return detail;
    // Deferred, because storing the result of this update would clear the invalidation.
    if (!isPlainRepeat(detail, alarm)) queueMicrotask(() => void queryClient.invalidateQueries({ queryKey }));
    return { ...detail, ...alarm };
  });
}

/** Applies an event, or the response to an action, to every query that holds the alarm. */
export function cacheAlarm(alarm: Alarm): void {
  if (!acceptRevision(alarm)) return;

  for (const listName of ['open', 'shelved'] as const) {
    updateCachedData(getAlarmListQuery(alarm.ecosystemId, listName).queryKey, (alarms) =>
      updateListEntry(alarms, alarm, getAlarmListName(alarm) === listName),
    );
  }
  updateCachedData(getCriticalAlarmsQuery().queryKey, (alarms) =>
    updateListEntry(alarms, alarm, isUnacknowledgedCritical(alarm)),
  );
  updateDetail(alarm);
  if (alarm.state === 'resolved') {
    void queryClient.invalidateQueries({ queryKey: getAlarmHistoryKey(alarm.ecosystemId) });
  }
}

function handleNewAlarm(alarm: Alarm): void {
  cacheAlarm(alarm);
  useAlarmArrivalStore.setState({ alarm });
}

function handleAlarmUpdate({ notificationReason, ...alarm }: SocketEvents['alarm:update']): void {
  cacheAlarm(alarm);
  if (notificationReason) useAlarmArrivalStore.setState({ alarm });
}

export const alarmsSync: AreaSync = {
  events: { 'alarm:new': handleNewAlarm, 'alarm:update': handleAlarmUpdate },
  onSessionEnd() {
    useAlarmArrivalStore.setState({ alarm: null });
    getServices().fileSharing.deleteSharedFiles();
  },
};
