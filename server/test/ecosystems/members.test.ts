import { expect, test } from 'vitest';
import { getBody } from '../support/clients.js';
import {
  addMember,
  anonymousClient,
  createAdmin,
  createEcosystemFixture,
  PASSWORD,
} from '../support/fixtures.js';

test('the creator of an ecosystem becomes its admin', async () => {
  const admin = await createAdmin();

  await admin.post('/ecosystems', { name: 'Line 3' });

  expect((await admin.get('/ecosystems')).body.items).toMatchObject([
    { name: 'Line 3', role: 'admin', unreadCount: 0 },
  ]);
});

test('a supervisor cannot create an ecosystem', async () => {
  const { supervisor } = await createEcosystemFixture();

  expect((await supervisor.post('/ecosystems', { name: 'Line 4' })).status).toBe(403);
});

test('the member list of a foreign ecosystem is empty, even for a server admin', async () => {
  const { ecosystemId } = await createEcosystemFixture();
  const nonMember = await createAdmin();

  expect((await nonMember.get(`/ecosystems/${ecosystemId}/members`)).body).toEqual({ items: [] });
});

test('an e-mail address becomes the user ID of a new account', async () => {
  const { admin, ecosystemId } = await createEcosystemFixture();

  const response = await admin.post(`/ecosystems/${ecosystemId}/members`, {
    email: ' Ana@Plant.example ',
    role: 'operator',
  });

  expect(response.body.member).toMatchObject({ userId: 'ana@plant.example', isInvitePending: true });
});

test('inviting an activated account gives no invite code', async () => {
  const { admin, ecosystemId } = await createEcosystemFixture();
  const otherUser = await createAdmin();

  const response = await admin.post(`/ecosystems/${ecosystemId}/members`, {
    userId: otherUser.id,
    role: 'operator',
  });

  expect(response.body).toMatchObject({ member: { displayName: 'Maya Okafor' }, inviteCode: null });
});

test('an account with a pending invite cannot be invited to a second ecosystem', async () => {
  const first = await createEcosystemFixture();
  const second = await createEcosystemFixture();
  const invitation = { userId: 'pending.twice', role: 'operator' };
  await first.admin.post(`/ecosystems/${first.ecosystemId}/members`, invitation);

  const response = await second.admin.post(`/ecosystems/${second.ecosystemId}/members`, invitation);

  expect(response.body.error.code).toBe('invite_pending_elsewhere');
});

test('removing a pending member invalidates the invite code', async () => {
  const { admin, ecosystemId } = await createEcosystemFixture();
  const userId = 'pending.removed';
  const { inviteCode } = await getBody(
    admin.post(`/ecosystems/${ecosystemId}/members`, { userId, role: 'operator' }),
  );

  await admin.delete(`/ecosystems/${ecosystemId}/members/${userId}`);

  expect(
    (await anonymousClient.post('/auth/accept-invite', { userId, inviteCode, password: PASSWORD })).status,
  ).toBe(401);
});

test('the last admin cannot be demoted', async () => {
  const { admin, ecosystemId } = await createEcosystemFixture();

  const response = await admin.patch(`/ecosystems/${ecosystemId}/members/${admin.id}`, { role: 'operator' });

  expect(response.status).toBe(409);
  expect(response.body.error.message).toBe('An ecosystem needs at least one admin');
});

test('the last admin cannot be removed while the other admin has a pending invite', async () => {
  const { admin, ecosystemId } = await createEcosystemFixture();
  await admin.post(`/ecosystems/${ecosystemId}/members`, { userId: 'pending.admin', role: 'admin' });

  const response = await admin.delete(`/ecosystems/${ecosystemId}/members/${admin.id}`);

  expect(response.body.error.code).toBe('last_admin');
});

test('of two admins who demote themselves at once, one stays admin', async () => {
  const { admin, ecosystemId } = await createEcosystemFixture();
  const secondAdmin = await addMember(admin, ecosystemId, 'admin');

  const responses = await Promise.all(
    [admin, secondAdmin].map((user) =>
      user.patch(`/ecosystems/${ecosystemId}/members/${user.id}`, { role: 'operator' }),
    ),
  );

  expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
});
