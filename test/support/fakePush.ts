import type { NotificationTap } from '../../src/services/push';

/** A push service with permission. `emitTap` before the app listens stands for the tap that launches it. */
export function createFakePush() {
  const tapListeners = new Set<(tap: NotificationTap) => void>();
  const tokenListeners = new Set<(token: string) => void>();
  const launchTaps: NotificationTap[] = [];

  return {
    platform: 'android' as const,
    createChannels: jest.fn(async () => {}),
    getPermission: jest.fn(async () => ({ isGranted: true, canAskAgain: true })),
    requestPermission: jest.fn(async () => ({ isGranted: true, canAskAgain: true })),
    getToken: jest.fn(async () => 'push-token-1'),
    addTokenListener(listener: (token: string) => void) {
      tokenListeners.add(listener);
      return () => void tokenListeners.delete(listener);
    },
    addTapListener(listener: (tap: NotificationTap) => void) {
      tapListeners.add(listener);
      launchTaps.splice(0).forEach(listener);
      return () => void tapListeners.delete(listener);
    },
    setForegroundFilter: jest.fn(),
    dismissAll: jest.fn(async () => {}),
    unregister: jest.fn(async () => {}),
    emitToken: (token: string) => tokenListeners.forEach((listener) => listener(token)),
    emitTap(tap: NotificationTap) {
      if (tapListeners.size === 0) launchTaps.push(tap);
      tapListeners.forEach((listener) => listener(tap));
    },
  };
}
