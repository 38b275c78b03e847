import type { Queryable } from '../../database/database.js';
import { createNotFoundError } from '../../http/errors.js';
import { type BucketRow, listBuckets } from './history-queries.js';
import type { FieldHistory, HistoryPoint, HistoryQuery, HistoryRange } from './history-schemas.js';
import { getCard } from './queries.js';
import type { Card } from './schemas.js';

const HOUR_SECONDS = 3_600;

interface HistoryScale {
  durationSeconds: number;
  bucketSeconds: number;
}

/** Each range has about as many buckets as a phone's chart has points of width. */
const RANGE_SCALES: Record<HistoryRange, HistoryScale> = {
  '15m': { durationSeconds: HOUR_SECONDS / 4, bucketSeconds: 5 },
  '1h': { durationSeconds: HOUR_SECONDS, bucketSeconds: 15 },
  '8h': { durationSeconds: 8 * HOUR_SECONDS, bucketSeconds: 120 },
  '24h': { durationSeconds: 24 * HOUR_SECONDS, bucketSeconds: 300 },
  '7d': { durationSeconds: 7 * 24 * HOUR_SECONDS, bucketSeconds: 1_800 },
};
const SPARKLINE_SCALE: HistoryScale = { durationSeconds: HOUR_SECONDS / 2, bucketSeconds: 60 };

/** Starts a new segment wherever consecutive buckets are more than `maxDistanceMs` apart. */
function splitAtGaps(buckets: BucketRow[], maxDistanceMs: number): HistoryPoint[][] {
  const segments: HistoryPoint[][] = [];
  let previousTime = -Infinity;
  for (const { time, min, max, valueSum, readingCount } of buckets) {
    if (Date.parse(time) - previousTime > maxDistanceMs) segments.push([]);
    const average = Math.min(max, Math.max(min, valueSum / readingCount));
    segments.at(-1)?.push({ time, min, max, average });
    previousTime = Date.parse(time);
  }
  return segments;
}

async function listHistories(
  database: Queryable,
  card: Card,
  fieldKeys: string[],
  { durationSeconds, bucketSeconds }: HistoryScale,
  around?: Date,
): Promise<FieldHistory[]> {
  const durationMs = durationSeconds * 1000;
  const to = new Date(Math.min(Date.now(), (around?.getTime() ?? Infinity) + durationMs / 2));
  const from = new Date(to.getTime() - durationMs);
  const buckets = await listBuckets(database, card.id, fieldKeys, { from, to, bucketSeconds });
  // A gap is a pause in which the card would have shown the value as stale.
  const maxDistanceMs = (bucketSeconds + card.staleAfterSeconds) * 1000;
  return fieldKeys.map((fieldKey) => ({
    fieldKey,
    from: from.toISOString(),
    to: to.toISOString(),
    bucketSeconds,
    segments: splitAtGaps(
      buckets.filter((bucket) => bucket.fieldKey === fieldKey),
      maxDistanceMs,
    ),
  }));
}

export async function getFieldHistory(database: Queryable, cardId: string, query: HistoryQuery) {
  const card = await getCard(database, cardId);
  const fieldKeys = card.fields.map(({ key }) => key).filter((key) => key === query.fieldKey);
  const [history] = await listHistories(database, card, fieldKeys, RANGE_SCALES[query.range], query.around);
  if (!history) throw createNotFoundError('fieldKey', query.fieldKey);
  return history;
}

export async function listSparklines(database: Queryable, cardId: string): Promise<FieldHistory[]> {
  const card = await getCard(database, cardId);
  const fieldKeys = card.fields.filter(({ displayType }) => displayType === 'trend').map(({ key }) => key);
  return listHistories(database, card, fieldKeys, SPARKLINE_SCALE);
}
