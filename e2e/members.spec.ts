import { openChat, sendText } from './chat-steps';
import { activateAccount, submitInvite } from './member-steps';
import {
  chooseOption,
  createEmptyPlant,
  createPlant,
  enterEcosystem,
  expect,
  openDrawerEntry,
  pressButton,
  pressSheetButton,
  runSql,
  test,
} from './support';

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
  await openChat(page, bot.name);
  await sendText(page, 'Hello, I start today');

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
