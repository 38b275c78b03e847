import type { Alarm, AlarmListName, AlarmSeverity } from '../api/alarms';

const RULE_CODE_PREFIX = 'rule:';

const severityRanks: Record<AlarmSeverity, number> = { critical: 0, warning: 1, info: 2 };

export function needsAcknowledgement(alarm: Alarm): boolean {
  return alarm.state !== 'resolved' && alarm.acknowledgedBy === null;
}

export function isUnacknowledgedCritical(alarm: Alarm): boolean {
  return alarm.severity === 'critical' && needsAcknowledgement(alarm);
}

/** Returns null for a resolved alarm. */
export function getAlarmListName(alarm: Alarm): AlarmListName | null {
  if (alarm.state === 'resolved') return null;
  return alarm.shelvedUntil ? 'shelved' : 'open';
}

/** A resolved alarm is displayed with its `peakSeverity`. */
export function getDisplayedSeverity(alarm: Alarm): AlarmSeverity {
  return alarm.state === 'resolved' ? alarm.peakSeverity : alarm.severity;
}

/** A resolved alarm shows its worst value, because the last one is often already back within the limit. */
export function getDisplayedReading(alarm: Alarm): Pick<Alarm, 'value' | 'threshold' | 'unit'> {
  const { value, threshold, peakValue, peakThreshold, unit } = alarm;
  if (alarm.state !== 'resolved') return { value, threshold, unit };
  return { value: peakValue ?? value, threshold: peakThreshold ?? threshold, unit };
}

/** The server raises such an alarm from readings, and repeats it with every reading. */
export function isLimitAlarm({ code }: Pick<Alarm, 'code'>): boolean {
  return code?.startsWith(RULE_CODE_PREFIX) ?? false;
}

/** Critical, warning, info, and newest first within each. */
export function sortAlarms(alarms: readonly Alarm[]): Alarm[] {
  return alarms
    .map((alarm) => ({ alarm, rank: severityRanks[alarm.severity], raisedAtMs: Date.parse(alarm.raisedAt) }))
    .sort((first, second) => first.rank - second.rank || second.raisedAtMs - first.raisedAtMs)
    .map(({ alarm }) => alarm);
}
