import { act, renderHook } from '@testing-library/react-native';

import { useStreamScroll } from '../../src/hooks/chat/useStreamScroll';
import type { StreamRow } from '../../src/utils/chat/streamRows';

const END_OFFSET = 1_500;
const FOCUS = {};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** A stream that has just opened at its end. */
function renderStream() {
  const rows: StreamRow[] = [];
  const { result, rerender } = renderHook(() => useStreamScroll([...rows], FOCUS, false));
  const getListProps = () => result.current.listProps;
  const scrollToEnd = jest.fn();
  getListProps().ref.current = { getNativeScrollRef: () => ({ scrollToEnd }) } as any;

  function scrollTo(y: number) {
    const nativeEvent = {
      contentOffset: { y },
      contentSize: { height: END_OFFSET + 700 },
      layoutMeasurement: { height: 700 },
    };
    act(() => getListProps().onScroll({ nativeEvent } as any));
  }

  function addRow() {
    rows.push({ kind: 'day', key: `day-${rows.length}`, time: '2027-01-04T06:00:00.000Z' });
    rerender({});
    getListProps().onContentSizeChange();
  }

  function receiveBurst(durationMs: number) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 200) {
      jest.advanceTimersByTime(200);
      addRow();
    }
  }

  getListProps().onContentSizeChange();
  scrollTo(END_OFFSET);
  return { getListProps, isFollowingRef: result.current.isFollowingRef, scrollTo, scrollToEnd, receiveBurst };
}

test("the list's outdated initial scroll is undone during a burst", () => {
  const { scrollTo, scrollToEnd, receiveBurst } = renderStream();
  receiveBurst(2_000);
  scrollToEnd.mockClear();

  scrollTo(860);

  expect(scrollToEnd).toHaveBeenCalledTimes(1);
});

test('in a long burst, scrolling up without a drag stops following', () => {
  const { isFollowingRef, scrollTo, receiveBurst } = renderStream();
  receiveBurst(6_000);

  scrollTo(860);

  expect(isFollowingRef.current).toBe(false);
});

test('dragging up during a burst stops following at once', () => {
  const { getListProps, isFollowingRef, scrollTo, receiveBurst } = renderStream();
  receiveBurst(400);

  getListProps().onScrollBeginDrag();
  scrollTo(860);

  expect(isFollowingRef.current).toBe(false);
});

test('after a burst, scrolling up without a drag stops following', () => {
  const { isFollowingRef, scrollTo, receiveBurst } = renderStream();
  receiveBurst(400);
  jest.advanceTimersByTime(1_000);

  scrollTo(860);

  expect(isFollowingRef.current).toBe(false);
});

test('a stream without new rows does not scroll again after it has opened', () => {
  const { scrollToEnd } = renderStream();
  scrollToEnd.mockClear();

  jest.advanceTimersByTime(1_000);

  expect(scrollToEnd).not.toHaveBeenCalled();
});
