import {
  answerCommand,
  attachPhotos,
  attachVideo,
  getComposer,
  getStream,
  longPress,
  openChat,
  postMessage,
  sendText,
} from '../chat-steps';
import { captureScreen, createPlant, enterEcosystem, signIn, t, test } from '../support';

const PRESS_CARD = {
  key: 'press',
  title: 'Press-07 status',
  fields: [
    { label: 'Oil temperature', value: 95, unit: '°C', status: 'critical' },
    { label: 'Pressure', value: 182, unit: 'bar', status: 'ok' },
    { label: 'Parts this shift', value: 1284, displayType: 'progress', min: 0, max: 1800 },
    { label: 'State', value: 'Running' },
  ],
  actions: [{ id: 'reset', label: 'Reset counter', command: 'reset' }],
};
const COMMANDS = [
  { name: 'status', description: 'Show the live readings' },
  { name: 'trend', description: 'Chart the last hour', usage: 'reading' },
];
const MARKDOWN = [
  '## Shift report',
  'Made **1,284** parts, see [the log](https://plant.example/log) or ask @Lena Brandt.',
  '- Oil changed at `06:10`\n- Die 14 replaced',
  '| Reading | Peak |\n|---|---|\n| Oil | 95 °C |\n| Pressure | 190 bar |',
  '```\nE-217 LUBE PRESSURE LOW\n```',
].join('\n\n');

test('chat: a live card', async ({ openDevice }) => {
  const { operator, supervisor, bot } = await createPlant();
  await bot.api.post('/bot/cards', PRESS_CARD);
  const { page } = await openDevice(supervisor);
  await openChat(page, bot.name);
  await postMessage(operator, bot.conversationId, 'The press sounds rough since the die change.');
  await sendText(page, '@Press-07 how hot is the oil?');
  await answerCommand(bot, {
    body: 'Oil temperature is **95 °C**, 15 °C over its limit and rising.',
    cardKey: 'press',
  });
  await getStream(page).getByText('over its limit').waitFor();
  await captureScreen(page, 'chat/card');

  await longPress(getStream(page).getByText('The press sounds rough'));
  await page.getByText(t('chat:menu.createTask')).waitFor();
  await captureScreen(page, 'chat/menu');
});

test('chat: command and queue states', async ({ openDevice }) => {
  const { operator, supervisor, bot } = await createPlant();
  await bot.api.put('/bot/commands', { commands: COMMANDS });
  await bot.api.post('/bot/alarms', {
    severity: 'warning',
    title: 'Oil temperature high',
    value: 78,
    unit: '°C',
  });
  const expiresAt = new Date(Date.now() + 1_000).toISOString();
  const command = await postMessage(operator, bot.conversationId, '/status', { expiresAt });
  await bot.api.post('/bot/commands/poll', { timeoutSeconds: 0 });
  await operator.api.post(`/conversations/${bot.conversationId}/read`, { lastReadAt: command.createdAt });
  await postMessage(supervisor, bot.conversationId, 'On my way with a new filter.');
  const device = await openDevice(operator);
  const { page } = device;
  await openChat(page, bot.name);
  await sendText(page, '/trend oil');
  await page.getByText(t('chat:status.waiting', { name: bot.name })).waitFor();
  const endRefusals = await device.failRequests('POST /messages', { status: 403, code: 'forbidden' });
  await sendText(page, '/stop');
  await getStream(page).getByText(t('chat:status.notSent')).waitFor();
  endRefusals();
  await captureScreen(page, 'chat/commands');

  await device.goOffline();
  await sendText(page, 'I have stopped the feed.');
  await getComposer(page).pressSequentially('/');
  await page.getByText(t('chat:status.pending'), { exact: true }).waitFor();
  await captureScreen(page, 'chat/offline');
});

