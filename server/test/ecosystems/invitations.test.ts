import { expect, test } from 'vitest';
import { getBody } from '../support/clients.js';
import {
  anonymousClient,
  createAdmin,
  createEcosystemFixture,
  generateUserId,
  PASSWORD,
} from '../support/fixtures.js';
import { registerDevice } from '../support/push.js';
import { advanceTime, HOUR_MS } from '../support/time.js';

async function createPendingInvite() {
  const fixture = await createEcosystemFixture();
  const userId = generateUserId();
  const membersPath = `/ecosystems/${fixture.ecosystemId}/members`;
  const { inviteCode } = await getBody(fixture.admin.post(membersPath, { userId, role: 'operator' }));
  return { ...fixture, userId, inviteCode, reissuePath: `${membersPath}/${userId}/reissue-invite` };
}

function acceptInvite(userId: string, inviteCode: string) {
  return anonymousClient.post('/auth/accept-invite', { userId, inviteCode, password: PASSWORD });
}

test('looking up an activated account returns only its ID and name', async () => {
  const { admin, ecosystemId } = await createEcosystemFixture();
  const otherUser = await createAdmin();

  const response = await admin
    .get(`/ecosystems/${ecosystemId}/invitee`)
    .query({ userId: ` ${otherUser.id.toUpperCase()} ` });

  expect(response.body).toEqual({ userId: otherUser.id, displayName: 'Maya Okafor' });
});

test('looking up an unknown user ID returns no name', async () => {
  const { admin, ecosystemId } = await createEcosystemFixture();

  const response = await admin.get(`/ecosystems/${ecosystemId}/invitee?userId=nobody`);

  expect(response.body).toEqual({ userId: 'nobody', displayName: null });
});

test('a reissued code replaces the earlier one', async () => {
  const { admin, userId, inviteCode, reissuePath } = await createPendingInvite();

  const reissued = await getBody(admin.post(reissuePath));

  expect((await acceptInvite(userId, inviteCode)).status).toBe(401);
  expect((await acceptInvite(userId, reissued.inviteCode)).status).toBe(200);
});

test('an expired code can be reissued', async () => {
  const { admin, userId, reissuePath } = await createPendingInvite();
  advanceTime(73 * HOUR_MS);

  const { inviteCode } = await getBody(admin.post(reissuePath));

  expect((await acceptInvite(userId, inviteCode)).status).toBe(200);
});

test('the code of an activated account cannot be reissued', async () => {
  const { admin, userId, inviteCode, reissuePath } = await createPendingInvite();
  await acceptInvite(userId, inviteCode);

  expect((await admin.post(reissuePath)).body.error.code).toBe('account_activated');
});

test("an admin cannot reissue the code of another ecosystem's invite", async () => {
  const { userId } = await createPendingInvite();
  const other = await createEcosystemFixture();

  const response = await other.admin.post(
    `/ecosystems/${other.ecosystemId}/members/${userId}/reissue-invite`,
  );

  expect(response.status).toBe(404);
});

test('the admin is told when an invite is accepted', async () => {
  const { admin, userId, inviteCode } = await createPendingInvite();
  const connection = await admin.connect();

  await acceptInvite(userId, inviteCode);

  expect(
    await connection.waitForEvent(
      'membership:update',
      (member) => member.userId === userId && !member.isInvitePending,
    ),
  ).toMatchObject({ isRemoved: false });
});

test('only a member with a registered phone is reachable', async () => {
  const { admin, operator, ecosystemId } = await createEcosystemFixture();
  await registerDevice(operator);

  const { items } = await getBody(admin.get(`/ecosystems/${ecosystemId}/member-statuses`));

  expect(items.filter((status) => status.isReachable)).toMatchObject([{ userId: operator.id }]);
});

test('a pending member who already has a direct chat and a task can be removed', async () => {
  const { admin, ecosystemId, userId } = await createPendingInvite();
  const ecosystemPath = `/ecosystems/${ecosystemId}`;
  const [quickTask] = (await getBody(admin.get(`${ecosystemPath}/workflow-templates?status=published`)))
    .items;
  await getBody(admin.post(`${ecosystemPath}/conversations`, { kind: 'chat', memberIds: [userId] }));
  const run = await getBody(
    admin.post(`${ecosystemPath}/runs`, {
      templateId: quickTask.id,
      note: 'Read the rules',
      assigneeId: userId,
    }),
  );

  await getBody(admin.delete(`${ecosystemPath}/members/${userId}`));

  expect((await admin.get(`/runs/${run.id}`)).body.assigneeId).toBeNull();
});
