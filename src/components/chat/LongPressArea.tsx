import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { opacities } from '../../theme';

interface LongPressAreaProps {
  onLongPress: () => void;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Keeps a finger that is starting to scroll from dimming the message. */
const PRESS_DELAY_MS = 120;
const LONG_PRESS_DELAY_MS = 300;

/** The text of a message. A long press, or the screen reader's action, opens its menu. */
export function LongPressArea({ onLongPress, onPress, style, children }: LongPressAreaProps) {
  const { t } = useTranslation('chat');
  return (
    <Pressable
      accessibilityActions={[{ name: 'longpress', label: t('message.options') }]}
      onAccessibilityAction={onLongPress}
      unstable_pressDelay={PRESS_DELAY_MS}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onLongPress={onLongPress}
      onPress={onPress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({ pressed: { opacity: opacities.pressed } });
