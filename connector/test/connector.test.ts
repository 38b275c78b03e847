import { appendFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { readBuffer, startConnector, writeConfigFile } from './support/connector-process.js';
import { startPlant } from './support/server.js';

const OIL_TAG = { key: 'oil', label: 'Oil temperature', column: 'Oil', unit: '°C' };
const NOTE_TAG = { key: 'note', label: 'Press note', column: 'Note', valueType: 'text' };

/** Runs the connector between the real server and a CSV file whose first row is `70,ok`. */
async function connectCsvMachine(plant, overrides = {}) {
  const configPath = writeConfigFile({
    server: { url: plant.url },
    source: 'csv',
    connection: { path: 'log.csv', decimalMark: '.', pollIntervalSeconds: 0.05, silenceTimeoutSeconds: 600 },
    tags: [OIL_TAG, NOTE_TAG],
    ...overrides,
  });
  const appendLine = (line) => appendFileSync(path.join(path.dirname(configPath), 'log.csv'), `${line}\n`);
  appendLine('Oil,Note\n70,ok');
  const connector = startConnector(plant, configPath);
  await expect.poll(() => plant.getField('oil')).toMatchObject({ value: 70 });
  return { configPath, connector, appendLine };
}

test.each([
  ['@Press-07 how hot is the oil?', 'Oil temperature is **70 °C**.'],
  ['/status@Press-07', 'Here are the live readings.'],
])('"%s" is answered with the card', async (question, body) => {
  const plant = await startPlant();
  await connectCsvMachine(plant);

  await plant.sendMessage(question);

  const cardId = (await plant.getCard()).id;
  await expect.poll(async () => (await plant.listMessages()).at(-1)).toMatchObject({ body, cardId });
});

test('readings survive an outage of the server and a crash of the connector, with their ages', async () => {
  const plant = await startPlant();
  const { configPath, connector, appendLine } = await connectCsvMachine(plant);
  await plant.stopServer();
  appendLine('71,ok\n95,ok\n72,ok');
  await expect.poll(() => readBuffer(configPath)).toContain('"value":72');
  await connector.stop('SIGKILL');

  await plant.startServer();
  appendLine('73,ok');
  const restartTime = Date.now();
  startConnector(plant, configPath);

  await expect.poll(() => readBuffer(configPath)).toBe('');
  const readings = await plant.listStoredReadings();
  expect(new Set(readings.map((reading) => reading.value))).toEqual(new Set([70, 71, 95, 72, 73]));
  expect(readings.find((reading) => reading.value === 95).recordedAt.getTime()).toBeLessThan(restartTime);
  expect(await plant.getField('oil')).toMatchObject({ value: 73 });
});

test('a value that the server refuses does not block the other tags', async () => {
  const plant = await startPlant();
  const { appendLine } = await connectCsvMachine(plant, {
    tags: [OIL_TAG, { ...NOTE_TAG, displayType: 'trend' }],
  });

  appendLine('71,worn');

  await expect.poll(() => plant.getField('oil')).toMatchObject({ value: 71 });
  expect(await plant.getField('note')).toMatchObject({ status: 'unknown' });
});

test('a card template supplies the limits, and may leave out a tag', async () => {
  const plant = await startPlant();
  const alarmRules = [{ direction: 'above', threshold: 80, severity: 'critical' }];
  await plant.post(`/ecosystems/${plant.ecosystem.id}/card-templates`, {
    key: 'hydraulics',
    name: 'Hydraulics',
    fields: [{ key: 'oil', label: 'Oil', alarmRules }],
  });
  const { appendLine } = await connectCsvMachine(plant, {
    card: { key: 'press', templateKey: 'hydraulics' },
  });

  appendLine('92,ok');

  await expect.poll(plant.listAlarms).toMatchObject([{ severity: 'critical', value: 92 }]);
});

test('readings wait while the secret is refused, and arrive under its replacement', async () => {
  const plant = await startPlant();
  const { configPath, connector, appendLine } = await connectCsvMachine(plant);
  const { secret } = await plant.post(`/bots/${plant.bot.id}/rotate-secret`, { gracePeriodHours: 0 });
  appendLine('71,ok\n72,ok');
  await connector.waitForOutput('Readings are buffered on disk: The server answered 401');
  expect(await connector.stop('SIGTERM')).toBe(0);

  startConnector({ secret }, configPath);

  await expect.poll(plant.listStoredReadings).toContainEqual(expect.objectContaining({ value: 71 }));
  expect(connector.lines.join()).not.toContain(plant.secret);
});

test('a field that an admin removes from the template does not block the other tags', async () => {
  const plant = await startPlant();
  const oilField = { key: 'oil', label: 'Oil' };
  const definition = {
    key: 'hydraulics',
    name: 'Hydraulics',
    fields: [oilField, { key: 'note', label: 'Note' }],
  };
  const template = await plant.post(`/ecosystems/${plant.ecosystem.id}/card-templates`, definition);
  const { connector, appendLine } = await connectCsvMachine(plant, {
    card: { key: 'press', templateKey: 'hydraulics' },
  });
  await plant.sendRequest('PUT', `/card-templates/${template.id}`, { ...definition, fields: [oilField] });
  appendLine('71,worn');
  await connector.waitForOutput('Tag note is not sent');

  appendLine('72,worn');

  await expect.poll(() => plant.getField('oil')).toMatchObject({ value: 72 });
});
