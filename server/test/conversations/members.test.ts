import { expect, test } from 'vitest';
import { getBody } from '../support/clients.js';
import { createEcosystemFixture } from '../support/fixtures.js';
import { createChat, getConversation, sendMessage } from './conversation-steps.js';

test('an added person can read the history, which is not unread', async () => {
  const { ecosystemId, supervisor, operator } = await createEcosystemFixture();
  const chat = await createChat(operator, ecosystemId);
  await sendMessage(operator, chat.id, 'Earlier');

  await getBody(operator.post(`/conversations/${chat.id}/members`, { memberIds: [supervisor.id] }));

  expect(await getConversation(supervisor, chat.id)).toMatchObject({
    unreadCount: 0,
    lastMessage: { body: 'Earlier' },
  });
});

test('people are listed by name', async () => {
  const { ecosystemId, supervisor, operator } = await createEcosystemFixture();
  const chat = await createChat(supervisor, ecosystemId, { memberIds: [operator.id] });

  const { items } = await getBody(operator.get(`/conversations/${chat.id}/members`));

  expect(items).toMatchObject([{ displayName: 'Jonas Weber' }, { displayName: 'Lena Brandt' }]);
});

test('a person from another ecosystem cannot be added', async () => {
  const [own, foreign] = await Promise.all([createEcosystemFixture(), createEcosystemFixture()]);
  const chat = await createChat(own.admin, own.ecosystemId);

  const response = await own.admin.post(`/conversations/${chat.id}/members`, {
    memberIds: [foreign.admin.id],
  });

  expect(response.body.error.code).toBe('member_not_found');
});

test('a bot from another ecosystem cannot be added', async () => {
  const [own, foreign] = await Promise.all([createEcosystemFixture(), createEcosystemFixture()]);
  const chat = await createChat(own.admin, own.ecosystemId);

  const response = await own.admin.post(`/conversations/${chat.id}/members`, { botIds: [foreign.bot.id] });

  expect(response.status).toBe(400);
});

test('an operator cannot manage the people of a chat that someone else created', async () => {
  const { ecosystemId, admin, supervisor, operator } = await createEcosystemFixture();
  const chat = await createChat(supervisor, ecosystemId, { memberIds: [operator.id] });

  const addition = await operator.post(`/conversations/${chat.id}/members`, { memberIds: [admin.id] });
  const removal = await operator.delete(`/conversations/${chat.id}/members/${supervisor.id}`);

  expect([addition.status, removal.status]).toEqual([403, 403]);
});

test('an admin outside a chat cannot manage it', async () => {
  const { ecosystemId, admin, operator } = await createEcosystemFixture();
  const chat = await createChat(operator, ecosystemId);

  const response = await admin.post(`/conversations/${chat.id}/members`, { memberIds: [admin.id] });

  expect(response.status).toBe(404);
});

test('only a supervisor adds a bot', async () => {
  const { ecosystemId, supervisor, operator, bot } = await createEcosystemFixture();
  const chat = await createChat(operator, ecosystemId, { memberIds: [supervisor.id] });

  const refused = await operator.post(`/conversations/${chat.id}/members`, { botIds: [bot.id] });
  const accepted = await supervisor.post(`/conversations/${chat.id}/members`, { botIds: [bot.id] });

  expect(refused.status).toBe(403);
  expect(accepted.body.botIds).toEqual([bot.id]);
});

test('a removed bot can no longer post', async () => {
  const { ecosystemId, supervisor, bot } = await createEcosystemFixture();
  const chat = await createChat(supervisor, ecosystemId, { botIds: [bot.id] });

  await getBody(supervisor.delete(`/conversations/${chat.id}/bots/${bot.id}`));

  expect((await bot.post('/bot/messages', { conversationId: chat.id, body: 'Hello' })).status).toBe(404);
});

test('a bot stays in its own chat', async () => {
  const { admin, bot } = await createEcosystemFixture();

  const response = await admin.delete(`/conversations/${bot.conversationId}/bots/${bot.id}`);

  expect(response.body.error.code).toBe('bot_chat_fixed');
});

test('a removed person receives conversation:remove', async () => {
  const { ecosystemId, supervisor, operator } = await createEcosystemFixture();
  const chat = await createChat(operator, ecosystemId, { memberIds: [supervisor.id] });
  const socket = await operator.connect();

  await getBody(supervisor.delete(`/conversations/${chat.id}/members/${operator.id}`));

  expect(await socket.waitForEvent('conversation:remove')).toEqual({ id: chat.id, ecosystemId });
});

test('a removed person receives no further messages of the chat', async () => {
  const { ecosystemId, supervisor, operator, bot } = await createEcosystemFixture();
  const chat = await createChat(operator, ecosystemId, { memberIds: [supervisor.id] });
  const socket = await operator.connect();
  await getBody(supervisor.delete(`/conversations/${chat.id}/members/${operator.id}`));

  await sendMessage(supervisor, chat.id, 'Limited');
  await sendMessage(supervisor, bot.conversationId, 'Open');

  expect(await socket.waitForEvent('message:new')).toMatchObject({ body: 'Open' });
});

test('a person who leaves loses access', async () => {
  const { ecosystemId, supervisor, operator } = await createEcosystemFixture();
  const chat = await createChat(supervisor, ecosystemId, { memberIds: [operator.id] });

  await getBody(operator.delete(`/conversations/${chat.id}/members/${operator.id}`));

  expect((await operator.get(`/conversations/${chat.id}`)).status).toBe(404);
});

test('an open conversation cannot be left', async () => {
  const { operator, bot } = await createEcosystemFixture();

  const response = await operator.delete(`/conversations/${bot.conversationId}/members/${operator.id}`);

  expect(response.body.error.code).toBe('conversation_open');
});
