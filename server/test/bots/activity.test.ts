import { expect, test } from 'vitest';
import { recordBotActivity } from '../../src/features/bots/activity.js';
import { createClient, getBody } from '../support/clients.js';
import { createEcosystemFixture } from '../support/fixtures.js';
import { startTestServer, testServer } from '../support/test-server.js';

async function listActivities(admin, bot) {
  return (await getBody(admin.get(`/bots/${bot.id}/diagnostics`))).activities;
}

async function listRefusals(admin, bot) {
  return (await listActivities(admin, bot)).flatMap(({ refusal }) => refusal ?? []);
}

test.each([
  [{ severity: 'critical', value: 'hot' }, 'parameter_not_numeric', 'value'],
  [{ severity: 'urgent' }, 'parameter_not_an_option', 'severity'],
  [{ severity: 'info', title: 'x'.repeat(1_000) }, 'parameter_invalid', 'title'],
  [{ severity: 'info', title: 'x'.repeat(300_000) }, 'body_too_large', null],
  ['{"severity":', 'body_malformed', null],
])('refused alarm %# is logged with its reason', async (body, reason, parameter) => {
  const { admin, bot } = await createEcosystemFixture();

  const response = await bot.post('/bot/alarms').type('json').send(body);

  const { message } = response.body.error;
  await expect
    .poll(() => listRefusals(admin, bot))
    .toEqual([{ reason, parameter, route: 'POST /bot/alarms', message }]);
});

test('a missing parameter is logged by name', async () => {
  const { admin, bot } = await createEcosystemFixture();

  await bot.put('/bot/commands', {});

  await expect
    .poll(() => listRefusals(admin, bot))
    .toMatchObject([{ reason: 'parameter_missing', parameter: 'commands' }]);
});

test('a request with a replaced secret is logged and does not count as contact', async () => {
  const { admin, bot } = await createEcosystemFixture();
  await getBody(admin.post(`/bots/${bot.id}/rotate-secret`));

  await bot.get('/bot/me');

  await expect.poll(() => listRefusals(admin, bot)).toMatchObject([{ reason: 'secret_replaced' }]);
  expect(await getBody(admin.get(`/bots/${bot.id}`))).toMatchObject({ isOnline: false, lastSeenAt: null });
});

test.each([
  ['get', '/bot/alarms', 'There is no route GET /bot/alarms'],
  ['post', '/bot/alarm', 'There is no route POST /bot/alarm'],
])('%s %s is logged as an unknown route', async (method, path, message) => {
  const { admin, bot } = await createEcosystemFixture();

  const response = await bot[method](path);

  expect(response.status).toBe(404);
  await expect.poll(() => listRefusals(admin, bot)).toMatchObject([{ reason: 'unknown_route', message }]);
});

test('a secret in an unknown path is not logged', async () => {
  const { admin, bot } = await createEcosystemFixture();

  await bot.get(`/bot/${bot.secret}`);

  await expect.poll(() => listRefusals(admin, bot)).toHaveLength(1);
  expect(JSON.stringify(await listRefusals(admin, bot))).not.toContain(bot.secret.slice(-8));
});

test('repetitions become one counted entry', async () => {
  const { admin, bot } = await createEcosystemFixture();
  const recordReadings = () => recordBotActivity(testServer.context, bot.id, { kind: 'readings_sent' });
  recordReadings();
  await listActivities(admin, bot);

  recordReadings();
  recordReadings();

  await expect.poll(() => listActivities(admin, bot)).toMatchObject([{ kind: 'readings_sent', count: 3 }]);
});

test('the log keeps 25 successes, which displace no refusal', async () => {
  const { admin, bot } = await createEcosystemFixture();
  await bot.put('/bot/commands', {});

  for (let index = 0; index < 100; index++) {
    recordBotActivity(testServer.context, bot.id, { kind: 'card_posted', subject: `Card ${index}` });
  }

  await expect.poll(() => listActivities(admin, bot)).toHaveLength(26);
  expect(await listRefusals(admin, bot)).toHaveLength(1);
});

test('a shutdown writes the buffered activity', async () => {
  const { admin, bot } = await createEcosystemFixture();
  const secondServer = await startTestServer();
  await getBody(createClient(secondServer.url, bot.secret).get('/bot/me'));

  await secondServer.stop();

  expect(await listActivities(admin, bot)).toMatchObject([{ kind: 'connected' }]);
});
