import { afterEach, beforeEach, expect, test } from 'vitest';
import { createFcmSender } from '../../src/features/push/fcm-sender.js';
import { startFakeFcm } from '../support/fake-fcm.js';

const notification = {
  title: 'Critical · Press-07',
  body: '92 °C',
  channel: 'critical_alarms',
  collapseKey: 'alarm:1',
  data: { alarmId: '1' },
} as const;

let fcm;
let sender;
beforeEach(async () => {
  fcm = await startFakeFcm();
  sender = createFcmSender(fcm.serviceAccount, fcm.url);
});
afterEach(() => fcm.stop());

function sendWithFailure(failure) {
  fcm.interceptMessage = async () => failure;
  return sender.send('device-token', notification);
}

test('a push is a high-priority notification message with its channel, tag and data', async () => {
  await sender.send('device-token', notification);

  expect(fcm.acceptedMessages).toEqual([
    {
      token: 'device-token',
      notification: { title: 'Critical · Press-07', body: '92 °C' },
      data: { body: '{"alarmId":"1"}' },
      android: {
        priority: 'HIGH',
        ttl: '43200s',
        notification: { channel_id: 'critical_alarms', tag: 'alarm:1' },
      },
    },
  ]);
});

test('parallel pushes share one access token', async () => {
  await Promise.all([sender.send('first', notification), sender.send('second', notification)]);

  expect(fcm.issuedTokenCount).toBe(1);
});

test('a 401 makes the next push request a new access token', async () => {
  await sendWithFailure({ status: 401 });

  await sendWithFailure(undefined);

  expect(fcm.issuedTokenCount).toBe(2);
});

test('UNREGISTERED invalidates the device token', async () => {
  const error = { message: 'Requested entity was not found.', details: [{ errorCode: 'UNREGISTERED' }] };

  expect(await sendWithFailure({ status: 404, error })).toEqual({ outcome: 'token_invalid' });
});

test('a 400 that blames the token invalidates it', async () => {
  const error = {
    message: 'Invalid argument.',
    details: [{ fieldViolations: [{ field: 'message.token' }] }],
  };

  expect(await sendWithFailure({ status: 400, error })).toEqual({ outcome: 'token_invalid' });
});

test('a 400 that blames the payload keeps the token', async () => {
  const error = { message: 'Invalid argument.', details: [{ fieldViolations: [{ field: 'message.data' }] }] };

  expect(await sendWithFailure({ status: 400, error })).toMatchObject({ outcome: 'rejected' });
});

test('a 429 asks for a retry after Retry-After', async () => {
  const result = await sendWithFailure({ status: 429, headers: { 'Retry-After': '120' } });

  expect(result).toMatchObject({ outcome: 'retry', retryAfterMs: 120_000 });
});
