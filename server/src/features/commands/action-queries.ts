import type { Queryable } from '../../database/database.js';
import { COMMAND_STATE_COLUMNS } from './queries.js';
import type { CardAction } from './schemas.js';

const RECENT_ACTION_COUNT = 20;

const SELECT_CARD_ACTIONS = `
  select ${COMMAND_STATE_COLUMNS}, c.card_id as "cardId", c.action_id as "actionId", c.action_label as label,
         c.client_id as "clientId", c.user_id as "userId", u.display_name as "userName",
         c.content -> 'input' as input, c.reply, c.created_at as "createdAt", c.revision
  from commands c
  join users u on u.id = c.user_id`;

export function findCardAction(database: Queryable, commandId: string) {
  return database.queryOptionalRow<CardAction>(`${SELECT_CARD_ACTIONS} where c.id = $1`, [commandId]);
}

export function findCardActionByClientId(database: Queryable, userId: string, clientId: string) {
  return database.queryOptionalRow<CardAction>(
    `${SELECT_CARD_ACTIONS} where c.user_id = $1 and c.client_id = $2`,
    [userId, clientId],
  );
}

export function listRecentCardActions(database: Queryable, cardId: string): Promise<CardAction[]> {
  return database.queryRows<CardAction>(
    `${SELECT_CARD_ACTIONS} where c.card_id = $1 order by c.created_at desc limit ${RECENT_ACTION_COUNT}`,
    [cardId],
  );
}

/** Returns a conversation that holds the card, is not archived, and has both the user and its bot in it. */
export async function findActionConversationId(
  database: Queryable,
  cardId: string,
  userId: string,
): Promise<string | null> {
  const conversation = await database.queryOptionalRow<{ id: string }>(
    `select c.id
     from conversation_bots cb
     join conversations c on c.id = cb.conversation_id
     join conversation_readers reader on reader.conversation_id = c.id
     where cb.bot_id = (select bot_id from cards where id = $1) and reader.user_id = $2 and not c.archived
       and exists (select from messages where card_id = $1 and conversation_id = c.id)
     order by c.created_at
     limit 1`,
    [cardId, userId],
  );
  return conversation?.id ?? null;
}
