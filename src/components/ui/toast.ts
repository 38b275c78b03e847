import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import { getErrorMessage } from '../../i18n/getErrorMessage';
import type { StatusTone } from '../../theme';

export interface ToastOptions {
  tone?: StatusTone;
  action?: { label: string; onPress: () => void };
}

export interface Toast extends ToastOptions {
  message: string;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows `message` over every screen and sheet, replacing the current toast. Callable outside React. */
export function showToast(message: string, options: ToastOptions = {}): void {
  useToastStore.setState({ toast: { message, ...options } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), { tone: 'critical' });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
