import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createGatewayClient, runCommandLoop } from '../src/gateway/index.js';

const SECRET = 'swb_test';
const respondWith =
  (status, body = {}, headers = {}) =>
  (response) =>
    response.writeHead(status, headers).end(JSON.stringify(body));
const dropConnection = (response) => response.destroy();

/** Serves `responders` in turn, for failures that the real server does not produce on request. */
async function startScriptedServer(...responders) {
  const requests = [];
  const server = createServer(async (request, response) => {
    requests.push({ url: request.url, body: await json(request) });
    responders.shift()?.(response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const controller = new AbortController();
  onTestFinished(() => {
    controller.abort();
    server.close().closeAllConnections();
  });
  const { signal } = controller;
  const serverUrl = `http://127.0.0.1:${server.address().port}/shiftwire/`;
  return { client: createGatewayClient({ serverUrl, secret: SECRET, signal }), requests, signal };
}

test('a message is retried with the same clientId after a lost response and a 503', async () => {
  const { client, requests } = await startScriptedServer(dropConnection, respondWith(503), respondWith(200));

  await client.postMessage({ body: 'Hello' });

  expect(requests.map((request) => request.url)).toEqual(Array(3).fill('/shiftwire/bot/messages'));
  expect(new Set(requests.map((request) => request.body.clientId))).toEqual(new Set([expect.any(String)]));
});

test('a retry waits for Retry-After and adds the wait to the age of its readings', async () => {
  const { client, requests } = await startScriptedServer(
    respondWith(429, {}, { 'Retry-After': '2' }),
    respondWith(200),
  );

  await client.postReadings('press', [{ key: 'oil', value: 70, ageMs: 10_000 }]);

  expect(requests[1].body.readings[0].ageMs).toBeGreaterThanOrEqual(12_000);
});

test("a refusal is not retried and keeps the server's message", async () => {
  const error = { code: 'invalid_input', message: 'body is empty' };
  const { client, requests } = await startScriptedServer(respondWith(400, { error }));

  await expect(client.postMessage({ body: '' })).rejects.toMatchObject({
    code: 'invalid_input',
    message: 'The server answered 400: body is empty',
  });
  expect(requests).toHaveLength(1);
});

test('a redirect is not followed', async () => {
  const { client } = await startScriptedServer(
    respondWith(307, {}, { Location: '/other' }),
    respondWith(200),
  );

  await expect(client.postMessage({ body: 'Hello' })).rejects.toMatchObject({ status: 307 });
});

test.each([
  ['many readings', 2001, 70, [1000, 1000, 1]],
  ['long values', 1000, 'ü'.repeat(200), [250, 250, 250, 250]],
])('%s are split into requests that the server accepts', async (_name, count, value, expectedCounts) => {
  const { client, requests } = await startScriptedServer(...Array(4).fill(respondWith(200)));

  await client.postReadings('press', Array(count).fill({ key: 'oil', value }));

  expect(requests.map((request) => request.body.readings.length)).toEqual(expectedCounts);
});

test('a command that expired in transit is answered as failed and not handled', async () => {
  const page = respondWith(200, { items: [{ id: 'late', kind: 'action', expiresInMs: 50 }] });
  const { client, requests, signal } = await startScriptedServer((response) =>
    setTimeout(page, 100, response),
  );
  const handleCommand = vi.fn();

  void runCommandLoop(client, { handleCommand, onError: () => {}, signal });

  await expect
    .poll(() => requests.find((request) => request.url.endsWith('/late/reply'))?.body)
    .toEqual({ status: 'failed' });
  expect(handleCommand).not.toHaveBeenCalled();
});

test('the secret is never sent over plain HTTP to another host', () => {
  const options = { serverUrl: 'http://plant.invalid', secret: SECRET, signal: AbortSignal.abort() };

  expect(() => createGatewayClient(options)).toThrow('serverUrl must be https');
});
