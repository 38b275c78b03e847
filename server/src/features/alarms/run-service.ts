import type { Transaction } from '../../database/transaction.js';
import { assertAlarmIsOpen } from './member-service.js';
import { lockAlarm } from './queries.js';
import { saveTransition } from './save-transition.js';
import type { Alarm } from './schemas.js';
import type { NewTimelineEntry } from './timeline-queries.js';
import { createAcknowledgeTransition, createResolveTransition } from './transitions.js';

export interface AlarmRunAction {
  alarmId: string;
  runId: string;
  userId: string;
}

/** Acknowledges the alarm unless someone has. Throws `alarm_resolved` for a resolved one. */
export async function linkRunToAlarm(transaction: Transaction, action: AlarmRunAction): Promise<Alarm> {
  const { alarmId, runId, userId } = action;
  const alarm = await lockAlarm(transaction, alarmId);
  assertAlarmIsOpen(alarm);
  const acknowledgement = alarm.acknowledgedBy ? null : createAcknowledgeTransition(alarm, userId);
  return saveTransition(transaction, alarm, {
    changes: { ...acknowledgement?.changes, runId },
    entries: [...(acknowledgement?.entries ?? []), { kind: 'run_started', userId, runId }],
  });
}

/** Records that the alarm's run was cancelled. The alarm keeps its state. */
export async function unlinkRunFromAlarm(transaction: Transaction, action: AlarmRunAction): Promise<Alarm> {
  const alarm = await lockAlarm(transaction, action.alarmId);
  return saveTransition(transaction, alarm, {
    changes: { runId: alarm.runId === action.runId ? null : alarm.runId },
    entries: [{ kind: 'run_cancelled', userId: action.userId, runId: action.runId }],
  });
}

/** An alarm that its bot resolved meanwhile only gets the timeline entry. `comment` shows in "Last time". */
export async function resolveAlarmByRun(
  transaction: Transaction,
  { alarmId, runId, userId, comment }: AlarmRunAction & { comment?: string | null },
): Promise<Alarm> {
  const alarm = await lockAlarm(transaction, alarmId);
  const entry: NewTimelineEntry = { kind: 'run_completed', runId, userId, comment };
  const transition =
    alarm.state === 'resolved' ? { changes: {}, entries: [entry] } : createResolveTransition('run', entry);
  return saveTransition(transaction, alarm, transition);
}
