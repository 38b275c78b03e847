import { expect, test } from 'vitest';
import { runTransaction } from '../../src/database/transaction.js';
import { raiseHeartbeatAlarms } from '../../src/features/bots/heartbeat.js';
import { detectOfflineBots, flushLastSeenTimes } from '../../src/features/bots/presence.js';
import { enableDefaultHeartbeat } from '../../src/features/bots/service.js';
import { getBody } from '../support/clients.js';
import { createEcosystemFixture } from '../support/fixtures.js';
import { testServer } from '../support/test-server.js';
import { advanceTime, MINUTE_MS, SECOND_MS } from '../support/time.js';

const { context } = testServer;

async function createHeartbeatFixture() {
  const fixture = await createEcosystemFixture();
  const { ecosystemId, admin, bot } = fixture;
  await getBody(admin.patch(`/bots/${bot.id}`, { heartbeatTimeoutSeconds: 300 }));
  const listOpenAlarms = async () => (await getBody(admin.get(`/ecosystems/${ecosystemId}/alarms`))).items;
  return { ...fixture, listOpenAlarms };
}

test('the first request publishes the bot as online', async () => {
  const { operator, bot } = await createEcosystemFixture();
  const socket = await operator.connect();

  await getBody(bot.get('/bot/me'));

  const payload = await socket.waitForEvent('bot:status', ({ isOnline }) => isOnline);
  expect(payload).toMatchObject({ id: bot.id, lastSeenAt: expect.any(String) });
});

test('60 seconds of silence publish the bot as offline', async () => {
  const { operator, bot } = await createEcosystemFixture();
  await getBody(bot.get('/bot/me'));
  const socket = await operator.connect();

  advanceTime(60 * SECOND_MS);

  expect(await socket.waitForEvent('bot:status', ({ isOnline }) => !isOnline)).toMatchObject({ id: bot.id });
});

test('each request extends the time online', async () => {
  const { operator, bot } = await createEcosystemFixture();
  await getBody(bot.get('/bot/me'));
  advanceTime(40 * SECOND_MS);
  await getBody(bot.get('/bot/me'));
  await flushLastSeenTimes(context);

  advanceTime(40 * SECOND_MS);
  await detectOfflineBots(context);

  expect(await getBody(operator.get(`/bots/${bot.id}`))).toMatchObject({ isOnline: true });
});

test('a silent bot raises one warning', async () => {
  const { bot, listOpenAlarms } = await createHeartbeatFixture();
  await getBody(bot.get('/bot/me'));

  advanceTime(5 * MINUTE_MS);
  await expect.poll(listOpenAlarms).toHaveLength(1);
  const [alarm] = await listOpenAlarms();
  await raiseHeartbeatAlarms(context);

  expect(alarm).toMatchObject({ severity: 'warning', code: 'heartbeat_timeout' });
  expect(await listOpenAlarms()).toEqual([alarm]);
});

test('a returning bot resolves its heartbeat warning and no other alarm', async () => {
  const { bot, listOpenAlarms } = await createHeartbeatFixture();
  await getBody(bot.post('/bot/alarms', { severity: 'critical', code: 'overheating' }));
  advanceTime(5 * MINUTE_MS);
  await expect.poll(listOpenAlarms).toHaveLength(2);

  await getBody(bot.get('/bot/me'));

  await expect.poll(listOpenAlarms).toMatchObject([{ code: 'overheating' }]);
});

test('turning the heartbeat off resolves its warning', async () => {
  const { admin, bot, listOpenAlarms } = await createHeartbeatFixture();
  await getBody(bot.get('/bot/me'));
  advanceTime(5 * MINUTE_MS);
  await expect.poll(listOpenAlarms).toHaveLength(1);

  await getBody(admin.patch(`/bots/${bot.id}`, { heartbeatTimeoutSeconds: null }));

  await expect.poll(listOpenAlarms).toEqual([]);
});

test('a bot that has never connected raises no warning', async () => {
  const { listOpenAlarms } = await createHeartbeatFixture();

  advanceTime(10 * MINUTE_MS);
  await raiseHeartbeatAlarms(context);

  expect(await listOpenAlarms()).toEqual([]);
});

test('the default heartbeat is 10 minutes', async () => {
  const { bot } = await createEcosystemFixture();

  await runTransaction(context, (transaction) => enableDefaultHeartbeat(transaction, bot.id));

  expect(await getBody(bot.get('/bot/me'))).toMatchObject({ heartbeatTimeoutSeconds: 600 });
});

test("the default heartbeat does not override an admin's choice", async () => {
  const { admin, bot } = await createEcosystemFixture();
  await getBody(admin.patch(`/bots/${bot.id}`, { heartbeatTimeoutSeconds: null }));

  await runTransaction(context, (transaction) => enableDefaultHeartbeat(transaction, bot.id));

  expect(await getBody(bot.get('/bot/me'))).toMatchObject({ heartbeatTimeoutSeconds: null });
});
