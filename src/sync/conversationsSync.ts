import {
  CONVERSATION_MEMBERS_KEY,
  conversationMembersQuery,
  conversationsQuery,
  type Conversation,
  type ConversationUpdate,
} from '../api/conversations';
import { queryClient } from '../api/queryClient';
import type { SocketEvents } from '../api/socket';
import { getSession } from '../stores/sessionStore';
import type { AreaSync } from './areaSync';
import {
  cacheConversation,
  findCachedConversation,
  getLastMessageTime,
  listCachedEcosystemIds,
  refreshConversation,
  removeCachedConversation,
  updateCachedConversation,
} from './conversationCache';
import { markCountsOutdated } from './ecosystemsSync';
import { clearUnsentReadMarks, sendUnsentReadMarks } from './readMarks';

type Message = SocketEvents['message:new'];

function applyMessage(conversation: Conversation, message: Message): Conversation {
  if (message.createdAt <= getLastMessageTime(conversation)) return conversation;
  const isOwn = message.senderType === 'user' && message.senderId === getSession()?.user.id;
  const isUnread = !isOwn && message.createdAt > conversation.lastReadAt;
  return { ...conversation, lastMessage: message, unreadCount: conversation.unreadCount + Number(isUnread) };
}

function handleNewMessage(message: Message): void {
  // A message does not name its ecosystem.
  for (const ecosystemId of listCachedEcosystemIds()) {
    updateCachedConversation({ id: message.conversationId, ecosystemId }, (conversation) =>
      applyMessage(conversation, message),
    );
  }
}

function handleUpdate(update: ConversationUpdate): void {
  const cached = findCachedConversation(update);
  updateCachedConversation(update, (conversation) =>
    update.revision < conversation.revision ? conversation : { ...conversation, ...update },
  );
  void queryClient.invalidateQueries({ queryKey: conversationMembersQuery(update.id).queryKey });

  // The event lacks the unread count, which a new conversation needs and archiving changes.
  if (cached?.archived === update.archived) return;
  markCountsOutdated();
  if (listCachedEcosystemIds().includes(update.ecosystemId)) refreshConversation(update.id);
}

/** A person's name is the title of a direct chat, and their membership counts in its people. */
function handleMembershipUpdate({ ecosystemId, userId }: SocketEvents['membership:update']): void {
  void queryClient.invalidateQueries({ queryKey: CONVERSATION_MEMBERS_KEY });
  const conversations = queryClient.getQueryData(conversationsQuery(ecosystemId).queryKey);
  const directChat = conversations?.find(({ directUserId }) => directUserId === userId);
  if (directChat) refreshConversation(directChat.id);
}

export const conversationsSync: AreaSync = {
  events: {
    'message:new': handleNewMessage,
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
  onSessionEnd: clearUnsentReadMarks,
};
