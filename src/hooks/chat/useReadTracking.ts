import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { Conversation } from '../../api/conversations';
import type { Timeline } from '../../utils/chat/timeline';
import { useMarkRead } from '../conversations/useMarkRead';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Moves the read mark to the newest message seen, while the screen is really in front of the user. */
export function useReadTracking(conversation: Conversation, timeline: Timeline | undefined) {
  const [unreadAfter] = useState(conversation.unreadCount > 0 ? conversation.lastReadAt : null);
  const [seenUntil, setSeenUntil] = useState<string | null>(null);
  const markRead = useMarkRead(conversation.id);
  const isFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(subscribeToAppState, () => AppState.currentState === 'active');

  // A topic has one read mark, so its newest post also stands for the replies, which are not listed.
  const hasSeenAllPosts =
    timeline?.scope.filter === 'posts' &&
    !timeline.hasNewer &&
    seenUntil === timeline.messages.at(-1)?.createdAt;
  const readUntil =
    hasSeenAllPosts && conversation.lastMessage?.parentId ? conversation.lastMessage.createdAt : seenUntil;

  useEffect(() => {
    if (readUntil && isFocused && isInForeground) markRead(readUntil);
  }, [readUntil, isFocused, isInForeground, markRead]);

  /** `unreadAfter` is the read mark at opening, so that the new-messages line stays where it was. */
  return { unreadAfter, reportSeen: setSeenUntil };
}
