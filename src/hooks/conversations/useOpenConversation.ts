import { useCallback } from 'react';

import type { Conversation } from '../../api/conversations';
import type { Message } from '../../api/messages';
import { useAppNavigation } from '../useAppNavigation';

/** Returns a stable function that opens a chat or topic, at `message` if one is given. */
export function useOpenConversation() {
  const navigation = useAppNavigation();
  return useCallback(
    ({ id: conversationId, kind }: Conversation, message?: Message) => {
      const params = { conversationId, messageId: message?.id };
      if (kind === 'chat') navigation.navigate('Chat', params);
      else if (message?.parentId) navigation.navigate('Thread', { ...params, postId: message.parentId });
      else navigation.navigate('Topic', params);
    },
    [navigation],
  );
}
