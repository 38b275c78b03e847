import { activateAccount } from './member-steps';
import { createPlant, createServerAdmin, expect, signIn, test } from './support';

test('acceptance check 1: a fresh admin sees the empty state and creates "Line 3"', async ({
  openDevice,
}) => {
  const { page } = await openDevice(await createServerAdmin());
  await expect(page.getByText('No ecosystems yet – ask an admin for an invite, or create one')).toBeVisible();

  await page.getByRole('button', { name: 'New ecosystem' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Line 3');
  await page.getByRole('button', { name: 'Create' }).click();

  await expect(page.getByRole('button', { name: 'Line 3, Admin' })).toBeVisible();
});

test('a wrong password shows "Sign-in failed"', async ({ openDevice }) => {
  const admin = await createServerAdmin();
  const { page } = await openDevice();

  await signIn(page, { ...admin, password: 'not the password' });

  await expect(page.getByText('Sign-in failed')).toBeVisible();
});

test('an invited person activates the account with a code and user ID in another letter case', async ({
  openDevice,
}) => {
  const { ecosystem, admin } = await createPlant();
  const userId = `new.${admin.id}`;
  const { inviteCode } = await admin.api.post(`/ecosystems/${ecosystem.id}/members`, {
    userId,
    role: 'operator',
  });
  const { page } = await openDevice();

  await activateAccount(page, ` ${userId.toUpperCase()} `, inviteCode.toLowerCase());

  await expect(page.getByRole('button', { name: 'Line 3, Operator' })).toBeVisible();
});

test('a restart without a connection opens the last ecosystem from the cache', async ({ openDevice }) => {
  const { operator } = await createPlant();
  const device = await openDevice(operator);
  await device.page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.includes('"ecosystems"')),
  );
  await device.goOffline();

  await device.restartApp();

  await expect(device.page.getByRole('heading', { name: 'Line 3' })).toBeVisible();
  await expect(device.page.getByText(/^Offline · last updated/)).toBeVisible();
});

test('a removed member returns to the picker at once', async ({ openDevice }) => {
  const { ecosystem, admin, operator } = await createPlant();
  const { page } = await openDevice(operator);

  await admin.api.delete(`/ecosystems/${ecosystem.id}/members/${operator.id}`);

  await expect(page.getByText('No ecosystems yet')).toBeVisible();
});

test('the drawer switches to another ecosystem', async ({ openDevice }) => {
  const { admin } = await createPlant();
  await admin.api.post('/ecosystems', { name: 'Paint shop' });
  const { page } = await openDevice(admin);

  await page.getByRole('button', { name: 'Open menu' }).click();
  await page.getByRole('button', { name: 'Switch ecosystem' }).click();
  await page.getByRole('button', { name: 'Paint shop' }).click();

  await expect(page.getByRole('heading', { name: 'Paint shop' })).toBeVisible();
});
