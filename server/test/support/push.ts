import { randomUUID } from 'node:crypto';
import type { PushResult } from '../../src/features/push/sender.js';
import { getBody } from './clients.js';
import { testServer } from './test-server.js';

type Responder = (attempt: number) => PushResult | Promise<PushResult>;

const devicesByToken = new Map<string, { attemptCount: number; pushes: unknown[]; respond: Responder }>();

const recordingSender = {
  async send(pushToken, notification) {
    const device = devicesByToken.get(pushToken);
    const result = await device.respond(++device.attemptCount);
    if (result.outcome === 'sent') device.pushes.push(notification);
    return result;
  },
};

// Importing this module gives the test file's server a provider for both platforms.
Object.assign(testServer.context.pushSenders, { android: recordingSender, ios: recordingSender });

/** Registers a push token for the user's sign-in. `pushes` collects what the provider accepted for it. */
export async function registerDevice(
  user,
  { platform = 'android', respond = (() => ({ outcome: 'sent' })) as Responder } = {},
) {
  const device = { pushToken: randomUUID(), attemptCount: 0, pushes: [], respond };
  devicesByToken.set(device.pushToken, device);
  await getBody(user.put('/me/device', { pushToken: device.pushToken, platform }));
  return device;
}
