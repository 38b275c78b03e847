import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { setToastMinTop } from '../components/ui';

/**
 * Returns the `onLayout` handler for a view at the top of a screen. While `isEnabled` and the screen is focused,
 * toasts appear below that view.
 */
export function useToastExclusion(isEnabled: boolean) {
  const [bottom, setBottom] = useState(0);

  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) return;
      setToastMinTop(bottom);
      return () => setToastMinTop(0);
    }, [isEnabled, bottom]),
  );

  return ({ nativeEvent: { layout } }: LayoutChangeEvent) => setBottom(layout.y + layout.height);
}
