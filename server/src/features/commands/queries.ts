import type { Queryable } from '../../database/database.js';
import type { MessageCommand } from '../messages/command-schema.js';
import type { CommandContent, CommandReply, DeliveredCommand } from './schemas.js';

const REPLY_TIME_SAMPLE_SIZE = 20;

/** The columns that `MessageCommand` and `CardAction` share, from `commands` with the alias `c`. */
export const COMMAND_STATE_COLUMNS = `
  c.id, c.status, c.failure_reason as "failureReason", c.delivered_at is not null as "wasDelivered",
  c.expires_at as "expiresAt"`;

const COMMAND_COLUMNS = `${COMMAND_STATE_COLUMNS}, c.bot_id as "botId",
  (select name from bots where id = c.bot_id) as "botName", c.conversation_id as "conversationId",
  c.message_id as "messageId", c.card_id as "cardId", c.action_label as "actionLabel", c.content, c.reply`;

export interface Command extends MessageCommand {
  conversationId: string;
  /** Null for a card action. */
  messageId: string | null;
  /** Null for a message's command. */
  cardId: string | null;
  actionLabel: string | null;
  content: CommandContent;
  reply: CommandReply | null;
}

export interface NewCommand extends Pick<
  Command,
  'id' | 'botId' | 'conversationId' | 'content' | 'expiresAt'
> {
  userId: string;
  messageId?: string;
  action?: { cardId: string; id: string; label: string; clientId: string };
}

export interface ClaimedCommand extends Pick<Command, 'id' | 'conversationId' | 'content' | 'expiresAt'> {
  user: DeliveredCommand['user'];
}

/** Skips a card action that repeats a `clientId` or is already in flight. */
export async function insertCommand(database: Queryable, command: NewCommand): Promise<void> {
  const { id, botId, conversationId, userId, content, expiresAt, messageId, action } = command;
  await database.execute(
    `insert into commands (id, bot_id, conversation_id, user_id, kind, content, created_at, expires_at,
                           message_id, card_id, action_id, action_label, client_id)
     values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)
     on conflict do nothing`,
    [
      id,
      botId,
      conversationId,
      userId,
      content.kind,
      JSON.stringify(content),
      new Date(),
      expiresAt,
      messageId,
      action?.cardId,
      action?.id,
      action?.label,
      action?.clientId,
    ],
  );
}

/**
 * Marks the bot's waiting commands as delivered and returns them, oldest first. Of concurrent calls, one gets
 * each command. It skips a command whose sender or bot has left the conversation since.
 */
export function claimCommands(database: Queryable, botId: string): Promise<ClaimedCommand[]> {
  return database.queryRows<ClaimedCommand>(
    `with claimed as (
       update commands c set delivered_at = $2
       from conversation_bots cb, conversation_readers reader
       where c.bot_id = $1 and c.status = 'sent' and c.delivered_at is null and c.expires_at > $2
         and cb.bot_id = c.bot_id and cb.conversation_id = c.conversation_id
         and reader.user_id = c.user_id and reader.conversation_id = c.conversation_id
       returning c.id, c.conversation_id, c.user_id, c.content, c.created_at, c.expires_at, reader.ecosystem_id
     )
     select c.id, c.conversation_id as "conversationId", c.content, c.expires_at as "expiresAt",
            json_build_object('id', u.id, 'displayName', u.display_name, 'role', m.role, 'profile', m.profile)
              as "user"
     from claimed c
     join users u on u.id = c.user_id
     join memberships m on m.user_id = c.user_id and m.ecosystem_id = c.ecosystem_id
     order by c.created_at`,
    [botId, new Date()],
  );
}

/** Only for commands that were claimed but certainly never written to a connection. */
export async function releaseCommands(database: Queryable, commandIds: string[]): Promise<void> {
  await database.execute(`update commands set delivered_at = null where id = any ($1) and status = 'sent'`, [
    commandIds,
  ]);
}

export function lockDeliveredCommand(transaction: Queryable, botId: string, commandId: string) {
  return transaction.queryOptionalRow<Command>(
    `select ${COMMAND_COLUMNS} from commands c
     where c.id = $1 and c.bot_id = $2 and c.delivered_at is not null
     for update`,
    [commandId, botId],
  );
}

export function saveReply(
  database: Queryable,
  commandId: string,
  reply: CommandReply,
  failureReason: Command['failureReason'],
): Promise<Command> {
  return database.queryRow<Command>(
    `update commands c
     set reply = $2, replied_at = $3, status = $4, failure_reason = $5, revision = revision + 1
     where id = $1
     returning ${COMMAND_COLUMNS}`,
    [commandId, JSON.stringify(reply), new Date(), failureReason ? 'failed' : 'done', failureReason],
  );
}

/** Returns null if the command has a result already. */
export function markCommandTimedOut(database: Queryable, commandId: string): Promise<Command | null> {
  return database.queryOptionalRow<Command>(
    `update commands c set status = 'failed', failure_reason = 'timeout', revision = revision + 1
     where id = $1 and status = 'sent'
     returning ${COMMAND_COLUMNS}`,
    [commandId],
  );
}

/** Returns the median time from command to reply over the bot's latest replies. */
export async function getTypicalReplyMs(database: Queryable, botId: string): Promise<number | null> {
  const { medianMs } = await database.queryRow<{ medianMs: number | null }>(
    `select round(percentile_cont(0.5) within group (order by duration_ms)) as "medianMs"
     from (select extract(epoch from replied_at - created_at) * 1000 as duration_ms
           from commands
           where bot_id = $1 and replied_at is not null
           order by replied_at desc
           limit ${REPLY_TIME_SAMPLE_SIZE}) as latest_replies`,
    [botId],
  );
  return medianMs;
}
