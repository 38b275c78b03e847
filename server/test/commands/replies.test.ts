import { expect, test } from 'vitest';
import { createTopic, sendMessage } from '../conversations/conversation-steps.js';
import { getBody } from '../support/clients.js';
import { addBot, createEcosystemFixture } from '../support/fixtures.js';
import { advanceSeconds, getCommandStates, listBotMessages, pollCommands } from './command-fixture.js';

async function createDeliveredCommand() {
  const fixture = await createEcosystemFixture();
  const message = await sendMessage(fixture.operator, fixture.bot.conversationId, '/status');
  const [command] = await pollCommands(fixture.bot);
  return { ...fixture, message, command, replyPath: `/bot/commands/${command.id}/reply` };
}

test("a reply becomes the bot's message", async () => {
  const { bot, operator, replyPath } = await createDeliveredCommand();

  await getBody(bot.post(replyPath, { status: 'done', body: 'Running' }));

  expect(await listBotMessages(operator, bot.conversationId)).toMatchObject([{ body: 'Running' }]);
});

test('a reply is published as bot:reply', async () => {
  const { bot, operator, command, replyPath } = await createDeliveredCommand();
  const socket = await operator.connect();

  await getBody(bot.post(replyPath, { status: 'DONE', body: 'Running' }));

  expect(await socket.waitForEvent('bot:reply')).toMatchObject({
    commandId: command.id,
    status: 'done',
    isLate: false,
  });
});

test('a failed reply marks the command as a bot error', async () => {
  const { bot, operator, message, replyPath } = await createDeliveredCommand();

  await getBody(bot.post(replyPath).type('form').send({ status: 'failed', body: 'Guard open' }));

  expect(await getCommandStates(operator, message)).toMatchObject([
    { status: 'failed', failureReason: 'bot_error' },
  ]);
});

test("a reply that quotes the bot's secret is shown without it", async () => {
  const { bot, operator, replyPath } = await createDeliveredCommand();

  await getBody(bot.post(replyPath, { status: 'failed', body: `Request with ${bot.secret} failed` }));

  expect(await listBotMessages(operator, bot.conversationId)).toMatchObject([
    { body: 'Request with [secret] failed' },
  ]);
});

test('a repeated reply is shown once', async () => {
  const { bot, operator, replyPath } = await createDeliveredCommand();
  const postReply = () => getBody(bot.post(replyPath, { status: 'done', body: 'Running' }));

  await Promise.all([postReply(), postReply()]);

  expect(await listBotMessages(operator, bot.conversationId)).toHaveLength(1);
});

test('a late reply is shown with its command quoted, and the status stays failed', async () => {
  const { bot, operator, message, replyPath } = await createDeliveredCommand();
  await advanceSeconds(20);

  await getBody(bot.post(replyPath, { status: 'done', body: 'Running' }));

  expect(await listBotMessages(operator, bot.conversationId)).toMatchObject([
    { body: 'Running', quote: { excerpt: '/status' } },
  ]);
  expect(await getCommandStates(operator, message)).toMatchObject([
    { status: 'failed', failureReason: 'timeout' },
  ]);
});

test('a reply can show a card', async () => {
  const { bot, operator, replyPath } = await createDeliveredCommand();
  const card = await getBody(
    bot.post('/bot/cards', { key: 'press', title: 'Press', fields: [{ label: 'Parts', value: 1 }] }),
  );

  await getBody(bot.post(replyPath, { status: 'done', cardKey: 'press' }));

  expect(await listBotMessages(operator, bot.conversationId)).toMatchObject([
    { cardId: card.id },
    { cardId: card.id },
  ]);
});

test('a reply in a topic joins the thread of its command', async () => {
  const { ecosystemId, admin, bot } = await createEcosystemFixture();
  const topic = await createTopic(admin, ecosystemId, { botIds: [bot.id] });
  const post = await sendMessage(admin, topic.id, '/status');
  const [command] = await pollCommands(bot);

  await getBody(bot.post(`/bot/commands/${command.id}/reply`, { status: 'done', body: 'Running' }));

  expect(await getBody(admin.get(`/messages/${post.id}`))).toMatchObject({ replyCount: 1 });
});

test("a bot cannot answer another bot's command", async () => {
  const { ecosystemId, admin, replyPath } = await createDeliveredCommand();
  const oven = await addBot(admin, ecosystemId, 'Oven');

  const response = await oven.post(replyPath, { status: 'done' });

  expect(response.status).toBe(404);
});

test('the typical reply time is the median of recent replies', async () => {
  const { admin, bot } = await createEcosystemFixture();
  for (const seconds of [0, 30, 300]) {
    await sendMessage(admin, bot.conversationId, '/status');
    const [command] = await pollCommands(bot);
    await advanceSeconds(seconds);
    await getBody(bot.post(`/bot/commands/${command.id}/reply`, { status: 'done' }));
  }

  const { typicalReplyMs } = await getBody(admin.get(`/bots/${bot.id}/diagnostics`));

  expect(typicalReplyMs).toBeGreaterThanOrEqual(30_000);
  expect(typicalReplyMs).toBeLessThan(60_000);
});
