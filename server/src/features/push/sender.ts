import type { Platform } from './schemas.js';

export const PUSH_REQUEST_TIMEOUT_MS = 5_000;
/** How long a provider keeps a notification for a phone that is switched off. */
export const PUSH_LIFETIME_SECONDS = 12 * 3_600;
/** The sound file that the app bundles. */
export const ALARM_SOUND = 'alarm.wav';

export interface PushNotification {
  title: string;
  body: string;
  /** The Android notification channel that the app creates. It also selects the iOS interruption level. */
  channel: 'critical_alarms' | 'warning_alarms' | 'messages';
  /** A later notification with the same key replaces this one. At most 64 bytes. */
  collapseKey: string;
  /** Tells the app what a tap opens. */
  data: Record<string, string>;
}

export type PushResult =
  | { outcome: 'sent' }
  | { outcome: 'token_invalid' }
  | { outcome: 'retry'; reason: string; retryAfterMs?: number }
  | { outcome: 'rejected'; reason: string };

export interface PushSender {
  /** A rejected promise counts as the outcome `retry`. */
  send(pushToken: string, notification: PushNotification): Promise<PushResult>;
  close?(): Promise<void>;
}

/** A platform without credentials has no sender. */
export type PushSenders = Partial<Record<Platform, PushSender>>;

export function isRetryableStatus(status: number): boolean {
  return status === 429 || status >= 500;
}
