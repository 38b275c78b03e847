import { useQuery } from '@tanstack/react-query';

import { getMessageQuery } from '../../api/messages';
import { queryClient } from '../../api/queryClient';
import { getTimelineQuery } from '../../api/timelines';

const POST_FILTERS = ['posts', 'pinned'] as const;

/** The post that starts a thread. It begins as the topic's cached copy, so a thread also opens offline. */
export function usePost(conversationId: string, postId: string) {
  return useQuery({
    ...getMessageQuery(postId),
    initialData: () =>
      POST_FILTERS.flatMap(
        (filter) =>
          queryClient.getQueryData(getTimelineQuery({ conversationId, filter }).queryKey)?.messages ?? [],
      ).find(({ id }) => id === postId),
    initialDataUpdatedAt: 0,
  });
}
