import type { Queryable } from '../../database/database.js';
import type { BotActivity } from './activity-schemas.js';
import type { BufferedActivity } from './gateway-state.js';

/** Refusals and successes are limited separately, so that neither displaces the other. */
const MAX_ACTIVITIES_PER_OUTCOME = 25;

export async function upsertActivities(database: Queryable, activities: BufferedActivity[]): Promise<void> {
  await database.execute(
    `insert into bot_activities as stored (bot_id, grouping_key, kind, subject, refusal, count, last_occurred_at)
     select "botId", "groupingKey", kind, subject, refusal, count, "lastOccurredAt"
     from json_to_recordset($1) as activity ("botId" uuid, "groupingKey" text, kind text, subject text,
                                             refusal jsonb, count bigint, "lastOccurredAt" timestamptz)
     order by "botId", "groupingKey"
     on conflict (bot_id, grouping_key) do update
     set count = stored.count + excluded.count, refusal = excluded.refusal,
         last_occurred_at = greatest(stored.last_occurred_at, excluded.last_occurred_at)`,
    [JSON.stringify(activities)],
  );
}

export async function deleteExcessActivities(database: Queryable, botIds: string[]): Promise<void> {
  await database.execute(
    `delete from bot_activities
     where (bot_id, grouping_key) in (
       select bot_id, grouping_key
       from (select bot_id, grouping_key,
                    row_number() over (partition by bot_id, kind = 'refused' order by last_occurred_at desc)
             from bot_activities
             where bot_id = any ($1)) as ranked
       where row_number > ${MAX_ACTIVITIES_PER_OUTCOME})`,
    [botIds],
  );
}

export function listActivities(database: Queryable, botId: string): Promise<BotActivity[]> {
  return database.queryRows<BotActivity>(
    `select id, kind, subject, refusal, count, last_occurred_at as "lastOccurredAt"
     from bot_activities
     where bot_id = $1
     order by last_occurred_at desc, kind = 'connected'`,
    [botId],
  );
}
