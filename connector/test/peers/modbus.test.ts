import { describe, expect, test } from 'vitest';
import { createConfig } from '../support/config.js';
import { runSource } from '../support/run-source.js';
import { startModbusRtuDevice, startModbusTcpDevice, startSerialPair, TABLES } from './peers.js';

const POLLING = { pollIntervalSeconds: 0.05, requestTimeoutSeconds: 10 };
const OIL_TAG = { key: 'oil', register: 40001 };
const ACTIONS = [
  { id: 'reset', label: 'Reset', value: 0, write: { register: 40003, dataType: 'uint32' } },
  { id: 'speed', label: 'Speed', range: { min: 1, max: 60 }, write: { register: 40010, scale: 0.1 } },
  { id: 'start', label: 'Start', value: true, write: { register: 5, dataType: 'boolean' } },
  { id: 'unmapped', label: 'Unmapped', value: 1, write: { register: 40500 } },
];

async function connectOverTcp(initialValues, tags = [OIL_TAG], polling = POLLING) {
  const device = await startModbusTcpDevice(initialValues);
  const connection = { host: '127.0.0.1', port: device.port, ...polling };
  return { device, source: await runSource(createConfig({ connection, tags, actions: ACTIONS })) };
}

async function connectOverRtu(initialValues, tags = [OIL_TAG], polling = POLLING) {
  const pair = await startSerialPair();
  const device = await startModbusRtuDevice(pair.devicePath, initialValues);
  const connection = { path: pair.connectorPath, ...polling };
  const config = createConfig({ source: 'modbus-rtu', connection, tags, actions: ACTIONS });
  return { device, source: await runSource(config) };
}

describe.each([
  ['TCP', connectOverTcp],
  ['RTU', connectOverRtu],
])('Modbus %s', (_name, connect) => {
  async function connectAndReadOil(...connectArguments) {
    const peer = await connect([[TABLES.holding, 0, [72]]], ...connectArguments);
    await expect.poll(peer.source.getLatestValues).toEqual({ oil: 72 });
    return peer;
  }

  test('reads every table and data type', async () => {
    const { source } = await connect(
      [
        [TABLES.holding, 0, [0xfffb, 0x0001, 0x0002, 0x3333, 0x42a0]],
        [TABLES.input, 9, [0b1000]],
        [TABLES.coil, 2, [true]],
        [TABLES.discreteInput, 1, [true]],
      ],
      [
        { key: 'signed', register: 40001, dataType: 'int16' },
        { key: 'long', register: 400002, dataType: 'uint32' },
        { key: 'float', register: 40004, dataType: 'float32', wordOrder: 'low-first' },
        { key: 'bit2', register: 30010, bit: 2 },
        { key: 'bit3', register: 30010, bit: 3 },
        { key: 'coil', register: 3, dataType: 'boolean' },
        { key: 'input', register: 10002, dataType: 'boolean' },
      ],
    );

    await expect
      .poll(source.getLatestValues)
      .toEqual({ signed: -5, long: 65538, float: 80.1, bit2: false, bit3: true, coil: true, input: true });
  });

  test('an unmapped register fails alone', async () => {
    const { source } = await connect(
      [[TABLES.holding, 99, [7]]],
      [
        { key: 'mapped', register: 40100 },
        { key: 'unmapped', register: 40101 },
      ],
    );

    await expect
      .poll(source.getLatestValues)
      .toEqual({ mapped: 7, unmapped: expect.stringContaining('exception 2') });
  });

  test('concurrent writes during polling each arrive once and disturb no reading', async () => {
    const { device, source } = await connectAndReadOil();

    await Promise.all([source.write('reset', 0), source.write('speed', 32.3), source.write('start', true)]);

    await expect.poll(device.listWrites).toEqual([
      { address: 2, values: [0, 0] },
      { address: 9, values: [323] },
      { address: 4, values: [true] },
    ]);
    expect(new Set(source.listValues('oil'))).toEqual(new Set([72]));
  });

  test('an expired write is not sent', async () => {
    const { device, source } = await connectAndReadOil();

    await expect(source.write('reset', 0, performance.now())).rejects.toMatchObject({ reason: 'expired' });

    await source.write('start', true);
    await expect.poll(device.listWrites).toEqual([{ address: 4, values: [true] }]);
  });

  test('a write that the device refuses is reported as refused', async () => {
    const { source } = await connectAndReadOil();

    await expect(source.write('unmapped', 1)).rejects.toMatchObject({ reason: 'rejectedByMachine' });
  });

  test('a device that freezes is reported, and read again when it resumes', async () => {
    const { device, source } = await connectAndReadOil([OIL_TAG], { ...POLLING, requestTimeoutSeconds: 1 });

    device.child.kill('SIGSTOP');
    await expect.poll(() => source.disconnectReasons.at(-1)).toContain('Timed out');
    device.child.kill('SIGCONT');
    device.setValue(TABLES.holding, 0, [73]);

    await expect.poll(source.getLatestValues).toEqual({ oil: 73 });
  });
});

test('a write while the device is down is refused and not sent when it returns', async () => {
  const { device, source } = await connectOverTcp([[TABLES.holding, 0, [72]]]);
  await expect.poll(source.getLatestValues).toEqual({ oil: 72 });
  await device.stop();
  await expect.poll(() => source.disconnectReasons).not.toEqual([]);

  await expect(source.write('reset', 0)).rejects.toMatchObject({ reason: 'notConnected' });

  const restartedDevice = await startModbusTcpDevice([[TABLES.holding, 0, [73]]], device.port);
  await expect.poll(source.getLatestValues).toEqual({ oil: 73 });
  expect(restartedDevice.listWrites()).toEqual([]);
});
