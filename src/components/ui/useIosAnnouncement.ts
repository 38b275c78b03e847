import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/**
 * The iOS counterpart of `aria-live`, which only Android implements: VoiceOver reads `message` whenever it
 * is set or changes. Screens below the focused one announce nothing.
 */
export function useIosAnnouncement(message: string | undefined): void {
  // Undefined in a sheet, which renders outside the navigator.
  const navigation = useContext(NavigationContext);

  const announceMessage = useEffectEvent((text: string) => {
    if (navigation && !navigation.isFocused()) return;
    // Queued, so that the errors of several fields do not interrupt each other.
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  });

  useEffect(() => {
    if (Platform.OS === 'ios' && message) announceMessage(message);
  }, [message]);
}
