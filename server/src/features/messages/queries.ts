import type { Queryable } from '../../database/database.js';
import type { Media } from '../media/schemas.js';
import type { Message } from './schemas.js';

export interface MessageSender {
  type: 'user' | 'bot';
  id: string;
  name: string;
}

export interface MessageContent {
  sender: MessageSender;
  body: string;
  clientId: string;
  attachments?: Media[];
  card?: { id: string; title: string };
  alarmId?: string;
  parentId?: string;
}

/** The columns of a `Message`, from `messages` with the alias `m`. */
export const MESSAGE_COLUMNS = `
  m.id, m.conversation_id as "conversationId", m.sender_type as "senderType", m.sender_id as "senderId",
  m.sender_name as "senderName", m.client_id as "clientId", m.body, m.attachments, m.card_id as "cardId",
  m.card_title as "cardTitle", m.alarm_id as "alarmId", m.parent_id as "parentId", m.pinned, m.revision,
  m.created_at as "createdAt"`;

/** The lock on the conversation row makes `created_at` unique and increasing in commit order. */
export function insertMessage(database: Queryable, conversationId: string, content: MessageContent) {
  const { sender, clientId, body, attachments = [], card, alarmId, parentId } = content;
  return database.queryRow<Message>(
    `with conversation as (
       update conversations
       set last_message_at = greatest($2, last_message_at + interval '1 millisecond')
       where id = $1
       returning id, last_message_at
     )
     insert into messages as m (conversation_id, created_at, sender_type, sender_id, sender_name, client_id,
                                body, attachments, card_id, card_title, alarm_id, parent_id)
     select id, last_message_at, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12 from conversation
     returning ${MESSAGE_COLUMNS}`,
    [
      conversationId,
      new Date(),
      sender.type,
      sender.id,
      sender.name,
      clientId,
      body,
      JSON.stringify(attachments),
      card?.id,
      card?.title,
      alarmId,
      parentId,
    ],
  );
}
