import type { Conversation } from '../../api/conversations';
import { isOwnMessage } from './isOwnMessage';
import type { Timeline } from './timeline';

type ReadState = Pick<Conversation, 'lastReadAt' | 'unreadCount' | 'lastMessage'>;

/**
 * Returns where the read mark may move once `timeline` has been seen up to `seenUntil`, or null. A topic has
 * one mark for all its posts and threads.
 */
export function getReadMark(
  conversation: ReadState,
  timeline: Timeline,
  seenUntil: string,
  userId: string,
): string | null {
  const { scope, messages, hasNewer } = timeline;
  const { lastReadAt, unreadCount, lastMessage } = conversation;

  if (scope.threadId) {
    const unreadReplies = messages.filter(
      (message) => message.createdAt > lastReadAt && !isOwnMessage(message, userId),
    );
    // A thread must not mark what is unread outside it.
    return unreadReplies.length >= unreadCount ? seenUntil : null;
  }

  // The posts show which threads have new replies, so the newest post also stands for those replies.
  const hasSeenAllPosts = scope.filter === 'posts' && !hasNewer && seenUntil === messages.at(-1)?.createdAt;
  return hasSeenAllPosts && lastMessage?.parentId ? lastMessage.createdAt : seenUntil;
}
