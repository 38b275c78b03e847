import { createTopic, sendMessage } from '../conversations/conversation-steps.js';
import { getBody } from '../support/clients.js';
import { createEcosystemFixture } from '../support/fixtures.js';

export function getPage(user, conversationId: string, query = {}) {
  return getBody(user.get(`/conversations/${conversationId}/messages`).query(query));
}

export async function listBodies(user, conversationId: string, query = {}): Promise<string[]> {
  return (await getPage(user, conversationId, query)).items.map((message) => message.body);
}

/** `chatId` is the bot's own chat, which is open to everyone. */
export async function createChatFixture() {
  const fixture = await createEcosystemFixture();
  return { ...fixture, chatId: fixture.bot.conversationId };
}

export async function createTopicFixture() {
  const fixture = await createEcosystemFixture();
  const { id: topicId } = await createTopic(fixture.supervisor, fixture.ecosystemId);
  const post = await sendMessage(fixture.supervisor, topicId, 'New gloves are in.');
  return { ...fixture, topicId, post };
}
