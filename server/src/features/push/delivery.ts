import type { ServerContext } from '../../context.js';
import { defineJobHandler, enqueueJob, type JobHandler } from '../../jobs/job.js';
import { isAlarmUnacknowledged } from './alarm-queries.js';
import { deletePushToken, type Device, listAuthorizedDevices } from './device-queries.js';
import { type Delivery, deliveryJobs, getJobPriority } from './jobs.js';
import type { Notice } from './notice.js';
import { renderNotification } from './notification.js';
import { type Platform, platformSchema } from './schemas.js';
import type { PushResult, PushSender } from './sender.js';

/** With the delays below, about an hour of retries. */
const MAX_ATTEMPTS = 20;
const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

/** A reminder or a delayed retry is dropped once the alarm is acknowledged or resolved. */
async function isObsolete({ database }: ServerContext, { notice, attempt }: Delivery): Promise<boolean> {
  if (notice.kind !== 'alarm' || (attempt === 1 && notice.reason !== 'reminder')) return false;
  return !(await isAlarmUnacknowledged(database, notice.alarmId));
}

async function sendToDevice(sender: PushSender, notice: Notice, device: Device): Promise<PushResult> {
  try {
    return await sender.send(device.pushToken, renderNotification(notice, device));
  } catch (error) {
    return { outcome: 'retry', reason: String(error) };
  }
}

function scheduleRetry(context: ServerContext, platform: Platform, delivery: Delivery, retryAfterMs = 0) {
  const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (delivery.attempt - 1), MAX_RETRY_DELAY_MS);
  return enqueueJob(
    context.database,
    deliveryJobs[platform],
    { ...delivery, attempt: delivery.attempt + 1 },
    {
      runAt: new Date(Date.now() + Math.max(backoffMs, retryAfterMs)),
      priority: getJobPriority(delivery.notice),
    },
  );
}

/** Sends to all devices in parallel. Each failed device gets a retry of its own, so no other is notified twice. */
async function deliverPush(context: ServerContext, platform: Platform, delivery: Delivery): Promise<void> {
  const sender = context.pushSenders[platform];
  if (!sender || (await isObsolete(context, delivery))) return;

  const { notice, sessionIds, attempt } = delivery;
  const devices = await listAuthorizedDevices(context.database, sessionIds, { ...notice, platform });
  await Promise.all(
    devices.map(async (device) => {
      const result = await sendToDevice(sender, notice, device);
      if (result.outcome === 'sent') return;
      if (result.outcome === 'token_invalid') return deletePushToken(context.database, device.pushToken);

      context.logger.warn({ platform, attempt, userId: device.userId, ...result }, 'Push failed');
      if (result.outcome === 'retry' && attempt < MAX_ATTEMPTS) {
        await scheduleRetry(
          context,
          platform,
          { ...delivery, sessionIds: [device.sessionId] },
          result.retryAfterMs,
        );
      }
    }),
  );
}

/** Each provider has its own workers, so that its outage delays neither the other provider nor any deadline. */
export const deliveryHandlers = platformSchema.options.map((platform): JobHandler => ({
  ...defineJobHandler(deliveryJobs[platform], (context, delivery) =>
    deliverPush(context, platform, delivery),
  ),
  workerPool: platform,
}));
