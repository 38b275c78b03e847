import type { Queryable } from '../../database/database.js';
import { ORDER_BY_ACTIVITY, SELECT_CONVERSATIONS, TITLE_SQL } from '../conversations/queries.js';
import type { Conversation } from '../conversations/schemas.js';
import { MESSAGE_COLUMNS } from '../messages/queries.js';
import type { Message } from '../messages/schemas.js';

const RECENT_MESSAGE_COUNT = 2_000;
/** Reading a message costs about as much as reading this many entries of the word index. */
const INDEX_ENTRIES_PER_MESSAGE_READ = 10;

export interface SearchRequest {
  userId: string;
  ecosystemId: string;
  text: string;
  /** Only messages older than this one match. */
  before: Pick<Message, 'id' | 'createdAt'> | null;
  limit: number;
}

const IS_BEFORE_CURSOR = `(created_at, id) < (coalesce($4::timestamptz, 'infinity'), $5::uuid)`;
/**
 * The subqueries are evaluated once per statement. `is true` keeps the second one a hashed filter: as a join,
 * the planner would repeat the scan of the word index for every conversation.
 */
const IS_MATCH = `
  search_vector @@ (select to_search_query($3))
  and (conversation_id in (select unnest(list_readable_conversation_ids($2, $1)))) is true`;

/** The scopes that the user can read, each with the periods of its first and last message. */
const SELECT_SCOPES = `
  select get_search_scope_id(c) as id, period_days,
         get_search_period(min((select min(created_at) from messages where conversation_id = c.id)), period_days)
           as first_period,
         get_search_period(max(c.last_message_at), period_days) as last_period
  from conversations c, get_search_period_days(c) as period_days
  where c.id = any (list_readable_conversation_ids($2, $1))
  group by 1, 2`;

/** The share of messages that each word matches, from PostgreSQL's statistics. It is 0 for a rare word. */
const SELECT_WORD_FREQUENCIES = `
  select word, coalesce(sum(frequency), 0) as frequency
  from unnest(tsvector_to_array(to_search_vector($3))) as word
  left join (
    select lexeme, frequency
    from pg_stats, unnest(most_common_elems::text::text[], most_common_elem_freqs) as common (lexeme, frequency)
    where schemaname = current_schema and tablename = 'messages' and attname = 'search_vector'
  ) as common on starts_with(lexeme, word)
  group by word`;

/**
 * The query for the word index, with `#` in place of the partition. It leaves out a word that is much more
 * frequent than the rarest one, because checking it in the rarest word's messages costs less.
 */
const SELECT_KEY_QUERY = `
  with words as (${SELECT_WORD_FREQUENCIES})
  select string_agg(quote_literal(key) || ':*', ' & ') as query
  from words, unnest(tsvector_to_array(to_search_keys('#', array_to_tsvector(array[word])))) as key
  where frequency <= ${INDEX_ENTRIES_PER_MESSAGE_READ} * (select min(frequency) from words)`;

/** The matches in `step.period`. `offset 0` keeps the planner from scanning in the order of the outer query. */
const SELECT_PERIOD_MATCHES = `
  select id, created_at
  from messages
  where to_search_keys(search_partition, search_vector) @@ any (array(
          select replace((select query from key_query), '#', format_search_partition(id, step.period))::tsquery
          from scopes
          where period_days = step.period_days and step.period between first_period and last_period))
    and ${IS_MATCH}
  offset 0`;

function selectMessages(database: Queryable, idsSql: string, request: SearchRequest) {
  const { userId, ecosystemId, text, before, limit } = request;
  return database.queryRows<Message>(
    `select ${MESSAGE_COLUMNS}
     from messages m
     where m.id = any (array(${idsSql}))
     order by m.created_at desc, m.id desc
     limit $6`,
    [userId, ecosystemId, text, before?.createdAt, before?.id, limit],
  );
}

/** Scans the newest messages in order and stops at `limit` matches, which is quickest for a common word. */
export function searchRecentMessages(database: Queryable, request: SearchRequest) {
  const idsSql = `
    select id
    from (select id, conversation_id, created_at, search_vector from messages where ${IS_BEFORE_CURSOR}
          order by created_at desc, id desc limit ${RECENT_MESSAGE_COUNT}) as recent
    where ${IS_MATCH}
    order by created_at desc, id desc
    limit $6`;
  return selectMessages(database, idsSql, request);
}

/**
 * Reads the word index one period at a time, from the newest, until it has `limit` matches. It does so once
 * for each length of period, and the newest of those matches form the page. A `step` holds the next period to
 * read and the matches so far. The migration `search-partitions` defines scopes, periods and partitions.
 */
export async function searchAllMessages(database: Queryable, request: SearchRequest) {
  // Otherwise each lookup of a partition would scan all keys that recent inserts left pending.
  await database.execute('select merge_pending_search_keys()');

  const idsSql = `
    with recursive scopes as materialized (${SELECT_SCOPES}),
    key_query as (${SELECT_KEY_QUERY}),
    step (period_days, final_period, period, ids) as (
      select period_days, min(first_period), least(max(last_period), get_search_period($4, period_days)), '{}'::uuid[]
      from scopes
      group by period_days
      union all
      select period_days, final_period, period - 1,
             ids || array(select id from (${SELECT_PERIOD_MATCHES}) as match where ${IS_BEFORE_CURSOR}
                          order by created_at desc, id desc limit $6::integer - cardinality(ids))
      from step
      where cardinality(ids) < $6 and period >= final_period
    )
    select unnest(ids) from step where cardinality(ids) = $6 or period < final_period`;
  return selectMessages(database, idsSql, request);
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
