import type { Queryable } from '../../database/database.js';
import type { Bot, BotConversation, DeclaredCommand, UpdateBotRequest } from './schemas.js';

export const BOT_IDENTITY_COLUMNS = `
  id, ecosystem_id as "ecosystemId", conversation_id as "conversationId", name`;

export const BOT_COLUMNS = `${BOT_IDENTITY_COLUMNS}, description, status, is_online as "isOnline",
  last_seen_at as "lastSeenAt", heartbeat_timeout_seconds as "heartbeatTimeoutSeconds", commands,
  created_at as "createdAt", revision`;

export function listBots(database: Queryable, ecosystemId: string): Promise<Bot[]> {
  return database.queryRows<Bot>(
    `select ${BOT_COLUMNS} from bots where ecosystem_id = $1 order by status, lower(name)`,
    [ecosystemId],
  );
}

export function getBot(database: Queryable, botId: string): Promise<Bot> {
  return database.queryRow<Bot>(`select ${BOT_COLUMNS} from bots where id = $1`, [botId]);
}

export function lockBot(transaction: Queryable, botId: string): Promise<Bot> {
  return transaction.queryRow<Bot>(`select ${BOT_COLUMNS} from bots where id = $1 for no key update`, [
    botId,
  ]);
}

/** Returns those of `botIds` that are active bots of the ecosystem. */
export async function filterActiveBotIds(database: Queryable, ecosystemId: string, botIds: string[]) {
  const rows = await database.queryRows<{ id: string }>(
    `select id from bots where ecosystem_id = $1 and id = any ($2) and status = 'active'`,
    [ecosystemId, botIds],
  );
  return new Set(rows.map(({ id }) => id));
}

export function listActiveBotsInConversation(database: Queryable, conversationId: string): Promise<Bot[]> {
  return database.queryRows<Bot>(
    `select ${BOT_COLUMNS} from bots
     where status = 'active' and id in (select bot_id from conversation_bots where conversation_id = $1)
     order by lower(name)`,
    [conversationId],
  );
}

/** With `readerId`, only the conversations that this user can read. */
export function listBotConversations(database: Queryable, botId: string, readerId: string | null = null) {
  return database.queryRows<BotConversation>(
    `select c.id, c.kind, c.title
     from conversation_bots cb
     join conversations c on c.id = cb.conversation_id
     where cb.bot_id = $1
       and ($2::text is null
            or exists (select from conversation_readers where conversation_id = c.id and user_id = $2))
     order by c.created_at`,
    [botId, readerId],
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

export function updateBotSettings(database: Queryable, botId: string, changes: UpdateBotRequest) {
  const { name, description, heartbeatTimeoutSeconds } = changes;
  return database.queryRow<Bot>(
    `update bots
     set name = coalesce($2, name), description = coalesce($3, description),
         heartbeat_timeout_seconds = case when $4 then $5 else heartbeat_timeout_seconds end,
         is_heartbeat_configured = is_heartbeat_configured or $4, revision = revision + 1
     where id = $1
     returning ${BOT_COLUMNS}`,
    [botId, name, description, heartbeatTimeoutSeconds !== undefined, heartbeatTimeoutSeconds],
  );
}

/** Returns null if the timeout has been set before. */
export function initializeHeartbeatTimeout(database: Queryable, botId: string, timeoutSeconds: number) {
  return database.queryOptionalRow<Bot>(
    `update bots set heartbeat_timeout_seconds = $2, is_heartbeat_configured = true, revision = revision + 1
     where id = $1 and not is_heartbeat_configured
     returning ${BOT_COLUMNS}`,
    [botId, timeoutSeconds],
  );
}

/** Returns null if the bot has declared these commands already. */
export function updateDeclaredCommands(database: Queryable, botId: string, commands: DeclaredCommand[]) {
  return database.queryOptionalRow<Bot>(
    `update bots set commands = $2, revision = revision + 1
     where id = $1 and commands <> $2
     returning ${BOT_COLUMNS}`,
    [botId, JSON.stringify(commands)],
  );
}

/** Returns null if the bot is already revoked. */
export function markBotRevoked(database: Queryable, botId: string): Promise<Bot | null> {
  return database.queryOptionalRow<Bot>(
    `update bots set status = 'revoked', is_online = false, revision = revision + 1
     where id = $1 and status = 'active'
     returning ${BOT_COLUMNS}`,
    [botId],
  );
}
