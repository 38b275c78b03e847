import apn from '@parse/node-apn';
import {
  ALARM_SOUND,
  isRetryableStatus,
  PUSH_LIFETIME_SECONDS,
  PUSH_REQUEST_TIMEOUT_MS,
  type PushNotification,
  type PushResult,
  type PushSender,
} from './sender.js';

const GONE_STATUS = 410;

export interface ApnsOptions {
  provider: Pick<apn.ProviderOptions, 'token' | 'address' | 'port' | 'ca'>;
  bundleId: string;
  /** Critical alerts sound through the mute switch, and need an entitlement from Apple. */
  hasCriticalAlerts: boolean;
}

function buildUrgency(channel: PushNotification['channel'], hasCriticalAlerts: boolean) {
  switch (channel) {
    case 'critical_alarms':
      return hasCriticalAlerts
        ? { 'interruption-level': 'critical', sound: { critical: 1, name: ALARM_SOUND, volume: 1 } }
        : { 'interruption-level': 'time-sensitive', sound: ALARM_SOUND };
    case 'warning_alarms':
      return { 'interruption-level': 'time-sensitive', sound: 'default' };
    case 'messages':
      return { 'interruption-level': 'active', sound: 'default' };
  }
}

function buildNotification(
  { title, body, channel, collapseKey, data }: PushNotification,
  options: ApnsOptions,
) {
  const notification = new apn.Notification();
  notification.topic = options.bundleId;
  notification.pushType = 'alert';
  notification.collapseId = collapseKey;
  notification.expiry = Math.floor(Date.now() / 1000) + PUSH_LIFETIME_SECONDS;
  notification.rawPayload = {
    aps: {
      alert: { title, body },
      'thread-id': channel,
      ...buildUrgency(channel, options.hasCriticalAlerts),
    },
    // expo-notifications reads custom data from this key.
    body: data,
  };
  return notification;
}

function classifyFailure({ status, response, error }: apn.ResponseFailure): PushResult {
  if (status === GONE_STATUS) return { outcome: 'token_invalid' };
  const reason = `APNs answered ${status ?? 'nothing'}: ${response?.reason ?? error?.message ?? ''}`;
  // Without `response` the connection failed, or the provider token expired and has been renewed.
  return { outcome: !response || isRetryableStatus(Number(status)) ? 'retry' : 'rejected', reason };
}

export function createApnsSender(options: ApnsOptions): PushSender {
  const provider = new apn.Provider({
    ...options.provider,
    requestTimeout: PUSH_REQUEST_TIMEOUT_MS,
    // The library's own retries have no backoff and do not survive a restart.
    connectionRetryLimit: 0,
  });

  return {
    async send(pushToken, notification) {
      const [failure] = (await provider.send(buildNotification(notification, options), pushToken)).failed;
      return failure ? classifyFailure(failure) : { outcome: 'sent' };
    },
    close: () => provider.shutdown(),
  };
}
