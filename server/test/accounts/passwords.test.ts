import { expect, test } from 'vitest';
import { getBody } from '../support/clients.js';
import {
  addMember,
  anonymousClient,
  createAdmin,
  createEcosystemFixture,
  PASSWORD,
  signInAgain,
} from '../support/fixtures.js';

const NEW_PASSWORD = 'a different password';

function changePassword(user, currentPassword = PASSWORD) {
  return user.post('/me/password', { currentPassword, newPassword: NEW_PASSWORD });
}

async function getSignInStatus(userId: string, password: string) {
  return (await anonymousClient.post('/auth/login', { userId, password })).status;
}

test('after a password change only the new password signs in', async () => {
  const user = await createAdmin();

  await changePassword(user);

  expect(await getSignInStatus(user.id, PASSWORD)).toBe(401);
  expect(await getSignInStatus(user.id, NEW_PASSWORD)).toBe(200);
});

test('a password change ends the other sign-ins and keeps the current one', async () => {
  const user = await createAdmin();
  const otherDevice = await signInAgain(user);
  const { socket } = await otherDevice.connect();

  await changePassword(user);

  expect((await user.get('/me')).status).toBe(200);
  expect((await otherDevice.get('/me')).status).toBe(401);
  await expect.poll(() => socket.connected).toBe(false);
});

test('a wrong current password is refused without a 401', async () => {
  const response = await changePassword(await createAdmin(), 'not the password');

  expect([response.status, response.body.error.code]).toEqual([403, 'password_incorrect']);
});

test('password changes are refused after 10 wrong current passwords', async () => {
  const user = await createAdmin();
  await Promise.all(Array.from({ length: 10 }, () => changePassword(user, 'guess')));

  expect((await changePassword(user)).status).toBe(429);
});

test('a reset ends the sign-ins and the old password', async () => {
  const { admin, operator } = await createEcosystemFixture();
  const { socket } = await operator.connect();

  await admin.post(`/users/${operator.id}/reset-password`);

  expect((await operator.get('/me')).status).toBe(401);
  expect(await getSignInStatus(operator.id, PASSWORD)).toBe(401);
  await expect.poll(() => socket.connected).toBe(false);
});

test('a reset code works for an account that is locked out by failed sign-ins', async () => {
  const { admin, operator } = await createEcosystemFixture();
  await Promise.all(Array.from({ length: 11 }, () => getSignInStatus(operator.id, 'guess')));
  const { userId, inviteCode } = await getBody(admin.post(`/users/${operator.id}/reset-password`));

  const response = await anonymousClient.post('/auth/accept-invite', {
    userId,
    inviteCode,
    password: NEW_PASSWORD,
  });

  expect(response.body.user).toMatchObject({ id: operator.id, displayName: 'Jonas Weber' });
});

test("a reset is logged in the account's ecosystem, also by a server admin outside it", async () => {
  const { admin, operator, ecosystemId } = await createEcosystemFixture();
  const serverAdmin = await createAdmin();

  await serverAdmin.post(`/users/${operator.id}/reset-password`);

  const { items } = await getBody(admin.get(`/ecosystems/${ecosystemId}/audit-entries`));
  expect(items[0]).toMatchObject({
    action: 'password_reset',
    actorId: serverAdmin.id,
    subjectName: 'Jonas Weber',
  });
});

test('an ecosystem admin cannot take a reset account by reissuing its code', async () => {
  const { admin, operator, ecosystemId } = await createEcosystemFixture();
  const ecosystemAdmin = await addMember(admin, ecosystemId, 'admin');
  await admin.post(`/users/${operator.id}/reset-password`);

  const response = await ecosystemAdmin.post(
    `/ecosystems/${ecosystemId}/members/${operator.id}/reissue-invite`,
  );

  expect(response.body.error.code).toBe('account_activated');
});

test('a server admin cannot reset their own password', async () => {
  const admin = await createAdmin();

  expect((await admin.post(`/users/${admin.id}/reset-password`)).body.error.code).toBe('own_account');
});
