import { expect, test } from 'vitest';
import { createClient, getBody } from '../support/clients.js';
import {
  anonymousClient,
  createAdmin,
  createEcosystemFixture,
  PASSWORD,
  signInAgain,
} from '../support/fixtures.js';
import { registerDevice } from '../support/push.js';
import { testServer } from '../support/test-server.js';
import { waitForDueJobs } from '../support/time.js';

async function getSessionId(user) {
  return (await getBody(user.get('/me/sessions'))).items[0].id;
}

test('the list of sign-ins starts with the current one', async () => {
  const user = await createAdmin();
  const { token } = await getBody(
    anonymousClient.post('/auth/login', { userId: user.id, password: PASSWORD, deviceName: 'Pixel 9' }),
  );

  const { items } = await getBody(createClient(testServer.url, token).get('/me/sessions'));

  expect(items).toMatchObject([
    { deviceName: 'Pixel 9', isCurrent: true },
    { deviceName: null, isCurrent: false },
  ]);
});

test("a remote sign-out ends that device's token and socket", async () => {
  const user = await createAdmin();
  const otherDevice = await signInAgain(user);
  const { socket } = await otherDevice.connect();

  await user.delete(`/me/sessions/${await getSessionId(otherDevice)}`);

  expect((await otherDevice.get('/me')).status).toBe(401);
  await expect.poll(() => socket.connected).toBe(false);
});

test('a remote sign-out stops the pushes to that device only', async () => {
  const { operator, bot } = await createEcosystemFixture();
  const otherDevice = await signInAgain(operator);
  const [keptPhone, lostPhone] = [await registerDevice(operator), await registerDevice(otherDevice)];
  await operator.delete(`/me/sessions/${await getSessionId(otherDevice)}`);

  await bot.post('/bot/alarms', { severity: 'critical' });
  await waitForDueJobs();

  expect([keptPhone.pushes.length, lostPhone.pushes.length]).toEqual([1, 0]);
});

test("a user cannot end another user's sign-in", async () => {
  const { admin, operator } = await createEcosystemFixture();

  const response = await admin.delete(`/me/sessions/${await getSessionId(operator)}`);

  expect(response.status).toBe(404);
  expect((await operator.get('/me')).status).toBe(200);
});

test('a changed display name reaches the other members', async () => {
  const { supervisor, operator } = await createEcosystemFixture();
  const connection = await supervisor.connect();

  await operator.patch('/me', { displayName: 'Jonas Vogel' });

  expect(
    await connection.waitForEvent('membership:update', (member) => member.displayName === 'Jonas Vogel'),
  ).toMatchObject({ userId: operator.id });
});
