import { registerDevice, unregisterDevice } from '../api/push';
import { i18n } from '../i18n';
import { reportError, runInBackground } from '../services/reportError';
import { getServices } from '../services/services';
import { usePushStore } from '../stores/pushStore';
import type { AreaSync } from './areaSync';

let hasRequestedPermission = false;
let removeTokenListener: (() => void) | undefined;

/** Asks at most once per launch or sign-in, because closing the dialog counts as a return to the foreground. */
async function requestPermissionOnce(): Promise<boolean> {
  const { push } = getServices();
  await push.createChannels(i18n.t('channels', { ns: 'push', returnObjects: true }));
  const permission = await push.getPermission();
  if (permission.isGranted || !permission.canAskAgain || hasRequestedPermission) return permission.isGranted;

  hasRequestedPermission = true;
  return (await push.requestPermission()).isGranted;
}

/** Registers the push token with the server, or unregisters it if the permission is denied. */
async function updateRegistration(): Promise<void> {
  const { push } = getServices();
  const isGranted = await requestPermissionOnce();
  usePushStore.setState({ isPermissionDenied: !isGranted });
  if (!isGranted) return unregisterDevice();

  const token = await push.getToken().catch((error: unknown) => reportError(error, 'Getting the push token'));
  usePushStore.setState({ isTokenUnavailable: !token });
  if (token) await registerDevice(token, push.platform);
}

export const pushSync: AreaSync = {
  onSessionStart() {
    const { push } = getServices();
    hasRequestedPermission = false;
    usePushStore.setState(usePushStore.getInitialState());
    removeTokenListener?.();
    removeTokenListener = push.addTokenListener((token) =>
      runInBackground(registerDevice(token, push.platform), 'Registering a rotated push token'),
    );
  },
  // Not awaited: the permission dialog and the provider must not block the catch-up.
  catchUp: () => Promise.resolve(runInBackground(updateRegistration(), 'Registering for push')),
  onSessionEnd() {
    const { push } = getServices();
    removeTokenListener?.();
    runInBackground(push.unregister(), 'Unregistering from push');
    return push.dismissAll();
  },
};
