import type { Queryable } from '../../database/database.js';
import { createPage } from '../../database/pagination.js';
import { createNotFoundError } from '../../http/errors.js';
import { type MessageRange, selectMessages } from './page-queries.js';
import { findMessage } from './queries.js';
import type { ListMessagesQuery } from './request-schemas.js';
import type { MessagePage } from './schemas.js';

async function readNewestPage(database: Queryable, range: MessageRange, limit: number): Promise<MessagePage> {
  const rows = await selectMessages(database, range, 'desc', limit + 1);
  const { items, nextCursor } = createPage(rows, limit, ({ createdAt }) => createdAt);
  return { items: items.reverse(), olderCursor: nextCursor, newerCursor: null };
}

async function readOldestPage(database: Queryable, range: MessageRange, limit: number): Promise<MessagePage> {
  const rows = await selectMessages(database, range, 'asc', limit + 1);
  const { items, nextCursor } = createPage(rows, limit, ({ createdAt }) => createdAt);
  return { items, olderCursor: null, newerCursor: nextCursor };
}

async function readPageAround(database: Queryable, range: MessageRange, messageId: string, limit: number) {
  const anchor = await findMessage(database, messageId);
  if (anchor?.conversationId !== range.conversationId) throw createNotFoundError('around', messageId);

  const anchorTime = Date.parse(anchor.createdAt);
  const olderLimit = Math.ceil(limit / 2);
  const [older, newerRows] = await Promise.all([
    readNewestPage(database, { ...range, before: new Date(anchorTime + 1) }, olderLimit),
    selectMessages(database, { ...range, after: new Date(anchorTime) }, 'asc', limit - olderLimit + 1),
  ]);
  const newerItems = newerRows.slice(0, limit - olderLimit);
  const hasNewer = newerRows.length > newerItems.length;
  return {
    items: [...older.items, ...newerItems],
    olderCursor: older.olderCursor,
    newerCursor: hasNewer ? (newerItems.at(-1) ?? anchor).createdAt : null,
  };
}

/** A page reports a cursor only in the directions that it was read in. */
export function listMessages(
  database: Queryable,
  conversationId: string,
  { around, limit, ...conditions }: ListMessagesQuery,
): Promise<MessagePage> {
  const range = { conversationId, ...conditions };
  if (around) return readPageAround(database, range, around, limit);
  return range.after ? readOldestPage(database, range, limit) : readNewestPage(database, range, limit);
}
