import type { ServerContext } from '../../context.js';
import { runTransaction } from '../../database/transaction.js';
import { defineJobHandler, defineScheduledJob } from '../../jobs/job.js';
import { deferredUpdateJob, publishDeferredUpdate } from './deferred-updates.js';
import { lockAlarm } from './queries.js';
import { deleteRequestsBefore } from './request-queries.js';
import { saveTransition } from './save-transition.js';
import { alarmTimerJob, createTimerTransition, getNextTimer, scheduleTimer } from './timers.js';

const CLIENT_ID_RETENTION_MS = 7 * 24 * 3_600_000;

function runAlarmTimer(context: ServerContext, { alarmId }: { alarmId: string }): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const alarm = await lockAlarm(transaction, alarmId);
    const timer = getNextTimer(alarm);
    if (!timer) return;
    if (timer.dueAtMs > Date.now()) await scheduleTimer(transaction, alarmId, timer);
    else await saveTransition(transaction, alarm, createTimerTransition(timer));
  });
}

export const alarmJobs = [
  defineJobHandler(alarmTimerJob, runAlarmTimer),
  defineJobHandler(deferredUpdateJob, publishDeferredUpdate),
  defineScheduledJob('prune_alarm_requests', '17 * * * *', (context) =>
    deleteRequestsBefore(context.database, new Date(Date.now() - CLIENT_ID_RETENTION_MS)),
  ),
];
