import type { Services } from '../../src/services/services';
import { browserAlarmSound } from './alarmSound';
import { browserCrashReporting } from './crashReporting';
import { browserFileSharing } from './fileSharing';
import { createBrowserFileStorage } from './fileStorage';
import { browserPush } from './push';
import { browserSystemSettings } from './systemSettings';
import { browserTokenStorage } from './tokenStorage';
import { browserVideoLoader } from './videoLoader';

export function createBrowserServices(): Omit<Services, 'defaultServerAddress' | 'resolveServerOrigin'> {
  return {
    alarmSound: browserAlarmSound,
    crashReporting: browserCrashReporting,
    fileSharing: browserFileSharing,
    fileStorage: createBrowserFileStorage(),
    push: browserPush,
    systemSettings: browserSystemSettings,
    tokenStorage: browserTokenStorage,
    videoLoader: browserVideoLoader,
  };
}
