import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { createApnsSender } from '../../src/features/push/apns-sender.js';
import { startFakeApns } from '../support/fake-apns.js';

const apns = await startFakeApns();
afterAll(() => apns.stop());
beforeEach(() => void Object.assign(apns, { requests: [], failure: null }));

function sendCriticalAlarm({ hasCriticalAlerts = false } = {}) {
  const sender = createApnsSender({
    provider: apns.providerOptions,
    bundleId: 'com.example.app',
    hasCriticalAlerts,
  });
  onTestFinished(() => sender.close());
  return sender.send('abc123', {
    title: 'Critical · Press-07',
    body: '92 °C',
    channel: 'critical_alarms',
    collapseKey: 'alarm:1',
    data: { alarmId: '1' },
  });
}

test('a critical alarm is a time-sensitive alert with its data under "body"', async () => {
  await sendCriticalAlarm();

  expect(apns.requests).toMatchObject([
    {
      headers: {
        ':path': '/3/device/abc123',
        'apns-topic': 'com.example.app',
        'apns-push-type': 'alert',
        'apns-collapse-id': 'alarm:1',
      },
      payload: {
        aps: {
          alert: { title: 'Critical · Press-07', body: '92 °C' },
          'interruption-level': 'time-sensitive',
          sound: 'alarm.wav',
        },
        body: { alarmId: '1' },
      },
    },
  ]);
});

test('with the entitlement, a critical alarm is a critical alert', async () => {
  await sendCriticalAlarm({ hasCriticalAlerts: true });

  expect(apns.requests[0].payload.aps).toMatchObject({
    'interruption-level': 'critical',
    sound: { critical: 1 },
  });
});

test.each([
  [410, 'Unregistered', 'token_invalid'],
  [400, 'BadDeviceToken', 'rejected'],
  [403, 'ExpiredProviderToken', 'retry'],
  [429, 'TooManyRequests', 'retry'],
  [503, 'ServiceUnavailable', 'retry'],
])('%i %s has the outcome %s', async (status, reason, expectedOutcome) => {
  apns.failure = { status, reason };

  expect(await sendCriticalAlarm()).toMatchObject({ outcome: expectedOutcome });
});
