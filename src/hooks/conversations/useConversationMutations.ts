import { useMutation } from '@tanstack/react-query';

import {
  addConversationMembers,
  getConversationMembersQuery,
  createConversation,
  updateConversation,
  type ConversationChanges,
  type MemberSelection,
  type NewConversation,
} from '../../api/conversations';
import { queryClient } from '../../api/queryClient';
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

export function useUpdateConversation(conversationId: string) {
  return useMutation({
    mutationFn: (changes: ConversationChanges) => updateConversation(conversationId, changes),
    onSuccess: cacheConversation,
  });
}

export function useAddMembers(conversationId: string) {
  return useMutation({
    mutationFn: (selection: MemberSelection) => addConversationMembers(conversationId, selection),
    onSuccess: (conversation) => {
      cacheConversation(conversation);
      void queryClient.invalidateQueries({ queryKey: getConversationMembersQuery(conversationId).queryKey });
    },
  });
}
