import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The last child of a screen's column. It grows with the keyboard, so that everything above stays visible. */
export function KeyboardSpacer() {
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const bottomInset = useSafeAreaInsets().bottom;
  // The offset is negative, and the screen already keeps clear of the bottom inset.
  const spacerStyle = useAnimatedStyle(() => ({ height: Math.max(-keyboardOffset.value - bottomInset, 0) }));
  return <Animated.View testID="keyboard-spacer" style={spacerStyle} />;
}
