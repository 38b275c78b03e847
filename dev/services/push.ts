import type { Push, PushPermission } from '../../src/services/push';

const TOKEN_KEY = 'dev.pushToken';
/** Set this localStorage key to "denied" to see the app without notification permission. */
const PERMISSION_KEY = 'dev.pushPermission';

function getPermission(): Promise<PushPermission> {
  return Promise.resolve({
    isGranted: localStorage.getItem(PERMISSION_KEY) !== 'denied',
    canAskAgain: false,
  });
}

/** Registers a made-up token. The dev server logs the pushes that it would send to it. */
export const browserPush: Push = {
  platform: 'android',
  createChannels: () => Promise.resolve(),
  getPermission,
  requestPermission: getPermission,
  getToken() {
    const token = localStorage.getItem(TOKEN_KEY) ?? crypto.randomUUID();
    localStorage.setItem(TOKEN_KEY, token);
    return Promise.resolve(token);
  },
  addTokenListener: () => () => {},
  addTapListener: () => () => {},
  setForegroundFilter: () => {},
  dismissAll: () => Promise.resolve(),
  unregister: () => Promise.resolve(localStorage.removeItem(TOKEN_KEY)),
};
