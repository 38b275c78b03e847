import { act, renderHook } from '@testing-library/react-native';

import { useStreamScroll } from '../../src/hooks/chat/useStreamScroll';

const END_OFFSET = 1_500;
const FOCUS = {};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** A stream that has just opened at its end. */
function renderStream() {
  const { result } = renderHook(() => useStreamScroll([], FOCUS, false));

  function scrollTo(y: number) {
    const nativeEvent = {
      contentOffset: { y },
      contentSize: { height: END_OFFSET + 700 },
      layoutMeasurement: { height: 700 },
    };
    act(() => result.current.listProps.onScroll({ nativeEvent } as any));
  }

  const { listProps, isFollowingRef } = result.current;
  listProps.onContentSizeChange();
  scrollTo(END_OFFSET);
  return { listProps, isFollowingRef, scrollTo };
}

test("the list's outdated initial scroll does not stop a burst from being followed", () => {
  const { listProps, isFollowingRef, scrollTo } = renderStream();
  for (let messageCount = 0; messageCount < 10; messageCount++) {
    jest.advanceTimersByTime(200);
    listProps.onContentSizeChange();
  }

  scrollTo(860);

  expect(isFollowingRef.current).toBe(true);
});

test('dragging up stops following at once', () => {
  const { listProps, isFollowingRef, scrollTo } = renderStream();

  listProps.onScrollBeginDrag();
  scrollTo(860);

  expect(isFollowingRef.current).toBe(false);
});

test('after the initial scroll, scrolling up without a drag stops following', () => {
  const { isFollowingRef, scrollTo } = renderStream();
  jest.advanceTimersByTime(1_000);

  scrollTo(860);

  expect(isFollowingRef.current).toBe(false);
});
