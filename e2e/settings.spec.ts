import { openChat, sendText } from './chat-steps';
import { openSettings } from './member-steps';
import {
  chooseOption,
  createPlant,
  enterEcosystem,
  expect,
  goBack,
  listPushes,
  pressButton,
  pressSheetButton,
  signIn,
  test,
} from './support';

async function openSignOutSheet(page) {
  await openSettings(page);
  await pressButton(page, 'Sign out');
}

test('after choosing German, the app and its pushes are in German', async ({ openDevice }) => {
  const { operator, bot } = await createPlant();
  const { page } = await openDevice(operator);
  await openSettings(page);
  await pressButton(page, /^Language/);

  await chooseOption(page, 'Deutsch');

  await expect(page.getByRole('heading', { name: 'Einstellungen' })).toBeVisible();
  await expect.poll(async () => (await operator.api.get('/me')).locale).toBe('de');
  await bot.api.post('/bot/alarms', { severity: 'critical', title: operator.id });
  await expect
    .poll(async () =>
      (await listPushes()).map((push) => JSON.stringify(push)).find((text) => text.includes(operator.id)),
    )
    .toContain('Kritisch');
});

test('a password change signs the other phone out', async ({ openDevice }) => {
  const { operator } = await createPlant();
  const otherPage = (await openDevice(operator)).page;
  const { page } = await openDevice(operator);
  await openSettings(page);
  await pressButton(page, 'Change password');
  await page.getByLabel('Current password').fill(operator.password);
  await page.getByLabel('New password').fill('a new password');

  await pressButton(page, 'Save password');

  await expect(page.getByText('Your password was changed.')).toBeVisible();
  await expect(otherPage.getByText('You were signed out')).toBeVisible();
});

test("a message left unsent at sign-out waits for its author's next sign-in", async ({ openDevice }) => {
  const { operator, supervisor, bot } = await createPlant();
  const listMessages = async () =>
    (await supervisor.api.get(`/conversations/${bot.conversationId}/messages`)).items;
  const device = await openDevice(operator);
  const { page } = device;
  await openChat(page, bot.name);
  await device.goOffline();
  await sendText(page, 'Die change is done');
  await goBack(page);
  await openSignOutSheet(page);
  await expect(page.getByText('1 message has not been sent yet.')).toBeVisible();
  await pressSheetButton(page, 'Sign out');
  await device.goOnline();

  await signIn(page, supervisor);
  await enterEcosystem(page, 'Line 3');
  await openSignOutSheet(page);
  await pressSheetButton(page, 'Sign out');
  expect(await listMessages()).toEqual([]);
  await signIn(page, operator);

  await expect.poll(listMessages).toMatchObject([{ senderName: 'Jonas Weber', body: 'Die change is done' }]);
});
