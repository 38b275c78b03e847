import { useEffect, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';

const READOUT_TIMEOUT_MS = 4_000;
const HORIZONTAL_SLOP = 6;
const VERTICAL_SLOP = 12;

/** Follows a tap or a horizontal drag. The position is kept for `READOUT_TIMEOUT_MS` after the touch ends. */
export function useScrubGesture() {
  const [touch, setTouch] = useState<{ x: number; isDown: boolean } | null>(null);

  useEffect(() => {
    if (!touch || touch.isDown) return;
    const timer = setTimeout(() => setTouch(null), READOUT_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [touch]);

  const gesture = useMemo(() => {
    const pan = Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-HORIZONTAL_SLOP, HORIZONTAL_SLOP])
      .failOffsetY([-VERTICAL_SLOP, VERTICAL_SLOP])
      .onUpdate(({ x }) => setTouch({ x, isDown: true }))
      .onEnd(({ x }) => setTouch({ x, isDown: false }));
    const tap = Gesture.Tap()
      .runOnJS(true)
      .maxDistance(VERTICAL_SLOP)
      .onStart(({ x }) => setTouch({ x, isDown: false }));
    return Gesture.Race(pan, tap);
  }, []);

  return { gesture, scrubX: touch?.x };
}
