import { expect, test } from 'vitest';
import { createConfiguredSenders } from '../../src/features/push/configured-senders.js';
import { createAdmin } from '../support/fixtures.js';
import { testServer } from '../support/test-server.js';

test('a server without credentials reports no push platform', async () => {
  const admin = await createAdmin();

  expect((await admin.get('/push/status')).body).toEqual({ platforms: [] });
});

test('a server without credentials refuses a test alarm', async () => {
  const admin = await createAdmin();
  await admin.put('/me/device', { pushToken: 'abc123', platform: 'ios' });

  expect((await admin.post('/me/test-alarm')).body.error.code).toBe('push_unavailable');
});

test('incomplete APNs settings are an error', async () => {
  const settings = { ...testServer.context.settings, APNS_KEY_ID: 'KEY123' };

  await expect(createConfiguredSenders(settings)).rejects.toThrow(
    'Set APNS_KEY_FILE, APNS_KEY_ID, APNS_TEAM_ID and APNS_BUNDLE_ID together',
  );
});
