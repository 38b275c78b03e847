import { useCallback, useEffect, useState } from 'react';

import { queryClient } from '../../api/queryClient';
import { loadFirstUnreadRange, getTimelineQuery } from '../../api/timelines';
import { showErrorToast } from '../../components/ui';
import { runInBackground } from '../../services/reportError';
import { isOffline } from '../../stores/connectionStore';
import type { TimelineScope } from '../../utils/chat/timeline';
import { useCurrentUser } from '../session/useSession';

/** Where a stream should scroll. Each request is a new object, also for the same message. */
export interface StreamFocus {
  /** Absent for the newest or the first unread message. */
  messageId?: string;
  /** Set while the stream shows a range around an old message. */
  anchorId?: string;
  isFirstUnread?: boolean;
}

function isLoaded(scope: TimelineScope, messageId: string): boolean {
  const timeline = queryClient.getQueryData(getTimelineQuery(scope).queryKey);
  return timeline?.messages.some(({ id }) => id === messageId) ?? false;
}

function getMessageFocus(scope: TimelineScope, messageId: string): StreamFocus {
  return isLoaded(scope, messageId) ? { messageId } : { messageId, anchorId: messageId };
}

/** Starts at `initialMessageId`, or else at the first message after `unreadAfter`. `scope` must be memoized. */
export function useStreamFocus(scope: TimelineScope, unreadAfter: string | null, initialMessageId?: string) {
  const [focus, setFocus] = useState<StreamFocus>(() =>
    initialMessageId ? getMessageFocus(scope, initialMessageId) : { isFirstUnread: unreadAfter !== null },
  );
  const [isLookupDone, setIsLookupDone] = useState(isOffline);
  const { id: userId } = useCurrentUser();
  const { anchorId } = focus;
  const isLocatingUnread = focus.isFirstUnread === true && !isLookupDone;

  useEffect(() => {
    if (!isLocatingUnread || unreadAfter === null) return;
    const lookup = loadFirstUnreadRange(scope, unreadAfter, userId)
      .then((unreadId) =>
        setFocus((current) =>
          unreadId && current.isFirstUnread ? { isFirstUnread: true, anchorId: unreadId } : current,
        ),
      )
      .finally(() => setIsLookupDone(true));
    runInBackground(lookup, 'Loading the first unread message');
  }, [isLocatingUnread, scope, unreadAfter, userId]);

  const showMessage = useCallback(
    (messageId: string) => {
      if (isLoaded({ ...scope, anchorId }, messageId)) return setFocus({ messageId, anchorId });
      const nextFocus = getMessageFocus(scope, messageId);
      // Loading first leaves the stream where it is if that fails.
      queryClient
        .ensureQueryData(getTimelineQuery({ ...scope, anchorId: nextFocus.anchorId }))
        .then(() => setFocus(nextFocus), showErrorToast);
    },
    [scope, anchorId],
  );
  const showLatest = useCallback(() => setFocus({}), []);

  return { focus, isLocatingUnread, showMessage, showLatest };
}
