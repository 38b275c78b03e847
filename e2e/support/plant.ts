import { randomBytes } from 'node:crypto';

import { createApiClient, type ApiClient } from './api-client';

const PASSWORD = 'correct horse battery';

export interface TestUser {
  id: string;
  displayName: string;
  password: string;
  api: ApiClient;
  /** The ecosystem that `openDevice` enters. */
  ecosystemName?: string;
}

export interface TestBot {
  id: string;
  name: string;
  conversationId: string;
  secret: string;
  api: ApiClient;
}

interface MemberOptions {
  role: 'operator' | 'supervisor' | 'admin';
  displayName: string;
  profile?: string;
}

/** All tests share one server, so a user ID gets a random suffix. */
function createUserId(displayName: string): string {
  const prefix = displayName.toLowerCase().match(/[a-z]{1,12}/)?.[0] ?? 'user';
  return `${prefix}.${randomBytes(3).toString('hex')}`;
}

async function acceptInvite(userId: string, displayName: string, inviteCode: string): Promise<TestUser> {
  const { token } = await createApiClient().post('/auth/accept-invite', {
    userId,
    displayName,
    inviteCode,
    password: PASSWORD,
  });
  return { id: userId, displayName, password: PASSWORD, api: createApiClient(token) };
}

/** An activated server admin who belongs to no ecosystem. */
export async function createServerAdmin(displayName = 'Maya Okafor'): Promise<TestUser> {
  const userId = createUserId(displayName);
  const { inviteCode } = await createApiClient().post('/dev/server-admins', { userId, displayName });
  return acceptInvite(userId, displayName, inviteCode);
}

/** A new ecosystem whose only member is its admin, Maya Okafor, a new server admin. */
export async function createEmptyPlant(name = 'Line 3') {
  const admin: TestUser = { ...(await createServerAdmin()), ecosystemName: name };
  const ecosystem: { id: string; name: string } = await admin.api.post('/ecosystems', { name });

  async function addMember(member: MemberOptions): Promise<TestUser> {
    const userId = createUserId(member.displayName);
    const { inviteCode } = await admin.api.post(`/ecosystems/${ecosystem.id}/members`, { userId, ...member });
    return { ...(await acceptInvite(userId, member.displayName, inviteCode)), ecosystemName: name };
  }

  async function addBot(botName: string, description = ''): Promise<TestBot> {
    const { bot, secret } = await admin.api.post(`/ecosystems/${ecosystem.id}/bots`, {
      name: botName,
      description,
    });
    return { ...bot, secret, api: createApiClient(secret) };
  }

  return { ecosystem, admin, addMember, addBot };
}

/** A new ecosystem with one member of each role and one bot. */
export async function createPlant(name?: string) {
  const plant = await createEmptyPlant(name);
  const [supervisor, operator, bot] = await Promise.all([
    plant.addMember({ role: 'supervisor', displayName: 'Lena Brandt', profile: 'Electrician' }),
    plant.addMember({ role: 'operator', displayName: 'Jonas Weber', profile: 'Press operator' }),
    plant.addBot('Press-07', '400 t hydraulic press, bay 2'),
  ]);
  return { ...plant, supervisor, operator, bot };
}
