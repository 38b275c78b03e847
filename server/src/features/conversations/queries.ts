import type { Queryable } from '../../database/database.js';
import { CONVERSATION_HEADER_COLUMNS, type ConversationHeader } from './access-queries.js';

export interface NewConversation extends Pick<
  ConversationHeader,
  'ecosystemId' | 'kind' | 'title' | 'isOpen'
> {
  description: string | null;
  createdBy: string;
}

export function insertConversation(database: Queryable, conversation: NewConversation) {
  const { ecosystemId, kind, title, description, isOpen, createdBy } = conversation;
  return database.queryRow<ConversationHeader>(
    `insert into conversations as c (ecosystem_id, kind, title, description, is_open, created_by, created_at)
     values ($1, $2, $3, $4, $5, $6, $7)
     returning ${CONVERSATION_HEADER_COLUMNS}`,
    [ecosystemId, kind, title, description, isOpen, createdBy, new Date()],
  );
}

export async function insertConversationBot(database: Queryable, conversationId: string, botId: string) {
  await database.execute(
    'insert into conversation_bots (conversation_id, bot_id) values ($1, $2) on conflict do nothing',
    [conversationId, botId],
  );
}
