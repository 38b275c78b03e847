import { openBotChat, postPressCard } from './card-steps';
import { answerCommand, recordVideo } from './chat-steps';
import { createPlant, expect, fillInput, test } from './support';

/** Opens Card detail with a reading of 61 °C near the chart's left edge and one of 70 °C at its right. */
async function openOilChart(openDevice) {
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
  return { page, chart, readout: page.getByTestId('chart-readout') };
}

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
  await fillInput(page, 'Set speed', '32,5');
  await page.getByRole('button', { name: 'Send to Press-07' }).click();
  const command = await answerCommand(bot, { status: 'failed', body: 'The guard is open.' });

  expect(command).toMatchObject({ kind: 'action', command: 'speed', input: 32.5 });
  const notices = colleaguePage.getByTestId('action-notices');
  await expect(notices).toContainText('Set speed: 32.5 · Failed');
  await expect(notices).toContainText('The guard is open.');
});

test('a tap on the chart shows the nearest reading for a few seconds', async ({ openDevice }) => {
  const { chart, readout } = await openOilChart(openDevice);

  await chart.tap({ position: { x: 60, y: 60 } });

  await expect(readout).toContainText('61 °C');
  await expect(readout).toBeHidden();
});

test('a drag across the chart moves the readout', async ({ openDevice }) => {
  const { page, chart, readout } = await openOilChart(openDevice);
  await chart.hover({ position: { x: 50, y: 60 } });
  const { x, y } = (await chart.boundingBox())!;

  await page.mouse.down();
  await page.mouse.move(x + 90, y + 60, { steps: 5 });
  await expect(readout).toContainText('61 °C');
  await page.mouse.move(x + 280, y + 90, { steps: 5 });

  await expect(readout).toContainText('70 °C');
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
