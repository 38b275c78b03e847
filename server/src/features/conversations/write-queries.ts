import type { Queryable } from '../../database/database.js';
import { CONVERSATION_HEADER_COLUMNS, type ConversationHeader } from './access-queries.js';
import type { ConversationUpdate } from './schemas.js';

export type NewConversation = Pick<
  ConversationUpdate,
  'ecosystemId' | 'kind' | 'title' | 'description' | 'isOpen' | 'createdBy'
>;

export function insertConversation(database: Queryable, conversation: NewConversation) {
  const { ecosystemId, kind, title, description, isOpen, createdBy } = conversation;
  return database.queryRow<ConversationHeader>(
    `insert into conversations as c (ecosystem_id, kind, title, description, is_open, created_by, created_at)
     values ($1, $2, $3, $4, $5, $6, $7)
     returning ${CONVERSATION_HEADER_COLUMNS}`,
    [ecosystemId, kind, title, description, isOpen, createdBy, new Date()],
  );
}

/** Returns the pair's one direct chat, also when both people start it at the same moment. */
export function upsertDirectChat(
  database: Queryable,
  ecosystemId: string,
  creatorId: string,
  otherUserId: string,
) {
  return database.queryRow<ConversationHeader>(
    `insert into conversations as c (ecosystem_id, kind, title, is_open, direct_user_ids, created_by, created_at)
     values ($1, 'chat', '', false, $2, $3, $4)
     on conflict (ecosystem_id, direct_user_ids) where direct_user_ids is not null
     do update set revision = c.revision + 1
     returning ${CONVERSATION_HEADER_COLUMNS}`,
    [ecosystemId, [creatorId, otherUserId].sort(), creatorId, new Date()],
  );
}

/** Also locks the row, which serializes changes to one conversation. */
export async function incrementRevision(database: Queryable, conversationId: string) {
  await database.execute('update conversations set revision = revision + 1 where id = $1', [conversationId]);
}

export async function updateConversationDetails(
  database: Queryable,
  { id, title, description, archived }: Pick<ConversationUpdate, 'id' | 'title' | 'description' | 'archived'>,
) {
  await database.execute(
    'update conversations set title = $2, description = $3, archived = $4 where id = $1',
    [id, title, description, archived],
  );
}

/** Returns null if the conversation already has this title. */
export function updateTitle(database: Queryable, conversationId: string, title: string) {
  return database.queryOptionalRow<ConversationHeader>(
    `update conversations c set title = $2, revision = revision + 1
     where id = $1 and title <> $2
     returning ${CONVERSATION_HEADER_COLUMNS}`,
    [conversationId, title],
  );
}

/**
 * Moves the read mark forward, at most to the last message, so that a fast clock cannot hide later ones.
 * Locking the member's row keeps a concurrent removal from being undone by the insert.
 */
export async function advanceReadMark(
  database: Queryable,
  conversationId: string,
  userId: string,
  lastReadAt: Date,
): Promise<boolean> {
  const rowCount = await database.execute(
    `insert into conversation_users as mark (conversation_id, ecosystem_id, user_id, last_read_at)
     select c.id, c.ecosystem_id, m.user_id, least($3, c.last_message_at)
     from conversations c
     join memberships m on m.ecosystem_id = c.ecosystem_id and m.user_id = $2
     where c.id = $1 and c.last_message_at is not null
       and (c.is_open and least($3, c.last_message_at) > m.joined_at
            or exists (select from conversation_users where conversation_id = $1 and user_id = $2 for update))
     on conflict (user_id, conversation_id) do update set last_read_at = excluded.last_read_at
     where mark.last_read_at < excluded.last_read_at`,
    [conversationId, userId, lastReadAt],
  );
  return rowCount > 0;
}
