import type { Conversation } from '../../api/conversations';

export function getActivityTime(conversation: Conversation): string {
  return conversation.lastMessage?.createdAt ?? conversation.createdAt;
}

/** Returns a sorted copy, latest activity first. */
export function sortByActivity(conversations: readonly Conversation[]): Conversation[] {
  return [...conversations].sort(
    (first, second) => Date.parse(getActivityTime(second)) - Date.parse(getActivityTime(first)),
  );
}
