import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { StreamRow } from '../../utils/chat/streamRows';
import type { StreamFocus } from './useStreamFocus';

/** Closer to the end than this, the stream counts as showing the latest message. */
const END_DISTANCE = 240;

function findMessageIndex(rows: readonly StreamRow[], messageId: string | undefined): number {
  return rows.findIndex((row) => row.kind === 'message' && row.message.id === messageId);
}

/** One row earlier than the focused or first unread message, for context. Undefined opens at the end. */
function getInitialIndex(rows: readonly StreamRow[], { messageId }: StreamFocus): number | undefined {
  const index = messageId ? findMessageIndex(rows, messageId) : rows.findIndex((row) => row.kind === 'unread');
  return index < 0 ? undefined : Math.max(index - 1, 0);
}

/** Scrolls a stream to each new `focus`, and tracks whether it shows its end. */
export function useStreamScroll(rows: readonly StreamRow[], focus: StreamFocus) {
  const listRef = useRef<FlashListRef<StreamRow>>(null);
  const [initialFocus] = useState(focus);
  const [initialScrollIndex] = useState(() => getInitialIndex(rows, focus));
  const [isAtEnd, setIsAtEnd] = useState(true);
  const animated = !useReducedMotion();

  const scrollToFocus = useEffectEvent(({ messageId }: StreamFocus) => {
    const index = findMessageIndex(rows, messageId);
    if (index < 0) listRef.current?.scrollToEnd({ animated });
    else void listRef.current?.scrollToIndex({ index, animated, viewPosition: 0.3 });
  });

  useEffect(() => {
    if (focus !== initialFocus) scrollToFocus(focus);
  }, [focus, initialFocus]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentSize, contentOffset, layoutMeasurement } = nativeEvent;
    setIsAtEnd(contentSize.height - contentOffset.y - layoutMeasurement.height < END_DISTANCE);
  }

  function handleLoad() {
    if (initialScrollIndex === undefined) listRef.current?.scrollToEnd({ animated: false });
  }

  return { listRef, initialScrollIndex, isAtEnd, handleScroll, handleLoad };
}
