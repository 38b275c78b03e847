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

interface ToastState {
  toast: Toast | null;
  /** The smallest distance between the top of the window and a toast. */
  minTop: number;
}

export const useToastStore = create<ToastState>(() => ({ toast: null, minTop: 0 }));

/** Shows `message` over every screen and sheet, replacing the current toast. Callable outside React. */
export function showToast(message: string, options: ToastOptions = {}): void {
  useToastStore.setState({ toast: { message, ...options } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), { tone: 'critical' });
}

/** Keeps toasts out of the top `minTop` points of the window. */
export function setToastMinTop(minTop: number): void {
  useToastStore.setState({ minTop });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
