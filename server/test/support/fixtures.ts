import { hashPassword } from '../../src/features/accounts/passwords.js';
import { createSession } from '../../src/features/accounts/service.js';
import {
  createStaffedEcosystem,
  createUserClient,
  generateUserId,
  PASSWORD,
  type TestUser,
} from './accounts.js';
import { createClient, getBody } from './clients.js';
import { getTestServer, testServer } from './test-server.js';

export * from './accounts.js';

export const anonymousClient = createClient(testServer.url);

const passwordHash = await hashPassword(PASSWORD);

/** Stores an activated, signed-in account. An invite through the API would compute three password hashes. */
async function insertUser(serverUrl: string, displayName: string, { isServerAdmin = false } = {}) {
  const { database } = getTestServer(serverUrl).context;
  const userId = generateUserId();
  await database.execute(
    `insert into users (id, display_name, is_server_admin, password_hash, activated_at, created_at)
     values ($1, $2, $3, $4, $5, $5)`,
    [userId, displayName, isServerAdmin, passwordHash, new Date()],
  );
  return createUserClient(await createSession(database, userId), serverUrl);
}

export function createAdmin(server = testServer) {
  return insertUser(server.url, 'Maya Okafor', { isServerAdmin: true });
}

export async function addMember(
  admin: TestUser,
  ecosystemId: string,
  role: string,
  displayName = 'Priya Nair',
) {
  const member = await insertUser(admin.serverUrl, displayName);
  await getBody(admin.post(`/ecosystems/${ecosystemId}/members`, { userId: member.id, role }));
  return member;
}

export async function createEcosystemFixture(server = testServer) {
  return createStaffedEcosystem(await createAdmin(server), addMember);
}
