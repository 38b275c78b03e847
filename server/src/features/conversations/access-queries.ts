import type { Queryable } from '../../database/database.js';
import type { Role } from '../ecosystems/roles.js';

/** What writers need to know about a conversation to authorize a write and address its events. */
export interface ConversationHeader {
  id: string;
  ecosystemId: string;
  kind: 'chat' | 'topic';
  title: string;
  isOpen: boolean;
  isDirect: boolean;
  archived: boolean;
}

/** The columns of a `ConversationHeader`, from `conversations` with the alias `c`. */
export const CONVERSATION_HEADER_COLUMNS = `
  c.id, c.ecosystem_id as "ecosystemId", c.kind, c.title, c.is_open as "isOpen",
  c.direct_user_ids is not null as "isDirect", c.archived`;

export function getConversationHeader(database: Queryable, conversationId: string) {
  return database.queryRow<ConversationHeader>(
    `select ${CONVERSATION_HEADER_COLUMNS} from conversations c where c.id = $1`,
    [conversationId],
  );
}

export function findReadableConversation(database: Queryable, userId: string, conversationId: string) {
  return database.queryOptionalRow<ConversationHeader & { role: Role }>(
    `select ${CONVERSATION_HEADER_COLUMNS}, reader.role
     from conversation_readers reader
     join conversations c on c.id = reader.conversation_id
     where reader.user_id = $1 and reader.conversation_id = $2`,
    [userId, conversationId],
  );
}

export function findBotConversation(database: Queryable, botId: string, conversationId: string) {
  return database.queryOptionalRow<ConversationHeader>(
    `select ${CONVERSATION_HEADER_COLUMNS}
     from conversation_bots cb
     join conversations c on c.id = cb.conversation_id
     where cb.bot_id = $1 and cb.conversation_id = $2`,
    [botId, conversationId],
  );
}
