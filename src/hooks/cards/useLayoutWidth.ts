import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** The width is 0 until the view that receives `onLayout` has been measured. */
export function useLayoutWidth() {
  const [width, setWidth] = useState(0);
  return { width, onLayout: (event: LayoutChangeEvent) => setWidth(event.nativeEvent.layout.width) };
}
