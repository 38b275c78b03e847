import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useDebouncedCallback } from 'use-debounce';

import type { StreamRow } from '../../utils/chat/streamRows';
import type { StreamFocus } from './useStreamFocus';

/** Within this distance of the end, the stream starts to follow new content. */
const FOLLOW_DISTANCE = 24;
/** Beyond this distance from the end, the stream offers the jump to the latest message. */
const JUMP_DISTANCE = 240;
/**
 * A new FlashList repeats its initial scroll from timers, which in a burst of messages fire with an outdated
 * offset. That phase is over once the content has kept its size for this long.
 */
const INITIAL_SCROLL_DEBOUNCE_MS = 300;
const MAX_INITIAL_SCROLL_MS = 5_000;

function findMessageIndex(rows: readonly StreamRow[], messageId: string | undefined): number {
  return rows.findIndex((row) => row.kind === 'message' && row.message.id === messageId);
}

/** One row earlier than the focused or first unread message, for context. Undefined opens at the end. */
function getInitialIndex(rows: readonly StreamRow[], focus: StreamFocus): number | undefined {
  const index = focus.isFirstUnread
    ? rows.findIndex((row) => row.kind === 'unread')
    : findMessageIndex(rows, focus.messageId);
  return index < 0 ? undefined : Math.max(index - 1, 0);
}

function getDistanceToEnd(list: FlashListRef<StreamRow>): number {
  const contentHeight = list.getFirstItemOffset() + list.getChildContainerDimensions().height;
  return contentHeight - list.getAbsoluteLastScrollOffset() - list.getWindowSize().height;
}

/**
 * Scrolls a stream to each new `focus`, and keeps its end in view until the user scrolls up. FlashList's own
 * autoscroll checks only the distance, so it stops after a burst of messages or a tall card.
 */
export function useStreamScroll(rows: readonly StreamRow[], focus: StreamFocus, hasNewer: boolean) {
  const listRef = useRef<FlashListRef<StreamRow>>(null);
  const [initialFocus] = useState(focus);
  const [initialRowCount] = useState(rows.length);
  const [initialScrollIndex] = useState(() => getInitialIndex(rows, focus));
  const [isNearEnd, setIsNearEnd] = useState(true);
  const isFollowingRef = useRef(initialScrollIndex === undefined);
  const isInitialScrollRef = useRef(true);
  const lastScrollRef = useRef({ offset: 0, maxOffset: 0 });
  const animated = !useReducedMotion();

  function keepEndInView() {
    if (isFollowingRef.current) listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  function isInitialScrollOutdated() {
    return isInitialScrollRef.current && rows.length > initialRowCount;
  }

  function endInitialScroll() {
    isInitialScrollRef.current = false;
  }

  const scheduleInitialScrollEnd = useDebouncedCallback(
    () => {
      if (isInitialScrollOutdated()) keepEndInView();
      endInitialScroll();
    },
    INITIAL_SCROLL_DEBOUNCE_MS,
    { maxWait: MAX_INITIAL_SCROLL_MS },
  );

  function handleContentSizeChange() {
    keepEndInView();
    if (isInitialScrollRef.current) scheduleInitialScrollEnd();
  }

  const scrollToFocus = useEffectEvent(({ messageId }: StreamFocus) => {
    const index = findMessageIndex(rows, messageId);
    if (index >= 0) {
      endInitialScroll();
      return void listRef.current?.scrollToIndex({ index, animated, viewPosition: 0.3 });
    }
    isFollowingRef.current = true;
    keepEndInView();
  });

  useEffect(() => {
    if (focus !== initialFocus) scrollToFocus(focus);
  }, [focus, initialFocus]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const offset = nativeEvent.contentOffset.y;
    const maxOffset = nativeEvent.contentSize.height - nativeEvent.layoutMeasurement.height;
    const previous = lastScrollRef.current;
    lastScrollRef.current = { offset, maxOffset };
    // Shrinking content also lowers the offset, and does not count as scrolling up.
    const hasScrolledUp = previous.offset - offset > Math.max(previous.maxOffset - maxOffset, 0);

    if (maxOffset - offset <= FOLLOW_DISTANCE) isFollowingRef.current = !hasNewer;
    else if (hasScrolledUp && isInitialScrollOutdated()) keepEndInView();
    else if (hasScrolledUp) isFollowingRef.current = false;
    setIsNearEnd(isFollowingRef.current || maxOffset - offset < JUMP_DISTANCE);
  }

  // A stream that fits on the screen never scrolls.
  function handleLoad() {
    const list = listRef.current;
    if (list && !hasNewer && getDistanceToEnd(list) <= FOLLOW_DISTANCE) isFollowingRef.current = true;
    keepEndInView();
  }

  const listProps = {
    ref: listRef,
    initialScrollIndex,
    onScroll: handleScroll,
    onScrollBeginDrag: endInitialScroll,
    onLoad: handleLoad,
    onContentSizeChange: handleContentSizeChange,
  };
  return { listProps, isFollowingRef, isNearEnd, keepEndInView };
}
