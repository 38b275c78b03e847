import type { Queryable } from '../../database/database.js';
import { COARSE_ROLLUP_SECONDS, FINE_ROLLUP_SECONDS } from './reading-queries.js';

export interface BucketRow {
  fieldKey: string;
  time: string;
  min: number;
  max: number;
  valueSum: number;
  readingCount: number;
}

export interface BucketWindow {
  from: Date;
  to: Date;
  /** Less than the fine rollup, or a multiple of it. */
  bucketSeconds: number;
}

const SELECT_ROLLUP_BUCKETS = `
  select field_key as "fieldKey", date_bin($5 * interval '1 second', bucket_start, 'epoch') as time,
         min(min_value) as min, max(max_value) as max, sum(value_sum) as "valueSum",
         sum(reading_count) as "readingCount"
  from reading_rollups
  where card_id = $1 and field_key = any ($2) and resolution_seconds = $6 and bucket_start between $3 and $4
  group by 1, 2
  order by 2`;

const SELECT_RAW_BUCKETS = `
  select field_key as "fieldKey", date_bin($5 * interval '1 second', recorded_at, 'epoch') as time,
         min(value) as min, max(value) as max, sum(value) as "valueSum", count(*) as "readingCount"
  from reading_batches,
       unnest(field_keys, recorded_times, reading_values) as reading (field_key, recorded_at, value)
  where card_id = $1 and field_key = any ($2) and recorded_at between $3 and $4
    and bucket_start between date_bin('${COARSE_ROLLUP_SECONDS} seconds', $3::timestamptz, 'epoch') and $4
  group by 1, 2
  order by 2`;

/** Summarizes readings in buckets, oldest first, from the coarsest source that has enough detail. */
export function listBuckets(database: Queryable, cardId: string, fieldKeys: string[], window: BucketWindow) {
  const { from, to, bucketSeconds } = window;
  const values = [cardId, fieldKeys, from, to, bucketSeconds];
  const resolution = [COARSE_ROLLUP_SECONDS, FINE_ROLLUP_SECONDS].find((size) => bucketSeconds % size === 0);
  return resolution
    ? database.queryRows<BucketRow>(SELECT_ROLLUP_BUCKETS, [...values, resolution])
    : database.queryRows<BucketRow>(SELECT_RAW_BUCKETS, values);
}
