import type { ServerContext } from '../../context.js';
import { runTransaction } from '../../database/transaction.js';
import { ApiError } from '../../http/errors.js';
import { enqueueJob } from '../../jobs/job.js';
import { findDevicePlatform, listAudienceDevices, upsertDevice } from './device-queries.js';
import { deliveryJobs } from './jobs.js';
import { type Platform, platformSchema, type RegisterDeviceRequest } from './schemas.js';

export function listConfiguredPlatforms(context: ServerContext): Platform[] {
  return platformSchema.options.filter((platform) => context.pushSenders[platform]);
}

export function registerDevice(context: ServerContext, sessionId: string, device: RegisterDeviceRequest) {
  return runTransaction(context, (transaction) => upsertDevice(transaction, sessionId, device));
}

/** Returns the members whom a critical alarm reaches while their app is closed. */
export async function listReachableUserIds(
  context: ServerContext,
  ecosystemId: string,
): Promise<Set<string>> {
  const audience = { ecosystemId, minRole: 'operator', userIds: null, setting: null } as const;
  const devices = await listAudienceDevices(context.database, audience, listConfiguredPlatforms(context));
  return new Set(devices.map((device) => device.userId));
}

export async function sendTestAlarm(context: ServerContext, sessionId: string): Promise<void> {
  const device = await findDevicePlatform(context.database, sessionId);
  if (!device) throw new ApiError('device_not_registered', 'This sign-in has no pushToken');
  if (!context.pushSenders[device.platform]) {
    throw new ApiError('push_unavailable', `The server has no push credentials for ${device.platform}`);
  }
  await enqueueJob(
    context.database,
    deliveryJobs[device.platform],
    { notice: { kind: 'test' }, sessionIds: [sessionId], attempt: 1 },
    { key: `test_alarm:${sessionId}` },
  );
}
