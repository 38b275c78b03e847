import type { Transaction } from '../../database/transaction.js';
import { enqueueAlarmPush } from '../push/service.js';
import { publishAlarmUpdate } from './events.js';
import { type AlarmRecord, updateAlarm } from './queries.js';
import { insertTimelineEntry } from './timeline-queries.js';
import { getNextTimer, scheduleTimer } from './timers.js';
import type { Transition } from './transitions.js';

/** Applies a transition to an alarm that `transaction` has locked: row, timeline, timer, push and event. */
export async function saveTransition(
  transaction: Transaction,
  previous: AlarmRecord,
  { changes, entries, pushReason }: Transition,
): Promise<AlarmRecord> {
  const alarm = await updateAlarm(transaction, { ...previous, ...changes });
  for (const entry of entries) await insertTimelineEntry(transaction, alarm, entry);

  const timer = getNextTimer(alarm);
  if (timer && timer.dueAtMs !== getNextTimer(previous)?.dueAtMs) {
    await scheduleTimer(transaction, alarm.id, timer);
  }
  if (pushReason) await enqueueAlarmPush(transaction, alarm, pushReason);
  publishAlarmUpdate(transaction, alarm, pushReason);
  return alarm;
}
