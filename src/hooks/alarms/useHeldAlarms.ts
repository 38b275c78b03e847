import { useEffect, useRef, useState } from 'react';

import type { Alarm } from '../../api/alarms';

/** Covers the moment between two taps. */
const RELEASE_DELAY_MS = 800;
/** A resting finger, or a touch whose end is never reported, must not hide a new alarm for longer. */
const MAX_HOLD_MS = 5_000;

/**
 * Keeps the rows and their order while the list is touched, so that a tap cannot land on an alarm that has
 * just moved there. The content of each row stays live. Spread `listProps` on the list.
 */
export function useHeldAlarms(alarms: Alarm[]) {
  const [heldAlarms, setHeldAlarms] = useState<Alarm[] | null>(null);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isDraggingRef = useRef(false);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  function scheduleRelease(delayMs: number) {
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(() => setHeldAlarms(null), delayMs);
  }

  function startHold() {
    if (!heldAlarms) setHeldAlarms(alarms);
    scheduleRelease(MAX_HOLD_MS);
  }

  // A native scroll cancels the touch while the finger is still down.
  function endHold() {
    if (!isDraggingRef.current) scheduleRelease(RELEASE_DELAY_MS);
  }

  const listProps = {
    onTouchStart: startHold,
    onTouchEnd: endHold,
    onTouchCancel: endHold,
    onScrollBeginDrag() {
      isDraggingRef.current = true;
      startHold();
    },
    onScrollEndDrag() {
      isDraggingRef.current = false;
      endHold();
    },
  };

  if (!heldAlarms) return { displayedAlarms: alarms, listProps };
  const alarmsById = new Map(alarms.map((alarm) => [alarm.id, alarm]));
  return { displayedAlarms: heldAlarms.map((alarm) => alarmsById.get(alarm.id) ?? alarm), listProps };
}
