import { useMutation } from '@tanstack/react-query';

import { createConversation, type NewConversation } from '../../api/conversations';
import { cacheConversation } from '../../sync/conversationCache';
import { useCurrentEcosystem } from '../session/useCurrentEcosystem';
import { useAppNavigation } from '../useAppNavigation';
import { useOpenConversation } from './useOpenConversation';

/** On success, calls `allowLeaving` and replaces the screens above the Inbox with the new conversation. */
export function useCreateConversation(allowLeaving: () => void) {
  const ecosystemId = useCurrentEcosystem().id;
  const navigation = useAppNavigation();
  const openConversation = useOpenConversation();

  return useMutation({
    mutationFn: (request: NewConversation) => createConversation(ecosystemId, request),
    onSuccess: (conversation) => {
      cacheConversation(conversation);
      allowLeaving();
      navigation.popTo('Inbox');
      openConversation(conversation);
    },
  });
}
