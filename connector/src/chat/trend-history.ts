import type { Reading } from '../readings/reading.js';

const BUCKET_DURATION_MS = 10_000;
const TREND_WINDOW_MS = 3_600_000;
const DIRECTION_WINDOW_MS = 120_000;
/** A change below this fraction of the value counts as steady. */
const STEADY_FRACTION = 0.02;

interface Bucket {
  startedAtMs: number;
  first: number;
  min: number;
  max: number;
}

export interface Trend {
  durationMinutes: number;
  min: number;
  max: number;
  direction: 'rising' | 'falling' | 'steady';
}

export type TrendHistory = ReturnType<typeof createTrendHistory>;

/** Keeps the last hour of each numeric tag in memory, in buckets of fixed duration. */
export function createTrendHistory() {
  const bucketsByKey = new Map<string, Bucket[]>();

  const listBuckets = (key: string, windowMs: number) =>
    (bucketsByKey.get(key) ?? []).filter((bucket) => performance.now() - bucket.startedAtMs <= windowMs);

  return {
    recordReading({ key, value, observedAtMs }: Reading): void {
      if (typeof value !== 'number') return;
      const bucket = bucketsByKey.get(key)?.at(-1);
      if (bucket && observedAtMs - bucket.startedAtMs < BUCKET_DURATION_MS) {
        bucket.min = Math.min(bucket.min, value);
        bucket.max = Math.max(bucket.max, value);
        return;
      }
      const newBucket = { startedAtMs: observedAtMs, first: value, min: value, max: value };
      bucketsByKey.set(key, [...listBuckets(key, TREND_WINDOW_MS), newBucket]);
    },

    getTrend(key: string, currentValue: number): Trend {
      const buckets = listBuckets(key, TREND_WINDOW_MS);
      const durationMs = performance.now() - (buckets[0]?.startedAtMs ?? performance.now());
      const change = currentValue - (listBuckets(key, DIRECTION_WINDOW_MS)[0]?.first ?? currentValue);
      const isSteady = Math.abs(change) <= Math.abs(currentValue) * STEADY_FRACTION;
      return {
        durationMinutes: Math.max(1, Math.ceil(durationMs / 60_000)),
        min: Math.min(currentValue, ...buckets.map((bucket) => bucket.min)),
        max: Math.max(currentValue, ...buckets.map((bucket) => bucket.max)),
        direction: isSteady ? 'steady' : change > 0 ? 'rising' : 'falling',
      };
    },
  };
}
