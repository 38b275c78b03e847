import { randomUUID } from 'node:crypto';
import { getBody } from '../support/clients.js';
import { generateUserId, PASSWORD } from '../support/fixtures.js';
import { registerDevice } from '../support/push.js';
import { type AccessFixture, createAccount } from './access-fixture.js';
import {
  ADMINS,
  ANYONE,
  createListPolicy,
  MEMBERS,
  type RouteTable,
  SERVER_ADMINS,
  USERS,
} from './policies.js';

async function createInvite({ setupAdmin, ecosystemId }: AccessFixture) {
  const userId = generateUserId();
  const { inviteCode } = await getBody(
    setupAdmin.post(`/ecosystems/${ecosystemId}/members`, { userId, role: 'operator' }),
  );
  return { userId, inviteCode };
}

export const accountRoutes: RouteTable = {
  'GET /health/live': [ANYONE],
  'GET /health/ready': [ANYONE],
  'POST /auth/login': [ANYONE, ({ setupAdmin }) => ({ body: { userId: setupAdmin.id, password: PASSWORD } })],
  'POST /auth/accept-invite': [
    ANYONE,
    async (fixture) => ({ body: { ...(await createInvite(fixture)), password: PASSWORD } }),
  ],
  'POST /auth/logout': [USERS],
  'GET /server': [USERS],
  'GET /me': [USERS],
  'PATCH /me': [USERS, () => ({ body: { displayName: 'Ana Ruiz' } })],
  'POST /me/password': [USERS, () => ({ body: { currentPassword: PASSWORD, newPassword: PASSWORD } })],
  'GET /me/sessions': [USERS],
  'DELETE /me/sessions/{id}': [
    { ...MEMBERS, operatorOutsideChat: 404, adminOutsideChat: 404, supervisor: 404, admin: 404 },
    async ({ setupAdmin, operator }) => {
      const { token } = await getBody(
        setupAdmin.post('/auth/login', { userId: operator.id, password: PASSWORD }),
      );
      const { items } = await getBody(setupAdmin.get('/me/sessions').set('Authorization', `Bearer ${token}`));
      return { id: items[0].id };
    },
  ],
  'POST /users/{userId}/reset-password': [
    SERVER_ADMINS,
    async ({ addMember }) => ({ userId: (await addMember('operator')).id }),
  ],

  'GET /push/status': [USERS],
  'PUT /me/device': [USERS, () => ({ body: { pushToken: randomUUID(), platform: 'android' } })],
  'DELETE /me/device': [USERS],
  'POST /me/test-alarm': [
    USERS,
    async (_fixture, caller) => {
      if (caller.token) await registerDevice(caller);
      return {};
    },
  ],

  'GET /ecosystems': [{ ...USERS, nonMemberServerAdmin: 'empty' }],
  'POST /ecosystems': [
    { ...USERS, operatorOutsideChat: 403, operator: 403, supervisor: 403 },
    () => ({ body: { name: 'Line 4' } }),
  ],
  'PATCH /ecosystems/{id}': [ADMINS, ({ ecosystemId }) => ({ id: ecosystemId, body: { name: 'Line 4' } })],
  'GET /ecosystems/{id}/audit-entries': [
    createListPolicy(ADMINS),
    ({ ecosystemId }) => ({ id: ecosystemId }),
  ],
  'GET /ecosystems/{id}/members': [createListPolicy(MEMBERS), ({ ecosystemId }) => ({ id: ecosystemId })],
  'GET /ecosystems/{id}/member-statuses': [
    createListPolicy(ADMINS),
    ({ ecosystemId }) => ({ id: ecosystemId }),
  ],
  'GET /ecosystems/{id}/invitee': [
    ADMINS,
    ({ ecosystemId, nonMember }) => ({ id: ecosystemId, query: { userId: nonMember.id } }),
  ],
  'POST /ecosystems/{id}/members': [
    ADMINS,
    async ({ ecosystemId }) => ({
      id: ecosystemId,
      body: { userId: (await createAccount()).id, role: 'admin' },
    }),
  ],
  'PATCH /ecosystems/{id}/members/{userId}': [
    ADMINS,
    async ({ ecosystemId, addMember }) => ({
      id: ecosystemId,
      userId: (await addMember('operator')).id,
      body: { role: 'admin' },
    }),
  ],
  'DELETE /ecosystems/{id}/members/{userId}': [
    ADMINS,
    async ({ ecosystemId, addMember }) => ({ id: ecosystemId, userId: (await addMember('operator')).id }),
  ],
  'POST /ecosystems/{id}/members/{userId}/reissue-invite': [
    ADMINS,
    async (fixture) => ({ id: fixture.ecosystemId, userId: (await createInvite(fixture)).userId }),
  ],
};
