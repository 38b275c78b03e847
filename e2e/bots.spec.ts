import { createApiClient, createEmptyPlant, createPlant, expect, openDrawerEntry, test } from './support';

async function openBotDetail(page) {
  await openDrawerEntry(page, 'bots');
  await page.getByRole('button', { name: /Press-07.*(New|Online)/ }).click();
}

async function getBotStatusCode(secret: string) {
  return (await createApiClient(secret).sendRequest('GET', '/bot/me')).status;
}

test('acceptance check 2: the secret of a registered bot is shown once', async ({ openDevice }) => {
  const { admin } = await createEmptyPlant();
  const { page } = await openDevice(admin);
  await openDrawerEntry(page, 'bots');
  await page.getByRole('button', { name: 'Register bot' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Press-07');
  await page.getByRole('button', { name: 'Register', exact: true }).click();

  const secret = await page.getByTestId('bot-secret').innerText();
  expect(await getBotStatusCode(secret)).toBe(200);
  await expect(page.getByText('Press-07 made its first contact.')).toBeVisible();

  await page.getByRole('button', { name: 'I have saved the secret' }).click();
  await page.getByRole('button', { name: /Press-07.*Online/ }).click();
  await expect(page.getByText('Came online')).toBeVisible();
  expect(await page.content()).not.toContain('swb_');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('swb_');
});

test('an admin sees why a request was refused while watching the bot', async ({ openDevice }) => {
  const { admin, bot } = await createPlant();
  const { page } = await openDevice(admin);
  await openBotDetail(page);

  await bot.api.sendRequest('POST', '/bot/alarms', { severity: 'critical', value: 'hot' });

  await expect(page.getByText('“value” must be a number')).toBeVisible();
});

test('replacing the secret at once locks out the old one', async ({ openDevice }) => {
  const { admin, bot } = await createPlant();
  const { page } = await openDevice(admin);
  await openBotDetail(page);

  await page.getByRole('button', { name: 'Replace secret' }).click();
  await page.getByRole('radio', { name: /^Now/ }).click();
  await page.getByRole('button', { name: 'Create new secret' }).click();
  const secret = await page.getByTestId('bot-secret').innerText();
  await page.getByRole('button', { name: 'I have saved the secret' }).click();

  expect([await getBotStatusCode(bot.secret), await getBotStatusCode(secret)]).toEqual([401, 200]);
  await expect(page.getByText('Still uses the old secret')).toBeVisible();
});

test('a revoked bot gets 401', async ({ openDevice }) => {
  const { admin, bot } = await createPlant();
  const { page } = await openDevice(admin);
  await openBotDetail(page);

  await page.getByRole('button', { name: 'Revoke bot' }).click();
  await page.getByRole('button', { name: 'Revoke permanently' }).click();

  await expect(page.getByText(/This bot is revoked/)).toBeVisible();
  expect(await getBotStatusCode(bot.secret)).toBe(401);
});
