import { queryOptions, type QueryKey } from '@tanstack/react-query';
import { addMilliseconds } from 'date-fns/addMilliseconds';

import { isOwnMessage } from '../utils/chat/isOwnMessage';
import {
  applyMessages,
  EPOCH,
  keepNewestMessages,
  startsAfter,
  timelineScopeSchema,
  type Timeline,
  type TimelineScope,
} from '../utils/chat/timeline';
import { fetchMessagePage, type Message, type MessagePageQuery } from './messages';
import { MEMORY_ONLY, queryClient } from './queryClient';

/** What a timeline keeps in storage, and in memory while it is off screen. */
export const RETAINED_MESSAGE_COUNT = 100;
const CATCH_UP_PAGE_SIZE = 100;
/** Beyond this page count, refetching the newest page is faster than catching up. */
const MAX_CATCH_UP_PAGE_COUNT = 3;

export function fetchTimelinePage(scope: TimelineScope, query: MessagePageQuery, signal?: AbortSignal) {
  const scopedQuery = { filter: scope.filter, parentId: scope.threadId, ...query };
  return fetchMessagePage(scope.conversationId, scopedQuery, signal);
}

async function fetchTimeline(scope: TimelineScope, signal: AbortSignal): Promise<Timeline> {
  const { items, olderCursor, newerCursor } = await fetchTimelinePage(
    scope,
    { around: scope.anchorId },
    signal,
  );
  return {
    scope,
    messages: items,
    syncedUntil: items.at(-1)?.createdAt ?? EPOCH,
    hasOlder: olderCursor !== null,
    hasNewer: newerCursor !== null,
  };
}

/** Returns null if the range is too long to catch up on. */
async function fetchRange(scope: TimelineScope, range: MessagePageQuery, signal: AbortSignal) {
  const messages: Message[] = [];
  let { after } = range;
  for (let pageCount = 0; pageCount < MAX_CATCH_UP_PAGE_COUNT; pageCount++) {
    const page = await fetchTimelinePage(scope, { ...range, after, limit: CATCH_UP_PAGE_SIZE }, signal);
    messages.push(...page.items);
    if (page.newerCursor === null) return messages;
    after = page.newerCursor;
  }
  return null;
}

/** Fetches what was added after the timeline's cursor, and what was modified before it. */
async function fetchChanges({ scope, messages, syncedUntil, hasNewer }: Timeline, signal: AbortSignal) {
  const oldest = messages[0];
  // If trimming has dropped the messages at the cursor, any that are missing after it cannot be placed.
  if (!oldest || oldest.createdAt > syncedUntil) return null;

  const loadedRange = {
    after: addMilliseconds(oldest.createdAt, -1).toISOString(),
    before: addMilliseconds(syncedUntil, 1).toISOString(),
  };
  const [added, modified] = await Promise.all([
    hasNewer ? [] : fetchRange(scope, { after: syncedUntil }, signal),
    fetchRange(scope, { ...loadedRange, filter: 'modified' }, signal),
  ]);
  return added && modified && { added, modified };
}

export function getTimelinesKey(conversationId: string) {
  return ['timeline', conversationId];
}

export function getTimelineScope(queryKey: QueryKey): TimelineScope {
  return timelineScopeSchema.parse(queryKey.at(-1));
}

/** A refetch is the catch-up: it keeps the loaded messages and fetches only the changes. */
export function getTimelineQuery(scope: TimelineScope) {
  const queryKey = [...getTimelinesKey(scope.conversationId), scope];
  const getCached = () => queryClient.getQueryData<Timeline>(queryKey);

  function getStoredData() {
    const timeline = getCached();
    return timeline && keepNewestMessages(timeline, RETAINED_MESSAGE_COUNT);
  }

  return queryOptions({
    queryKey,
    async queryFn({ signal }): Promise<Timeline> {
      const cached = getCached();
      // Any old message can be pinned, so pins form no range that a cursor could continue.
      const changes = cached && scope.filter !== 'pinned' && (await fetchChanges(cached, signal));
      if (!cached || !changes) return fetchTimeline(scope, signal);

      const current = getCached() ?? cached;
      const merged = applyMessages(current, [...changes.modified, ...changes.added]);
      return { ...merged, syncedUntil: changes.added.at(-1)?.createdAt ?? current.syncedUntil };
    },
    // It compares by index, so it would copy every message when older ones are prepended.
    structuralSharing: false,
    ...(scope.anchorId ? MEMORY_ONLY : { meta: { getStoredData } }),
  });
}

/** The user's own messages can follow the read mark, but are not unread. */
async function fetchFirstUnreadMessage(scope: TimelineScope, unreadAfter: string, userId: string) {
  let after: string | null = unreadAfter;
  while (after !== null) {
    const page = await fetchTimelinePage(scope, { after });
    const unreadMessage = page.items.find((message) => !isOwnMessage(message, userId));
    if (unreadMessage) return unreadMessage;
    after = page.newerCursor;
  }
  return undefined;
}

/**
 * If the first unread message is older than the newest range, loads a range around it and returns its ID,
 * which is that range's `anchorId`.
 */
export async function loadFirstUnreadRange(scope: TimelineScope, unreadAfter: string, userId: string) {
  if (!startsAfter(await queryClient.fetchQuery(getTimelineQuery(scope)), unreadAfter)) return undefined;

  const anchorId = (await fetchFirstUnreadMessage(scope, unreadAfter, userId))?.id;
  await queryClient.fetchQuery(getTimelineQuery({ ...scope, anchorId }));
  return anchorId;
}
