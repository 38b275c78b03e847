import {
  CONVERSATION_MEMBERS_KEY,
  getConversationMembersQuery,
  getConversationsQuery,
  type ConversationUpdate,
} from '../api/conversations';
import { queryClient } from '../api/queryClient';
import type { SocketEvents } from '../api/socket';
import type { AreaSync } from './areaSync';
import {
  cacheConversation,
  cacheLastMessage,
  findCachedConversation,
  listCachedEcosystemIds,
  refreshConversation,
  removeCachedConversation,
  updateCachedConversation,
} from './conversationCache';
import { markCountsOutdated } from './ecosystemsSync';
import { deleteUnsentReadMarks, loadUnsentReadMarks, sendUnsentReadMarks } from './readMarks';

function handleUpdate(update: ConversationUpdate): void {
  const cached = findCachedConversation(update);
  updateCachedConversation(update, (conversation) =>
    update.revision < conversation.revision ? conversation : { ...conversation, ...update },
  );
  void queryClient.invalidateQueries({ queryKey: getConversationMembersQuery(update.id).queryKey });

  // The event lacks the unread count, which a new conversation needs and archiving changes.
  if (cached?.archived === update.archived) return;
  markCountsOutdated();
  if (listCachedEcosystemIds().includes(update.ecosystemId)) refreshConversation(update.id);
}

/** A person's name is the title of a direct chat, and their removal changes the size of their groups. */
function handleMembershipUpdate({ ecosystemId, userId, isRemoved }: SocketEvents['membership:update']): void {
  void queryClient.invalidateQueries({ queryKey: CONVERSATION_MEMBERS_KEY });
  const { queryKey } = getConversationsQuery(ecosystemId);
  if (isRemoved) return void queryClient.invalidateQueries({ queryKey });

  const conversations = queryClient.getQueryData(queryKey);
  const directChat = conversations?.find(({ directUserId }) => directUserId === userId);
  if (directChat) refreshConversation(directChat.id);
}

export const conversationsSync: AreaSync = {
  events: {
    'message:new': cacheLastMessage,
    'membership:update': handleMembershipUpdate,
    'conversation:update': handleUpdate,
    'conversation:read': (conversation) => {
      cacheConversation(conversation);
      markCountsOutdated();
    },
    'conversation:remove': (conversation) => {
      removeCachedConversation(conversation);
      markCountsOutdated();
    },
  },
  catchUp: sendUnsentReadMarks,
  onSessionStart: loadUnsentReadMarks,
  onSessionEnd: deleteUnsentReadMarks,
};
