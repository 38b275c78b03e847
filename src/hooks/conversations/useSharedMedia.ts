import { useMemo } from 'react';

import { useTimeline } from '../chat/useTimeline';

/** A conversation's photos and videos, newest first. */
export function useSharedMedia(conversationId: string) {
  const { query, older } = useTimeline({ conversationId, filter: 'attachments' });
  const messages = query.data?.messages;
  const media = useMemo(
    () => (messages ?? []).flatMap(({ attachments }) => attachments).reverse(),
    [messages],
  );
  return { query, older, media };
}
