import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createChat, postMessage, sendMessage } from '../conversations/conversation-steps.js';
import { uploadImage } from '../support/media.js';
import { createChatFixture, listBodies } from './message-fixture.js';

test('a message reaches the other members as an event', async () => {
  const { operator, supervisor, chatId } = await createChatFixture();
  const socket = await supervisor.connect();

  const message = await sendMessage(operator, chatId, ' Die change done. ');

  expect(message).toMatchObject({ body: 'Die change done.', senderName: 'Jonas Weber', senderType: 'user' });
  expect(await socket.waitForEvent('message:new')).toEqual(message);
});

test('concurrent requests with one clientId store one message', async () => {
  const { operator, chatId } = await createChatFixture();

  const messages = await Promise.all(
    Array.from({ length: 12 }, () => sendMessage(operator, chatId, 'Once', { clientId: 'c1' })),
  );

  expect(new Set(messages.map(({ id }) => id)).size).toBe(1);
  expect(await listBodies(operator, chatId)).toEqual(['Once']);
});

test('two senders may use the same clientId', async () => {
  const { operator, supervisor, chatId } = await createChatFixture();

  await sendMessage(operator, chatId, 'First', { clientId: 'c1' });
  await sendMessage(supervisor, chatId, 'Second', { clientId: 'c1' });

  expect(await listBodies(operator, chatId)).toEqual(['First', 'Second']);
});

test('a clientId reused in another conversation is refused instead of dropping the message', async () => {
  const { operator, supervisor, ecosystemId, chatId } = await createChatFixture();
  const { id: otherId } = await createChat(operator, ecosystemId, { memberIds: [supervisor.id] });
  await sendMessage(operator, chatId, 'First', { clientId: 'c1' });

  const response = await postMessage(operator, otherId, 'Second', { clientId: 'c1' });

  expect(response).toMatchObject({ status: 409, body: { error: { code: 'client_id_reused' } } });
});

test('a stored command is returned for a retry that arrives after its deadline', async () => {
  const { operator, chatId } = await createChatFixture();
  const message = await sendMessage(operator, chatId, '/status', { clientId: 'c1' });

  const retry = await sendMessage(operator, chatId, '/status', {
    clientId: 'c1',
    expiresAt: '1970-01-01T00:00:00Z',
  });

  expect(retry.id).toBe(message.id);
});

test('a past expiresAt does not refuse a message that addresses no bot', async () => {
  const { operator, chatId } = await createChatFixture();

  const response = await postMessage(operator, chatId, '@Lena Brandt hello', {
    expiresAt: '1970-01-01T00:00:00Z',
  });

  expect(response.status).toBe(201);
});

test.each([
  ['4,000 emoji', '🔧'.repeat(4000), 201],
  ['4,001 characters', 'a'.repeat(4001), 400],
  ['only white space', ' \n ', 400],
])('the length limit handles a body of %s', async (_description, body, expectedStatus) => {
  const { operator, chatId } = await createChatFixture();

  expect((await postMessage(operator, chatId, body)).status).toBe(expectedStatus);
});

test('an attachment needs no body and becomes visible to the readers', async () => {
  const { operator, supervisor, ecosystemId, chatId } = await createChatFixture();
  const media = await uploadImage(operator, ecosystemId);

  const message = await sendMessage(operator, chatId, '', { attachmentIds: [media.id] });

  expect(message.attachments).toEqual([media]);
  expect((await supervisor.get(media.url)).status).toBe(200);
});

test('11 attachments are refused', async () => {
  const { operator, chatId } = await createChatFixture();

  const response = await postMessage(operator, chatId, '', {
    attachmentIds: Array.from({ length: 11 }, () => randomUUID()),
  });

  expect(response.body.error.message).toContain('attachmentIds');
});

test('a reply in a chat quotes the original', async () => {
  const { operator, supervisor, chatId } = await createChatFixture();
  const original = await sendMessage(operator, chatId, 'x'.repeat(200));

  const reply = await sendMessage(supervisor, chatId, 'On my way', { parentId: original.id });

  expect(reply.quote).toMatchObject({
    messageId: original.id,
    senderName: 'Jonas Weber',
    excerpt: 'x'.repeat(160),
  });
});

test('a message of another conversation cannot be quoted', async () => {
  const { operator, supervisor, admin, ecosystemId, chatId } = await createChatFixture();
  const { id: privateId } = await createChat(admin, ecosystemId, { memberIds: [supervisor.id] });
  const original = await sendMessage(admin, privateId, 'Confidential');

  expect((await postMessage(operator, chatId, 'What?', { parentId: original.id })).status).toBe(404);
});

test('someone outside a limited chat can neither write nor read it', async () => {
  const { operator, supervisor, admin, ecosystemId } = await createChatFixture();
  const { id: privateId } = await createChat(admin, ecosystemId, { memberIds: [supervisor.id] });
  const message = await sendMessage(admin, privateId, 'Confidential');

  expect((await postMessage(operator, privateId, 'Hello')).status).toBe(404);
  expect((await operator.get(`/messages/${message.id}`)).status).toBe(404);
  expect(await listBodies(operator, privateId)).toEqual([]);
});
