import type { Queryable } from '../../database/database.js';
import type { OpenRuleAlarm } from './alarm-plan.js';
import type { FieldState } from './field-states.js';

export const READING_RETENTION_MS = 30 * 24 * 60 * 60_000;
export const FINE_ROLLUP_SECONDS = 15;
export const COARSE_ROLLUP_SECONDS = 300;
const DELETE_CHUNK_ROW_COUNT = 10_000;

export interface NumericReading {
  key: string;
  value: number;
  /** Epoch milliseconds. */
  time: number;
}

/**
 * Stores the field states, the readings and both rollups of the readings in one statement. Stores nothing and
 * returns false if the card is no longer at `card.revision`, which cannot happen while it is locked.
 */
export async function storeFieldStates(
  database: Queryable,
  card: { id: string; revision: number },
  states: FieldState[],
  readings: NumericReading[],
): Promise<boolean> {
  const rowCount = await database.execute(
    `with card as (
       update cards set field_states = $2, revision = revision + 1, updated_at = $3
       where id = $1 and revision = $7
       returning id
     ), reading as (
       select field_key, to_timestamp(time_ms / 1000) as recorded_at, value
       from unnest($4::text[], $5::double precision[], $6::double precision[]) as r (field_key, time_ms, value)
       where exists (select from card)
     ), batch as (
       insert into reading_batches (card_id, bucket_start, field_keys, recorded_times, reading_values)
       select $1, date_bin('${COARSE_ROLLUP_SECONDS} seconds', recorded_at, 'epoch'),
              array_agg(field_key), array_agg(recorded_at), array_agg(value)
       from reading
       group by 2
     ), rollup as (
       insert into reading_rollups as stored (card_id, field_key, resolution_seconds, bucket_start,
                                              min_value, max_value, value_sum, reading_count)
       select $1, field_key, seconds, date_bin(seconds * interval '1 second', recorded_at, 'epoch'),
              min(value), max(value), sum(value), count(*)
       from reading
       cross join (values (${FINE_ROLLUP_SECONDS}), (${COARSE_ROLLUP_SECONDS})) as resolution (seconds)
       group by 2, 3, 4
       on conflict (card_id, field_key, resolution_seconds, bucket_start) do update
       set min_value = least(stored.min_value, excluded.min_value),
           max_value = greatest(stored.max_value, excluded.max_value),
           value_sum = stored.value_sum + excluded.value_sum,
           reading_count = stored.reading_count + excluded.reading_count
     )
     select from card`,
    [
      card.id,
      JSON.stringify(states),
      new Date(),
      readings.map(({ key }) => key),
      readings.map(({ time }) => time),
      readings.map(({ value }) => value),
      card.revision,
    ],
  );
  return rowCount > 0;
}

export function listOpenRuleAlarms(database: Queryable, botId: string, cardKey: string) {
  return database.queryRows<OpenRuleAlarm>(
    `select code, severity, value
     from alarms
     where bot_id = $1 and state <> 'resolved' and starts_with(code, $2)`,
    [botId, `rule:${cardKey}:`],
  );
}

/** Deletes in chunks, so that no transaction runs for long. */
export async function deleteExpiredReadings(database: Queryable): Promise<void> {
  const cutoff = new Date(Date.now() - READING_RETENTION_MS - COARSE_ROLLUP_SECONDS * 1000);
  for (const table of ['reading_batches', 'reading_rollups']) {
    let deletedCount: number;
    do {
      deletedCount = await database.execute(
        `delete from ${table}
         where ctid = any (array(select ctid from ${table}
                                 where bucket_start at time zone 'UTC' < $1::timestamp
                                 order by bucket_start at time zone 'UTC'
                                 limit $2))`,
        [cutoff.toISOString(), DELETE_CHUNK_ROW_COUNT],
      );
    } while (deletedCount === DELETE_CHUNK_ROW_COUNT);
  }
}
