import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Pressable,
  StyleSheet,
  type AccessibilityActionEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import type { Mention } from '../../api/messages';
import { useMessageActions } from '../../hooks/chat/useMessageActions';
import { opacities } from '../../theme';
import { splitText } from '../../utils/chat/textSegments';
import { openLink } from './openLink';

interface LongPressAreaProps {
  body: string;
  mentions: readonly Mention[];
  onLongPress: () => void;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Prevents the pressed style from showing at the start of a scroll. */
const PRESS_DELAY_MS = 120;
const LONG_PRESS_DELAY_MS = 300;

/**
 * The text of a message. A long press opens its menu. A screen reader sees one element, so the menu and each
 * link and mention are accessibility actions.
 */
export function LongPressArea({ body, mentions, onLongPress, onPress, style, children }: LongPressAreaProps) {
  const { t } = useTranslation('chat');
  const { openMention } = useMessageActions();
  const targets = splitText(body, mentions).filter((segment) => segment.kind !== 'text');

  function handleAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
    const target = targets.find(({ text }) => text === actionName);
    if (!target) onLongPress();
    else if (target.kind === 'link') openLink(target.url);
    else openMention(target.mention);
  }

  return (
    <Pressable
      accessibilityActions={[
        { name: 'longpress', label: t('message.options') },
        ...targets.map(({ text }) => ({ name: text, label: text })),
      ]}
      onAccessibilityAction={handleAccessibilityAction}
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
