import { getConversationsQuery, createConversation } from '../../api/conversations';
import { queryClient } from '../../api/queryClient';
import { showErrorToast } from '../../components/ui';
import { cacheConversation } from '../../sync/conversationCache';
import { useCurrentEcosystem } from '../session/useCurrentEcosystem';
import { useAppNavigation } from '../useAppNavigation';

async function findOrCreateDirectChat(ecosystemId: string, userId: string) {
  const conversations = queryClient.getQueryData(getConversationsQuery(ecosystemId).queryKey);
  const cached = conversations?.find(({ directUserId }) => directUserId === userId);
  if (cached) return cached;

  const chat = await createConversation(ecosystemId, { kind: 'chat', memberIds: [userId] });
  cacheConversation(chat);
  return chat;
}

/** Returns a function that opens the direct chat with another member. A failure is shown as a toast. */
export function useOpenDirectChat(method: 'push' | 'replace' = 'push') {
  const navigation = useAppNavigation();
  const ecosystemId = useCurrentEcosystem().id;

  return (userId: string) =>
    findOrCreateDirectChat(ecosystemId, userId).then(
      (chat) => navigation[method]('Chat', { conversationId: chat.id }),
      showErrorToast,
    );
}
