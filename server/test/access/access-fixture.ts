import { randomUUID } from 'node:crypto';
import { hashPassword } from '../../src/features/accounts/passwords.js';
import { createSession } from '../../src/features/accounts/service.js';
import { connectSocket, createClient, getBody } from '../support/clients.js';
import { addBot, anonymousClient, generateUserId, PASSWORD } from '../support/fixtures.js';
import { testServer } from '../support/test-server.js';

const { database } = testServer.context;
const passwordHash = await hashPassword(PASSWORD);

/** Inserts an activated account directly: through an invite, each would cost three argon2 runs. */
export async function createAccount({ isServerAdmin = false } = {}) {
  const id = generateUserId();
  await database.execute(
    `insert into users (id, display_name, is_server_admin, password_hash, activated_at, created_at)
     values ($1, $1, $2, $3, $4, $4)`,
    [id, isServerAdmin, passwordHash, new Date()],
  );
  const { token } = await createSession(database, id);
  const serverUrl = testServer.url;
  return {
    ...createClient(serverUrl, token),
    id,
    displayName: id,
    token,
    serverUrl,
    connect: () => connectSocket(serverUrl, token),
  };
}

export function generateName(): string {
  return `name_${randomUUID().slice(0, 8)}`;
}

/**
 * An ecosystem with a private chat, and one caller of each kind. `setupAdmin` is an admin in the chat who
 * prepares the entities, and is not one of the callers.
 */
export async function createAccessFixture(existingSetupAdmin?: Awaited<ReturnType<typeof createAccount>>) {
  const setupAdmin = existingSetupAdmin ?? (await createAccount({ isServerAdmin: true }));
  const createEcosystem = async () => (await getBody(setupAdmin.post('/ecosystems', { name: 'Line 3' }))).id;
  const [ecosystemId, otherEcosystemId] = [await createEcosystem(), await createEcosystem()];

  async function addMember(role: string, targetEcosystemId = ecosystemId) {
    const account = await createAccount();
    await getBody(setupAdmin.post(`/ecosystems/${targetEcosystemId}/members`, { userId: account.id, role }));
    return account;
  }

  const callers = {
    anonymous: anonymousClient,
    nonMember: await addMember('admin', otherEcosystemId),
    nonMemberServerAdmin: await createAccount({ isServerAdmin: true }),
    operatorOutsideChat: await addMember('operator'),
    adminOutsideChat: await addMember('admin'),
    operator: await addMember('operator'),
    supervisor: await addMember('supervisor'),
    admin: await addMember('admin'),
    bot: await addBot(setupAdmin, ecosystemId, 'Press-07'),
    revokedBot: await addBot(setupAdmin, ecosystemId, 'Press-01'),
  };
  await getBody(setupAdmin.post(`/bots/${callers.revokedBot.id}/revoke`));
  const chat = await getBody(
    setupAdmin.post(`/ecosystems/${ecosystemId}/conversations`, {
      kind: 'chat',
      title: 'Confidential',
      memberIds: [callers.operator.id, callers.supervisor.id, callers.admin.id],
      botIds: [callers.bot.id],
    }),
  );

  return { ...callers, callers, setupAdmin, ecosystemId, chatId: chat.id as string, addMember };
}

export type AccessFixture = Awaited<ReturnType<typeof createAccessFixture>>;
export type CallerName = keyof AccessFixture['callers'];
