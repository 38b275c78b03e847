import { randomUUID } from 'node:crypto';
import { getBody } from '../support/clients.js';
import { createEcosystemFixture } from '../support/fixtures.js';

export function postMessage(user, conversationId: string, body: string, overrides = {}) {
  return user.post('/messages', { conversationId, clientId: randomUUID(), body, ...overrides });
}

export function sendMessage(user, conversationId: string, body: string, overrides = {}) {
  return getBody(postMessage(user, conversationId, body, overrides));
}

export function getPage(user, conversationId: string, query = {}) {
  return getBody(user.get(`/conversations/${conversationId}/messages`).query(query));
}

export async function listBodies(user, conversationId: string, query = {}): Promise<string[]> {
  return (await getPage(user, conversationId, query)).items.map((message) => message.body);
}

export async function createConversation(user, ecosystemId: string, request: object): Promise<string> {
  return (await getBody(user.post(`/ecosystems/${ecosystemId}/conversations`, request))).id;
}

/** `chatId` is the bot's own chat, which is open to everyone. */
export async function createChatFixture() {
  const fixture = await createEcosystemFixture();
  return { ...fixture, chatId: fixture.bot.conversationId };
}

export async function createTopicFixture() {
  const fixture = await createEcosystemFixture();
  const topicId = await createConversation(fixture.supervisor, fixture.ecosystemId, {
    kind: 'topic',
    title: 'Safety',
  });
  const post = await sendMessage(fixture.supervisor, topicId, 'New gloves are in.');
  return { ...fixture, topicId, post };
}
