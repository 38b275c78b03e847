import type { Queryable } from '../../database/database.js';
import type { ConversationMember } from './schemas.js';

export function listConversationMembers(database: Queryable, conversationId: string) {
  return database.queryRows<ConversationMember>(
    `select u.id as "userId", u.display_name as "displayName", m.role, m.profile
     from conversation_readers reader
     join memberships m on m.ecosystem_id = reader.ecosystem_id and m.user_id = reader.user_id
     join users u on u.id = reader.user_id
     where reader.conversation_id = $1
     order by lower(u.display_name), u.id`,
    [conversationId],
  );
}

/** New people can read the history, which does not count as unread for them. */
export async function insertConversationUsers(
  database: Queryable,
  conversationId: string,
  userIds: string[],
) {
  await database.execute(
    `insert into conversation_users (conversation_id, ecosystem_id, user_id, last_read_at)
     select c.id, c.ecosystem_id, user_id, coalesce(c.last_message_at, 'epoch')
     from conversations c, unnest($2::text[]) as user_id
     where c.id = $1
     on conflict do nothing`,
    [conversationId, userIds],
  );
}

export async function insertDirectChatUser(database: Queryable, ecosystemId: string, userId: string) {
  await database.execute(
    `insert into conversation_users (conversation_id, ecosystem_id, user_id, last_read_at)
     select id, ecosystem_id, $2, coalesce(last_message_at, 'epoch')
     from conversations
     where ecosystem_id = $1 and $2 = any (direct_user_ids)`,
    [ecosystemId, userId],
  );
}

export async function insertConversationBots(database: Queryable, conversationId: string, botIds: string[]) {
  await database.execute(
    `insert into conversation_bots (conversation_id, bot_id)
     select $1, unnest($2::uuid[])
     on conflict do nothing`,
    [conversationId, botIds],
  );
}

export function deleteConversationUser(database: Queryable, conversationId: string, userId: string) {
  return database.execute('delete from conversation_users where conversation_id = $1 and user_id = $2', [
    conversationId,
    userId,
  ]);
}

export function deleteConversationBot(database: Queryable, conversationId: string, botId: string) {
  return database.execute('delete from conversation_bots where conversation_id = $1 and bot_id = $2', [
    conversationId,
    botId,
  ]);
}
