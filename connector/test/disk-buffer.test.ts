import { appendFile } from 'node:fs/promises';
import path from 'node:path';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { openDiskBuffer } from '../src/readings/disk-buffer.js';
import { createTemporaryDirectory } from './support/config.js';

const HOUR_MS = 3_600_000;

beforeEach(() => void vi.useFakeTimers({ toFake: ['Date', 'performance'] }));
afterEach(() => void vi.useRealTimers());

const openBuffer = (directory = createTemporaryDirectory(), onOverflow = () => {}) =>
  openDiskBuffer({ directory, maxReadingCount: 12_000, onOverflow });
const createReadings = (...values) =>
  values.map((value) => ({ key: 'oil', value, observedAtMs: performance.now() }));
const listIntegers = (count) => Array.from({ length: count }, (_, index) => index);

async function drainBuffer(buffer) {
  const delivered = [];
  while (!buffer.isEmpty()) await buffer.deliverOldest(async (readings) => void delivered.push(...readings));
  return {
    values: delivered.map((reading) => reading.value),
    agesMs: delivered.map((reading) => performance.now() - reading.observedAtMs),
  };
}

test('readings survive a restart, in order', async () => {
  const directory = createTemporaryDirectory();
  await (await openBuffer(directory)).append(createReadings(...listIntegers(11_000)));

  const { values } = await drainBuffer(await openBuffer(directory));

  expect(values).toEqual(listIntegers(11_000));
});

test('the age of a reading includes the time that the connector was stopped', async () => {
  const directory = createTemporaryDirectory();
  await (await openBuffer(directory)).append(createReadings(70));
  vi.setSystemTime(Date.now() + HOUR_MS);

  const { agesMs } = await drainBuffer(await openBuffer(directory));

  expect(agesMs).toEqual([HOUR_MS]);
});

test("setting the computer's clock does not change the ages", async () => {
  const buffer = await openBuffer();
  await buffer.append(createReadings(70));
  vi.advanceTimersByTime(5000);
  vi.setSystemTime(new Date('1998-01-01'));

  expect((await drainBuffer(buffer)).agesMs).toEqual([5000]);
});

test('readings stay when their delivery fails', async () => {
  const buffer = await openBuffer();
  await buffer.append(createReadings(70));

  await expect(buffer.deliverOldest(() => Promise.reject(new Error('offline')))).rejects.toThrow('offline');

  expect((await drainBuffer(buffer)).values).toEqual([70]);
});

test('a reading appended during a delivery is kept', async () => {
  const buffer = await openBuffer();
  await buffer.append(createReadings(70));

  await buffer.deliverOldest(() => buffer.append(createReadings(71)));

  expect((await drainBuffer(buffer)).values).toEqual([71]);
});

test('a line truncated by a power failure loses only that reading', async () => {
  const directory = createTemporaryDirectory();
  await (await openBuffer(directory)).append(createReadings(70, null));
  await appendFile(path.join(directory, '1.jsonl'), '\n{"key":"oil","value":7');

  expect((await drainBuffer(await openBuffer(directory))).values).toEqual([70, null]);
});

test('a full buffer drops its oldest readings and calls onOverflow', async () => {
  const onOverflow = vi.fn();
  const buffer = await openBuffer(undefined, onOverflow);

  await buffer.append(createReadings(...listIntegers(13_000)));

  expect((await drainBuffer(buffer)).values).toEqual(listIntegers(13_000).slice(1000));
  expect(onOverflow).toHaveBeenCalledOnce();
});
