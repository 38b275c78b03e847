import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { Mutex } from 'async-mutex';
import { MAX_READINGS_PER_REQUEST } from '../gateway/split-readings.js';
import type { Reading } from './reading.js';
import { appendReadings, getClockOffsetMs, readReadings } from './segment-file.js';

const SEGMENT_NAME_PATTERN = /^\d+\.jsonl$/;

interface Segment {
  filePath: string;
  /** Null for a segment of an earlier process. */
  clockOffsetMs: number | null;
  freeReadingCount: number;
}

interface DiskBufferOptions {
  directory: string;
  maxReadingCount: number;
  onOverflow: () => void;
}

export type DiskBuffer = Awaited<ReturnType<typeof openDiskBuffer>>;

/** A queue of numbered files, each holding one request's worth of readings. When full it drops the oldest. */
export async function openDiskBuffer({ directory, maxReadingCount, onOverflow }: DiskBufferOptions) {
  await mkdir(directory, { recursive: true });
  const sequenceNumbers = (await readdir(directory))
    .filter((name) => SEGMENT_NAME_PATTERN.test(name))
    .map((name) => Number.parseInt(name, 10))
    .sort((a, b) => a - b);
  const getFilePath = (sequenceNumber: number) => path.join(directory, `${sequenceNumber}.jsonl`);
  let segments: Segment[] = sequenceNumbers.map((sequenceNumber) => ({
    filePath: getFilePath(sequenceNumber),
    clockOffsetMs: null,
    freeReadingCount: 0,
  }));
  let lastSequenceNumber = sequenceNumbers.at(-1) ?? 0;
  const maxSegmentCount = Math.ceil(maxReadingCount / MAX_READINGS_PER_REQUEST);
  const openedAtMs = performance.now();
  const mutex = new Mutex();

  async function removeSegment(segment: Segment): Promise<void> {
    segments = segments.filter((candidate) => candidate !== segment);
    await rm(segment.filePath, { force: true });
  }

  async function getWritableSegment(): Promise<Segment> {
    const lastSegment = segments.at(-1);
    if (lastSegment && lastSegment.freeReadingCount > 0) return lastSegment;
    while (segments[0] && segments.length >= maxSegmentCount) {
      await removeSegment(segments[0]);
      onOverflow();
    }
    lastSequenceNumber += 1;
    const filePath = getFilePath(lastSequenceNumber);
    const segment = {
      filePath,
      clockOffsetMs: getClockOffsetMs(),
      freeReadingCount: MAX_READINGS_PER_REQUEST,
    };
    await appendReadings(filePath, [], segment.clockOffsetMs);
    segments.push(segment);
    return segment;
  }

  async function readSegment(segment: Segment): Promise<Reading[]> {
    const readings = await readReadings(segment.filePath, segment.clockOffsetMs ?? getClockOffsetMs());
    if (segment.clockOffsetMs !== null) return readings;
    // If the clock was set back between two runs, a stored reading must still not count as new.
    return readings.map((reading) => ({
      ...reading,
      observedAtMs: Math.min(reading.observedAtMs, openedAtMs),
    }));
  }

  return {
    isEmpty: (): boolean => segments.length === 0,

    append: (readings: Reading[]): Promise<void> =>
      mutex.runExclusive(async () => {
        for (let index = 0; index < readings.length;) {
          const segment = await getWritableSegment();
          const batch = readings.slice(index, index + segment.freeReadingCount);
          segment.freeReadingCount -= batch.length;
          await appendReadings(segment.filePath, batch, segment.clockOffsetMs ?? getClockOffsetMs());
          index += batch.length;
        }
      }),

    /** Passes the oldest readings to `deliver`, and deletes them once it has resolved. */
    async deliverOldest(deliver: (readings: Reading[]) => Promise<void>): Promise<void> {
      const oldest = await mutex.runExclusive(async () => {
        const [segment] = segments;
        if (!segment) return null;
        segment.freeReadingCount = 0;
        return { segment, readings: await readSegment(segment) };
      });
      if (!oldest) return;
      await deliver(oldest.readings);
      await mutex.runExclusive(() => removeSegment(oldest.segment));
    },
  };
}
