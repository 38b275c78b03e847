import type { Page } from '@playwright/test';

import { answerCommand, createPhoto } from '../chat-steps';
import { captureScreen, createPlant, fillInput, openDrawerEntry, t, test, type TestBot } from '../support';
import { openBotChat, postPressCard, RESET_ACTION, SPEED_ACTION } from '../card-steps';

const MINUTE_MS = 60_000;

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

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

  await pressButton(page, 'Set speed');
  await fillInput(page, 'Set speed', '32');
  await captureScreen(page, 'cards/action-input');

  await pressButton(page, t('cards:action.send', { botName: bot.name }));
  await answerCommand(bot, { status: 'failed', body: 'The guard is open.' });
  await page.getByTestId('recent-actions').getByText('The guard is open.').waitFor();
  await device.goOffline();
  await page.getByText(t('cards:liveness.disconnected')).last().waitFor();
  await pressButton(page, 'Reset counter');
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

  await pressButton(page, choice.label);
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
  await page.getByRole('button', { name: t('common:actions.retry') }).waitFor();
  await captureScreen(page, 'cards/machine-silent-detail');
});

test('cards: templates', async ({ openDevice }) => {
  const { admin } = await createPlant();
  const { page } = await openDevice(admin);
  const press = (key: string) => pressButton(page, t(key));
  const fill = (key: string, text: string) => fillInput(page, t(key), text);
  const selectTab = (key: string) => page.getByRole('tab', { name: t(key) }).click();

  await openDrawerEntry(page, 'cardTemplates');
  await page.getByText(t('cardTemplates:list.emptyTitle')).waitFor();
  await captureScreen(page, 'cards/templates-empty');

  await press('cardTemplates:list.new');
  await press('common:actions.save');
  await captureScreen(page, 'cards/template-new');

  await fill('cardTemplates:editor.name', 'Hydraulic unit');
  await press('cardTemplates:field.new');
  await fill('cardTemplates:field.label', 'Oil temperature');
  await fill('cardTemplates:unit', '°C');
  await selectTab('cardTemplates:field.displayTypes.gauge');
  await press('cardTemplates:rule.new');
  await fill('cardTemplates:rule.threshold', '80');
  await captureScreen(page, 'cards/template-limit');

  await press('cardTemplates:rule.add');
  await captureScreen(page, 'cards/template-field');

  await press('cardTemplates:field.add');
  await press('cardTemplates:field.new');
  await fill('cardTemplates:field.label', 'Pressure');
  await fill('cardTemplates:unit', 'bar');
  await selectTab('cardTemplates:field.displayTypes.trend');
  await press('cardTemplates:field.add');
  await selectTab('cardTemplates:editor.sections.actions');
  await press('cardTemplates:action.new');
  await fill('cardTemplates:action.label', 'Reset counter');
  await captureScreen(page, 'cards/template-action');

  await press('cardTemplates:action.add');
  await selectTab('cardTemplates:editor.sections.fields');
  await captureScreen(page, 'cards/template-editor');

  await press('common:actions.save');
  await press('cardTemplates:attach.title');
  await page.getByRole('radio', { name: /Press-07/ }).click();
  await press('cardTemplates:attach.confirm');
  await page.getByTestId('readings-request').waitFor();
  await captureScreen(page, 'cards/template-request');

  await press('cardTemplates:detach.confirm');
  await press('common:actions.cancel');
  await captureScreen(page, 'cards/template');

  await press('common:actions.back');
  await captureScreen(page, 'cards/templates');
});
