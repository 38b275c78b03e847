import { useCallback, useState } from 'react';

import { queryClient } from '../../api/queryClient';
import { timelineQuery } from '../../api/timelines';
import { showToast } from '../../components/ui';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import type { TimelineScope } from '../../utils/chat/timeline';

/** Where a stream should scroll. Each request is a new object, also for the same message. */
export interface StreamFocus {
  /** Absent for the newest message. */
  messageId?: string;
  /** Set while the stream shows a range around an old message. */
  anchorId?: string;
}

function isLoaded(scope: TimelineScope, messageId: string): boolean {
  const timeline = queryClient.getQueryData(timelineQuery(scope).queryKey);
  return timeline?.messages.some(({ id }) => id === messageId) ?? false;
}

function getFocus(scope: TimelineScope, messageId: string | undefined): StreamFocus {
  return messageId && !isLoaded(scope, messageId) ? { messageId, anchorId: messageId } : { messageId };
}

/** `scope` must be memoized. */
export function useStreamFocus(scope: TimelineScope, initialMessageId?: string) {
  const [focus, setFocus] = useState(() => getFocus(scope, initialMessageId));
  const { anchorId } = focus;

  const showMessage = useCallback(
    (messageId: string) => {
      if (isLoaded({ ...scope, anchorId }, messageId)) return setFocus({ messageId, anchorId });
      const nextFocus = getFocus(scope, messageId);
      // Loading first leaves the stream where it is if that fails.
      queryClient.ensureQueryData(timelineQuery({ ...scope, anchorId: nextFocus.anchorId })).then(
        () => setFocus(nextFocus),
        (error: unknown) => showToast(getErrorMessage(error), { tone: 'critical' }),
      );
    },
    [scope, anchorId],
  );
  const showLatest = useCallback(() => setFocus({}), []);

  return { focus, showMessage, showLatest };
}
