import { useCallback } from 'react';

import { findCachedConversation } from '../../sync/conversationCache';
import { advanceReadMark } from '../../sync/readMarks';
import { useCurrentEcosystem } from '../session/useCurrentEcosystem';

/** Returns a stable function that takes the `createdAt` of the newest message seen. Older marks are ignored. */
export function useMarkRead(conversationId: string) {
  const ecosystemId = useCurrentEcosystem().id;
  return useCallback(
    (createdAt: string) => {
      const conversation = findCachedConversation({ id: conversationId, ecosystemId });
      if (conversation) advanceReadMark(conversation, createdAt);
    },
    [conversationId, ecosystemId],
  );
}
