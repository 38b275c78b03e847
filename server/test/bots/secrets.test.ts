import { expect, test } from 'vitest';
import { hashSecret } from '../../src/secrets.js';
import { openPoll } from '../commands/command-fixture.js';
import { createClient, getBody } from '../support/clients.js';
import { createEcosystemFixture } from '../support/fixtures.js';
import { startTestServer, testServer } from '../support/test-server.js';
import { advanceTime, HOUR_MS } from '../support/time.js';

async function rotateSecret(admin, bot, gracePeriodHours?: number) {
  const { secret } = await getBody(admin.post(`/bots/${bot.id}/rotate-secret`, { gracePeriodHours }));
  return createClient(testServer.url, secret);
}

async function getStatus(client) {
  return (await client.get('/bot/me')).status;
}

async function dumpDatabase() {
  const { dump } = await testServer.context.database.queryRow<{ dump: string }>(
    `select schema_to_xml('public', true, false, '')::text as dump`,
  );
  return dump;
}

test('no part of a secret is stored, logged or returned again, even when the bot misplaces it', async () => {
  const { ecosystemId, admin, bot } = await createEcosystemFixture();
  const secretPart = bot.secret.slice(4, 16);

  const responses = [
    await bot.post('/bot/alarms', { severity: bot.secret }),
    await bot.post(`/bot/commands/${bot.secret}/reply`, { status: 'done' }),
    await bot.get('/bot/me'),
    await admin.get(`/ecosystems/${ecosystemId}/bots`),
    await admin.get(`/bots/${bot.id}`),
    await admin.get(`/bots/${bot.id}/diagnostics`),
  ];

  expect(bot.secret).toMatch(/^swb_[\w-]{43}$/);
  expect(responses.map(({ text }) => text).join()).not.toContain(secretPart);
  expect(testServer.logLines.join()).not.toContain(secretPart);
  expect(await dumpDatabase()).not.toContain(secretPart);
});

test('a secret in the query string is not accepted', async () => {
  const { bot } = await createEcosystemFixture();

  const response = await createClient(testServer.url).get(`/bot/me?secret=${bot.secret}`);

  expect(response.status).toBe(401);
});

test('a secret without "Bearer" gets a 401 that shows the expected header', async () => {
  const { bot } = await createEcosystemFixture();

  const response = await createClient(testServer.url).get('/bot/me').set('Authorization', bot.secret);

  expect(response.status).toBe(401);
  expect(response.body.error.message).toBe('Expected the header "Authorization: Bearer <secret>"');
});

test('secrets that are looked up together each find their own bot', async () => {
  const first = await createEcosystemFixture();
  const second = await createEcosystemFixture();
  const secrets = [second.bot.secret, 'swb_unknown', first.bot.secret, second.bot.secret];

  const owners = await testServer.context.botGateway.secretOwners.loadMany(secrets.map(hashSecret));

  expect(owners).toMatchObject([
    { id: second.bot.id },
    undefined,
    { id: first.bot.id },
    { id: second.bot.id },
  ]);
});

test('replacing the secret invalidates the old one at once by default', async () => {
  const { admin, bot } = await createEcosystemFixture();

  const newClient = await rotateSecret(admin, bot);

  expect([await getStatus(bot), await getStatus(newClient)]).toEqual([401, 200]);
});

test.each([
  [23, 200],
  [24, 401],
])('%i hours into a grace period, the old secret gets a %i', async (hourCount, expectedStatus) => {
  const { admin, bot } = await createEcosystemFixture();
  const newClient = await rotateSecret(admin, bot, 24);

  advanceTime(hourCount * HOUR_MS);

  expect([await getStatus(bot), await getStatus(newClient)]).toEqual([expectedStatus, 200]);
});

test('a second replacement ends the first grace period', async () => {
  const { admin, bot } = await createEcosystemFixture();
  const secondClient = await rotateSecret(admin, bot, 24);

  await rotateSecret(admin, bot, 24);

  expect([await getStatus(bot), await getStatus(secondClient)]).toEqual([401, 200]);
});

test('revoking invalidates both secrets', async () => {
  const { admin, bot } = await createEcosystemFixture();
  const newClient = await rotateSecret(admin, bot, 24);

  await getBody(admin.post(`/bots/${bot.id}/revoke`));

  expect([await getStatus(bot), await getStatus(newClient)]).toEqual([401, 401]);
});

test.each(['revoke', 'rotate-secret'])('%s ends a poll on another server with 401', async (operation) => {
  const { admin, bot } = await createEcosystemFixture();
  const secondServer = await startTestServer();
  const { response } = await openPoll(createClient(secondServer.url, bot.secret), secondServer);

  await getBody(admin.post(`/bots/${bot.id}/${operation}`));

  expect((await response).status).toBe(401);
});

test('a revoked bot gets no new secret', async () => {
  const { admin, bot } = await createEcosystemFixture();
  await getBody(admin.post(`/bots/${bot.id}/revoke`));

  const response = await admin.post(`/bots/${bot.id}/rotate-secret`);

  expect([response.status, response.body.error.code]).toEqual([409, 'bot_revoked']);
});
