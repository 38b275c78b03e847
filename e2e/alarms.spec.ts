import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import {
  createEmptyPlant,
  createPlant,
  expect,
  getButton,
  listPushes,
  openDrawerEntry,
  openTab,
  pressSheetButton,
  test,
} from './support';

const OIL_ALARM = { severity: 'critical', asset: 'Press-07', value: 92, threshold: 80 };
const DELIVERY_TIMEOUT_MS = 3_000;

async function openAlarmsTab(openDevice, user) {
  const device = await openDevice(user);
  await openTab(device.page, 'Alarms');
  return { ...device, cards: device.page.getByTestId('alarm-list').getByTestId('alarm-card') };
}

/**
 * Resolves with the time at which the top row first matches `pattern`. The page reads the clock itself, so
 * the round trips of the test runner do not count. The list recycles its rows, so the document order is not
 * the order on screen.
 */
async function waitForTopRow(page, pattern: RegExp): Promise<number> {
  const timeHandle = await page.waitForFunction((expectedText: RegExp) => {
    const rows = [...document.querySelectorAll('[data-testid=alarm-list] [data-testid=alarm-card]')];
    rows.sort((first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top);
    return expectedText.test(rows[0]?.textContent ?? '') && Date.now();
  }, pattern);
  return timeHandle.jsonValue();
}

async function waitForPush(pushToken: string): Promise<number> {
  const listOwnPushes = async () => (await listPushes()).filter((push) => push.pushToken === pushToken);
  await expect.poll(listOwnPushes, { intervals: [100] }).toHaveLength(1);
  return Date.now();
}

test("acceptance check 3: a critical alarm is first on every member's tab and pushed within 3 s", async ({
  openDevice,
}) => {
  const { admin, supervisor, operator, bot } = await createPlant();
  const pushToken = randomUUID();
  await admin.api.put('/me/device', { pushToken, platform: 'android' });
  await bot.api.post('/bot/alarms', { severity: 'info', asset: 'Conveyor 2' });
  const devices = [await openAlarmsTab(openDevice, operator), await openAlarmsTab(openDevice, supervisor)];
  for (const { cards } of devices) await expect(cards).toHaveCount(1);
  const deliveryTimes = Promise.all([
    ...devices.map(({ page }) => waitForTopRow(page, /Critical.*Press-07.*92.*Limit 80/)),
    waitForPush(pushToken),
  ]);

  const { raisedAt } = await bot.api.post('/bot/alarms', OIL_ALARM);

  expect(Math.max(...(await deliveryTimes)) - Date.parse(raisedAt)).toBeLessThan(DELIVERY_TIMEOUT_MS);
});

test("acceptance check 4: an acknowledgement shows the operator's name, live on a second device", async ({
  openDevice,
}) => {
  const { supervisor, operator, bot } = await createPlant();
  await bot.api.post('/bot/alarms', OIL_ALARM);
  const secondDevice = await openAlarmsTab(openDevice, supervisor);
  const { page, cards } = await openAlarmsTab(openDevice, operator);
  await cards.getByText('Press-07').click();
  const detail = page.getByTestId('alarm-detail');

  await detail.getByRole('button', { name: 'Acknowledge', exact: true }).click();

  await expect(detail.getByText('Critical · Acknowledged')).toBeVisible();
  await expect(detail.getByText('Acknowledged by Jonas Weber')).toBeVisible();
  await expect(detail.getByText('Jonas Weber acknowledged')).toBeVisible();
  await expect(secondDevice.cards).toContainText('Acknowledged by Jonas Weber');
});

test('acceptance check 5: a repeated alarm stays one alarm and shows the new value', async ({
  openDevice,
}) => {
  const { operator, bot } = await createPlant();
  await bot.api.post('/bot/alarms', OIL_ALARM);
  const { cards } = await openAlarmsTab(openDevice, operator);
  await expect(cards.getByText('92', { exact: true })).toBeVisible();

  await bot.api.post('/bot/alarms', { ...OIL_ALARM, value: 95 });

  await expect(cards.getByText('95', { exact: true })).toBeVisible();
  await expect(cards).toHaveCount(1);
});

test('an escalation asks a second device for a new acknowledgement', async ({ openDevice }) => {
  const { admin, supervisor, operator, bot } = await createPlant();
  const alarm = await bot.api.post('/bot/alarms', { severity: 'warning', title: 'Guard open' });
  await operator.api.post(`/alarms/${alarm.id}/ack`);
  const { page: adminPage } = await openDevice(admin);
  const { page, cards } = await openAlarmsTab(openDevice, supervisor);
  await cards.getByText('Guard open').click();

  await page.getByRole('button', { name: 'Escalate' }).click();
  await page.getByRole('textbox', { name: 'Comment (optional)' }).fill('Needs an electrician');
  // The banner hides after a few seconds, so the click is already waiting when it appears.
  await Promise.all([getButton(adminPage, 'View').click(), pressSheetButton(page, 'Escalate')]);

  const detail = adminPage.getByTestId('alarm-detail');
  await expect(detail.getByText('Warning · Escalated')).toBeVisible();
  await expect(detail.getByText('Needs an electrician')).toBeVisible();
  await expect(detail.getByRole('button', { name: 'Acknowledge', exact: true })).toBeVisible();
});

test("the alarm's message in the bot's chat follows its state", async ({ openDevice }) => {
  const { supervisor, operator, bot } = await createPlant();
  const alarm = await bot.api.post('/bot/alarms', { severity: 'warning', title: 'Guard open' });
  const { page } = await openDevice(operator);
  await page.getByRole('button', { name: /Guard open/ }).click();
  const message = page.getByTestId('alarm-card');
  await expect(message.getByRole('button', { name: /^Acknowledge/ })).toBeVisible();

  await supervisor.api.post(`/alarms/${alarm.id}/ack`);

  await expect(message).toContainText('Acknowledged by Lena Brandt');
});

test('an alarm raised during an outage shows after reconnecting', async ({ openDevice }) => {
  const { operator, bot } = await createPlant();
  const { page, cards, goOffline, goOnline } = await openAlarmsTab(openDevice, operator);
  await expect(page.getByText('No active alarms')).toBeVisible();
  await goOffline();
  await expect(page.getByText('No active alarms')).toBeHidden();

  await bot.api.post('/bot/alarms', OIL_ALARM);
  await goOnline();

  await expect(cards).toHaveCount(1);
});

test('the strip opens a critical alarm of another ecosystem', async ({ openDevice }) => {
  const { operator } = await createPlant();
  const paintShop = await createEmptyPlant('Paint shop');
  await paintShop.admin.api.post(`/ecosystems/${paintShop.ecosystem.id}/members`, {
    userId: operator.id,
    role: 'operator',
  });
  const booth = await paintShop.addBot('Booth 1');
  const { page } = await openDevice(operator);

  await booth.api.post('/bot/alarms', { severity: 'critical', title: 'Extraction stopped' });
  await page.getByRole('button', { name: /Critical alarm: Booth 1.*In Paint shop/ }).click();

  await expect(page.getByTestId('alarm-detail').getByText('Raised by Booth 1')).toBeVisible();
});

test('a toast appears below the critical alarm strip', async ({ openDevice }) => {
  const { operator, bot } = await createPlant();
  await bot.api.post('/bot/alarms', OIL_ALARM);
  const { page } = await openDevice(operator);
  await openTab(page, 'Chats');
  const stripBox = await getButton(page, /^Critical alarm:/).boundingBox();

  await bot.api.post('/bot/alarms', { severity: 'warning', asset: 'Infeed', title: 'Guard open' });

  const toastBox = await page.getByTestId('toast').boundingBox();
  expect(toastBox!.y).toBeGreaterThanOrEqual(stripBox!.y + stripBox!.height);
});

test('500 open alarms mount only the rows near the screen', async ({ openDevice }) => {
  const { operator, addBot } = await createPlant();
  // Five bots, because one may post 100 alarms a second.
  const bots = await Promise.all(['A', 'B', 'C', 'D', 'E'].map((name) => addBot(name)));
  for (let code = 0; code < 100; code++) {
    await Promise.all(bots.map((bot) => bot.api.post('/bot/alarms', { severity: 'info', code })));
  }

  const { page, cards } = await openAlarmsTab(openDevice, operator);

  await expect(page.getByRole('tab', { name: 'Open 500' })).toBeVisible();
  await expect(cards.first()).toBeVisible();
  expect(await cards.count()).toBeLessThan(20);
});

test('a supervisor exports the report as CSV with a byte order mark', async ({ openDevice }) => {
  const { supervisor, bot } = await createPlant();
  await bot.api.post('/bot/alarms', { severity: 'warning', title: 'Öltemperatur' });
  const { page } = await openDevice(supervisor);
  await openDrawerEntry(page, 'alarmReport');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Export as CSV' }).click(),
  ]);

  expect(await readFile(await download.path(), 'utf8')).toMatch(/^\uFEFF"Raised",.*\r\n.*"Öltemperatur"/);
});
