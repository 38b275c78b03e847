import { expect, test } from 'vitest';
import { createClient, getBody } from '../support/clients.js';
import { startAppClient } from './support/app-client.js';
import { createDeployment } from './support/deployment.js';
import { findFreePort } from './support/processes.js';
import { startTcpProxy } from './support/tcp-proxy.js';

const CLIENT_COUNT = 1_000;
/** 16 KB in UTF-8, the largest body. */
const LARGE_BODY = '🔧'.repeat(4_000);

test('a client that stops reading is disconnected and catches up, while others receive every event', async () => {
  const metricsPort = await findFreePort();
  const settings = { METRICS_PORT: `${metricsPort}` };
  const { servers, startServer, operator, bot } = await createDeployment({ serverCount: 1, settings });
  const secondServer = await startServer();
  const proxy = await startTcpProxy(servers[0].port);
  const stalledClient = startAppClient(`http://127.0.0.1:${proxy.port}`, operator.token, bot.conversationId);
  const readingClient = startAppClient(servers[0].url, operator.token, bot.conversationId);
  const remoteClient = startAppClient(secondServer.url, operator.token, bot.conversationId);
  const clients = [stalledClient, readingClient, remoteClient];
  await expect.poll(() => clients.map((client) => client.connectionCount)).toEqual([1, 1, 1]);

  proxy.dropPackets();
  let messageCount = 0;
  // How much the kernel buffers before a write blocks depends on the machine.
  const postUntilDisconnection = async () => {
    await Promise.all(
      Array.from({ length: 10 }, () => getBody(bot.post('/bot/messages', { body: LARGE_BODY }))),
    );
    messageCount += 10;
    return servers[0].process.getOutput();
  };

  await expect.poll(postUntilDisconnection).toContain('Closing a socket whose client has stopped reading');
  const metrics = createClient(`http://127.0.0.1:${metricsPort}`);
  await expect.poll(async () => (await metrics.get('/metrics')).text).toContain('socket_connections 1\n');
  proxy.resetConnections();
  proxy.recover();
  await expect.poll(() => stalledClient.getSortedBodies().length).toBe(messageCount);
  await expect.poll(() => readingClient.eventBodies.length).toBe(messageCount);
  await expect.poll(() => remoteClient.eventBodies.length).toBe(messageCount);
});

test('1,000 clients that reconnect at once all catch up and receive the next message', async () => {
  const { servers, operator, bot } = await createDeployment();
  const clients = Array.from({ length: CLIENT_COUNT }, () =>
    startAppClient(servers[1].url, operator.token, bot.conversationId),
  );
  const countClients = (predicate) => () => clients.filter(predicate).length;
  await expect.poll(countClients((client) => client.connectionCount > 0)).toBe(CLIENT_COUNT);

  await servers[1].kill();
  await getBody(bot.post('/bot/messages', { body: 'During the outage' }));
  await servers[1].restart();

  await expect.poll(countClients((client) => client.getSortedBodies().length === 1)).toBe(CLIENT_COUNT);
  await getBody(bot.post('/bot/messages', { body: 'After the outage' }));
  await expect.poll(countClients((client) => client.getSortedBodies().length === 2)).toBe(CLIENT_COUNT);
});
