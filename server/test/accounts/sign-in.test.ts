import { expect, test } from 'vitest';
import { anonymousClient, createAdmin, PASSWORD, signInAgain } from '../support/fixtures.js';
import { testServer } from '../support/test-server.js';
import { advanceTime, DAY_MS, MINUTE_MS } from '../support/time.js';

const postLogin = (userId, password) => anonymousClient.post('/auth/login', { userId, password });

async function failSignIn(userId, attemptCount) {
  for (let attempt = 0; attempt < attemptCount; attempt++) await postLogin(userId, 'wrong password');
}

test('sign-in ignores case and surrounding spaces in the user ID', async () => {
  const admin = await createAdmin();

  const response = await postLogin(` ${admin.id.toUpperCase()} `, PASSWORD);

  expect(response.body.user).toMatchObject({ id: admin.id, displayName: 'Maya Okafor' });
});

test('a wrong password and an unknown user get the same 401', async () => {
  const admin = await createAdmin();

  const wrongPassword = await postLogin(admin.id, 'wrong password');
  const unknownUser = await postLogin('nobody', PASSWORD);

  expect([wrongPassword.status, unknownUser.status]).toEqual([401, 401]);
  expect(wrongPassword.body).toEqual(unknownUser.body);
});

test('ten failed sign-ins block the next attempt with Retry-After', async () => {
  const admin = await createAdmin();
  await failSignIn(admin.id, 10);

  const response = await postLogin(admin.id, PASSWORD);

  expect(response.status).toBe(429);
  expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
});

test('a blocked account can sign in again after 15 minutes', async () => {
  const admin = await createAdmin();
  await failSignIn(admin.id, 11);

  advanceTime(15 * MINUTE_MS);

  expect((await postLogin(admin.id, PASSWORD)).status).toBe(200);
});

test('sign-out revokes only the token of that device', async () => {
  const firstDevice = await createAdmin();
  const secondDevice = await signInAgain(firstDevice);

  await firstDevice.post('/auth/logout');

  expect((await firstDevice.get('/me')).status).toBe(401);
  expect((await secondDevice.get('/me')).status).toBe(200);
});

test('sign-out disconnects the socket of that device', async () => {
  const admin = await createAdmin();
  const { socket } = await admin.connect();

  await admin.post('/auth/logout');

  await expect.poll(() => socket.connected).toBe(false);
});

test('a token expires after 30 days without use', async () => {
  const admin = await createAdmin();

  advanceTime(30 * DAY_MS);

  expect((await admin.get('/me')).status).toBe(401);
});

test('using a token extends its lifetime', async () => {
  const admin = await createAdmin();
  advanceTime(20 * DAY_MS);
  await admin.get('/me');

  advanceTime(20 * DAY_MS);

  expect((await admin.get('/me')).status).toBe(200);
});

test('neither the token nor the password is stored or logged', async () => {
  const admin = await createAdmin();

  const rows = await testServer.context.database.queryRows(
    'select u, s from users u join sessions s on s.user_id = u.id',
  );

  const recordedText = JSON.stringify([rows, testServer.logLines]);
  expect(recordedText).toContain('$argon2id$');
  expect(recordedText).not.toContain(admin.token);
  expect(recordedText).not.toContain(PASSWORD);
});
