import { buildSettings } from '../config/buildSettings';
import { createNativeCrashReporting } from './crashReporting';
import type { Services } from './services';
import { nativeSystemSettings } from './systemSettings';
import { nativeTokenStorage } from './tokenStorage';

export function createNativeServices(): Services {
  return {
    crashReporting: createNativeCrashReporting(buildSettings.isCrashReportingEnabled),
    systemSettings: nativeSystemSettings,
    tokenStorage: nativeTokenStorage,
    defaultServerAddress: buildSettings.defaultServerAddress,
    resolveServerOrigin: (origin) => origin,
  };
}
