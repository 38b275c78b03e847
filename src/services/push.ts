import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

/** The server names these Android channels in its pushes. */
export type PushChannel = 'critical_alarms' | 'warning_alarms' | 'messages';

export interface PushPermission {
  isGranted: boolean;
  canAskAgain: boolean;
}

export interface NotificationTap {
  /** The same tap can be delivered twice; it then has the same ID. */
  id: string;
  data: unknown;
}

export interface Push {
  platform: 'android' | 'ios';
  /** Android shows its permission dialog only after a channel exists. */
  createChannels: (names: Record<PushChannel, string>) => Promise<void>;
  getPermission: () => Promise<PushPermission>;
  requestPermission: () => Promise<PushPermission>;
  /** Resolves with the native FCM or APNs token. */
  getToken: () => Promise<string>;
  /** Returns a function that removes the listener. */
  addTokenListener: (listener: (token: string) => void) => () => void;
  /** Also delivers the tap that launched the app. Returns a function that removes the listener. */
  addTapListener: (listener: (tap: NotificationTap) => void) => () => void;
  /** Decides whether a push that arrives while the app is open gets a banner and a sound. */
  setForegroundFilter: (shouldAlert: (data: unknown) => boolean) => void;
  dismissAll: () => Promise<void>;
  /** Invalidates the token at the provider, which works without the Shiftwire server. */
  unregister: () => Promise<void>;
}

const CRITICAL_VIBRATION_PATTERN_MS = [0, 600, 200, 600, 200, 600];

async function createAndroidChannels(names: Record<PushChannel, string>): Promise<void> {
  await Notifications.setNotificationChannelAsync('critical_alarms', {
    name: names.critical_alarms,
    importance: Notifications.AndroidImportance.MAX,
    sound: 'alarm.wav',
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    vibrationPattern: CRITICAL_VIBRATION_PATTERN_MS,
  });
  await Notifications.setNotificationChannelAsync('warning_alarms', {
    name: names.warning_alarms,
    importance: Notifications.AndroidImportance.HIGH,
  });
  await Notifications.setNotificationChannelAsync('messages', {
    name: names.messages,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

function toPermission({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): PushPermission {
  return { isGranted: granted, canAskAgain };
}

function addTapListener(listener: (tap: NotificationTap) => void): () => void {
  function deliverTap({ notification }: Notifications.NotificationResponse) {
    Notifications.clearLastNotificationResponse();
    // A reminder reuses the identifier of the notification that it replaces.
    const id = `${notification.request.identifier}:${notification.date}`;
    listener({ id, data: notification.request.content.data });
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(deliverTap);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) deliverTap(launchResponse);
  return () => subscription.remove();
}

export function createNativePush(hasCriticalAlerts: boolean): Push {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  const ios = {
    allowAlert: true,
    allowSound: true,
    allowBadge: true,
    allowCriticalAlerts: hasCriticalAlerts,
  };

  return {
    platform,
    createChannels: (names) => (platform === 'android' ? createAndroidChannels(names) : Promise.resolve()),
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => toPermission(await Notifications.requestPermissionsAsync({ ios })),
    getToken: async () => String((await Notifications.getDevicePushTokenAsync()).data),
    addTokenListener(listener) {
      const subscription = Notifications.addPushTokenListener(({ data }) => listener(String(data)));
      return () => subscription.remove();
    },
    addTapListener,
    setForegroundFilter(shouldAlert) {
      Notifications.setNotificationHandler({
        handleNotification({ request }) {
          const isShown = shouldAlert(request.content.data);
          return Promise.resolve({
            shouldShowBanner: isShown,
            shouldShowList: isShown,
            shouldPlaySound: isShown,
            shouldSetBadge: false,
          });
        },
      });
    },
    dismissAll: () => Notifications.dismissAllNotificationsAsync(),
    unregister: () => Notifications.unregisterForNotificationsAsync(),
  };
}
