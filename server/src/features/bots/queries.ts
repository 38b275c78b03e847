import type { Queryable } from '../../database/database.js';
import type { Bot } from './schemas.js';

const BOT_COLUMNS = `
  id, ecosystem_id as "ecosystemId", conversation_id as "conversationId", name, description, status,
  last_seen_at as "lastSeenAt", created_at as "createdAt", revision`;

export function listBots(database: Queryable, ecosystemId: string): Promise<Bot[]> {
  return database.queryRows<Bot>(
    `select ${BOT_COLUMNS} from bots where ecosystem_id = $1 order by status, lower(name)`,
    [ecosystemId],
  );
}

export function getBot(database: Queryable, botId: string): Promise<Bot> {
  return database.queryRow<Bot>(`select ${BOT_COLUMNS} from bots where id = $1`, [botId]);
}

export function findActiveBotBySecret(database: Queryable, secretHash: string): Promise<Bot | null> {
  return database.queryOptionalRow<Bot>(
    `select ${BOT_COLUMNS} from bots where secret_hash = $1 and status = 'active'`,
    [secretHash],
  );
}

/** Returns null if an active bot of the ecosystem has this name. */
export function insertBot(
  database: Queryable,
  bot: Pick<Bot, 'ecosystemId' | 'conversationId' | 'name' | 'description'> & { secretHash: string },
): Promise<Bot | null> {
  return database.queryOptionalRow<Bot>(
    `insert into bots (ecosystem_id, conversation_id, name, description, secret_hash, created_at)
     values ($1, $2, $3, $4, $5, $6)
     on conflict do nothing
     returning ${BOT_COLUMNS}`,
    [bot.ecosystemId, bot.conversationId, bot.name, bot.description, bot.secretHash, new Date()],
  );
}
