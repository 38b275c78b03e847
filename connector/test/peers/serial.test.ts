import { once } from 'node:events';
import { SerialPort } from 'serialport';
import { expect, onTestFinished, test } from 'vitest';
import { createConfig } from '../support/config.js';
import { runSource } from '../support/run-source.js';
import { startSerialPair } from './peers.js';

/** Writes `text` every 20 ms, as a scale in continuous mode does. */
async function startTransmitter(path, text) {
  const port = new SerialPort({ path, baudRate: 9600 });
  port.on('error', () => {});
  await once(port, 'open');
  const timer = setInterval(() => port.write(text), 20);
  onTestFinished(() => {
    clearInterval(timer);
    port.close(() => {});
  });
}

function readPort(path, tags, settings = {}) {
  return runSource(createConfig({ source: 'serial', connection: { path, ...settings }, tags }));
}

test('reads several tags from one line', async () => {
  const pair = await startSerialPair();
  await startTransmitter(pair.devicePath, '\x02ST;GS;-  12,45 kg\x03\r');

  const source = await readPort(
    pair.connectorPath,
    [
      { key: 'weight', pattern: ';GS;(.+)kg' },
      { key: 'stability', pattern: '^(ST|US);', valueType: 'text' },
    ],
    { decimalMark: ',' },
  );

  await expect.poll(source.getLatestValues).toEqual({ weight: -12.45, stability: 'ST' });
});

test('reads again after the cable was unplugged', async () => {
  const pair = await startSerialPair();
  await startTransmitter(pair.devicePath, '23.5\r\n');
  const source = await readPort(pair.connectorPath, [{ key: 'weight' }]);
  await expect.poll(source.getLatestValues).toEqual({ weight: 23.5 });
  await pair.stop();
  await expect.poll(() => source.disconnectReasons).not.toEqual([]);

  await startSerialPair(pair.directory);
  await startTransmitter(pair.devicePath, '24.5\r\n');

  await expect.poll(source.getLatestValues).toEqual({ weight: 24.5 });
});
