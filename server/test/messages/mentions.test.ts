import { expect, test } from 'vitest';
import { matchMentions } from '../../src/features/messages/mentions.js';
import { createChat, createDirectChat, sendMessage } from '../conversations/conversation-steps.js';
import { getBody } from '../support/clients.js';
import { registerDevice } from '../support/push.js';
import { waitForDueJobs } from '../support/time.js';
import { createChatFixture } from './message-fixture.js';

const candidates = ['Press', 'Press-07', 'Lena', 'Lena Brandt', 'José (B)'].map((name) => ({ name }));

test.each([
  ['@press-07 how hot?', ['Press-07']],
  ['@Press-08', []],
  ['Ask @Lena Brandt.', ['Lena Brandt']],
  ['@Lena, @LENA and (@Press)', ['Lena', 'Press']],
  ['@Lenas tool', []],
  ['mail@Lena', []],
  ['@Jose\u0301 (b)', ['José (B)']],
])('"%s" mentions %j', (body, expectedNames) => {
  expect(matchMentions(body, candidates).map(({ name }) => name)).toEqual(expectedNames);
});

test('a mention pushes once, to the mentioned person only', async () => {
  const { operator, supervisor, admin, chatId } = await createChatFixture();
  const devices = await Promise.all([supervisor, admin, operator].map((user) => registerDevice(user)));

  await sendMessage(operator, chatId, '@lena brandt and @Jonas Weber', { clientId: 'c1' });
  await sendMessage(operator, chatId, '@lena brandt and @Jonas Weber', { clientId: 'c1' });
  await waitForDueJobs();

  expect(devices.map(({ pushes }) => pushes.length)).toEqual([1, 0, 0]);
});

test('a bot can mention a person', async () => {
  const { bot, supervisor } = await createChatFixture();
  const device = await registerDevice(supervisor);

  await getBody(bot.post('/bot/messages', { body: '@Lena Brandt the filter is due' }));
  await waitForDueJobs();

  expect(device.pushes).toMatchObject([{ title: 'Press-07' }]);
});

test('someone who cannot read the conversation is not mentioned', async () => {
  const { operator, admin, ecosystemId } = await createChatFixture();
  const { id: chatId } = await createChat(operator, ecosystemId, { memberIds: [admin.id] });

  expect(await sendMessage(operator, chatId, '@Lena Brandt')).toMatchObject({ mentions: [] });
});

test('every message of a direct chat pushes to the other person', async () => {
  const { operator, supervisor, ecosystemId } = await createChatFixture();
  const { id: chatId } = await createDirectChat(operator, ecosystemId, supervisor);
  const [recipientDevice, senderDevice] = [await registerDevice(supervisor), await registerDevice(operator)];

  await sendMessage(operator, chatId, 'Got a minute?');
  await waitForDueJobs();

  expect(recipientDevice.pushes).toMatchObject([{ title: 'Jonas Weber', body: 'Got a minute?' }]);
  expect(senderDevice.pushes).toEqual([]);
});
