import type { Logger } from 'pino';
import { getErrorMessage } from '../utils/errors.js';
import { retryUntilAborted } from '../utils/retry.js';
import { sleep } from '../utils/timing.js';
import type { DiskBuffer } from './disk-buffer.js';
import type { Reading } from './reading.js';
import type { TagTracker } from './tag-tracker.js';

const UPLOAD_INTERVAL_MS = 250;
const SPOOL_INTERVAL_MS = 1000;

interface UploaderOptions {
  buffer: DiskBuffer;
  logger: Logger;
  /** Makes one attempt. */
  sendReadings: (readings: Reading[]) => Promise<void>;
}

/** Sends readings from memory while the server answers, and through the disk buffer while it does not. */
export function createReadingUploader({ buffer, logger, sendReadings }: UploaderOptions) {
  let pendingReadings: Reading[] = [];
  let isOnline = true;
  let lastRequest = { startedAtMs: -Infinity, finishedAtMs: -Infinity };

  async function spoolPendingReadings(): Promise<void> {
    const readings = pendingReadings.splice(0);
    await buffer.append(readings).catch((error: unknown) => {
      logger.error(`Cannot buffer ${readings.length} readings on disk: ${getErrorMessage(error)}`);
    });
  }

  /**
   * The server dates a reading as arrival time minus age, so a slow request makes its readings look newer.
   * Readings observed during that request are dated at its end, which keeps them the newer ones.
   */
  function adjustObservationTime(reading: Reading): Reading {
    if (reading.observedAtMs < lastRequest.startedAtMs) return reading;
    return { ...reading, observedAtMs: Math.max(reading.observedAtMs, lastRequest.finishedAtMs) };
  }

  async function sendLiveReadings(readings: Reading[]): Promise<void> {
    const startedAtMs = performance.now();
    await sendReadings(readings.map(adjustObservationTime));
    lastRequest = { startedAtMs, finishedAtMs: performance.now() };
  }

  /** Current values go first, then at most one buffered batch, so a backlog never delays an alarm. */
  async function uploadOnce(tracker: TagTracker): Promise<void> {
    const hasAllCurrentValues = tracker.hasStateForEveryTag();
    if (!isOnline) {
      await sendLiveReadings(tracker.listCurrentReadings());
      isOnline = true;
    }
    const readings = pendingReadings.splice(0);
    try {
      if (readings.length > 0) await sendLiveReadings(readings);
    } catch (error) {
      pendingReadings = readings.concat(pendingReadings);
      throw error;
    }
    if (buffer.isEmpty() || !hasAllCurrentValues) return;
    await buffer.deliverOldest(sendReadings);
    if (!buffer.isEmpty()) return;
    logger.info('All buffered readings are delivered');
    tracker.requestRefresh();
  }

  async function runUploadLoop(tracker: TagTracker, signal: AbortSignal): Promise<void> {
    const handleFailure = (error: Error) => {
      isOnline = false;
      logger.warn(`Readings are buffered on disk: ${getErrorMessage(error)}`);
    };
    while (!signal.aborted) {
      await retryUntilAborted(() => uploadOnce(tracker), { signal, onFailure: handleFailure });
      await sleep(UPLOAD_INTERVAL_MS, signal);
    }
  }

  async function runSpoolLoop(signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      if (!isOnline) await spoolPendingReadings();
      await sleep(SPOOL_INTERVAL_MS, signal);
    }
  }

  return {
    enqueue(reading: Reading): void {
      pendingReadings.push(reading);
    },
    async run(tracker: TagTracker, signal: AbortSignal): Promise<void> {
      await Promise.all([runUploadLoop(tracker, signal), runSpoolLoop(signal)]);
    },
    /** Stores what has not been sent. Call it after the source and `run` have stopped. */
    flushToDisk: spoolPendingReadings,
  };
}
