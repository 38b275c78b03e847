import type { ServerContext } from '../../context.js';
import { runTransaction } from '../../database/transaction.js';
import { defineJobHandler, enqueueJob } from '../../jobs/job.js';
import { countAlarmsRaisedBefore, summarizeWarnings } from './alarm-queries.js';
import { type Audience, listAudienceDevices } from './device-queries.js';
import { listConfiguredPlatforms } from './devices.js';
import { deliveryJobs, fanOutJob, getJobPriority, summarizeWarningsJob } from './jobs.js';
import type { Notice } from './notice.js';
import { enqueueNotice } from './service.js';

const FLOOD_WINDOW_MS = 10 * 60_000;
const FLOOD_ALARM_COUNT = 10;
/** Warnings that arrive within this time share one summary. */
const SUMMARY_DELAY_MS = 30_000;
const DEVICES_PER_JOB = 100;

function getAudienceRules(notice: Notice): Pick<Audience, 'minRole' | 'setting'> {
  if (notice.kind === 'alarm_summary') return { minRole: 'operator', setting: 'warning' };
  if (notice.kind !== 'alarm') return { minRole: 'operator', setting: 'messages' };
  return {
    minRole: notice.reason === 'escalated' ? 'supervisor' : 'operator',
    setting: notice.severity === 'critical' ? null : 'warning',
  };
}

async function isWarningInFlood({ database }: ServerContext, notice: Notice): Promise<boolean> {
  if (notice.kind !== 'alarm' || notice.severity !== 'warning' || notice.reason !== 'raised') return false;
  return (await countAlarmsRaisedBefore(database, notice.alarmId, FLOOD_WINDOW_MS)) > FLOOD_ALARM_COUNT;
}

function scheduleSummary({ database }: ServerContext, ecosystemId: string): Promise<void> {
  return enqueueJob(
    database,
    summarizeWarningsJob,
    { ecosystemId },
    {
      key: `summarize_warnings:${ecosystemId}`,
      runAt: new Date(Date.now() + SUMMARY_DELAY_MS),
      preservesRunAt: true,
    },
  );
}

export const fanOutHandler = defineJobHandler(fanOutJob, async (context, { notice, userIds }) => {
  const platforms = listConfiguredPlatforms(context);
  if (platforms.length === 0 || notice.kind === 'test') return;
  if (await isWarningInFlood(context, notice)) return scheduleSummary(context, notice.ecosystemId);

  const audience = { ecosystemId: notice.ecosystemId, userIds, ...getAudienceRules(notice) };
  const devices = await listAudienceDevices(context.database, audience, platforms);
  await runTransaction(context, async (transaction) => {
    for (const platform of platforms) {
      const platformDevices = devices.filter((device) => device.platform === platform);
      for (let index = 0; index < platformDevices.length; index += DEVICES_PER_JOB) {
        const sessionIds = platformDevices
          .slice(index, index + DEVICES_PER_JOB)
          .map(({ sessionId }) => sessionId);
        const options = { priority: getJobPriority(notice) };
        await enqueueJob(transaction, deliveryJobs[platform], { notice, sessionIds, attempt: 1 }, options);
      }
    }
  });
});

export const summarizeWarningsHandler = defineJobHandler(
  summarizeWarningsJob,
  async ({ database }, { ecosystemId }) => {
    const summary = await summarizeWarnings(database, ecosystemId);
    if (summary.warningCount > 0)
      await enqueueNotice(database, { kind: 'alarm_summary', ecosystemId, ...summary });
  },
);
