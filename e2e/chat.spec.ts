import {
  answerCommand,
  attachPhotos,
  getComposer,
  getStream,
  longPress,
  openChat,
  postMessage,
  postNumberedMessages,
  sendText,
} from './chat-steps';
import { createPlant, expect, test } from './support';

test('acceptance check 8: messages sent offline show pending, then appear once for everyone', async ({
  openDevice,
}) => {
  const { operator, supervisor, bot } = await createPlant();
  const [sender, reader] = await Promise.all([openDevice(operator), openDevice(supervisor)]);
  await Promise.all([openChat(sender.page, bot.name), openChat(reader.page, bot.name)]);
  await sender.goOffline();

  await sendText(sender.page, 'Feed is stopped.');
  await sendText(sender.page, 'Bring a filter.');
  await expect(sender.page.getByText('pending', { exact: true })).toHaveCount(2);
  await sender.goOnline();

  await expect(sender.page.getByText('pending', { exact: true })).toHaveCount(0);
  for (const { page } of [sender, reader]) {
    await expect(getStream(page).getByText('Feed is stopped.')).toHaveCount(1);
    await expect(getStream(page).getByText('Bring a filter.')).toHaveCount(1);
  }
  const { items } = await supervisor.api.get(`/conversations/${bot.conversationId}/messages`);
  expect(items.map(({ body }) => body)).toEqual(['Feed is stopped.', 'Bring a filter.']);
});

test('a suggested command shows as waiting until the bot answers', async ({ openDevice }) => {
  const { operator, bot } = await createPlant();
  await bot.api.put('/bot/commands', {
    commands: [{ name: 'status', description: 'Show the live readings' }],
  });
  const { page } = await openDevice(operator);
  await openChat(page, bot.name);

  await getComposer(page).pressSequentially('/st');
  await page.getByRole('button', { name: /Show the live readings/ }).click();
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(page.getByText('Waiting for Press-07')).toBeVisible();
  await answerCommand(bot, { body: 'Oil is at **95 °C**.' });

  await expect(getStream(page).getByText('Oil is at 95 °C.')).toBeVisible();
  await expect(page.getByText('Waiting for Press-07')).toBeHidden();
});

test('a silent bot gives "Bot did not respond" after 15 s and receives nothing later', async ({
  openDevice,
}) => {
  const { operator, bot } = await createPlant();
  const { page } = await openDevice(operator);
  await openChat(page, bot.name);
  const startedAtMs = Date.now();

  await sendText(page, '/status');

  await expect(page.getByRole('button', { name: /Bot did not respond.*Try again/ })).toBeVisible({
    timeout: 25_000,
  });
  expect(Date.now() - startedAtMs).toBeGreaterThan(14_000);
  expect(await bot.api.post('/bot/commands/poll', { timeoutSeconds: 0 })).toEqual({ items: [] });
});

test('a photo queued offline survives a restart, is sent and opens in the viewer', async ({ openDevice }) => {
  const { operator, supervisor, bot } = await createPlant();
  const [sender, reader] = await Promise.all([openDevice(operator), openDevice(supervisor)]);
  await Promise.all([openChat(sender.page, bot.name), openChat(reader.page, bot.name)]);
  await sender.goOffline();
  await attachPhotos(sender.page, 1);
  await sendText(sender.page, 'Worn bearing');
  await sender.page.getByText('pending', { exact: true }).waitFor();

  await sender.restartApp();
  await sender.goOnline();
  await reader.page.getByRole('button', { name: 'Open photo' }).click();

  const image = reader.page.getByRole('img', { name: 'Photo', exact: true }).locator('img').last();
  await expect(image).toHaveJSProperty('naturalWidth', 800);
});

