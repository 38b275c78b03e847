import { getMessageQuery, type Message } from '../../api/messages';
import { queryClient } from '../../api/queryClient';
import {
  fetchTimelinePage,
  getTimelineScope,
  getTimelinesKey,
  RETAINED_MESSAGE_COUNT,
  getTimelineQuery,
} from '../../api/timelines';
import {
  applyMessages,
  keepNewestMessages,
  mergeMessages,
  type Timeline,
  type TimelineScope,
} from '../../utils/chat/timeline';
import { updateCachedData } from '../cacheUpdates';
import { pickNewerRevision } from '../revisions';

/** Applies a new or changed message to every cached timeline of its conversation. */
export function cacheMessage(message: Message): void {
  updateCachedData(getMessageQuery(message.id).queryKey, (cached) => pickNewerRevision(cached, message));

  for (const query of queryClient
    .getQueryCache()
    .findAll({ queryKey: getTimelinesKey(message.conversationId) })) {
    const maxCount = query.getObserversCount() > 0 ? Infinity : RETAINED_MESSAGE_COUNT;
    updateCachedData(getTimelineQuery(getTimelineScope(query.queryKey)).queryKey, (timeline) =>
      keepNewestMessages(applyMessages(timeline, [message]), maxCount),
    );
  }
}

export function trimTimeline(scope: TimelineScope): void {
  updateCachedData(getTimelineQuery(scope).queryKey, (timeline) =>
    keepNewestMessages(timeline, RETAINED_MESSAGE_COUNT),
  );
}

function getCachedTimeline(scope: TimelineScope): Timeline | undefined {
  return queryClient.getQueryData(getTimelineQuery(scope).queryKey);
}

export async function loadOlderMessages(scope: TimelineScope): Promise<void> {
  const before = getCachedTimeline(scope)?.messages[0]?.createdAt;
  const page = await fetchTimelinePage(scope, { before });
  // A page fits only where it was requested: the timeline may have been trimmed or replaced since.
  updateCachedData(getTimelineQuery(scope).queryKey, (timeline) =>
    timeline.messages[0]?.createdAt === before
      ? { ...mergeMessages(timeline, page.items), hasOlder: page.olderCursor !== null }
      : timeline,
  );
}

export async function loadNewerMessages(scope: TimelineScope): Promise<void> {
  const { queryKey } = getTimelineQuery(scope);
  const after = getCachedTimeline(scope)?.syncedUntil;
  const page = await fetchTimelinePage(scope, { after });
  const syncedUntil = page.items.at(-1)?.createdAt;
  updateCachedData(queryKey, (timeline) =>
    timeline.syncedUntil === after
      ? {
          ...mergeMessages(timeline, page.items),
          syncedUntil: syncedUntil ?? timeline.syncedUntil,
          hasNewer: page.newerCursor !== null,
        }
      : timeline,
  );
  // Events were ignored while the end was not loaded, including any during this request.
  if (page.newerCursor === null) await queryClient.invalidateQueries({ queryKey });
}
