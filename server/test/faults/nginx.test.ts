import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { PASSWORD } from '../support/accounts.js';
import { createLoopbackCertificate } from '../support/certificates.js';
import { connectSocket, createClient, getBody } from '../support/clients.js';
import { createDeployment } from './support/deployment.js';
import { getExample } from './support/documentation.js';
import { createTemporaryDirectory, findFreePort, startProcess } from './support/processes.js';
import { sendCommand } from './support/requests.js';
import { createVideo, hashContent, MEGABYTE } from './support/uploads.js';

/** Changes only the example's ports and certificate paths. */
function createConfiguration(port: number, servers): string {
  const example = getExample('Behind nginx')
    .replace('listen 443', `listen 127.0.0.1:${port}`)
    .replace('127.0.0.1:3000', `127.0.0.1:${servers[0].port}`)
    .replace('127.0.0.1:3001', `127.0.0.1:${servers[1].port}`)
    .replaceAll('/etc/ssl/shiftwire/', '');
  const temporaryPaths = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (name) => `${name}_temp_path ${name};`,
  );
  return `daemon off; master_process off; pid nginx.pid; events {}
    http { access_log off; ${temporaryPaths.join(' ')} ${example} }`;
}

async function createProxiedDeployment() {
  const deployment = await createDeployment({ settings: { TRUST_PROXY: '1' } });
  const directory = await createTemporaryDirectory();
  const port = await findFreePort();
  const { cert, key } = await createLoopbackCertificate();
  await writeFile(join(directory, 'fullchain.pem'), cert);
  await writeFile(join(directory, 'privkey.pem'), key);
  await writeFile(join(directory, 'nginx.conf'), createConfiguration(port, deployment.servers));

  const origin = `https://127.0.0.1:${port}`;
  const sendRequest = (token: string | undefined, method: string, path: string, body?: object) =>
    createClient(`${origin}/shiftwire`, token)[method](path, body).ca(cert);
  await startProcess('nginx', ['-p', directory, '-c', 'nginx.conf', '-e', 'stderr'], {
    assertReady: () => getBody(sendRequest(undefined, 'get', '/health/ready')),
  });
  const connect = (token: string) => connectSocket(origin, token, { path: '/shiftwire/socket.io', ca: cert });
  return { ...deployment, sendRequest, connect };
}

test('a WebSocket and a full-length long poll work under the sub-path', async () => {
  const { sendRequest, connect, operator, bot } = await createProxiedDeployment();
  const connection = await connect(operator.token);
  const pollCommands = () =>
    getBody(sendRequest(bot.secret, 'post', '/bot/commands/poll', { timeoutSeconds: 25 }));

  expect(await pollCommands()).toEqual({ items: [] });
  const [poll] = await Promise.all([pollCommands(), sendCommand(operator, bot)]);

  expect(poll.items).toMatchObject([{ text: '/status' }]);
  expect(await connection.waitForEvent('message:new')).toMatchObject({ body: '/status' });
});

test('a 200 MB video is uploaded and downloaded unchanged', async () => {
  const { sendRequest, ecosystemId, operator } = await createProxiedDeployment();
  const video = createVideo(200 * MEGABYTE);

  const upload = sendRequest(operator.token, 'post', `/media?ecosystemId=${ecosystemId}`);
  const media = await getBody(upload.attach('file', video, 'video.mp4'));

  const download = await getBody(sendRequest(operator.token, 'get', media.url).maxResponseSize(Infinity));
  expect(hashContent(download)).toBe(hashContent(video));
});

test('with one server down, a sign-in reaches the other and counts against the real address', async () => {
  const { sendRequest, servers, postgres, operator } = await createProxiedDeployment();
  await servers[0].kill();

  const signIn = () =>
    sendRequest(undefined, 'post', '/auth/login', { userId: operator.id, password: PASSWORD });
  await getBody(signIn().set('X-Forwarded-For', '192.0.2.1'));
  await getBody(signIn().set('X-Forwarded-For', '192.0.2.2'));

  expect(await postgres.queryRows(`select key from rate_limits where key like 'address:%'`)).toEqual([
    { key: 'address:127.0.0.1' },
  ]);
});
