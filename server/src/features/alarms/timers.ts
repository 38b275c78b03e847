import { z } from 'zod';
import type { Queryable } from '../../database/database.js';
import { defineJob, enqueueJob } from '../../jobs/job.js';
import { listEscalatableAlarmIds } from './list-queries.js';
import type { AlarmRecord } from './queries.js';
import { createEscalateTransition, type Transition, UNSHELVED } from './transitions.js';

const MINUTE_MS = 60_000;
const EARLY_REMINDER_INTERVAL_MS = 5 * MINUTE_MS;
const LATE_REMINDER_INTERVAL_MS = 30 * MINUTE_MS;
const EARLY_REMINDER_PERIOD_MS = 30 * MINUTE_MS;

/** Each alarm has at most one waiting job. It reads the alarm when it runs, so it is never cancelled. */
export const alarmTimerJob = defineJob('run_alarm_timer', z.object({ alarmId: z.string() }));

export interface AlarmTimer {
  kind: 'unshelve' | 'escalate' | 'remind';
  dueAtMs: number;
}

function getNextReminderAtMs({ acknowledgementRequestedAt, remindedAt }: AlarmRecord): number {
  const startMs = Date.parse(acknowledgementRequestedAt);
  const elapsedMs = remindedAt ? Date.parse(remindedAt) - startMs : 0;
  const intervalMs =
    elapsedMs < EARLY_REMINDER_PERIOD_MS ? EARLY_REMINDER_INTERVAL_MS : LATE_REMINDER_INTERVAL_MS;
  return startMs + (Math.floor(elapsedMs / intervalMs) + 1) * intervalMs;
}

export function getNextTimer(alarm: AlarmRecord): AlarmTimer | null {
  if (alarm.shelvedUntil) return { kind: 'unshelve', dueAtMs: Date.parse(alarm.shelvedUntil) };
  if (alarm.state === 'resolved' || alarm.severity !== 'critical' || alarm.acknowledgedBy) return null;

  const reminder: AlarmTimer = { kind: 'remind', dueAtMs: getNextReminderAtMs(alarm) };
  if (alarm.state === 'escalated' || alarm.autoEscalationSeconds === null) return reminder;

  const dueAtMs = Date.parse(alarm.acknowledgementRequestedAt) + alarm.autoEscalationSeconds * 1000;
  return dueAtMs <= reminder.dueAtMs ? { kind: 'escalate', dueAtMs } : reminder;
}

export function createTimerTransition(timer: AlarmTimer): Transition {
  switch (timer.kind) {
    case 'unshelve':
      return { changes: UNSHELVED, entries: [{ kind: 'unshelved' }] };
    case 'escalate':
      return createEscalateTransition(null);
    case 'remind':
      return { changes: { remindedAt: new Date().toISOString() }, entries: [], pushReason: 'reminder' };
  }
}

export async function scheduleTimer(transaction: Queryable, alarmId: string, timer: AlarmTimer) {
  const options = { runAt: new Date(timer.dueAtMs), key: `alarm_timer:${alarmId}` };
  await enqueueJob(transaction, alarmTimerJob, { alarmId }, options);
}

/** Runs the timers of the unacknowledged critical alarms now, so that they follow a changed setting. */
export async function recheckEscalationTimers(transaction: Queryable, ecosystemId: string): Promise<void> {
  for (const alarmId of await listEscalatableAlarmIds(transaction, ecosystemId)) {
    await scheduleTimer(transaction, alarmId, { kind: 'escalate', dueAtMs: Date.now() });
  }
}
