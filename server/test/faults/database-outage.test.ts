import { expect, test } from 'vitest';
import { PASSWORD } from '../support/accounts.js';
import { connectSocket, createClient, getBody } from '../support/clients.js';
import { startAppClient } from './support/app-client.js';
import { createDeployment, createInfrastructure, deployServers } from './support/deployment.js';
import {
  listStoredBodies,
  makeRemindersDue,
  registerPhone,
  retryUntilAccepted,
  sendCommand,
  startMessageLoad,
} from './support/requests.js';
import { startTcpProxy } from './support/tcp-proxy.js';

test('across a restart and a crash under load, each accepted message is stored once and reaches every client', async () => {
  const { servers, postgres, operator, bot } = await createDeployment();
  const clients = servers.map((server) => startAppClient(server.url, operator.token, bot.conversationId));
  await expect.poll(() => clients.map((client) => client.connectionCount)).toEqual([1, 1]);
  const load = startMessageLoad(servers, bot);

  for (const stopDatabase of [postgres.shutDown, postgres.crash]) {
    await load.waitForMoreMessages(100);
    await stopDatabase();
    await postgres.start();
  }
  await load.waitForMoreMessages(100);

  const acceptedBodies = await load.stop();
  expect(await listStoredBodies(postgres)).toEqual(acceptedBodies);
  for (const client of clients)
    await expect.poll(() => client.eventBodies.toSorted()).toEqual(acceptedBodies);
});

test('while the database is down the answer is 503, and nobody is signed out', async () => {
  const { servers, postgres, operator, bot } = await createDeployment();
  const anonymousClient = createClient(servers[0].url);

  await postgres.shutDown();

  const responses = await Promise.all([
    operator.get('/me'),
    bot.post('/bot/alarms', { severity: 'critical' }),
    anonymousClient.post('/auth/login', { userId: operator.id, password: PASSWORD }),
    anonymousClient.get('/health/ready'),
    anonymousClient.get('/health/live'),
  ]);
  expect(responses.map((response) => response.status)).toEqual([503, 503, 503, 503, 200]);
  await expect(operator.connect()).rejects.toMatchObject({ data: { code: 'database_unavailable' } });
  await postgres.start();
  expect((await operator.get('/me')).body.id).toBe(operator.id);
});

test('a reminder fires after a database restart', async () => {
  const { postgres, fcm, operator, bot } = await createDeployment();
  const listTitles = () => fcm.acceptedMessages.map((message) => message.notification.title);
  await registerPhone(operator, 'phone');
  await getBody(bot.post('/bot/alarms', { severity: 'critical' }));
  await expect.poll(listTitles).toContain('Critical · Press-07');

  await postgres.shutDown();
  await postgres.start();
  await makeRemindersDue(postgres);

  await expect.poll(listTitles).toContain('Critical · Not acknowledged · Press-07');
});

test('a job whose completion is lost in a database crash is released, and the server keeps running', async () => {
  const { servers, postgres, fcm, operator } = await createDeployment({ serverCount: 1 });
  await registerPhone(operator, 'phone');
  fcm.interceptMessage = async () => void (await postgres.crash());
  await getBody(operator.post('/me/test-alarm'));
  await expect.poll(() => servers[0].process.getOutput()).toContain('Unhandled rejection');
  fcm.interceptMessage = async () => {};

  await postgres.start();

  const listPushJobs = () =>
    postgres.queryRows(`select id from graphile_worker.jobs where task_identifier = 'deliver_android_push'`);
  await expect.poll(listPushJobs).toEqual([]);
});

test('a database that stops answering gives 503; once it is back, events flow and deadlines fire', async () => {
  const infrastructure = await createInfrastructure();
  const proxy = await startTcpProxy(infrastructure.postgres.port);
  const settings = { DATABASE_URL: `postgres://shiftwire@127.0.0.1:${proxy.port}/shiftwire` };
  const { operator, bot } = await deployServers(infrastructure, { settings });
  const connection = await operator.connect();
  await sendCommand(operator, bot);

  proxy.dropPackets();

  expect((await operator.get('/me')).status).toBe(503);
  proxy.recover();
  await retryUntilAccepted(() => bot.post('/bot/alarms', { severity: 'critical' }));
  await connection.waitForEvent('alarm:new');
  const message = await connection.waitForEvent('message:update');
  expect(message.commands).toMatchObject([{ status: 'failed', failureReason: 'timeout' }]);
});

test('a server that freezes inside a transaction does not block the other one indefinitely', async () => {
  const { servers, postgres, operator, bot } = await createDeployment();
  const connection = await connectSocket(servers[1].url, operator.token);
  const lockHolder = await postgres.connect();
  await lockHolder.query('begin; select from conversations for update');
  const blockedRequest = operator.post(`/messages`, {
    conversationId: bot.conversationId,
    clientId: 'a',
    body: 'Frozen',
  });
  blockedRequest.catch(() => {});
  await expect.poll(() => postgres.queryRows('select from pg_locks where not granted')).toHaveLength(1);
  servers[0].process.sendSignal('SIGSTOP');
  await lockHolder.end();

  const message = { body: 'Running', clientId: 'b' };
  await retryUntilAccepted(() => createClient(servers[1].url, bot.secret).post('/bot/messages', message));

  await connection.waitForEvent('message:new', ({ body }) => body === 'Running');
});
