import { expect, test } from 'vitest';
import { connectSocket, createClient, getBody } from '../support/clients.js';
import { createDeployment } from './support/deployment.js';
import { sendCommand } from './support/requests.js';

/** Opens a long poll on `server`. The bot is online from its first request on. */
async function openPoll({ admin, bot }, server) {
  const request = createClient(server.url, bot.secret).post('/bot/commands/poll', { timeoutSeconds: 25 });
  const response = request.then((result) => result);
  await expect.poll(async () => (await getBody(admin.get(`/bots/${bot.id}`))).isOnline).toBe(true);
  return { response };
}

test('an alarm and its acknowledgement reach the clients of the other server', async () => {
  const { servers, operator, supervisor, bot } = await createDeployment();
  const connection = await connectSocket(servers[1].url, supervisor.token);

  const alarm = await getBody(bot.post('/bot/alarms', { severity: 'critical', value: 92 }));
  await getBody(operator.post(`/alarms/${alarm.id}/ack`));

  expect(await connection.waitForEvent('alarm:new')).toMatchObject({ id: alarm.id, value: 92 });
  expect(await connection.waitForEvent('alarm:update')).toMatchObject({ state: 'acknowledged' });
});

test('a command reaches a bot that polls the other server, and its reply comes back', async () => {
  const deployment = await createDeployment();
  const { servers, operator, bot } = deployment;
  const connection = await operator.connect();
  const poll = await openPoll(deployment, servers[1]);

  await sendCommand(operator, bot);
  const [command] = (await getBody(poll.response)).items;
  const reply = { status: 'done', body: 'Running' };
  await getBody(createClient(servers[1].url, bot.secret).post(`/bot/commands/${command.id}/reply`, reply));

  await connection.waitForEvent('message:update', (message) => message.commands[0]?.status === 'done');
  expect(command.text).toBe('/status');
});

test('revoking a bot ends its open poll on the other server', async () => {
  const deployment = await createDeployment();
  const poll = await openPoll(deployment, deployment.servers[1]);

  await getBody(deployment.admin.post(`/bots/${deployment.bot.id}/revoke`));

  expect((await poll.response).status).toBe(401);
});

test("a removed member's socket on the other server receives no later alarm", async () => {
  const { servers, ecosystemId, admin, operator, bot } = await createDeployment();
  const connection = await connectSocket(servers[1].url, operator.token);

  await getBody(admin.delete(`/ecosystems/${ecosystemId}/members/${operator.id}`));
  await getBody(bot.post('/bot/alarms', { severity: 'critical' }));

  // Events arrive in order, so the disconnection that the sign-out causes follows any alarm.
  await getBody(operator.post('/auth/logout'));
  await expect.poll(() => connection.socket.connected).toBe(false);
  expect(connection.getPayloads('alarm:new')).toEqual([]);
});
