import { z } from 'zod';
import type { ServerContext } from '../../context.js';
import { runTransaction, type Transaction } from '../../database/transaction.js';
import { defineJob, enqueueJob } from '../../jobs/job.js';
import { claimAlarmUpdates, claimCardAlarmUpdates, markUpdateDeferred } from './deferred-queries.js';
import { publishAlarmUpdate } from './events.js';
import { type AlarmObservation, type AlarmRecord, updateAlarm } from './queries.js';
import { saveTransition } from './save-transition.js';
import { createRepeatTransition } from './transitions.js';

const UPDATE_INTERVAL_MS = 1_000;

export const deferredUpdateJob = defineJob('publish_alarm_update', z.object({ alarmId: z.string() }));

/**
 * Stores a repeat of a locked alarm. One that keeps the severity and follows the previous one within a second is
 * published by a job, so that a bot in a tight loop costs each phone one event a second.
 */
export async function saveRepeat(
  transaction: Transaction,
  previous: AlarmRecord,
  observation: AlarmObservation,
): Promise<AlarmRecord> {
  const transition = createRepeatTransition(previous, observation);
  const isRapid = Date.now() - Date.parse(previous.lastSeenAt) < UPDATE_INTERVAL_MS;
  if (!isRapid || observation.severity !== previous.severity) {
    return saveTransition(transaction, previous, transition);
  }

  const alarm = await updateAlarm(transaction, { ...previous, ...transition.changes });
  if (await markUpdateDeferred(transaction, alarm.id)) {
    const runAt = new Date(Date.now() + UPDATE_INTERVAL_MS);
    await enqueueJob(transaction, deferredUpdateJob, { alarmId: alarm.id }, { runAt });
  }
  return alarm;
}

export function publishDeferredUpdate(context: ServerContext, { alarmId }: { alarmId: string }) {
  return runTransaction(context, async (transaction) => {
    for (const alarm of await claimAlarmUpdates(transaction, alarmId)) publishAlarmUpdate(transaction, alarm);
  });
}

/** Publishes the values that `updateAlarmValue` has stored, together with their card's `card:update`. */
export async function publishDeferredCardAlarms(transaction: Transaction, botId: string, cardId: string) {
  for (const alarm of await claimCardAlarmUpdates(transaction, botId, cardId)) {
    publishAlarmUpdate(transaction, alarm);
  }
}
