import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { Keyboard, Platform, TextInput, type View } from 'react-native';

import { sizes } from '../../theme';

/** Keeps the field's label and the preceding field in view. */
const SPACE_ABOVE_INPUT = 2 * sizes.touchTarget;

/**
 * A tall sheet shrinks above the keyboard. Android then scrolls to the focused input by itself; iOS does not.
 */
export function useFocusedInputScroll() {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    if (Platform.OS !== 'ios') return;
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
        scrollViewRef.current?.scrollTo({ y: Math.max(top - SPACE_ABOVE_INPUT, 0) }),
      );
    });
    return () => subscription.remove();
  }, []);

  return { scrollViewRef, contentRef };
}
