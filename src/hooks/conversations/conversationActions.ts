import {
  addConversationMembers,
  getConversationMembersQuery,
  removeConversationBot,
  removeConversationMember,
  updateConversation,
  type ConversationChanges,
  type MemberSelection,
} from '../../api/conversations';
import { queryClient } from '../../api/queryClient';
import { updateCachedData } from '../../sync/cacheUpdates';
import { cacheConversation, refreshConversation } from '../../sync/conversationCache';

export async function saveConversation(conversationId: string, changes: ConversationChanges): Promise<void> {
  cacheConversation(await updateConversation(conversationId, changes));
}

export async function addParticipants(conversationId: string, selection: MemberSelection): Promise<void> {
  cacheConversation(await addConversationMembers(conversationId, selection));
  void queryClient.invalidateQueries({ queryKey: getConversationMembersQuery(conversationId).queryKey });
}

export async function removePerson(conversationId: string, userId: string): Promise<void> {
  await removeConversationMember(conversationId, userId);
  updateCachedData(getConversationMembersQuery(conversationId).queryKey, (people) =>
    people.filter((person) => person.userId !== userId),
  );
}

export async function removeBot(conversationId: string, botId: string): Promise<void> {
  await removeConversationBot(conversationId, botId);
  refreshConversation(conversationId);
}
