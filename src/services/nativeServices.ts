import { buildSettings } from '../config/buildSettings';
import { createNativeAlarmSound } from './alarmSound';
import { createNativeCrashReporting } from './crashReporting';
import { nativeFileSharing } from './fileSharing';
import { nativeFileStorage } from './fileStorage';
import { createNativePush } from './push';
import type { Services } from './services';
import { nativeSystemSettings } from './systemSettings';
import { nativeTokenStorage } from './tokenStorage';
import { nativeVideoLoader } from './videoLoader';

export function createNativeServices(): Services {
  return {
    alarmSound: createNativeAlarmSound(),
    crashReporting: createNativeCrashReporting(buildSettings.isCrashReportingEnabled),
    fileSharing: nativeFileSharing,
    fileStorage: nativeFileStorage,
    push: createNativePush(buildSettings.hasCriticalAlerts),
    systemSettings: nativeSystemSettings,
    tokenStorage: nativeTokenStorage,
    videoLoader: nativeVideoLoader,
    defaultServerAddress: buildSettings.defaultServerAddress,
    resolveServerOrigin: (origin) => origin,
  };
}
