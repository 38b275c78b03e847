import { expect, test } from 'vitest';
import { createTopic } from '../conversations/conversation-steps.js';
import { getBody } from '../support/clients.js';
import { uploadBotImage } from '../support/media.js';
import { createChatFixture, getPage, listBodies } from './message-fixture.js';

test("a bot's message is the same in the response, the event and the history", async () => {
  const { bot, operator, chatId } = await createChatFixture();
  const socket = await operator.connect();

  const message = await getBody(bot.post('/bot/messages', { body: 'Batch **42** is "done" \\o/' }));

  expect(message).toMatchObject({ conversationId: chatId, senderType: 'bot', senderName: 'Press-07' });
  expect(await socket.waitForEvent('message:new')).toEqual(message);
  expect((await getPage(operator, chatId)).items).toEqual([message]);
});

test('a form-encoded body is accepted, and its empty fields are ignored', async () => {
  const { bot, operator, chatId } = await createChatFixture();

  await getBody(
    bot.post('/bot/messages').type('form').send('body=%C3%96l+92+%C2%B0C&conversationId=&cardKey='),
  );

  expect(await listBodies(operator, chatId)).toEqual(['Öl 92 °C']);
});

test('a form may name a single attachment', async () => {
  const { bot } = await createChatFixture();
  const media = await uploadBotImage(bot);

  const message = await getBody(bot.post('/bot/messages').type('form').send(`attachmentIds=${media.id}`));

  expect(message.attachments).toEqual([media]);
});

test('concurrent posts with one clientId store and publish one message', async () => {
  const { bot, operator, chatId } = await createChatFixture();
  const socket = await operator.connect();

  await Promise.all(
    Array.from({ length: 12 }, () => getBody(bot.post('/bot/messages', { body: 'Once', clientId: 'c1' }))),
  );
  await getBody(bot.post('/bot/messages', { body: 'Last' }));

  await socket.waitForEvent('message:new', ({ body }) => body === 'Last');
  expect(socket.getPayloads('message:new')).toHaveLength(2);
  expect(await listBodies(operator, chatId)).toEqual(['Once', 'Last']);
});

test('cardKey links a card of the bot', async () => {
  const { bot } = await createChatFixture();
  const card = await getBody(
    bot.post('/bot/cards', { key: 'press', title: 'Status', fields: [{ label: 'Oil', value: 1 }] }),
  );

  const message = await getBody(bot.post('/bot/messages', { cardKey: 'press' }));

  expect(message).toMatchObject({ body: '', cardId: card.id, cardTitle: 'Status' });
});

test('an unknown cardKey is named in the error', async () => {
  const { bot } = await createChatFixture();

  const response = await bot.post('/bot/messages', { body: 'See the card', cardKey: 'oven' });

  expect(response).toMatchObject({
    status: 404,
    body: { error: { message: 'cardKey "oven" was not found' } },
  });
});

test('a bot cannot post in a conversation that it does not belong to', async () => {
  const { bot, supervisor, ecosystemId } = await createChatFixture();
  const { id: conversationId } = await createTopic(supervisor, ecosystemId);

  expect((await bot.post('/bot/messages', { body: 'Hello', conversationId })).status).toBe(404);
});
