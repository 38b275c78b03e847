import { expect, test } from 'vitest';
import { sendMessage } from '../conversations/conversation-steps.js';
import { getBody } from '../support/clients.js';
import { uploadImage } from '../support/media.js';
import { createChatFixture, getPage, listBodies } from './message-fixture.js';

/** Sends the messages "1" to "7". */
async function createHistoryFixture() {
  const fixture = await createChatFixture();
  const messages = [];
  for (let number = 1; number <= 7; number++)
    messages.push(await sendMessage(fixture.operator, fixture.chatId, `${number}`));
  return { ...fixture, messages };
}

test('the first page holds the newest messages, oldest first', async () => {
  const { operator, chatId, messages } = await createHistoryFixture();

  expect(await getPage(operator, chatId, { limit: 3 })).toEqual({
    items: messages.slice(4),
    olderCursor: messages[4].createdAt,
    newerCursor: null,
  });
});

test('the page that reaches the start has no cursor', async () => {
  const { operator, chatId, messages } = await createHistoryFixture();

  const page = await getPage(operator, chatId, { limit: 3, before: messages[3].createdAt });

  expect(page).toMatchObject({ items: messages.slice(0, 3), olderCursor: null });
});

test('after returns the messages that follow the cursor directly', async () => {
  const { operator, chatId, messages } = await createHistoryFixture();

  const page = await getPage(operator, chatId, { limit: 2, after: messages[1].createdAt });

  expect(page).toMatchObject({ items: messages.slice(2, 4), newerCursor: messages[3].createdAt });
});

test('around centers the page on a message and has both cursors', async () => {
  const { operator, chatId, messages } = await createHistoryFixture();

  expect(await getPage(operator, chatId, { limit: 3, around: messages[3].id })).toEqual({
    items: messages.slice(2, 5),
    olderCursor: messages[2].createdAt,
    newerCursor: messages[4].createdAt,
  });
});

test('a reader that pages forward during concurrent writes gets each message once', async () => {
  const { bot, operator, chatId } = await createChatFixture();
  const writes = Array.from({ length: 60 }, (_, index) =>
    index % 2
      ? getBody(bot.post('/bot/messages', { body: `${index}` }))
      : sendMessage(operator, chatId, `${index}`),
  );

  const messages = [];
  await expect
    .poll(async () => {
      const after = messages.at(-1)?.createdAt ?? '1970-01-01T00:00:00Z';
      return messages.push(...(await getPage(operator, chatId, { after, limit: 20 })).items);
    })
    .toBe(60);

  expect(messages.map(({ id }) => id).sort()).toEqual((await Promise.all(writes)).map(({ id }) => id).sort());
});

test('the filter modified lists only messages that changed after sending', async () => {
  const { operator, supervisor, chatId, messages } = await createHistoryFixture();

  await getBody(supervisor.patch(`/messages/${messages[1].id}`, { pinned: true }));

  expect(await listBodies(operator, chatId, { filter: 'modified' })).toEqual(['2']);
});

test('the filter attachments lists the shared media', async () => {
  const { operator, ecosystemId, chatId } = await createHistoryFixture();
  const media = await uploadImage(operator, ecosystemId);

  await sendMessage(operator, chatId, 'Photo', { attachmentIds: [media.id] });

  expect(await listBodies(operator, chatId, { filter: 'attachments' })).toEqual(['Photo']);
});

test('a limit above 100 is refused by name', async () => {
  const { operator, chatId } = await createChatFixture();

  const response = await operator.get(`/conversations/${chatId}/messages?limit=101`);

  expect(response).toMatchObject({
    status: 400,
    body: { error: { message: expect.stringContaining('limit') } },
  });
});
