import type { Queryable } from '../../database/database.js';
import type { MessageCommand } from './command-schema.js';
import type { Mention, Message } from './schemas.js';

export interface MessageSender {
  type: 'user' | 'bot';
  id: string;
  name: string;
}

/** The columns of a `Message`, from `messages` with the alias `m`. */
export const MESSAGE_COLUMNS = `
  m.id, m.conversation_id as "conversationId", m.sender_type as "senderType", m.sender_id as "senderId",
  m.sender_name as "senderName", m.client_id as "clientId", m.body, m.attachments, m.mentions, m.commands,
  m.card_id as "cardId", m.card_title as "cardTitle", m.alarm_id as "alarmId", m.parent_id as "parentId",
  m.quote, m.reply_count as "replyCount", m.last_reply_at as "lastReplyAt", m.pinned, m.revision,
  m.created_at as "createdAt"`;

export function findMessage(database: Queryable, messageId: string) {
  return database.queryOptionalRow<Message>(`select ${MESSAGE_COLUMNS} from messages m where m.id = $1`, [
    messageId,
  ]);
}

export function findReadableMessage(database: Queryable, userId: string, messageId: string) {
  return database.queryOptionalRow<Message>(
    `select ${MESSAGE_COLUMNS}
     from messages m
     join conversation_readers reader on reader.conversation_id = m.conversation_id
     where m.id = $1 and reader.user_id = $2`,
    [messageId, userId],
  );
}

export function findMessageByClientId(database: Queryable, sender: MessageSender, clientId: string) {
  return database.queryOptionalRow<Message>(
    `select ${MESSAGE_COLUMNS}
     from messages m
     where m.sender_id = $1 and m.client_id = $2 and m.sender_type = $3`,
    [sender.id, clientId, sender.type],
  );
}

/** Makes the conversation's other writers wait until the commit. */
export function lockConversation(transaction: Queryable, conversationId: string) {
  return transaction.queryRow<{ archived: boolean }>(
    'select archived from conversations where id = $1 for no key update',
    [conversationId],
  );
}

export async function listReaderIds(database: Queryable, conversationId: string): Promise<string[]> {
  const readers = await database.queryRows<{ userId: string }>(
    'select user_id as "userId" from conversation_readers where conversation_id = $1',
    [conversationId],
  );
  return readers.map(({ userId }) => userId);
}

export function listMentionCandidates(database: Queryable, conversationId: string) {
  return database.queryRows<Mention>(
    `select 'user' as type, u.id, u.display_name as name
     from conversation_readers reader
     join users u on u.id = reader.user_id
     where reader.conversation_id = $1
     union all
     select 'bot', b.id::text, b.name
     from conversation_bots cb
     join bots b on b.id = cb.bot_id
     where cb.conversation_id = $1 and b.status = 'active'`,
    [conversationId],
  );
}

export function incrementReplyCount(database: Queryable, postId: string, replyCreatedAt: string) {
  return database.queryRow<Message>(
    `update messages m
     set reply_count = reply_count + 1, last_reply_at = $2, revision = revision + 1
     where m.id = $1
     returning ${MESSAGE_COLUMNS}`,
    [postId, replyCreatedAt],
  );
}

export function updatePinned(database: Queryable, messageId: string, pinned: boolean) {
  return database.queryRow<Message>(
    `update messages m set pinned = $2, revision = revision + 1 where m.id = $1 returning ${MESSAGE_COLUMNS}`,
    [messageId, pinned],
  );
}

/** Replaces one entry in a single statement, so that two bots answering at once keep both results. */
export function replaceMessageCommand(database: Queryable, messageId: string, command: MessageCommand) {
  return database.queryRow<Message>(
    `update messages m
     set revision = revision + 1,
         commands = (select jsonb_agg(case when entry ->> 'id' = $2 then $3::jsonb else entry end order by index)
                     from jsonb_array_elements(m.commands) with ordinality as entries (entry, index))
     where m.id = $1
     returning ${MESSAGE_COLUMNS}`,
    [messageId, command.id, JSON.stringify(command)],
  );
}
