import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { createPlant, expect, fillInput, getButton, openDrawerEntry, test } from './support';
import { getServerUrl } from './support/environment';
import { createWorkflowPlant } from './workflow-steps';

/** Starts a template with the gauge "Oil temperature", and stops in the sheet of its limit of 80 °C. */
async function startTemplateWithLimit(page) {
  await openDrawerEntry(page, 'cardTemplates');
  await getButton(page, 'New template').click();
  await fillInput(page, 'Card title', 'Press');
  await getButton(page, 'New field').click();
  await page.getByRole('tab', { name: 'Gauge' }).click();
  await fillInput(page, 'Label', 'Oil temperature');
  await fillInput(page, 'Unit', '°C');
  await getButton(page, 'New limit').click();
  await fillInput(page, 'Limit', '80');
}

async function finishTemplate(page) {
  for (const name of ['Add limit', 'Add field', 'Save']) await getButton(page, name).click();
  await getButton(page, 'Attach to a bot').waitFor();
}

/** Runs the `curl` command that the app shows, against the test server. */
function runReadingsRequest(request: string, secret: string, temperature: number) {
  const command = request
    .replace(/"http[^"]*\/bot\/readings"/, `--fail --noproxy "*" "${getServerUrl()}/bot/readings"`)
    .replace(/oil_temperature=\d+/, `oil_temperature=${temperature}`);
  return promisify(execFile)('sh', ['-c', command], {
    env: { PATH: process.env.PATH, SHIFTWIRE_BOT_SECRET: secret },
  });
}

test("a limit's workflow is chosen in the editor and linked to its alarm", async ({ openDevice }) => {
  const { ecosystem, admin, bot, template } = await createWorkflowPlant();
  const { page } = await openDevice(admin);
  await startTemplateWithLimit(page);

  await page.getByText('No workflow').click();
  await page.getByRole('radio', { name: template.name }).click();
  await finishTemplate(page);
  await bot.api.post('/bot/cards', { key: 'press', templateKey: 'press' });
  await bot.api.post('/bot/readings', {
    cardKey: 'press',
    readings: [{ key: 'oil_temperature', value: 92 }],
  });

  const { items } = await admin.api.get(`/ecosystems/${ecosystem.id}/alarms`);
  expect(items).toMatchObject([{ threshold: 80, workflowTemplateId: template.id }]);
});

test("an admin's template and one curl command move a gauge, raise an alarm and resolve it @curl", async ({
  openDevice,
}) => {
  const { ecosystem, admin, bot } = await createPlant();
  const listAlarms = async (stateFilter: string) =>
    (await admin.api.get(`/ecosystems/${ecosystem.id}/alarms?stateFilter=${stateFilter}`)).items;
  const { page } = await openDevice(admin);
  await startTemplateWithLimit(page);
  await finishTemplate(page);
  await getButton(page, 'Attach to a bot').click();
  await page.getByRole('radio', { name: /Press-07/ }).click();
  await getButton(page, 'Attach').click();
  const request = await page.getByTestId('readings-request').innerText();
  await getButton(page, 'Open the card').click();

  await runReadingsRequest(request, bot.secret, 92);
  await expect(page.getByLabel('Oil temperature, 92 °C, Warning')).toBeVisible();
  await runReadingsRequest(request, bot.secret, 95);
  expect(await listAlarms('open')).toMatchObject([{ title: 'Oil temperature', value: 95, threshold: 80 }]);

  await runReadingsRequest(request, bot.secret, 60);
  await expect(page.getByLabel('Oil temperature, 60 °C', { exact: true })).toBeVisible();
  expect(await listAlarms('open')).toEqual([]);
  expect(await listAlarms('history')).toHaveLength(1);
});