test('a quote jumps to its original however old, and the button returns to the latest', async ({
  openDevice,
}) => {
  const { operator, supervisor, bot } = await createPlant();
  const { conversationId } = bot;
  const original = await postMessage(operator, conversationId, 'Die 14 is chipped.');
  await postNumberedMessages(operator, conversationId, 120);
  await postMessage(supervisor, conversationId, 'Replaced it.', { parentId: original.id });
  const { page } = await openDevice(operator);
  await openChat(page, bot.name);

  await page.getByRole('button', { name: /Die 14 is chipped/ }).click();
  await expect(getStream(page).getByText('Batch 1', { exact: true })).toBeInViewport();
  await page.getByRole('button', { name: 'Jump to latest' }).click();

  await expect(getStream(page).getByText('Replaced it.')).toBeInViewport();
});

test('scrolling up loads the whole history and mounts only a part of it', async ({ openDevice }) => {
  const { operator, bot } = await createPlant();
  await postNumberedMessages(operator, bot.conversationId, 160);
  const { page } = await openDevice(operator);
  await openChat(page, bot.name);
  await expect(getStream(page).getByText('Batch 160')).toBeInViewport();

  await getStream(page).hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1_500);
    await expect(getStream(page).getByText('Batch 1', { exact: true })).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });

  expect(
    await getStream(page)
      .getByText(/^Batch/)
      .count(),
  ).toBeLessThan(60);
});

test('a reply from the long-press menu quotes the message', async ({ openDevice }) => {
  const { operator, supervisor, bot } = await createPlant();
  const question = await postMessage(supervisor, bot.conversationId, 'Who has the key?');
  const { page } = await openDevice(operator);
  await openChat(page, bot.name);

  await longPress(getStream(page).getByText('Who has the key?'));
  await page.getByRole('button', { name: 'Reply' }).click();
  await sendText(page, 'I do.');

  await expect
    .poll(() => operator.api.get(`/conversations/${bot.conversationId}`))
    .toMatchObject({ unreadCount: 0, lastMessage: { body: 'I do.', quote: { messageId: question.id } } });
});

test('a cached chat opens at the first of the messages that were missed', async ({ openDevice }) => {
  const { operator, supervisor, bot } = await createPlant();
  const device = await openDevice(operator);
  const { page } = device;
  await openChat(page, bot.name);
  await sendText(page, 'Going on break.');
  await page.getByRole('img', { name: 'Sent' }).waitFor();
  await page.getByRole('button', { name: 'Back' }).click();
  await device.goOffline();
  await postNumberedMessages(supervisor, bot.conversationId, 40);
  await device.goOnline();
  await page.getByText('Batch 40').waitFor();

  await openChat(page, bot.name);

  await expect(page.getByRole('button', { name: 'Jump to latest' })).toBeVisible();
  await expect(page.getByText('New messages')).toBeInViewport();
});

test('a chat with more unread messages than a page opens at the first of them', async ({ openDevice }) => {
  const { operator, supervisor, bot } = await createPlant();
  await postNumberedMessages(supervisor, bot.conversationId, 160);
  const path = `/conversations/${bot.conversationId}`;
  const { items } = await operator.api.get(`${path}/messages?limit=100`);
  await operator.api.post(`${path}/read`, { lastReadAt: items[0].createdAt });
  const { page } = await openDevice(operator);

  await openChat(page, bot.name);

  await expect(page.getByText('New messages')).toBeInViewport();
  await expect(getStream(page).getByText('Batch 62')).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Jump to latest' })).toBeVisible();
});

test('a chat at its end follows a burst of messages', async ({ openDevice }) => {
  const { operator, bot } = await createPlant();
  const { page } = await openDevice(operator);
  await openChat(page, bot.name);

  for (let number = 1; number <= 60; number++)
    await bot.api.post('/bot/messages', { body: `Batch ${number}` });

  await expect(getStream(page).getByText('Batch 60')).toBeInViewport();
  await expect
    .poll(() => operator.api.get(`/conversations/${bot.conversationId}`))
    .toMatchObject({ unreadCount: 0 });
});
