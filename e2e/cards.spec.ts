import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { recordVideo } from './chat-steps';
import { createPlant, expect, openDrawerEntry, test } from './support';
import { fillInput, openBotChat, postPressCard, receiveCommand } from './support/cards';
import { getServerUrl } from './support/environment';

test('acceptance check 11: an action on the card of an offline bot fails after 15 s', async ({
  openDevice,
}) => {
  const { operator, bot } = await createPlant();
  const card = await postPressCard(bot);
  const { page } = await openDevice(operator);
  await openBotChat(page, bot);

  const tapTime = Date.now();
  await page.getByRole('button', { name: 'Reset counter' }).click();

  await expect(page.getByText('Bot did not respond')).toBeVisible({ timeout: 25_000 });
  expect(Date.now() - tapTime).toBeGreaterThan(14_000);
  expect((await operator.api.get(`/cards/${card.id}/actions`)).items).toMatchObject([{ status: 'failed' }]);
  expect((await bot.api.post('/bot/commands/poll', { timeoutSeconds: 0 })).items).toEqual([]);
});

test("an action with a number reaches the bot, and a colleague sees the bot's error", async ({
  openDevice,
}) => {
  const { operator, supervisor, bot } = await createPlant();
  await postPressCard(bot);
  const [{ page }, { page: colleaguePage }] = await Promise.all([
    openDevice(operator),
    openDevice(supervisor),
  ]);
  await Promise.all([openBotChat(page, bot), openBotChat(colleaguePage, bot)]);

  await page.getByRole('button', { name: 'Set speed' }).click();
  await page.getByRole('textbox', { name: 'Set speed' }).fill('32,5');
  await page.getByRole('button', { name: 'Send to Press-07' }).click();
  const command = await receiveCommand(bot);
  await bot.api.post(`/bot/commands/${command.id}/reply`, { status: 'failed', body: 'The guard is open.' });

  expect(command).toMatchObject({ kind: 'action', command: 'speed', input: 32.5 });
  const notices = colleaguePage.getByTestId('action-notices');
  await expect(notices).toContainText('Set speed: 32.5 · Failed');
  await expect(notices).toContainText('The guard is open.');
});

test('a tap on the chart reads out the nearest reading', async ({ openDevice }) => {
  const { operator, bot } = await createPlant();
  await postPressCard(bot);
  const readings = [
    { key: 'oil', value: 61, ageMs: 55 * 60_000 },
    { key: 'oil', value: 70 },
  ];
  await bot.api.post('/bot/readings', { cardKey: 'press', readings });
  const { page } = await openDevice(operator);
  await openBotChat(page, bot);
  await page.getByTestId('card').getByText('Press-07 status').click();

  await page
    .getByRole('img', { name: 'Chart with values from 61 to 70 °C' })
    .tap({ position: { x: 60, y: 60 } });

  await expect(page.getByTestId('chart-readout')).toContainText('61 °C');
  await expect(page.getByTestId('chart-readout')).toBeHidden({ timeout: 10_000 });
});

test('a drag across the chart moves the readout', async ({ openDevice }) => {
  const { operator, bot } = await createPlant();
  await postPressCard(bot);
  const readings = [
    { key: 'oil', value: 61, ageMs: 55 * 60_000 },
    { key: 'oil', value: 70 },
  ];
  await bot.api.post('/bot/readings', { cardKey: 'press', readings });
  const { page } = await openDevice(operator);
  await openBotChat(page, bot);
  await page.getByTestId('card').getByText('Press-07 status').click();
  const chart = page.getByRole('img', { name: 'Chart with values from 61 to 70 °C' });
  await chart.hover({ position: { x: 50, y: 60 } });
  const { x, y } = (await chart.boundingBox())!;

  await page.mouse.down();
  await page.mouse.move(x + 90, y + 60, { steps: 5 });
  await expect(page.getByTestId('chart-readout')).toContainText('61 °C');
  await page.mouse.move(x + 280, y + 90, { steps: 5 });

  await expect(page.getByTestId('chart-readout')).toContainText('70 °C');
});

