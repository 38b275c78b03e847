import type { Queryable } from '../../database/database.js';
import type { Message } from './schemas.js';

export type NewMessage = Omit<Message, 'createdAt'>;

/**
 * Inserts the `NewMessage` in $2 into conversation $1, at time $3 or later. The lock on the conversation row
 * makes `created_at` unique and increasing in commit order.
 */
const INSERT_MESSAGE = `
  with conversation as (
    update conversations
    set last_message_at = greatest($3, last_message_at + interval '1 millisecond')
    where id = $1
    returning id, last_message_at
  ), inserted as (
    insert into messages (id, conversation_id, created_at, sender_type, sender_id, sender_name, client_id, body,
                          attachments, mentions, commands, card_id, card_title, alarm_id, parent_id, quote)
    select message.id, conversation.id, last_message_at, "senderType", "senderId", "senderName", "clientId", body,
           attachments, mentions, commands, "cardId", "cardTitle", "alarmId", "parentId", quote
    from conversation, jsonb_to_record($2) as message (
      id uuid, "senderType" text, "senderId" text, "senderName" text, "clientId" text, body text,
      attachments jsonb, mentions jsonb, commands jsonb, "cardId" uuid, "cardTitle" text, "alarmId" uuid,
      "parentId" uuid, quote jsonb
    )
    returning to_iso_string(created_at) as "createdAt"
  )`;

export async function insertMessage(database: Queryable, message: NewMessage): Promise<Message> {
  const { createdAt } = await database.queryRow<{ createdAt: string }>(
    `${INSERT_MESSAGE} select "createdAt" from inserted`,
    [message.conversationId, JSON.stringify(message), new Date()],
  );
  return { ...message, createdAt };
}

/** Also inserts the outbox event, so that the write is atomic without `begin` and `commit`. */
export async function insertMessageWithEvent(
  database: Queryable,
  message: NewMessage,
  event: { name: string; rooms: string[] },
): Promise<Message> {
  const { createdAt } = await database.queryRow<{ createdAt: string }>(
    `${INSERT_MESSAGE}, event as (
       insert into outbox_events (name, rooms, payload)
       select $4, $5, ($2 || to_jsonb(inserted))::json from inserted
     )
     select "createdAt" from inserted`,
    [message.conversationId, JSON.stringify(message), new Date(), event.name, event.rooms],
  );
  return { ...message, createdAt };
}
