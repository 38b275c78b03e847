import { expect, test } from 'vitest';
import { getBody } from '../support/clients.js';
import { createEcosystemFixture } from '../support/fixtures.js';
import {
  createChat,
  createDirectChat,
  getConversation,
  listTitles,
  sendMessage,
} from './conversation-steps.js';

test('a group chat is listed only for its people', async () => {
  const { ecosystemId, admin, supervisor, operator } = await createEcosystemFixture();

  await createChat(operator, ecosystemId, { memberIds: [supervisor.id] });

  expect(await listTitles(supervisor, ecosystemId)).toEqual(['Early shift', 'Press-07']);
  expect(await listTitles(admin, ecosystemId)).toEqual(['Press-07']);
});

test('the list is ordered by latest activity and carries the last message', async () => {
  const { ecosystemId, operator, bot } = await createEcosystemFixture();
  await createChat(operator, ecosystemId);

  const message = await sendMessage(operator, bot.conversationId);

  const { items } = await getBody(operator.get(`/ecosystems/${ecosystemId}/conversations`));
  expect(items).toMatchObject([
    { ownerBotId: bot.id, botIds: [bot.id], lastMessage: message },
    { title: 'Early shift', memberCount: 1, lastMessage: null },
  ]);
});

test('the list of a foreign ecosystem is empty', async () => {
  const [own, foreign] = await Promise.all([createEcosystemFixture(), createEcosystemFixture()]);

  expect(await listTitles(own.admin, foreign.ecosystemId)).toEqual([]);
});

test('a new chat reaches the connected devices of its people', async () => {
  const { ecosystemId, supervisor, operator } = await createEcosystemFixture();
  const socket = await supervisor.connect();

  const chat = await createChat(operator, ecosystemId, { memberIds: [supervisor.id] });

  expect(await socket.waitForEvent('conversation:update')).toMatchObject({ id: chat.id, memberCount: 2 });
});

test('two people who start a direct chat at once get the same chat', async () => {
  const { ecosystemId, supervisor, operator } = await createEcosystemFixture();

  const [first, second] = await Promise.all([
    createDirectChat(operator, ecosystemId, supervisor),
    createDirectChat(supervisor, ecosystemId, operator),
  ]);

  expect(second.id).toBe(first.id);
});

test("a direct chat has the other person's name", async () => {
  const { ecosystemId, supervisor, operator } = await createEcosystemFixture();
  const socket = await supervisor.connect();

  const chat = await createDirectChat(operator, ecosystemId, supervisor);

  expect(chat).toMatchObject({ title: 'Lena Brandt', isDirect: true, directUserId: supervisor.id });
  expect(await socket.waitForEvent('conversation:update')).toMatchObject({ title: 'Jonas Weber' });
});

test('a direct chat stays at two people', async () => {
  const { ecosystemId, admin, supervisor, operator } = await createEcosystemFixture();
  const chat = await createDirectChat(supervisor, ecosystemId, operator);

  const addition = await supervisor.post(`/conversations/${chat.id}/members`, { memberIds: [admin.id] });
  const removal = await supervisor.delete(`/conversations/${chat.id}/members/${supervisor.id}`);

  expect(addition.body.error.code).toBe('direct_chat_fixed');
  expect(removal.body.error.code).toBe('direct_chat_fixed');
});

test('a direct chat keeps the name of a person who was removed from the ecosystem', async () => {
  const { ecosystemId, admin, operator } = await createEcosystemFixture();
  const chat = await createDirectChat(admin, ecosystemId, operator);

  await getBody(admin.delete(`/ecosystems/${ecosystemId}/members/${operator.id}`));

  expect(await getConversation(admin, chat.id)).toMatchObject({ title: 'Jonas Weber', memberCount: 1 });
});

test('a returning member is back in their direct chats, but not in their groups', async () => {
  const { ecosystemId, admin, operator } = await createEcosystemFixture();
  await createDirectChat(admin, ecosystemId, operator);
  await createChat(admin, ecosystemId, { memberIds: [operator.id] });
  await getBody(admin.delete(`/ecosystems/${ecosystemId}/members/${operator.id}`));

  await getBody(admin.post(`/ecosystems/${ecosystemId}/members`, { userId: operator.id, role: 'operator' }));

  expect(await listTitles(operator, ecosystemId)).toEqual(['Maya Okafor', 'Press-07']);
});

test('a chat with several people needs a title', async () => {
  const { ecosystemId, admin, supervisor, operator } = await createEcosystemFixture();

  const response = await operator.post(`/ecosystems/${ecosystemId}/conversations`, {
    kind: 'chat',
    memberIds: [admin.id, supervisor.id],
  });

  expect(response.body.error).toMatchObject({
    code: 'invalid_input',
    details: { issues: [{ path: 'title' }] },
  });
});

test('an operator renames a chat that they created', async () => {
  const { ecosystemId, operator } = await createEcosystemFixture();
  const chat = await createChat(operator, ecosystemId);

  const response = await operator.patch(`/conversations/${chat.id}`, { title: ' Late shift ' });

  expect(response.body).toMatchObject({ title: 'Late shift', revision: 2 });
});

test('an operator cannot rename a chat that someone else created', async () => {
  const { ecosystemId, supervisor, operator } = await createEcosystemFixture();
  const chat = await createChat(supervisor, ecosystemId, { memberIds: [operator.id] });

  const response = await operator.patch(`/conversations/${chat.id}`, { title: 'Late shift' });

  expect(response.status).toBe(403);
});

test("a bot's chat follows the bot's name", async () => {
  const { admin, bot } = await createEcosystemFixture();

  await getBody(admin.patch(`/bots/${bot.id}`, { name: 'Press-08' }));

  expect(await getConversation(admin, bot.conversationId)).toMatchObject({ title: 'Press-08' });
});

test("a bot's chat cannot be renamed by itself", async () => {
  const { admin, bot } = await createEcosystemFixture();

  const response = await admin.patch(`/conversations/${bot.conversationId}`, { title: 'Other' });

  expect(response.body.error.code).toBe('bot_chat_fixed');
});
