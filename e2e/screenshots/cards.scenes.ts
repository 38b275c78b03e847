import type { Page } from '@playwright/test';

import { answerCommand, createPhoto, openChat, recordVideo } from '../chat-steps';
import { captureScreen, createPlant, fillInput, getButton, t, test, type TestBot } from '../support';
import { openBotChat, postPressCard, RESET_ACTION, SPEED_ACTION } from '../card-steps';

const MINUTE_MS = 60_000;

function openCardDetail(page: Page, title: string) {
  return page.getByTestId('card').getByText(title).click();
}

/** A week of readings with a weekend stop and one spike, ending in an hour of rising oil temperature. */
async function postPressHistory(bot: TestBot) {
  const weekMinutes = Array.from({ length: 2_000 }, (_, index) => 10_060 - index * 5).filter(
    (minutesAgo) => minutesAgo < 4_000 || minutesAgo > 5_400,
  );
  const hourMinutes = Array.from({ length: 61 }, (_, index) => 60 - index);
  const readings = [...weekMinutes, ...hourMinutes].flatMap((minutesAgo) => {
    const rise = minutesAgo < 35 ? 27 * (1 - minutesAgo / 35) ** 1.6 : 0;
    const wave = 3 * Math.sin(minutesAgo / 230) + 0.8 * Math.sin(minutesAgo * 0.9);
    const ageMs = minutesAgo * MINUTE_MS;
    return [
      { key: 'oil', value: minutesAgo === 7_000 ? 79 : 68 + wave + rise, ageMs },
      { key: 'pressure', value: 182 + 2 * wave, ageMs },
    ];
  });
  readings.push({ key: 'parts', value: 1_284, ageMs: 0 });
  for (let index = 0; index < readings.length; index += 1_000) {
    await bot.api.post('/bot/readings', { cardKey: 'press', readings: readings.slice(index, index + 1_000) });
  }
  await bot.api.post('/bot/readings', { cardKey: 'press', readings: [{ key: 'state', value: 'Running' }] });
}

test('cards: live card, detail and actions', async ({ openDevice }) => {
  const { operator, bot } = await createPlant();
  await postPressCard(bot, { staleAfterSeconds: 600 });
  await postPressHistory(bot);
  await bot.api.post('/bot/messages', { body: 'Oil temperature is **95 °C** and rising.', cardKey: 'press' });
  const device = await openDevice(operator);
  const { page } = device;
  await openBotChat(page, bot);
  await captureScreen(page, 'cards/chat');

  await page.getByTestId('card').last().getByText('Press-07 status').click();
  await page.getByText(t('cards:chart.now'), { exact: true }).waitFor();
  await captureScreen(page, 'cards/detail');

  await Promise.all([
    page.waitForResponse(/range=7d/),
    page.getByRole('tab', { name: t('cards:chart.ranges.7d') }).click(),
  ]);
  await page
    .getByRole('img')
    .last()
    .tap({ position: { x: 200, y: 80 } });
  await captureScreen(page, 'cards/detail-week');

  await getButton(page, 'Set speed').click();
  await fillInput(page, 'Set speed', '32');
  await captureScreen(page, 'cards/action-input');

  await getButton(page, t('cards:action.send', { botName: bot.name })).click();
  await answerCommand(bot, { status: 'failed', body: 'The guard is open.' });
  await page.getByTestId('recent-actions').getByText('The guard is open.').waitFor();
  await device.goOffline();
  await page.getByText(t('cards:liveness.disconnected')).last().waitFor();
  await getButton(page, 'Reset counter').click();
  await captureScreen(page, 'cards/action-results');
});

test('cards: unusual content', async ({ openDevice }) => {
  const { operator, bot } = await createPlant();
  const limit = { direction: 'below', threshold: 0, severity: 'warning' };
  const fields = [
    {
      label: 'Return line temperature behind the second oil cooler',
      value: -12.5,
      unit: '°C',
      displayType: 'gauge',
      min: -40,
      max: 40,
      alarmRules: [limit],
    },
    { label: 'Energy since commissioning', value: 1_284_930_112.5, unit: 'kWh' },
    { label: 'Guard closed', value: true },
    { label: 'Vibration', unit: 'mm/s', displayType: 'trend' },
    { label: 'Order', value: 'Front bracket, left, galvanized, second batch for the night shift' },
    { label: 'Tank', value: 64, unit: '%', displayType: 'progress' },
    ...Array.from({ length: 24 }, (_, index) => ({
      label: `Zone ${index + 1}`,
      value: 170 + index,
      unit: '°C',
    })),
  ];
  const choice = {
    id: 'mode',
    label: 'Change the operating mode',
    command: 'mode',
    input: { type: 'choice', options: ['Automatic', 'Set-up', 'Single stroke'] },
  };
  const title = 'Hydraulic power unit of the 400 t transfer press in bay 2';
  await bot.api.post('/bot/cards', { title, fields, actions: [choice, RESET_ACTION, SPEED_ACTION] });
  const { page } = await openDevice(operator);
  await openBotChat(page, bot);
  await captureScreen(page, 'cards/long-chat');

  await openCardDetail(page, title);
  await page.getByText('Zone 24').waitFor();
  await captureScreen(page, 'cards/long-detail');

  await getButton(page, choice.label).click();
  await page.getByRole('radio', { name: 'Set-up' }).click();
  await captureScreen(page, 'cards/action-choice');
});

