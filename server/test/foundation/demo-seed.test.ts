import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { beforeAll, expect, test } from 'vitest';
import { DEMO_PASSWORD, demoPeople } from '../../dev/demo/people.js';
import { createClient, getBody } from '../support/clients.js';
import { startTestServer, testServer } from '../support/test-server.js';

const SEED_TIMEOUT_MS = 180_000;

let serverUrl: string;

// The seed mocks the clock, so it runs in a child process while no other server runs jobs on its database.
beforeAll(async () => {
  await testServer.stop();
  const { DATABASE_URL, MEDIA_DIRECTORY } = testServer.context.settings;
  await promisify(execFile)(process.execPath, ['--import', 'tsx', 'dev/demo/main.ts'], {
    cwd: new URL('../..', import.meta.url),
    env: { ...process.env, DATABASE_URL, MEDIA_DIRECTORY, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'warn' },
    timeout: SEED_TIMEOUT_MS,
  });
  serverUrl = (await startTestServer()).url;
}, SEED_TIMEOUT_MS);

async function signIn(userId: string) {
  const request = createClient(serverUrl).post('/auth/login', { userId, password: DEMO_PASSWORD });
  return createClient(serverUrl, (await getBody(request)).token);
}

async function listLine3Items(path: string) {
  const admin = await signIn(demoPeople.maya.userId);
  const { items: ecosystems } = await getBody(admin.get('/ecosystems'));
  const { id } = ecosystems.find(({ name }) => name === 'Line 3');
  return (await getBody(admin.get(`/ecosystems/${id}/${path}`))).items;
}

test.each(Object.values(demoPeople))('$userId signs in with the demo roles', async ({ userId, roles }) => {
  const user = await signIn(userId);

  const { items: ecosystems } = await getBody(user.get('/ecosystems'));

  expect(ecosystems.map(({ role }) => role).sort()).toEqual(Object.values(roles).sort());
});

test('Line 3 has the simulated machines as bots', async () => {
  const botNames = (await listLine3Items('bots')).map(({ name }) => name);

  expect(botNames.sort()).toEqual(['Compressor', 'Conveyor 2', 'Curing oven', 'Press-07']);
});

test('Line 3 has resolved alarms', async () => {
  expect(await listLine3Items('alarms?stateFilter=history')).toContainEqual(
    expect.objectContaining({ title: 'Oil temperature high', state: 'resolved' }),
  );
});

test('Line 3 has completed runs', async () => {
  expect(await listLine3Items('runs?stateFilter=finished')).toContainEqual(
    expect.objectContaining({ state: 'completed' }),
  );
});
