import type { Queryable } from '../../database/database.js';
import { MESSAGE_COLUMNS } from './queries.js';
import type { MessageFilter } from './request-schemas.js';
import type { Message } from './schemas.js';

export interface MessageRange {
  conversationId: string;
  parentId?: string;
  filter?: MessageFilter;
  after?: Date;
  before?: Date;
}

/** Each condition but `posts` is the predicate of a partial index. */
const FILTER_CONDITIONS: Record<MessageFilter, string> = {
  posts: 'm.parent_id is null',
  pinned: 'm.pinned',
  attachments: `m.attachments <> '[]'`,
  modified: 'm.revision > 1',
};

/** Returns the first `limit` messages of `range` in the given order of `createdAt`. */
export function selectMessages(
  database: Queryable,
  range: MessageRange,
  order: 'asc' | 'desc',
  limit: number,
) {
  const { conversationId, parentId, filter, after, before } = range;
  return database.queryRows<Message>(
    `select ${MESSAGE_COLUMNS}
     from messages m
     where m.conversation_id = $1 and m.created_at > $2 and m.created_at < $3
       and ${parentId ? 'm.parent_id = $4' : '$4::uuid is null'}
       and ${filter ? FILTER_CONDITIONS[filter] : 'true'}
     order by m.created_at ${order}
     limit $5`,
    [conversationId, after ?? '-infinity', before ?? 'infinity', parentId, limit],
  );
}
