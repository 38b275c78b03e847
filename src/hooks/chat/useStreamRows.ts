import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useSendQueueStore } from '../../stores/sendQueueStore';
import { buildStreamRows } from '../../utils/chat/streamRows';
import type { Timeline, TimelineScope } from '../../utils/chat/timeline';
import { useCurrentUser } from '../session/useSession';

/** The rows of `timeline`, followed by the user's queued messages of the same scope. */
export function useStreamRows(
  scope: TimelineScope,
  timeline: Timeline | undefined,
  unreadAfter: string | null,
) {
  const userId = useCurrentUser().id;
  const queuedMessages = useSendQueueStore(
    useShallow(({ messages }) =>
      messages.filter(
        ({ conversationId, threadId }) =>
          conversationId === scope.conversationId && threadId === (scope.threadId ?? null),
      ),
    ),
  );

  return useMemo(
    () =>
      buildStreamRows({
        messages: timeline?.messages ?? [],
        queuedMessages: timeline?.hasNewer ? [] : queuedMessages,
        userId,
        unreadAfter,
        hasOlder: timeline?.hasOlder ?? false,
      }),
    [timeline, queuedMessages, userId, unreadAfter],
  );
}
