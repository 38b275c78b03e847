import { randomUUID } from 'node:crypto';
import { getBody } from '../support/clients.js';
import type { AccessFixture } from './access-fixture.js';
import { createAttachment, createBot, createMessage } from './entities.js';
import {
  CHAT_MEMBERS,
  CHAT_SUPERVISORS,
  createListPolicy,
  MEMBERS,
  type RouteTable,
  SUPERVISORS,
} from './policies.js';

function addToChat({ setupAdmin, chatId }: AccessFixture, body: object) {
  return getBody(setupAdmin.post(`/conversations/${chatId}/members`, body));
}

export const conversationRoutes: RouteTable = {
  'GET /ecosystems/{id}/conversations': [
    createListPolicy(MEMBERS),
    ({ ecosystemId }) => ({ id: ecosystemId }),
  ],
  'POST /ecosystems/{id}/conversations': [
    SUPERVISORS,
    ({ ecosystemId }) => ({ id: ecosystemId, body: { kind: 'topic', title: 'Safety' } }),
  ],
  'GET /ecosystems/{id}/search': [
    createListPolicy(CHAT_MEMBERS),
    async (fixture) => {
      await createMessage(fixture);
      return { id: fixture.ecosystemId, query: { q: 'Confidential' } };
    },
  ],
  'GET /conversations/{id}': [CHAT_MEMBERS, ({ chatId }) => ({ id: chatId })],
  'PATCH /conversations/{id}': [
    CHAT_SUPERVISORS,
    ({ chatId }) => ({ id: chatId, body: { title: 'Renamed' } }),
  ],
  'POST /conversations/{id}/read': [
    CHAT_MEMBERS,
    ({ chatId }) => ({ id: chatId, body: { lastReadAt: new Date() } }),
  ],
  'GET /conversations/{id}/members': [createListPolicy(CHAT_MEMBERS), ({ chatId }) => ({ id: chatId })],
  'POST /conversations/{id}/members': [
    CHAT_SUPERVISORS,
    async ({ chatId, addMember }) => ({
      id: chatId,
      body: { memberIds: [(await addMember('operator')).id] },
    }),
  ],
  'DELETE /conversations/{id}/members/{userId}': [
    CHAT_SUPERVISORS,
    async (fixture) => {
      const userId = (await fixture.addMember('operator')).id;
      await addToChat(fixture, { memberIds: [userId] });
      return { id: fixture.chatId, userId };
    },
  ],
  'DELETE /conversations/{id}/bots/{botId}': [
    CHAT_SUPERVISORS,
    async (fixture) => {
      const botId = (await createBot(fixture)).id;
      await addToChat(fixture, { botIds: [botId] });
      return { id: fixture.chatId, botId };
    },
  ],

  'GET /conversations/{id}/messages': [
    createListPolicy(CHAT_MEMBERS),
    async (fixture) => ({ id: (await createMessage(fixture)).conversationId }),
  ],
  'POST /messages': [
    CHAT_MEMBERS,
    ({ chatId }) => ({ body: { conversationId: chatId, clientId: randomUUID(), body: 'Hello' } }),
  ],
  'GET /messages/{id}': [CHAT_MEMBERS, async (fixture) => ({ id: (await createMessage(fixture)).id })],
  'PATCH /messages/{id}': [
    CHAT_SUPERVISORS,
    async (fixture) => ({ id: (await createMessage(fixture)).id, body: { pinned: true } }),
  ],

  'POST /media': [MEMBERS, ({ ecosystemId }) => ({ query: { ecosystemId }, hasFile: true })],
  'GET /media/{id}': [CHAT_MEMBERS, async (fixture) => ({ id: (await createAttachment(fixture)).id })],
  'GET /media/{id}/thumbnail': [
    CHAT_MEMBERS,
    async (fixture) => ({ id: (await createAttachment(fixture)).id }),
  ],
};