test('cards: one field and an image', async ({ openDevice }) => {
  const { operator, bot } = await createPlant();
  const { page } = await openDevice(operator);
  const upload = new FormData();
  upload.append('file', new Blob([new Uint8Array(createPhoto(0).buffer)]), 'camera.png');
  const { id: mediaId } = await bot.api.post('/bot/media', upload);
  const fields = [{ label: 'Rejected parts', value: 3, displayType: 'gauge', max: 20 }];
  await bot.api.post('/bot/cards', { title: 'Camera check', fields, mediaId });
  await openBotChat(page, bot);
  await captureScreen(page, 'cards/image-chat');

  await openCardDetail(page, 'Camera check');
  await page.getByText(t('cards:chart.now'), { exact: true }).waitFor();
  await captureScreen(page, 'cards/image-detail');
});

test('cards: waiting, machine not answering and errors', async ({ openDevice }) => {
  const { operator, bot } = await createPlant();
  const values = { oil: 71, pressure: 180, parts: 940, state: 'Running' };
  const postValues = (overrides: object) =>
    bot.api.post('/bot/readings', {
      cardKey: 'press',
      readings: Object.entries(values).map(([key, value]) => ({ key, value, ...overrides })),
    });
  await postPressCard(bot);
  const device = await openDevice(operator);
  const { page } = device;
  await openBotChat(page, bot);
  await captureScreen(page, 'cards/waiting');

  await postValues({ ageMs: 18 * MINUTE_MS });
  await postValues({ value: null, status: 'unknown' });
  await page.getByText(t('cards:liveness.machineSilent')).waitFor();
  await captureScreen(page, 'cards/machine-silent');

  await device.failRequests('GET /cards/:id/history');
  await openCardDetail(page, 'Press-07 status');
  await getButton(page, t('common:actions.retry')).waitFor();
  await captureScreen(page, 'cards/machine-silent-detail');
});

test('cards: video, missing role and revoked bot', async ({ openDevice }) => {
  const { admin, operator, bot } = await createPlant();
  const { page } = await openDevice(operator);
  const upload = new FormData();
  upload.append('file', new Blob([new Uint8Array((await recordVideo(page)).buffer)]), 'clip.mp4');
  const { id: mediaId } = await bot.api.post('/bot/media', upload);
  const fields = [{ label: 'Jams this shift', value: 2 }];
  const actions = [{ ...RESET_ACTION, minRole: 'supervisor' }];
  await bot.api.post('/bot/cards', { title: 'Last jam', fields, actions, mediaId });
  await openBotChat(page, bot);
  await captureScreen(page, 'cards/video-chat');

  await openCardDetail(page, 'Last jam');
  await page.getByText(t('cards:action.needsRole')).waitFor();
  await captureScreen(page, 'cards/video-detail');

  await admin.api.post(`/bots/${bot.id}/revoke`);
  await page.getByText(t('cards:explanation.botRevoked', { botName: bot.name })).waitFor();
  await captureScreen(page, 'cards/revoked-detail');
});

test('cards: loading, failed and empty', async ({ openDevice }) => {
  const { operator, bot } = await createPlant();
  await bot.api.post('/bot/cards', { title: 'Shift handover', fields: [] });
  const { page, delayRequests, failRequests } = await openDevice(operator);
  const restoreRequests = await failRequests('GET /cards/:id');
  await openChat(page, bot.name);
  await getButton(page, t('common:actions.retry')).waitFor();
  await captureScreen(page, 'cards/failed');

  restoreRequests();
  const resumeRequests = await delayRequests('GET /cards/:id');
  await getButton(page, t('common:actions.retry')).click();
  await captureScreen(page, 'cards/loading');

  await resumeRequests();
  await openCardDetail(page, 'Shift handover');
  await page.getByText(t('cards:empty')).waitFor();
  await captureScreen(page, 'cards/empty-detail');
});
