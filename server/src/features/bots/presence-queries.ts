import type { Queryable } from '../../database/database.js';
import type { BotDiagnostics } from './activity-schemas.js';
import { BOT_COLUMNS, BOT_IDENTITY_COLUMNS } from './queries.js';
import type { Bot, BotIdentity } from './schemas.js';

/** Returns null if the bot is already online, or revoked. */
export function markBotOnline(database: Queryable, botId: string): Promise<Bot | null> {
  return database.queryOptionalRow<Bot>(
    `update bots set is_online = true, last_seen_at = $2, revision = revision + 1
     where id = $1 and not is_online and status = 'active'
     returning ${BOT_COLUMNS}`,
    [botId, new Date()],
  );
}

export async function updateLastSeenTimes(database: Queryable, timesByBotId: Map<string, Date>) {
  await database.execute(
    `update bots set last_seen_at = greatest(last_seen_at, contact.time)
     from unnest($1::uuid[], $2::timestamptz[]) as contact (bot_id, time)
     where id = contact.bot_id`,
    [[...timesByBotId.keys()], [...timesByBotId.values()]],
  );
}

export function markBotsOffline(database: Queryable, lastSeenCutoff: Date): Promise<Bot[]> {
  return database.queryRows<Bot>(
    `update bots set is_online = false, revision = revision + 1
     where is_online and last_seen_at <= $1
     returning ${BOT_COLUMNS}`,
    [lastSeenCutoff],
  );
}

/** Sets the flag of active bots that exceeded their heartbeat timeout, and returns those that changed. */
export function markHeartbeatsOverdue(database: Queryable): Promise<BotIdentity[]> {
  return database.queryRows<BotIdentity>(
    `update bots set is_heartbeat_overdue = true
     where status = 'active' and not is_heartbeat_overdue
       and last_seen_at + heartbeat_timeout_seconds * interval '1 second' <= $1
     returning ${BOT_IDENTITY_COLUMNS}`,
    [new Date()],
  );
}

/** Clears the flag of active bots that returned or have no timeout, and returns those that changed. */
export function markHeartbeatsRecovered(database: Queryable): Promise<BotIdentity[]> {
  return database.queryRows<BotIdentity>(
    `update bots set is_heartbeat_overdue = false
     where status = 'active' and is_heartbeat_overdue
       and coalesce(last_seen_at + heartbeat_timeout_seconds * interval '1 second' > $1, true)
     returning ${BOT_IDENTITY_COLUMNS}`,
    [new Date()],
  );
}

export function getBotContactState(database: Queryable, botId: string) {
  return database.queryRow<Pick<BotDiagnostics, 'lastSeenAt' | 'previousSecretExpiresAt'>>(
    `select last_seen_at as "lastSeenAt",
            case when status = 'active' and previous_secret_expires_at > $2 then previous_secret_expires_at end
              as "previousSecretExpiresAt"
     from bots
     where id = $1`,
    [botId, new Date()],
  );
}
