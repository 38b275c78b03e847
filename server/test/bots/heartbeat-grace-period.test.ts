import { expect, onTestFinished, test } from 'vitest';
import { createPresenceUpdater } from '../../src/features/bots/monitor.js';
import { createClient, getBody } from '../support/clients.js';
import { createEcosystemFixture } from '../support/fixtures.js';
import { startTestServer, testServer } from '../support/test-server.js';
import { advanceTime, MINUTE_MS, SECOND_MS } from '../support/time.js';

/** Stops the only server for longer than the bot's heartbeat timeout, then starts a new one. */
async function restartAfterOutage() {
  await testServer.stop();
  const firstServer = await startTestServer();
  const { ecosystemId, admin, bot } = await createEcosystemFixture(firstServer);
  await getBody(admin.patch(`/bots/${bot.id}`, { heartbeatTimeoutSeconds: 300 }));
  await getBody(bot.get('/bot/me'));
  await firstServer.stop();
  advanceTime(10 * MINUTE_MS);

  const { url, context, stop } = await startTestServer();
  onTestFinished(stop);
  const listOpenAlarms = async () =>
    (await getBody(createClient(url, admin.token).get(`/ecosystems/${ecosystemId}/alarms`))).items;
  return { updatePresence: createPresenceUpdater(context), listOpenAlarms };
}

test('a server raises no heartbeat warning in its first minute', async () => {
  const { updatePresence, listOpenAlarms } = await restartAfterOutage();

  advanceTime(30 * SECOND_MS);
  await updatePresence();

  expect(await listOpenAlarms()).toEqual([]);
});

test('a bot that is still silent a minute after the start raises the warning', async () => {
  const { updatePresence, listOpenAlarms } = await restartAfterOutage();

  advanceTime(MINUTE_MS);
  await updatePresence();

  await expect.poll(listOpenAlarms).toMatchObject([{ code: 'heartbeat_timeout' }]);
});
