import { pressButton } from './conversation-steps';
import { chooseOption, openSettings, pressSheetButton, submitInvite } from './member-steps';
import {
  createEmptyPlant,
  createPlant,
  enterEcosystem,
  expect,
  listPushes,
  openDrawerEntry,
  runSql,
  signIn,
  test,
} from './support';

async function activateAccount(page, userId: string, inviteCode: string) {
  await page.getByLabel('User ID').fill(userId);
  await pressButton(page, 'I have an invite code');
  await page.getByLabel('Invite code', { exact: true }).fill(inviteCode);
  await page.getByLabel('Choose a password').fill('a new password');
  await pressButton(page, 'Activate account');
}

async function askToSignOut(page) {
  await openSettings(page);
  await pressButton(page, 'Sign out');
}

test('acceptance check 12: the sole admin cannot demote themselves and is told why', async ({
  openDevice,
}) => {
  const { admin } = await createPlant();
  const { page } = await openDevice(admin);
  await openDrawerEntry(page, 'members');
  await pressButton(page, 'Maya Okafor (you)');

  await pressButton(page, /^Role/);
  await chooseOption(page, 'Operator');

  await expect(page.getByText('An ecosystem needs at least one admin')).toBeVisible();
  expect((await admin.api.get('/ecosystems')).items).toMatchObject([{ role: 'admin' }]);
});

test('a new worker goes from invite to first message with only the app', async ({ openDevice }) => {
  const { admin, bot } = await createPlant();
  const userId = `ana.${admin.id}@plant.example`;
  const adminPage = (await openDevice(admin)).page;
  await openDrawerEntry(adminPage, 'members');
  await pressButton(adminPage, 'Invite member');
  await adminPage.getByLabel('Name (optional)').fill('Ana Ruiz');
  await submitInvite(adminPage, userId);
  const inviteCode = await adminPage.getByTestId('invite-code').innerText();
  await pressButton(adminPage, 'Done');
  await expect(adminPage.getByRole('button', { name: 'Ana Ruiz, Operator, Invited' })).toBeVisible();

  const { page } = await openDevice();
  await activateAccount(page, userId, inviteCode);
  await enterEcosystem(page, 'Line 3');
  await pressButton(page, 'Press-07');
  await page.getByRole('textbox').fill('Hello, I start today');
  await page.getByRole('button', { name: 'Send', exact: true }).click();

  await expect
    .poll(async () => (await admin.api.get(`/conversations/${bot.conversationId}/messages`)).items)
    .toMatchObject([{ senderName: 'Ana Ruiz', body: 'Hello, I start today' }]);
  await expect(adminPage.getByRole('button', { name: 'Ana Ruiz, Operator, Invited' })).toBeHidden();
});

test('an admin who hands over the role returns to an Inbox without admin entries', async ({ openDevice }) => {
  const { admin, addMember } = await createEmptyPlant();
  await addMember({ role: 'admin', displayName: 'Lena Brandt' });
  const { page } = await openDevice(admin);
  await openDrawerEntry(page, 'members');
  await pressButton(page, 'Maya Okafor (you)');
  await pressButton(page, /^Role/);
  await chooseOption(page, 'Supervisor');

  await pressSheetButton(page, 'Give up the role');

  await pressButton(page, 'Open menu');
  await expect(page.getByRole('button', { name: 'Alarm report' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Members', exact: true })).toBeHidden();
});

test("a reset signs the member's phone out, and the new code lets them back in", async ({ openDevice }) => {
  const { admin, operator } = await createPlant();
  const { page } = await openDevice(operator);
  const adminPage = (await openDevice(admin)).page;
  await openDrawerEntry(adminPage, 'members');
  await pressButton(adminPage, 'Jonas Weber');

  await pressButton(adminPage, 'Reset password');
  await pressSheetButton(adminPage, 'Reset and sign out');

  await expect(page.getByText('You were signed out')).toBeVisible();
  await activateAccount(page, operator.id, await adminPage.getByTestId('invite-code').innerText());
  await expect(page.getByRole('button', { name: 'Line 3, Operator' })).toBeVisible();
});

test('a renamed ecosystem shows on an open phone', async ({ openDevice }) => {
  const { ecosystem, admin, operator } = await createPlant();
  const { page } = await openDevice(operator);

  await admin.api.patch(`/ecosystems/${ecosystem.id}`, { name: 'Press shop' });

  await expect(page.getByRole('heading', { name: 'Press shop' })).toBeVisible();
});

test('a list of 2,000 members mounts only the visible rows and finds the last one', async ({
  openDevice,
}) => {
  const { ecosystem, admin } = await createEmptyPlant();
  await runSql(
    `with workers as (
       insert into users (id, display_name, activated_at, created_at)
       select $2 || '.' || number, 'Worker ' || number, now(), now() from generate_series(1001, 3000) as number
       returning id)
     insert into memberships (ecosystem_id, user_id, role, joined_at) select $1, id, 'operator', now() from workers`,
    [ecosystem.id, admin.id],
  );
  const { page } = await openDevice(admin);
  await openDrawerEntry(page, 'members');
  await expect(page.getByRole('checkbox', { name: 'Operators · 2,000' })).toBeVisible();
  expect(await page.getByRole('button', { name: /^Worker/ }).count()).toBeLessThan(40);

  await page.getByRole('searchbox').fill('worker 3000');

  await expect(page.getByRole('button', { name: 'Worker 3000' })).toBeVisible();
});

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
  await pressButton(page, 'Press-07');
  await page.getByRole('textbox').fill('Die change is done');
  await device.goOffline();
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await pressButton(page, 'Back');
  await askToSignOut(page);
  await expect(page.getByText('1 message has not been sent yet.')).toBeVisible();
  await pressSheetButton(page, 'Sign out');
  await device.goOnline();

  await signIn(page, supervisor);
  await enterEcosystem(page, 'Line 3');
  await askToSignOut(page);
  await pressSheetButton(page, 'Sign out');
  expect(await listMessages()).toEqual([]);
  await signIn(page, operator);

  await expect.poll(listMessages).toMatchObject([{ senderName: 'Jonas Weber', body: 'Die change is done' }]);
});
