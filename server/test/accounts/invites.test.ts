import { expect, test } from 'vitest';
import { createServerAdmin } from '../../src/features/accounts/invites.js';
import { anonymousClient, generateUserId, PASSWORD } from '../support/fixtures.js';
import { testServer } from '../support/test-server.js';
import { advanceTime, HOUR_MS } from '../support/time.js';

async function createInvite() {
  const userId = generateUserId();
  return { userId, inviteCode: await createServerAdmin(testServer.context, { userId, displayName: 'Maya' }) };
}

const postAcceptInvite = (body) =>
  anonymousClient.post('/auth/accept-invite', { password: PASSWORD, ...body });

test('an invite code is accepted in lowercase and with spaces instead of hyphens', async () => {
  const { userId, inviteCode } = await createInvite();

  const response = await postAcceptInvite({
    userId,
    inviteCode: inviteCode.toLowerCase().replaceAll('-', ' '),
  });

  expect(response.body.user).toMatchObject({ id: userId, isServerAdmin: true });
});

test('an invite code works once, even for two simultaneous requests', async () => {
  const invite = await createInvite();

  const responses = await Promise.all([postAcceptInvite(invite), postAcceptInvite(invite)]);

  expect(responses.map((response) => response.status).sort()).toEqual([200, 401]);
});

test('an invite code expires after 72 hours', async () => {
  const invite = await createInvite();

  advanceTime(72 * HOUR_MS);

  expect((await postAcceptInvite(invite)).body.error.code).toBe('invite_code_invalid');
});

test('a short password is refused without being echoed', async () => {
  const response = await postAcceptInvite({ ...(await createInvite()), password: 'hunter2' });

  expect(response.status).toBe(400);
  expect(response.body.error.message).toMatch(/^password: /);
  expect(response.text).not.toContain('hunter2');
});

test('an account that has not accepted its invite cannot sign in', async () => {
  const { userId, inviteCode } = await createInvite();

  const response = await anonymousClient.post('/auth/login', { userId, password: inviteCode });

  expect(response.status).toBe(401);
});
