import {
  CONVERSATION_LISTS_KEY,
  getConversationsQuery,
  fetchConversation,
  type Conversation,
} from '../api/conversations';
import type { Message } from '../api/messages';
import { queryClient } from '../api/queryClient';
import { getTimelinesKey } from '../api/timelines';
import { runInBackground } from '../services/reportError';
import { getSession } from '../stores/sessionStore';
import { isOwnMessage } from '../utils/chat/isOwnMessage';
import { updateCachedData } from './cacheUpdates';
import { pickNewerRevision } from './revisions';

type ConversationAddress = Pick<Conversation, 'id' | 'ecosystemId'>;

/** Per conversation that is being fetched, the messages that its response may not include yet. */
const messagesDuringRefresh = new Map<string, Message[]>();

/** The ecosystems whose conversation list is cached or loading. */
export function listCachedEcosystemIds(): string[] {
  const queries = queryClient.getQueryCache().findAll({ queryKey: CONVERSATION_LISTS_KEY });
  return queries.map(({ queryKey }) => String(queryKey.at(-1)));
}

export function findCachedConversation({ id, ecosystemId }: ConversationAddress): Conversation | undefined {
  const conversations = queryClient.getQueryData(getConversationsQuery(ecosystemId).queryKey);
  return conversations?.find((conversation) => conversation.id === id);
}

/** `update` must be idempotent. The other conversations keep their identity, so their rows do not render. */
export function updateCachedConversation(
  { id, ecosystemId }: ConversationAddress,
  update: (conversation: Conversation) => Conversation,
): void {
  updateCachedData(getConversationsQuery(ecosystemId).queryKey, (conversations) =>
    conversations.map((conversation) => (conversation.id === id ? update(conversation) : conversation)),
  );
}

export function getLastMessageTime(conversation: Conversation): string {
  return conversation.lastMessage?.createdAt ?? '';
}

function isReadStateBehind(conversation: Conversation, other: Conversation): boolean {
  return (
    getLastMessageTime(conversation) < getLastMessageTime(other) || conversation.lastReadAt < other.lastReadAt
  );
}

function mergeConversation(cached: Conversation, incoming: Conversation): Conversation {
  const { lastMessage, lastReadAt, unreadCount } = isReadStateBehind(incoming, cached) ? cached : incoming;
  return { ...pickNewerRevision(cached, incoming), lastMessage, lastReadAt, unreadCount };
}

/** Applies the server's copy of a conversation, from a response or a `conversation:read` event. */
export function cacheConversation(incoming: Conversation): void {
  const cached = findCachedConversation(incoming);
  // One copy has the newer message and the other the newer read mark, so neither has the right count.
  if (
    cached &&
    getLastMessageTime(incoming) < getLastMessageTime(cached) &&
    isReadStateBehind(cached, incoming)
  ) {
    refreshConversation(incoming.id);
  }

  updateCachedData(getConversationsQuery(incoming.ecosystemId).queryKey, (conversations) =>
    conversations.some(({ id }) => id === incoming.id)
      ? conversations.map((item) => (item.id === incoming.id ? mergeConversation(item, incoming) : item))
      : [...conversations, incoming],
  );
}

function applyMessage(conversation: Conversation, message: Message): Conversation {
  if (message.createdAt <= getLastMessageTime(conversation)) return conversation;
  const isOwn = isOwnMessage(message, getSession()?.user.id);
  const isUnread = !isOwn && message.createdAt > conversation.lastReadAt;
  return { ...conversation, lastMessage: message, unreadCount: conversation.unreadCount + Number(isUnread) };
}

export function cacheLastMessage(message: Message): void {
  const id = message.conversationId;
  messagesDuringRefresh.get(id)?.push(message);
  // A message does not name its ecosystem.
  for (const ecosystemId of listCachedEcosystemIds()) {
    updateCachedConversation({ id, ecosystemId }, (conversation) => applyMessage(conversation, message));
  }
}

async function fetchIntoCache(conversationId: string): Promise<void> {
  const messages: Message[] = [];
  messagesDuringRefresh.set(conversationId, messages);
  // False after a later refresh has started, or after the user has left the conversation.
  const isCurrent = () => messagesDuringRefresh.get(conversationId) === messages;
  try {
    const conversation = await fetchConversation(conversationId);
    if (isCurrent()) cacheConversation(messages.reduce(applyMessage, conversation));
  } finally {
    if (isCurrent()) messagesDuringRefresh.delete(conversationId);
  }
}

export function refreshConversation(conversationId: string): void {
  runInBackground(fetchIntoCache(conversationId), 'Refreshing a conversation');
}

/** Also drops the conversation's messages, which the user may no longer read. */
export function removeCachedConversation({ id, ecosystemId }: ConversationAddress): void {
  messagesDuringRefresh.delete(id);
  queryClient.removeQueries({ queryKey: getTimelinesKey(id) });
  updateCachedData(getConversationsQuery(ecosystemId).queryKey, (conversations) =>
    conversations.filter((conversation) => conversation.id !== id),
  );
}