test('chat: replies, mentions and Markdown', async ({ openDevice }) => {
  const { operator, supervisor, bot, addMember } = await createPlant();
  const displayName = 'Maximiliane Hohenzollern-Sigmaringen von der Leyen-Schmidtke';
  const colleague = await addMember({ role: 'operator', displayName });
  const { page } = await openDevice(operator);
  await openChat(page, bot.name);
  await page.getByText(t('chat:stream.emptyTitle')).last().waitFor();
  await captureScreen(page, 'chat/empty');

  const question = await postMessage(colleague, bot.conversationId, '@Jonas Weber which oil goes in?');
  await postMessage(
    colleague,
    bot.conversationId,
    'The sheet at https://wiki.plant.example/press-07/lubrication is old.',
  );
  await postMessage(operator, bot.conversationId, 'HLP 46, the blue drum.', { parentId: question.id });
  await postMessage(supervisor, bot.conversationId, 'Correct.');
  await longPress(getStream(page).getByText('Correct.'));
  await page.getByRole('button', { name: t('chat:menu.reply') }).click();
  await getComposer(page).pressSequentially('Thanks @');
  await captureScreen(page, 'chat/reply');

  await getComposer(page).fill('A long note. '.repeat(320));
  await bot.api.post('/bot/messages', { body: MARKDOWN });
  await getStream(page).getByText('Shift report').waitFor();
  await captureScreen(page, 'chat/markdown');

  await getStream(page).getByText('@Lena Brandt').click();
  await page.getByText(t('chat:mention.sendMessage')).waitFor();
  await captureScreen(page, 'chat/mention');
});

test('chat: photos', async ({ openDevice }) => {
  const { operator, bot } = await createPlant();
  const device = await openDevice(operator);
  const { page } = device;
  await openChat(page, bot.name);
  await attachPhotos(page, 3);
  await sendText(page, 'The bearing after 400 hours');
  await page.getByRole('img', { name: t('chat:message.sent') }).waitFor();
  await attachPhotos(page, 2);
  await captureScreen(page, 'chat/photos');

  const endDelay = await device.delayRequests('POST /media');
  await sendText(page, '');
  await page.getByText(t('chat:status.pending'), { exact: true }).waitFor();
  await captureScreen(page, 'chat/uploading');
  await endDelay();

  await page
    .getByRole('button', { name: t('chat:media.openPhoto') })
    .first()
    .click();
  await page.getByRole('button', { name: t('chat:viewer.zoom') }).waitFor();
  await captureScreen(page, 'chat/viewer');
  await page.getByRole('img', { name: t('chat:media.photo'), exact: true }).dblclick();
  await captureScreen(page, 'chat/viewer-zoomed');
});

test('chat: a video', async ({ openDevice }) => {
  const { operator, bot } = await createPlant();
  const { page } = await openDevice(operator);
  await openChat(page, bot.name);
  await attachVideo(page);
  await sendText(page, 'Listen to the ram.');
  await page.getByRole('img', { name: t('chat:message.sent') }).waitFor();
  await page.getByTestId('video-poster').waitFor();
  await captureScreen(page, 'chat/video');

  await page.getByRole('button', { name: t('chat:media.playVideo') }).click();
  await page.waitForFunction(() => document.querySelector('video')?.ended);
  await captureScreen(page, 'chat/video-player');
});

test('chat: loading', async ({ openDevice }) => {
  const { operator, bot } = await createPlant();
  const { page, delayRequests } = await openDevice();
  await delayRequests('GET /conversations/:id/messages');
  await signIn(page, operator);
  await enterEcosystem(page, 'Line 3');
  await openChat(page, bot.name);
  await captureScreen(page, 'chat/loading');
});

test('chat: error and unread history', async ({ openDevice }) => {
  const { operator, supervisor, bot } = await createPlant();
  const device = await openDevice(operator);
  const { page } = device;
  const endFailures = await device.failRequests('GET /conversations/:id/messages');
  for (let number = 1; number <= 30; number++) {
    const { createdAt } = await postMessage(supervisor, bot.conversationId, `Pallet ${number} is wrapped.`);
    if (number === 5)
      await operator.api.post(`/conversations/${bot.conversationId}/read`, { lastReadAt: createdAt });
  }
  await openChat(page, bot.name);
  const retryButton = page.getByRole('button', { name: t('common:actions.retry') });
  await retryButton.waitFor();
  await captureScreen(page, 'chat/error');

  endFailures();
  await retryButton.click();
  await page.getByText(t('chat:stream.newMessages')).waitFor();
  await captureScreen(page, 'chat/unread');
});
