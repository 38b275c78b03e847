import type { ReadingInput } from './types.js';

export const MAX_READINGS_PER_REQUEST = 1000;
/** Long keys and text values can make 1,000 readings exceed the limit of 256 KB per request. */
const MAX_READING_BYTES_PER_REQUEST = 200_000;

export function splitReadings(readings: ReadingInput[]): ReadingInput[][] {
  const batches: ReadingInput[][] = [];
  for (let index = 0; index < readings.length; index += MAX_READINGS_PER_REQUEST) {
    batches.push(...splitBySize(readings.slice(index, index + MAX_READINGS_PER_REQUEST)));
  }
  return batches;
}

function splitBySize(readings: ReadingInput[]): ReadingInput[][] {
  const isSmallEnough = Buffer.byteLength(JSON.stringify(readings)) <= MAX_READING_BYTES_PER_REQUEST;
  if (isSmallEnough || readings.length === 1) return [readings];
  const middleIndex = Math.ceil(readings.length / 2);
  return [readings.slice(0, middleIndex), readings.slice(middleIndex)].flatMap(splitBySize);
}
