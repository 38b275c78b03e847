import { useQuery } from '@tanstack/react-query';

import { getConversationsQuery, fetchConversation } from '../../api/conversations';
import { cacheConversation } from '../../sync/conversationCache';
import { useCurrentEcosystem } from '../session/useCurrentEcosystem';

/**
 * One conversation of the current ecosystem, for `<QueryBoundary>`. It is read from the list, so it opens
 * offline. One that the list lacks is requested, which adds it to the list or fails with a 404.
 */
export function useConversation(conversationId: string) {
  const list = useQuery({
    ...getConversationsQuery(useCurrentEcosystem().id),
    select: (conversations) => conversations.find(({ id }) => id === conversationId) ?? null,
  });
  const isUnlisted = list.data === null;
  const lookup = useQuery({
    queryKey: ['conversationLookup', conversationId],
    queryFn: async () => {
      cacheConversation(await fetchConversation(conversationId));
      return null;
    },
    enabled: isUnlisted,
    staleTime: 0,
    gcTime: 0,
    meta: { isMemoryOnly: true },
  });

  // Reading `fetchStatus` subscribes to it, which would re-render a loaded conversation on every refetch.
  const query = isUnlisted ? lookup : list;
  return {
    data: list.data ?? undefined,
    error: query.error,
    fetchStatus: list.data ? 'idle' : query.fetchStatus,
    refetch: query.refetch,
  };
}
