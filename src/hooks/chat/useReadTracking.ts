import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { Conversation } from '../../api/conversations';
import { getReadMark } from '../../utils/chat/readMark';
import type { Timeline } from '../../utils/chat/timeline';
import { useMarkRead } from '../conversations/useMarkRead';
import { useCurrentUser } from '../session/useSession';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Moves the read mark to the newest message seen, while the screen is focused and the app is active. */
export function useReadTracking(conversation: Conversation, timeline: Timeline | undefined) {
  const [seenUntil, setSeenUntil] = useState<string | null>(null);
  const markRead = useMarkRead(conversation.id);
  const isFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(subscribeToAppState, () => AppState.currentState === 'active');
  const userId = useCurrentUser().id;
  const readUntil = timeline && seenUntil && getReadMark(conversation, timeline, seenUntil, userId);

  useEffect(() => {
    if (readUntil && isFocused && isInForeground) markRead(readUntil);
  }, [readUntil, isFocused, isInForeground, markRead]);

  return { reportSeen: setSeenUntil };
}
