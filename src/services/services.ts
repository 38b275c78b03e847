import type { AlarmSound } from './alarmSound';
import type { CrashReporting } from './crashReporting';
import type { FileSharing } from './fileSharing';
import type { FileStorage } from './fileStorage';
import type { Push } from './push';
import type { SystemSettings } from './systemSettings';
import type { TokenStorage } from './tokenStorage';
import type { VideoLoader } from './videoLoader';

/** Everything that the app needs from the device. An entry point passes these to `<App>`. */
export interface Services {
  alarmSound: AlarmSound;
  crashReporting: CrashReporting;
  fileSharing: FileSharing;
  fileStorage: FileStorage;
  push: Push;
  systemSettings: SystemSettings;
  tokenStorage: TokenStorage;
  videoLoader: VideoLoader;
  /** The address that the sign-in screen offers until another one has been used. */
  defaultServerAddress: string;
  /** Maps the origin of a validated server address to the origin that requests go to. */
  resolveServerOrigin: (origin: string) => string;
}

let installedServices: Services | undefined;

export function installServices(services: Services): void {
  installedServices = services;
}

export function getServices(): Services {
  if (!installedServices) throw new Error('getServices() was called before <App> installed the services');
  return installedServices;
}
