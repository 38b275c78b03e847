import { createServerAdmin } from '../../src/features/accounts/invites.js';
import { acceptInvite, createStaffedEcosystem, generateUserId, type TestUser } from './accounts.js';
import { createClient } from './clients.js';
import { testServer } from './test-server.js';

export * from './accounts.js';

export const anonymous = createClient(testServer.url);

export async function createAdmin(server = testServer): Promise<TestUser> {
  const userId = generateUserId();
  const inviteCode = await createServerAdmin(server.context, { userId, displayName: 'Maya Okafor' });
  return acceptInvite(userId, inviteCode, server.url);
}

export async function createEcosystemFixture(server = testServer) {
  return createStaffedEcosystem(await createAdmin(server));
}
