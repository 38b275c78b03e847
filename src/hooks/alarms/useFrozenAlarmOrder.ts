import { useEffect, useRef, useState } from 'react';

import type { Alarm } from '../../api/alarms';

/** Longer than the interval between two consecutive taps. */
const UNFREEZE_DELAY_MS = 800;
/** A long touch, or one whose end is never reported, must not hide a new alarm for longer. */
const MAX_FREEZE_MS = 5_000;

/**
 * Freezes the rows and their order while the list is touched, so that a tap cannot hit an alarm that
 * has just moved to that position. The content of each row stays live. Spread `listProps` on the list.
 */
export function useFrozenAlarmOrder(alarms: Alarm[]) {
  const [frozenAlarms, setFrozenAlarms] = useState<Alarm[] | null>(null);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isDraggingRef = useRef(false);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  function scheduleUnfreeze(delayMs: number) {
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(() => setFrozenAlarms(null), delayMs);
  }

  function freezeOrder() {
    if (!frozenAlarms) setFrozenAlarms(alarms);
    scheduleUnfreeze(MAX_FREEZE_MS);
  }

  // A native scroll cancels the touch while the finger is still down.
  function handleTouchEnd() {
    if (!isDraggingRef.current) scheduleUnfreeze(UNFREEZE_DELAY_MS);
  }

  const listProps = {
    onTouchStart: freezeOrder,
    onTouchEnd: handleTouchEnd,
    onTouchCancel: handleTouchEnd,
    onScrollBeginDrag() {
      isDraggingRef.current = true;
      freezeOrder();
    },
    onScrollEndDrag() {
      isDraggingRef.current = false;
      handleTouchEnd();
    },
  };

  if (!frozenAlarms) return { displayedAlarms: alarms, listProps };
  const alarmsById = new Map(alarms.map((alarm) => [alarm.id, alarm]));
  return { displayedAlarms: frozenAlarms.map((alarm) => alarmsById.get(alarm.id) ?? alarm), listProps };
}
