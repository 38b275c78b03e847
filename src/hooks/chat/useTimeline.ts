import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { getTimelineQuery } from '../../api/timelines';
import { loadNewerMessages, loadOlderMessages, trimTimeline } from '../../sync/chat/messageCache';
import type { TimelineScope } from '../../utils/chat/timeline';

export interface PageLoader {
  hasMore: boolean;
  hasFailed: boolean;
  /** Does nothing while a page is loading or none is left. */
  load: () => void;
}

function usePageLoader(hasMore: boolean, loadPage: () => Promise<void>): PageLoader {
  const { mutate, isPending, isError } = useMutation({ mutationFn: loadPage });
  return { hasMore, hasFailed: isError, load: () => hasMore && !isPending && mutate() };
}

/** A conversation's messages, kept live. `query.data.messages` is oldest first. */
export function useTimeline({ conversationId, filter, threadId, anchorId }: TimelineScope) {
  const scope = useMemo(
    () => ({ conversationId, filter, threadId, anchorId }),
    [conversationId, filter, threadId, anchorId],
  );
  const query = useQuery(getTimelineQuery(scope));
  const older = usePageLoader(query.data?.hasOlder ?? false, () => loadOlderMessages(scope));
  const newer = usePageLoader(query.data?.hasNewer ?? false, () => loadNewerMessages(scope));

  useEffect(() => () => trimTimeline(scope), [scope]);

  return { query, older, newer };
}
