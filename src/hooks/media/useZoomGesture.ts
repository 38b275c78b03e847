import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { motion } from '../../theme';

const MAX_SCALE = 6;
const TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 80;
const TIMING = { duration: motion.standardMs };

export type SwipeDirection = 'left' | 'right' | 'down';

interface Size {
  width: number;
  height: number;
}

/** How far content of `contentLength` can move from the center before it leaves a gap in the frame. */
function clampOffset(offset: number, scale: number, contentLength: number, frameLength: number): number {
  'worklet';
  const maxOffset = Math.max(0, (contentLength * scale - frameLength) / 2);
  return clamp(offset, -maxOffset, maxOffset);
}

/** Pinch, double tap and pan for `content` centered in `frame`. Unzoomed, a drag is reported as a swipe. */
export function useZoomGesture(frame: Size, content: Size, onSwipe: (direction: SwipeDirection) => void) {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function animateTo(nextScale: number, x: number, y: number) {
    'worklet';
    scale.set(withTiming(nextScale, TIMING));
    offsetX.set(withTiming(clampOffset(x, nextScale, content.width, frame.width), TIMING));
    offsetY.set(withTiming(clampOffset(y, nextScale, content.height, frame.height), TIMING));
  }

  function toggleZoomAt(x: number, y: number) {
    'worklet';
    if (scale.get() > 1) animateTo(1, 0, 0);
    else
      animateTo(TAP_SCALE, (frame.width / 2 - x) * (TAP_SCALE - 1), (frame.height / 2 - y) * (TAP_SCALE - 1));
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      const growth = nextScale / scale.get() - 1;
      offsetX.set((x) => x + (x + frame.width / 2 - focalX) * growth);
      offsetY.set((y) => y + (y + frame.height / 2 - focalY) * growth);
      scale.set(nextScale);
    })
    .onEnd(() => animateTo(scale.get(), offsetX.get(), offsetY.get()));

  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      offsetX.set((x) => x + changeX);
      offsetY.set((y) => y + changeY);
    })
    .onEnd(({ translationX, translationY }, isCompleted) => {
      if (!isCompleted) return;
      animateTo(scale.get(), offsetX.get(), offsetY.get());
      if (scale.get() > 1) return;
      if (Math.abs(translationX) > Math.max(SWIPE_DISTANCE, Math.abs(translationY))) {
        scheduleOnRN(onSwipe, translationX < 0 ? 'left' : 'right');
      } else if (translationY > SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, 'down');
      }
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => toggleZoomAt(x, y));

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
  }));

  return {
    gesture: Gesture.Simultaneous(pinch, Gesture.Race(doubleTap, pan)),
    zoomStyle,
    toggleZoom: () => toggleZoomAt(frame.width / 2, frame.height / 2),
  };
}
