import type { Queryable } from '../../database/database.js';
import { ORDER_BY_ACTIVITY, SELECT_CONVERSATIONS, TITLE_SQL } from '../conversations/queries.js';
import type { Conversation } from '../conversations/schemas.js';
import { MESSAGE_COLUMNS } from '../messages/queries.js';
import type { Message } from '../messages/schemas.js';

const RECENT_MESSAGE_COUNT = 20_000;

export interface SearchRequest {
  userId: string;
  ecosystemId: string;
  text: string;
  /** Only messages older than this one match. */
  before: Pick<Message, 'id' | 'createdAt'> | null;
  limit: number;
}

const IS_BEFORE_CURSOR = '(created_at, id) < ($4, $5::uuid)';
/**
 * The subqueries are evaluated once per statement. `is true` keeps the second one a hashed filter: as a join,
 * the planner would repeat the scan of the word index for every conversation.
 */
const IS_MATCH = `
  search_vector @@ (select to_search_query($3))
  and (conversation_id in (select unnest(list_readable_conversation_ids($2, $1)))) is true`;

function selectMessages(database: Queryable, matchesSql: string, request: SearchRequest) {
  const { userId, ecosystemId, text, before, limit } = request;
  return database.queryRows<Message>(
    `select ${MESSAGE_COLUMNS}
     from (${matchesSql} order by created_at desc, id desc limit $6) as match
     join messages m on m.id = match.id
     order by m.created_at desc, m.id desc`,
    [userId, ecosystemId, text, before?.createdAt ?? 'infinity', before?.id, limit],
  );
}

/** Scans the newest messages in order and stops at `limit` matches, which is quick for a common word. */
export function searchRecentMessages(database: Queryable, request: SearchRequest) {
  const matchesSql = `
    select id
    from (select id, conversation_id, created_at, search_vector from messages where ${IS_BEFORE_CURSOR}
          order by created_at desc, id desc limit ${RECENT_MESSAGE_COUNT}) as recent
    where ${IS_MATCH}`;
  return selectMessages(database, matchesSql, request);
}

/** Reads every match from the word index before sorting, which is quick for a rare word. */
export function searchAllMessages(database: Queryable, request: SearchRequest) {
  const matchesSql = `
    with matches as materialized (select id, created_at from messages where ${IS_MATCH})
    select id from matches where ${IS_BEFORE_CURSOR}`;
  return selectMessages(database, matchesSql, request);
}

export function searchConversations(database: Queryable, request: SearchRequest) {
  return database.queryRows<Conversation>(
    `${SELECT_CONVERSATIONS} and c.id = any (list_readable_conversation_ids($2, $1))
       and to_search_vector(${TITLE_SQL}) @@ (select to_search_query($3))
     ${ORDER_BY_ACTIVITY}
     limit $4`,
    [request.userId, request.ecosystemId, request.text, request.limit],
  );
}
