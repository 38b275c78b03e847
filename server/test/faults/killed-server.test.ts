import { utimes } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { connectSocket, getBody } from '../support/clients.js';
import { startAppClient } from './support/app-client.js';
import { createDeployment } from './support/deployment.js';
import {
  listStoredBodies,
  makeRemindersDue,
  registerPhone,
  sendCommand,
  startMessageLoad,
} from './support/requests.js';
import { listUploadedFiles, startPartialUpload } from './support/uploads.js';

test.each([
  ['SIGKILL', null],
  ['SIGTERM', 0],
])(
  'after %s under load, each accepted message is stored once and reaches every client',
  async (signal, exitCode) => {
    const { servers, postgres, operator, bot } = await createDeployment();
    const clients = servers.map((server) => startAppClient(server.url, operator.token, bot.conversationId));
    await expect.poll(() => clients.map((client) => client.connectionCount)).toEqual([1, 1]);
    const load = startMessageLoad(servers, bot);
    await load.waitForMoreMessages(100);

    expect(await servers[0].process.stop(signal)).toBe(exitCode);
    await servers[0].restart();
    await load.waitForMoreMessages(100);

    const acceptedBodies = await load.stop();
    expect(await listStoredBodies(postgres)).toEqual(acceptedBodies);
    await expect.poll(() => clients[0].getSortedBodies()).toEqual(acceptedBodies);
    await expect.poll(() => clients[1].eventBodies.toSorted()).toEqual(acceptedBodies);
  },
);

test("a killed server's command deadline fires on the other server", async () => {
  const { servers, operator, bot } = await createDeployment();
  const connection = await connectSocket(servers[1].url, operator.token);
  await sendCommand(operator, bot);

  await servers[0].kill();

  const message = await connection.waitForEvent('message:update');
  expect(message.commands).toMatchObject([{ status: 'failed', failureReason: 'timeout' }]);
});

test('a card update that a killed server was throttling is published by the other server', async () => {
  const { servers, postgres, operator, bot } = await createDeployment();
  const connection = await connectSocket(servers[1].url, operator.token);
  await getBody(
    bot.post('/bot/cards', { key: 'press', title: 'Press', fields: [{ label: 'oil', value: 70 }] }),
  );
  // A publication time in the future keeps the update throttled until the server is killed.
  await postgres.queryRows(`update cards set published_at = now() + interval '1 hour'`);
  await getBody(bot.post('/bot/readings', { cardKey: 'press', readings: [{ key: 'oil', value: 75 }] }));

  await servers[0].kill();
  await postgres.queryRows(
    `update cards set published_at = null, updated_at = updated_at - interval '1 minute';
     select graphile_worker.add_job('publish_orphaned_card_updates')`,
  );

  expect((await connection.waitForEvent('card:update')).fields).toMatchObject([{ value: 75 }]);
});

test('a push job that a killed server holds is sent by the next server', async () => {
  const { servers, fcm, operator, bot } = await createDeployment({ serverCount: 1 });
  await registerPhone(operator, 'phone');
  const kill = new Promise((resolve) => {
    fcm.interceptMessage = async () => {
      resolve(await servers[0].kill());
      return { status: 503 };
    };
  });
  await getBody(bot.post('/bot/alarms', { severity: 'critical' }));
  await kill;
  fcm.interceptMessage = async () => {};

  await servers[0].restart();

  await expect.poll(() => fcm.acceptedMessages).toMatchObject([{ token: 'phone' }]);
});

test('a reminder that falls due while no server runs is sent by the next server', async () => {
  const { servers, postgres, fcm, operator, bot } = await createDeployment({ serverCount: 1 });
  await registerPhone(operator, 'phone');
  await getBody(bot.post('/bot/alarms', { severity: 'critical' }));
  await servers[0].kill();
  await makeRemindersDue(postgres);

  await servers[0].restart();

  await expect
    .poll(() => fcm.acceptedMessages.map((message) => message.notification.title))
    .toContain('Critical · Not acknowledged · Press-07');
});

test("a killed server's partial upload is deleted once it is older than any upload can be", async () => {
  const deployment = await createDeployment({ serverCount: 1 });
  const { servers, environment } = deployment;
  await startPartialUpload(deployment);
  await servers[0].kill();
  const [directoryName] = await listUploadedFiles(deployment);
  await utimes(join(environment.TMPDIR, directoryName), 0, 0);

  await servers[0].restart();

  await expect.poll(() => listUploadedFiles(deployment)).toEqual([]);
});