test("a card's video plays in the viewer", async ({ openDevice }) => {
  const { operator, bot } = await createPlant();
  const { page } = await openDevice(operator);
  const upload = new FormData();
  upload.append('file', new Blob([new Uint8Array((await recordVideo(page)).buffer)]), 'clip.mp4');
  const { id: mediaId } = await bot.api.post('/bot/media', upload);
  await postPressCard(bot, { mediaId });
  await openBotChat(page, bot);

  await page.getByTestId('card').getByRole('button', { name: 'Play video' }).click();

  await expect
    .poll(() => page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0);
});

test("a limit's workflow is chosen in the editor and linked to its alarm", async ({ openDevice }) => {
  const { ecosystem, admin, bot } = await createPlant();
  const workflow = {
    name: 'Oil check',
    steps: [{ id: 'stop', type: 'instruction', label: 'Stop the feed' }],
  };
  const { id } = await admin.api.post(`/ecosystems/${ecosystem.id}/workflow-templates`, workflow);
  await admin.api.post(`/workflow-templates/${id}/publish`, workflow);
  const { page } = await openDevice(admin);
  const press = (name: string) => page.getByRole('button', { name, exact: true }).click();
  const fill = (name: string, text: string) => fillInput(page, name, text);

  await openDrawerEntry(page, 'cardTemplates');
  await press('New template');
  await fill('Card title', 'Press');
  await press('New field');
  await fill('Label', 'Oil');
  await press('New limit');
  await fill('Limit', '80');
  await page.getByText('No workflow').click();
  await page.getByRole('radio', { name: /Oil check/ }).click();
  await press('Add limit');
  await press('Add field');
  await press('Save');
  await page.getByRole('button', { name: 'Attach to a bot' }).waitFor();
  await bot.api.post('/bot/cards', { key: 'press', templateKey: 'press' });
  await bot.api.post('/bot/readings', { cardKey: 'press', readings: [{ key: 'oil', value: 92 }] });

  const { items } = await admin.api.get(`/ecosystems/${ecosystem.id}/alarms`);
  expect(items).toMatchObject([{ threshold: 80, workflowTemplateId: id }]);
});

test("an admin's template and one curl command move a gauge, raise an alarm and resolve it @curl", async ({
  openDevice,
}) => {
  const { ecosystem, admin, bot } = await createPlant();
  const { page } = await openDevice(admin);
  const press = (name: string) => page.getByRole('button', { name, exact: true }).click();
  const fill = (name: string, text: string) => fillInput(page, name, text);
  const listAlarms = async (stateFilter: string) =>
    (await admin.api.get(`/ecosystems/${ecosystem.id}/alarms?stateFilter=${stateFilter}`)).items;

  await openDrawerEntry(page, 'cardTemplates');
  await press('New template');
  await fill('Card title', 'Hydraulic unit');
  await press('New field');
  await page.getByRole('tab', { name: 'Gauge' }).click();
  await fill('Label', 'Oil temperature');
  await fill('Unit', '°C');
  await press('New limit');
  await fill('Limit', '80');
  await press('Add limit');
  await press('Add field');
  await press('Save');
  await press('Attach to a bot');
  await page.getByRole('radio', { name: /Press-07/ }).click();
  await press('Attach');
  const request = await page.getByTestId('readings-request').innerText();
  await press('Open the card');

  function sendTemperature(value: number) {
    const command = request
      .replace(/"http[^"]*\/bot\/readings"/, `--fail --noproxy "*" "${getServerUrl()}/bot/readings"`)
      .replace(/oil_temperature=\d+/, `oil_temperature=${value}`);
    return promisify(execFile)('sh', ['-c', command], {
      env: { PATH: process.env.PATH, SHIFTWIRE_BOT_SECRET: bot.secret },
    });
  }

  await sendTemperature(92);
  await expect(page.getByLabel('Oil temperature, 92 °C, Warning')).toBeVisible();
  await sendTemperature(95);
  expect(await listAlarms('open')).toMatchObject([{ title: 'Oil temperature', value: 95, threshold: 80 }]);

  await sendTemperature(60);
  await expect(page.getByLabel('Oil temperature, 60 °C', { exact: true })).toBeVisible();
  expect(await listAlarms('open')).toEqual([]);
  expect(await listAlarms('history')).toHaveLength(1);
});
