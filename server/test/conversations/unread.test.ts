import { expect, test } from 'vitest';
import { getBody } from '../support/clients.js';
import { createEcosystemFixture, signInAgain } from '../support/fixtures.js';
import { createChat, createTopic, getConversation, sendMessage } from './conversation-steps.js';

function markRead(user, conversationId: string, lastReadAt: string) {
  return getBody(user.post(`/conversations/${conversationId}/read`, { lastReadAt }));
}

test('only messages from others are unread', async () => {
  const { supervisor, operator, bot } = await createEcosystemFixture();

  await sendMessage(supervisor, bot.conversationId);
  await getBody(bot.post('/bot/messages', { body: 'Batch done' }));
  await sendMessage(operator, bot.conversationId);

  expect(await getConversation(operator, bot.conversationId)).toMatchObject({ unreadCount: 2 });
});

test.each([{ isOpen: true }, { isOpen: false }])(
  'the read mark only moves forward (isOpen: $isOpen)',
  async ({ isOpen }) => {
    const { ecosystemId, supervisor, operator } = await createEcosystemFixture();
    const chat = await createChat(supervisor, ecosystemId, { isOpen, memberIds: [operator.id] });
    const first = await sendMessage(supervisor, chat.id);
    const second = await sendMessage(supervisor, chat.id);
    await sendMessage(supervisor, chat.id);
    await markRead(operator, chat.id, second.createdAt);

    const conversation = await markRead(operator, chat.id, first.createdAt);

    expect(conversation).toMatchObject({ lastReadAt: second.createdAt, unreadCount: 1 });
  },
);

test('a read mark in the future does not hide later messages', async () => {
  const { supervisor, operator, bot } = await createEcosystemFixture();
  await sendMessage(supervisor, bot.conversationId);
  await markRead(operator, bot.conversationId, '2999-01-01T00:00:00.000Z');

  await sendMessage(supervisor, bot.conversationId);

  expect(await getConversation(operator, bot.conversationId)).toMatchObject({ unreadCount: 1 });
});

test("a read mark reaches the user's other device", async () => {
  const { supervisor, operator, bot } = await createEcosystemFixture();
  const socket = await (await signInAgain(operator)).connect();
  const message = await sendMessage(supervisor, bot.conversationId);

  await markRead(operator, bot.conversationId, message.createdAt);

  expect(await socket.waitForEvent('conversation:read')).toMatchObject({
    id: bot.conversationId,
    unreadCount: 0,
  });
});

test("the ecosystem's count is the sum over chats and topics that are not archived", async () => {
  const { ecosystemId, supervisor, operator } = await createEcosystemFixture();
  const chat = await createChat(supervisor, ecosystemId, { memberIds: [operator.id] });
  const foreignChat = await createChat(supervisor, ecosystemId);
  const topic = await createTopic(supervisor, ecosystemId);
  const archivedTopic = await createTopic(supervisor, ecosystemId);
  for (const { id } of [chat, foreignChat, topic, archivedTopic]) await sendMessage(supervisor, id);
  await getBody(supervisor.patch(`/conversations/${archivedTopic.id}`, { archived: true }));

  const { items } = await getBody(operator.get('/ecosystems'));

  expect(items).toMatchObject([{ unreadCount: 2 }]);
});
