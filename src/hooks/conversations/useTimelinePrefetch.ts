import { useEffect, useEffectEvent } from 'react';

import type { Conversation } from '../../api/conversations';
import { queryClient } from '../../api/queryClient';
import { getTimelineQuery } from '../../api/timelines';
import { getLastMessageTime } from '../../sync/conversationCache';
import { sortByActivity } from '../../utils/conversations/activity';
import { useIsLive } from '../useConnection';

/** More timelines would evict other queries from the bounded cache. */
const MAX_PREFETCH_COUNT = 15;

/** A timeline that is cached and not invalidated is kept current by events. */
async function prefetchTimeline(conversation: Conversation): Promise<void> {
  const filter = conversation.kind === 'topic' ? 'posts' : undefined;
  const options = getTimelineQuery({ conversationId: conversation.id, filter });
  const state = queryClient.getQueryState(options.queryKey);
  const isCurrent =
    state?.data && (!state.isInvalidated || state.data.syncedUntil >= getLastMessageTime(conversation));
  if (!isCurrent) await queryClient.prefetchQuery(options);
}

/**
 * Caches the most recently active conversations, so that they can be read offline without having been opened.
 */
export function useTimelinePrefetch(conversations: readonly Conversation[] = []): void {
  const isLive = useIsLive();
  const recentConversations = sortByActivity(
    conversations.filter(({ lastMessage, archived }) => lastMessage && !archived),
  ).slice(0, MAX_PREFETCH_COUNT);
  const recentIdsKey = recentConversations
    .map(({ id }) => id)
    .sort()
    .join();

  // One at a time, because all phones of a plant reconnect together after an outage.
  const prefetchTimelines = useEffectEvent(async (signal: AbortSignal) => {
    for (const conversation of recentConversations) {
      if (!signal.aborted) await prefetchTimeline(conversation);
    }
  });

  useEffect(() => {
    if (!isLive) return;
    const controller = new AbortController();
    void prefetchTimelines(controller.signal);
    return () => controller.abort();
  }, [isLive, recentIdsKey]);
}
