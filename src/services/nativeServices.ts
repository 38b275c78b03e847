import { buildSettings } from '../config/buildSettings';
import { createNativeCrashReporting } from './crashReporting';
import { nativeFileStorage } from './fileStorage';
import { createNativePush } from './push';
import type { Services } from './services';
import { nativeSystemSettings } from './systemSettings';
import { nativeTokenStorage } from './tokenStorage';
import { nativeVideoLoader } from './videoLoader';

export function createNativeServices(): Services {
  return {
    crashReporting: createNativeCrashReporting(buildSettings.isCrashReportingEnabled),
    fileStorage: nativeFileStorage,
    push: createNativePush(buildSettings.hasCriticalAlerts),
    systemSettings: nativeSystemSettings,
    tokenStorage: nativeTokenStorage,
    videoLoader: nativeVideoLoader,
    defaultServerAddress: buildSettings.defaultServerAddress,
    resolveServerOrigin: (origin) => origin,
  };
}
