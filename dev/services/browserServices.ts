import type { Services } from '../../src/services/services';
import { browserCrashReporting } from './crashReporting';
import { createBrowserFileStorage } from './fileStorage';
import { browserPush } from './push';
import { browserSystemSettings } from './systemSettings';
import { browserTokenStorage } from './tokenStorage';
import { browserVideoLoader } from './videoLoader';

export function createBrowserServices(): Omit<Services, 'defaultServerAddress' | 'resolveServerOrigin'> {
  return {
    crashReporting: browserCrashReporting,
    fileStorage: createBrowserFileStorage(),
    push: browserPush,
    systemSettings: browserSystemSettings,
    tokenStorage: browserTokenStorage,
    videoLoader: browserVideoLoader,
  };
}
