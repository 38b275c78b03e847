import type { Queryable } from '../../database/database.js';
import { MESSAGE_COLUMNS } from '../messages/queries.js';
import type { Conversation, ConversationUpdate } from './schemas.js';
import { UNREAD_COUNT_SQL } from './unread-count.js';

/** Joins `direct`, the other person of a direct chat as user $1 sees it, to `conversations c`. */
const JOIN_DIRECT_USER = `
  left join lateral (select (array_remove(c.direct_user_ids, $1))[1] as id) as direct on true`;

/** The title that user $1 sees. An account that was deleted before its activation leaves only its ID. */
export const TITLE_SQL = `coalesce((select display_name from users where id = direct.id), direct.id, c.title)`;

const UPDATE_COLUMNS = `
  c.id, c.ecosystem_id as "ecosystemId", c.kind, ${TITLE_SQL} as title, c.description, c.is_open as "isOpen",
  c.direct_user_ids is not null as "isDirect", direct.id as "directUserId",
  (select id from bots where conversation_id = c.id) as "ownerBotId",
  array(select bot_id::text from conversation_bots where conversation_id = c.id order by 1) as "botIds",
  case when not c.is_open then (select count(*) from conversation_users where conversation_id = c.id) end
    as "memberCount",
  c.archived, c.created_by as "createdBy", c.created_at as "createdAt", c.revision`;

const LAST_MESSAGE_SQL = `(
  select to_jsonb(last_message) || jsonb_build_object(
           'createdAt', to_iso_string("createdAt"), 'lastReplyAt', to_iso_string("lastReplyAt"))
  from (select ${MESSAGE_COLUMNS} from messages m
        where m.conversation_id = c.id order by m.created_at desc limit 1) as last_message
)`;

/** Selects the conversations that user $1 can read. Callers append further conditions. */
export const SELECT_CONVERSATIONS = `
  select ${UPDATE_COLUMNS}, reader.last_read_at as "lastReadAt", ${UNREAD_COUNT_SQL} as "unreadCount",
         ${LAST_MESSAGE_SQL} as "lastMessage"
  from conversation_readers reader
  join conversations c on c.id = reader.conversation_id
  ${JOIN_DIRECT_USER}
  where reader.user_id = $1`;

export const ORDER_BY_ACTIVITY = 'order by coalesce(c.last_message_at, c.created_at) desc, c.id';

export function listConversations(database: Queryable, userId: string, ecosystemId: string) {
  return database.queryRows<Conversation>(
    `${SELECT_CONVERSATIONS} and c.id = any (list_readable_conversation_ids($2, $1)) ${ORDER_BY_ACTIVITY}`,
    [userId, ecosystemId],
  );
}

export function findConversation(database: Queryable, userId: string, conversationId: string) {
  return database.queryOptionalRow<Conversation>(`${SELECT_CONVERSATIONS} and c.id = $2`, [
    userId,
    conversationId,
  ]);
}

/** `userId` matters only for a direct chat. */
export function getConversationUpdate(database: Queryable, conversationId: string, userId: string | null) {
  return database.queryRow<ConversationUpdate>(
    `select ${UPDATE_COLUMNS} from conversations c ${JOIN_DIRECT_USER} where c.id = $2`,
    [userId, conversationId],
  );
}
