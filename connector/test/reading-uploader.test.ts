import { pino } from 'pino';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openDiskBuffer } from '../src/readings/disk-buffer.js';
import { createReadingUploader } from '../src/readings/reading-uploader.js';
import { createTagTracker } from '../src/readings/tag-tracker.js';
import { createTag, createTemporaryDirectory } from './support/config.js';

async function createFixture() {
  const directory = createTemporaryDirectory();
  const buffer = await openDiskBuffer({ directory, maxReadingCount: 10_000, onOverflow: () => {} });
  const sendReadings = vi.fn(async () => {});
  const uploader = createReadingUploader({ buffer, sendReadings, logger: pino({ enabled: false }) });
  const tracker = createTagTracker({
    tags: [createTag()],
    staleAfterMs: 120_000,
    silenceTimeoutMs: 120_000,
    onReading: uploader.enqueue,
  });

  function startUploader() {
    const controller = new AbortController();
    const completion = uploader.run(tracker, controller.signal);
    onTestFinished(() => {
      controller.abort();
      return completion;
    });
  }

  return {
    buffer,
    sendReadings,
    startUploader,
    recordValue: (value) => tracker.recordSample({ tagKey: 'oil', value }),
    listBatches: () => sendReadings.mock.calls.map(([readings]) => readings.map((reading) => reading.value)),
  };
}

test('after an outage the current value is sent before the buffered ones', async () => {
  const { buffer, sendReadings, startUploader, recordValue, listBatches } = await createFixture();
  sendReadings.mockRejectedValue(new Error('offline'));
  [70, 95, 72].forEach(recordValue);
  startUploader();
  await expect.poll(buffer.isEmpty).toBe(false);

  sendReadings.mockReset();

  await expect.poll(listBatches).toEqual([[72], [70, 95, 72]]);
});

test('after a restart the buffer waits for the first current value', async () => {
  const { buffer, startUploader, recordValue, listBatches } = await createFixture();
  await buffer.append([{ key: 'oil', value: 95, observedAtMs: 0 }]);
  startUploader();

  recordValue(70);

  await expect.poll(listBatches).toEqual([[70], [95]]);
});

test('a reading observed during a slow request is not dated before the end of that request', async () => {
  const { sendReadings, startUploader, recordValue, listBatches } = await createFixture();
  let finishRequest;
  sendReadings.mockImplementationOnce(() => new Promise((resolve) => (finishRequest = resolve)));
  recordValue(70);
  startUploader();
  await expect.poll(listBatches).toEqual([[70]]);
  recordValue(71);

  const finishedAtMs = performance.now();
  finishRequest();

  await expect.poll(listBatches).toEqual([[70], [71]]);
  expect(sendReadings.mock.calls[1][0][0].observedAtMs).toBeGreaterThanOrEqual(finishedAtMs);
});
