import { useCallback, useState } from 'react';

import type { Message } from '../../api/messages';

/** Records the posts whose thread was opened, so that their replies are no longer marked as new. */
export function useOpenedThreads(onOpenThread?: (post: Message) => void) {
  const [openedPostIds, setOpenedPostIds] = useState<readonly string[]>([]);
  const openThread = useCallback(
    (post: Message) => {
      setOpenedPostIds((postIds) => [...postIds, post.id]);
      onOpenThread?.(post);
    },
    [onOpenThread],
  );

  return { openedPostIds, openThread: onOpenThread && openThread };
}
