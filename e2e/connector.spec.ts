import { writeFile } from 'node:fs/promises';

import { spawnScript, stopProcess } from '../dev/scripts/processes';
import { openChat, sendText } from './chat-steps';
import { createPlant, expect, openTab, test } from './support';
import { getServerUrl } from './support/environment';

/** The simulated press passes its warning limit within a minute of starting. */
const PRESS_TIMEOUT_MS = 90_000;

test.describe.configure({ timeout: 2 * PRESS_TIMEOUT_MS });

let machinesProcess;
test.afterEach(() => machinesProcess && stopProcess(machinesProcess));

/** Starts the machines of `npm run dev`, whose press is a Modbus device behind the connector. */
async function startSimulatedPlant() {
  const plant = await createPlant();
  const otherBots = await Promise.all(
    ['Curing oven', 'Conveyor 2', 'Compressor'].map((name) => plant.addBot(name)),
  );
  const secrets = Object.fromEntries([plant.bot, ...otherBots].map((bot) => [bot.name, bot.secret]));
  const secretsPath = test.info().outputPath('bot-secrets.json');
  await writeFile(secretsPath, JSON.stringify(secrets));
  // A recent run leaves no history to backfill.
  await writeFile(test.info().outputPath('machines-last-run'), '');
  machinesProcess = spawnScript('dev/machines/main.ts', {
    env: { SHIFTWIRE_SERVER_URL: getServerUrl(), SHIFTWIRE_BOT_SECRETS_FILE: secretsPath },
  });
  return plant;
}

/** Resolves once the press's card shows its first readings. */
async function openPressChat(openDevice) {
  const { operator } = await startSimulatedPlant();
  const { page } = await openDevice(operator);
  await openChat(page, 'Press-07');
  await expect(page.getByText('Running')).toBeVisible({ timeout: PRESS_TIMEOUT_MS });
  return page;
}

test("the simulated press's register becomes an alarm in the app", async ({ openDevice }) => {
  const { operator } = await startSimulatedPlant();
  const { page } = await openDevice(operator);

  await openTab(page, 'Alarms');

  await expect(page.getByText('Oil temperature high').filter({ visible: true }).first()).toBeVisible({
    timeout: PRESS_TIMEOUT_MS,
  });
});

test('the simulated press answers /status', async ({ openDevice }) => {
  const page = await openPressChat(openDevice);

  await sendText(page, '/status');

  await expect(
    page
      .getByText(/^(Here are the live readings|Oil temperature is .* over its limit)/)
      .filter({ visible: true }),
  ).toBeVisible();
});

test('the simulated press answers a question in the chat', async ({ openDevice }) => {
  const page = await openPressChat(openDevice);

  await sendText(page, '@Press-07 how hot is the oil?');

  await expect(page.getByText(/^Oil temperature is \d+ °C/).filter({ visible: true })).toBeVisible();
});
