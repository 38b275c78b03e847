import { useQuery } from '@tanstack/react-query';

import { getConversationsQuery, type ConversationKind } from '../../api/conversations';
import { useCurrentEcosystem } from '../session/useCurrentEcosystem';

/**
 * The user's chats and topics, in no order, kept current by socket events. Sort them outside `select`: its
 * result is compared by index, so reordering there would copy every item and render every row.
 */
export function useConversations(ecosystemId: string) {
  return useQuery(getConversationsQuery(ecosystemId));
}

export function useUnreadCount(kind: ConversationKind): number {
  const { data: unreadCount = 0 } = useQuery({
    ...getConversationsQuery(useCurrentEcosystem().id),
    select: (conversations) =>
      conversations
        .filter((conversation) => conversation.kind === kind)
        .reduce((sum, conversation) => sum + conversation.unreadCount, 0),
  });
  return unreadCount;
}
