import type { Services } from '../../src/services/services';
import { browserCrashReporting } from './crashReporting';
import { browserSystemSettings } from './systemSettings';
import { browserTokenStorage } from './tokenStorage';

export function createBrowserServices(): Omit<Services, 'defaultServerAddress' | 'resolveServerOrigin'> {
  return {
    crashReporting: browserCrashReporting,
    systemSettings: browserSystemSettings,
    tokenStorage: browserTokenStorage,
  };
}
