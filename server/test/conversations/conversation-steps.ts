import { randomUUID } from 'node:crypto';
import { getBody } from '../support/clients.js';
import type { TestUser } from '../support/fixtures.js';

export function createChat(user: TestUser, ecosystemId: string, overrides = {}) {
  const request = { kind: 'chat', title: 'Early shift', ...overrides };
  return getBody(user.post(`/ecosystems/${ecosystemId}/conversations`, request));
}

export function createDirectChat(user: TestUser, ecosystemId: string, otherUser: TestUser) {
  return createChat(user, ecosystemId, { title: undefined, memberIds: [otherUser.id] });
}

export function createTopic(user: TestUser, ecosystemId: string, overrides = {}) {
  return createChat(user, ecosystemId, { kind: 'topic', title: 'Safety', ...overrides });
}

export function postMessage(user: TestUser, conversationId: string, body = 'Hello', overrides = {}) {
  return user.post('/messages', { conversationId, clientId: randomUUID(), body, ...overrides });
}

export function sendMessage(user: TestUser, conversationId: string, body = 'Hello', overrides = {}) {
  return getBody(postMessage(user, conversationId, body, overrides));
}

export function getConversation(user: TestUser, conversationId: string) {
  return getBody(user.get(`/conversations/${conversationId}`));
}

export async function listTitles(user: TestUser, ecosystemId: string) {
  const { items } = await getBody(user.get(`/ecosystems/${ecosystemId}/conversations`));
  return items.map(({ title }) => title);
}
