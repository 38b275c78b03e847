import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';

import { ServerTCP } from 'modbus-serial';

import { spawnScript, stopProcess } from '../dev/scripts/processes';
import { openChat, sendText } from './chat-steps';
import { createPlant, expect, openTab, test } from './support';
import { getServerUrl } from './support/environment';
import { findFreePort } from './support/ports';

/** A process first compiles its TypeScript source. */
const PROCESS_START_TIMEOUT_MS = 60_000;

const cleanupSteps: (() => unknown)[] = [];

test.afterEach(async () => {
  for (const cleanUp of cleanupSteps.splice(0).reverse()) await cleanUp();
});

function startScript(scriptPath: string, options) {
  const child = spawnScript(scriptPath, options);
  cleanupSteps.push(() => stopProcess(child));
}

/** Runs the connector in front of a Modbus device whose register 40001 holds `registerValue`. */
async function connectModbusDevice(bot, registerValue: number, tag: object) {
  const connection = { host: '127.0.0.1', port: await findFreePort() };
  const device = new ServerTCP({ getHoldingRegister: () => registerValue }, connection);
  await once(device, 'initialized');
  cleanupSteps.push(() => device.close(() => {}));

  const configPath = test.info().outputPath('press.yaml');
  const config = {
    server: { url: getServerUrl() },
    card: { key: 'press', title: 'Press-07 status' },
    source: 'modbus-tcp',
    connection,
    tags: [{ register: 40001, ...tag }],
  };
  // JSON is valid YAML.
  await writeFile(configPath, JSON.stringify(config));
  startScript('connector/src/main.ts', {
    scriptArguments: ['run', configPath],
    env: { SHIFTWIRE_BOT_SECRET: bot.secret, LOG_LEVEL: 'warn' },
  });
}

/** Starts the press of `npm run dev`, a Modbus device behind the connector. */
async function startSimulatedPress(bot) {
  const secretsPath = test.info().outputPath('bot-secrets.json');
  await writeFile(secretsPath, JSON.stringify({ [bot.name]: bot.secret }));
  // A recent run leaves no history to backfill.
  await writeFile(test.info().outputPath('machines-last-run'), '');
  startScript('dev/machines/main.ts', {
    env: { SHIFTWIRE_SERVER_URL: getServerUrl(), SHIFTWIRE_BOT_SECRETS_FILE: secretsPath },
  });
}

/** Resolves once the press's card shows its first readings. */
async function openPressChat(openDevice) {
  const { operator, bot } = await createPlant();
  await startSimulatedPress(bot);
  const { page } = await openDevice(operator);
  await openChat(page, 'Press-07');
  await expect(page.getByText('Running')).toBeVisible({ timeout: PROCESS_START_TIMEOUT_MS });
  return page;
}

test('a Modbus register over its limit becomes an alarm in the app', async ({ openDevice }) => {
  const { operator, bot } = await createPlant();
  const alarmRules = [{ direction: 'above', threshold: 80, severity: 'critical' }];
  await connectModbusDevice(bot, 920, { key: 'oil', label: 'Oil temperature', scale: 0.1, alarmRules });
  const { page } = await openDevice(operator);

  await openTab(page, 'Alarms');

  await expect(page.getByTestId('alarm-list')).toContainText(/Oil temperature.*92.*Limit 80/, {
    timeout: PROCESS_START_TIMEOUT_MS,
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
