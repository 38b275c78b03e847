import { expect, test } from 'vitest';
import { readBuffer, startConnector, writeConfigFile } from '../support/connector-process.js';
import { startPlant } from '../support/server.js';
import { startModbusTcpDevice, TABLES } from './peers.js';

/** Set it to 60 to repeat the outage test with a long outage; each reading takes about a second. */
const OUTAGE_READING_COUNT = Number(process.env.OUTAGE_READING_COUNT ?? 5);

/** Runs the connector between the real server and a pymodbus device whose oil is at 70 °C. */
async function connectPress() {
  const [plant, device] = await Promise.all([
    startPlant(),
    startModbusTcpDevice([[TABLES.holding, 0, [700]]]),
  ]);
  const alarmRules = [{ direction: 'above', threshold: 80, severity: 'critical' }];
  const configPath = writeConfigFile({
    server: { url: plant.url },
    connection: { host: '127.0.0.1', port: device.port, pollIntervalSeconds: 0.1, requestTimeoutSeconds: 10 },
    tags: [{ key: 'oil', label: 'Oil temperature', register: 40001, scale: 0.1, alarmRules }],
    actions: [
      { id: 'reset', label: 'Reset counter', value: 0, write: { register: 40003 } },
      { id: 'speed', label: 'Set speed', range: { min: 10, max: 60 }, write: { register: 40005 } },
    ],
  });
  const connector = startConnector(plant, configPath);
  await expect.poll(() => plant.getField('oil')).toMatchObject({ value: 70, status: 'ok' });
  const setOil = (temperature) => device.setValue(TABLES.holding, 0, [Math.round(temperature * 10)]);
  return { plant, device, connector, configPath, setOil };
}

test('a register that crosses its threshold raises an alarm, and resolves it when it returns to normal', async () => {
  const { plant, setOil } = await connectPress();

  setOil(92);
  await expect.poll(plant.listAlarms).toMatchObject([{ severity: 'critical', value: 92, threshold: 80 }]);

  setOil(70);
  await expect.poll(plant.listAlarms).toEqual([]);
});

test('"Reset counter" writes its register exactly once', async () => {
  const { plant, device } = await connectPress();

  expect(await plant.runAction('reset')).toMatchObject({ status: 'done' });

  // A later write marks the point up to which a repetition would have arrived.
  await plant.runAction('speed', 32);
  await expect.poll(device.listWrites).toEqual([
    { address: 2, values: [0] },
    { address: 4, values: [32] },
  ]);
});

test('chat text writes nothing', async () => {
  const { plant, device } = await connectPress();

  await plant.sendMessage('/reset');
  await plant.sendMessage('@Press-07 reset counter');

  const listReplies = async () =>
    (await plant.listMessages()).filter(({ senderType, cardId }) => senderType === 'bot' && !cardId);
  await expect.poll(listReplies).toHaveLength(2);
  expect(device.listWrites()).toEqual([]);
});

test('an action that expires while the connector is frozen is never written', async () => {
  const { plant, device, connector } = await connectPress();
  connector.child.kill('SIGSTOP');
  expect(await plant.runAction('reset')).toMatchObject({ status: 'failed', failureReason: 'timeout' });

  connector.child.kill('SIGCONT');

  await expect.poll(async () => (await plant.runAction('speed', 32)).status).toBe('done');
  await expect.poll(device.listWrites).toEqual([{ address: 4, values: [32] }]);
});

test('stopping the device turns the card stale and leaves its alarm open', async () => {
  const { plant, device, setOil } = await connectPress();
  setOil(92);
  await expect.poll(plant.listAlarms).toHaveLength(1);

  await device.stop();

  await expect.poll(() => plant.getField('oil')).toMatchObject({ value: 92, status: 'unknown' });
  expect(await plant.listAlarms()).toHaveLength(1);
  expect(await plant.runAction('reset')).toMatchObject({
    status: 'failed',
    reply: { body: 'The machine is not answering. Nothing was changed.' },
  });
});

test('stopping the server loses no reading', { timeout: 240_000 }, async () => {
  const { plant, configPath, setOil } = await connectPress();
  const temperatures = Array.from({ length: OUTAGE_READING_COUNT }, (_, index) => index + 0.5);
  await plant.stopServer();
  for (const temperature of temperatures) {
    setOil(temperature);
    await expect.poll(() => readBuffer(configPath)).toContain(`"value":${temperature},`);
  }

  await plant.startServer();

  await expect.poll(() => readBuffer(configPath)).toBe('');
  const storedValues = (await plant.listStoredReadings()).map((reading) => reading.value);
  expect(new Set(storedValues)).toEqual(new Set([70, ...temperatures]));
  expect(await plant.getField('oil')).toMatchObject({ value: temperatures.at(-1) });
});
