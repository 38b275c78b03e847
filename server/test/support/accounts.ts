import { randomUUID } from 'node:crypto';
import { connectSocket, createClient, getBody } from './clients.js';

export const PASSWORD = 'correct horse battery';

export function generateUserId(): string {
  return `user-${randomUUID().slice(0, 8)}`;
}

export function createUserClient({ token, user }, serverUrl: string) {
  return {
    ...createClient(serverUrl, token),
    id: user.id as string,
    displayName: user.displayName as string,
    token: token as string,
    serverUrl,
    connect: () => connectSocket(serverUrl, token),
  };
}

export type TestUser = ReturnType<typeof createUserClient>;

export async function acceptInvite(userId: string, inviteCode: string, serverUrl: string): Promise<TestUser> {
  const request = createClient(serverUrl).post('/auth/accept-invite', {
    userId,
    inviteCode,
    password: PASSWORD,
  });
  return createUserClient(await getBody(request), serverUrl);
}

/** Signs the user in again, as on a second device. */
export async function signInAgain({ id, serverUrl }: TestUser): Promise<TestUser> {
  const request = createClient(serverUrl).post('/auth/login', { userId: id, password: PASSWORD });
  return createUserClient(await getBody(request), serverUrl);
}

/** Invites a new account and accepts the invite, through the API alone. */
export async function inviteMember(admin: TestUser, ecosystemId: string, role: string, displayName: string) {
  const userId = generateUserId();
  const invitation = await getBody(
    admin.post(`/ecosystems/${ecosystemId}/members`, { userId, role, displayName }),
  );
  return acceptInvite(userId, invitation.inviteCode, admin.serverUrl);
}

export async function addBot(admin: TestUser, ecosystemId: string, name: string) {
  const { bot, secret } = await getBody(
    admin.post(`/ecosystems/${ecosystemId}/bots`, { name, description: '' }),
  );
  return {
    ...createClient(admin.serverUrl, secret),
    id: bot.id as string,
    conversationId: bot.conversationId as string,
    name,
    secret: secret as string,
  };
}

/** Creates the ecosystem "Line 3" with one member per role and the bot "Press-07". */
export async function createStaffedEcosystem(admin: TestUser, addMember: typeof inviteMember) {
  const ecosystemId: string = (await getBody(admin.post('/ecosystems', { name: 'Line 3' }))).id;
  const [supervisor, operator, bot] = await Promise.all([
    addMember(admin, ecosystemId, 'supervisor', 'Lena Brandt'),
    addMember(admin, ecosystemId, 'operator', 'Jonas Weber'),
    addBot(admin, ecosystemId, 'Press-07'),
  ]);
  return { ecosystemId, admin, supervisor, operator, bot };
}
