import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

/** `selection` confirms a send or a checkbox press; the others confirm the outcome of an action. */
export type HapticKind = 'selection' | 'success' | 'warning' | 'error';

const notificationTypes = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export function playHaptic(kind: HapticKind): void {
  const feedback = kind === 'selection' ? selectionAsync() : notificationAsync(notificationTypes[kind]);
  // A device without a vibration motor rejects. The screen shows every outcome as well.
  feedback.catch(() => undefined);
}
