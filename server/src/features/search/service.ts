import type { Queryable } from '../../database/database.js';
import { createPage } from '../../database/pagination.js';
import { createNotFoundError } from '../../http/errors.js';
import type { MemberCaller } from '../ecosystems/access.js';
import { findReadableMessage } from '../messages/queries.js';
import {
  searchAllMessages,
  searchConversations,
  searchRecentMessages,
  type SearchRequest,
} from './queries.js';
import type { SearchQuery, SearchResults } from './schemas.js';

const PAGE_SIZE = 20;

/** The word index is needed only if the recent messages cannot fill a page. */
async function searchMessages(database: Queryable, request: SearchRequest) {
  const recentMatches = await searchRecentMessages(database, request);
  return recentMatches.length === request.limit ? recentMatches : searchAllMessages(database, request);
}

export async function searchEcosystem(
  database: Queryable,
  { userId, ecosystemId }: MemberCaller,
  query: SearchQuery,
): Promise<SearchResults> {
  const before = query.before ? await findReadableMessage(database, userId, query.before) : null;
  if (query.before && !before) throw createNotFoundError('before', query.before);

  const request = { userId, ecosystemId, text: query.q, before, limit: PAGE_SIZE };
  const [conversations, matches] = await Promise.all([
    before ? [] : searchConversations(database, request),
    searchMessages(database, { ...request, limit: PAGE_SIZE + 1 }),
  ]);
  const { items: messages, nextCursor } = createPage(matches, PAGE_SIZE, ({ id }) => id);
  return { conversations, messages, nextCursor };
}
