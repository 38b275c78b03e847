import { copyFile, mkdir, readdir, rename } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from 'vitest';
import { createConfig, createTemporaryDirectory } from '../support/config.js';
import { findFreePort } from '../support/processes.js';
import { runSource } from '../support/run-source.js';
import { startOpcuaDevice } from './peers.js';

const getNodeId = (name) => `nsu=urn:test:oven;s=${name}`;
const createTags = (...names) => names.map((name) => ({ key: name, nodeId: getNodeId(name) }));
const ACTIONS = [
  {
    id: 'set',
    label: 'Set',
    range: { min: 0, max: 250 },
    write: { nodeId: getNodeId('Setpoint'), scale: 0.1 },
  },
  { id: 'read-only', label: 'Read-only', value: 1, write: { nodeId: getNodeId('Temperature') } },
];

async function startOpcuaSource({
  tags = createTags('Temperature'),
  isTrusted = true,
  pollIntervalSeconds = 0.2,
  requestTimeoutSeconds = 30,
} = {}) {
  const deviceSettings = { port: await findFreePort(), directory: createTemporaryDirectory() };
  const device = await startOpcuaDevice(deviceSettings);
  const connection = {
    url: `opc.tcp://127.0.0.1:${deviceSettings.port}`,
    credentials: { username: 'operator', passwordVariable: 'OPCUA_PASSWORD' },
    samplingIntervalSeconds: 0.1,
    pollIntervalSeconds,
    requestTimeoutSeconds,
  };
  const config = createConfig({ source: 'opcua', connection, tags, actions: ACTIONS });
  const trustedDirectory = path.join(config.dataDirectory, 'pki/trusted/certs');
  if (isTrusted) {
    await mkdir(trustedDirectory, { recursive: true });
    await copyFile(
      path.join(deviceSettings.directory, 'certificate.der'),
      path.join(trustedDirectory, 'oven.der'),
    );
  }
  const source = await runSource(config, { OPCUA_PASSWORD: 'test-password' });
  if (isTrusted) await expect.poll(() => source.samples).not.toEqual([]);
  return { device, deviceSettings, source, config, trustedDirectory };
}

test('a server is read only after its certificate has been moved to the trusted directory', async () => {
  const { source, config, trustedDirectory } = await startOpcuaSource({ isTrusted: false });
  await expect.poll(() => source.disconnectReasons.at(-1)).toContain(trustedDirectory);
  expect(source.samples).toEqual([]);

  const rejectedDirectory = path.join(config.dataDirectory, 'pki/rejected');
  const [fileName] = await readdir(rejectedDirectory);
  await rename(path.join(rejectedDirectory, fileName), path.join(trustedDirectory, fileName));

  await expect.poll(source.getLatestValues).toEqual({ Temperature: 180.1 });
});

test('reads each data type, and names a node that does not exist', async () => {
  const { source } = await startOpcuaSource({
    tags: createTags('Temperature', 'Count', 'DoorOpen', 'Batch', 'Missing'),
  });

  await expect.poll(source.getLatestValues).toEqual({
    Temperature: 180.1,
    Count: -5_000_000_000,
    DoorOpen: false,
    Batch: 'B-17',
    Missing: 'the server reports BadNodeIdUnknown',
  });
});

test('a change arrives through the subscription, between two polls', async () => {
  const { device, source } = await startOpcuaSource({ pollIntervalSeconds: 60 });

  device.setValue('Temperature', 191.5, 'Good');

  await expect.poll(source.getLatestValues).toEqual({ Temperature: 191.5 });
});

test('a value with a bad status is a failure', async () => {
  const { device, source } = await startOpcuaSource();

  device.setValue('Temperature', 0, 'BadSensorFailure');

  await expect.poll(source.getLatestValues).toEqual({ Temperature: 'the server reports BadSensorFailure' });
});

test('only the write that is valid and in time reaches the server', async () => {
  const { device, source } = await startOpcuaSource();

  await expect(source.write('set', 100, performance.now())).rejects.toMatchObject({ reason: 'expired' });
  await expect(source.write('set', 100.05)).rejects.toMatchObject({ reason: 'invalidValue' });
  await source.write('set', 175.5);

  await expect.poll(device.listWrites).toEqual([{ name: 'Setpoint', value: 1755 }]);
});

test('a write to a read-only variable is reported as refused', async () => {
  const { source } = await startOpcuaSource();

  await expect(source.write('read-only', 1)).rejects.toMatchObject({ reason: 'rejectedByMachine' });
});

test('a frozen server is reported', async () => {
  const { device, source } = await startOpcuaSource({ requestTimeoutSeconds: 5 });
  source.disconnectReasons.length = 0;

  device.child.kill('SIGSTOP');

  await expect.poll(() => source.disconnectReasons).not.toEqual([]);
  await device.stop();
});

test('finds its nodes after a restart that changes the namespace index', async () => {
  const { device, deviceSettings, source } = await startOpcuaSource();
  await device.stop();

  const restartedDevice = await startOpcuaDevice({ ...deviceSettings, extraNamespaceCount: 2 });
  restartedDevice.setValue('Temperature', 150, 'Good');

  await expect.poll(source.getLatestValues).toEqual({ Temperature: 150 });
});
