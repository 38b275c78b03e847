import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { androidFirebaseFile, hasFirebaseFiles, iosFirebaseFile } from './plugins/firebaseFiles';
import { permissionTexts } from './plugins/permissionTexts';
import { unusedAndroidPermissions } from './plugins/unusedAndroidPermissions';

const applicationId = process.env.APPLICATION_ID ?? 'com.shiftwire.app';
const buildNumber = process.env.BUILD_NUMBER ?? '1';
// Apple grants the critical alerts entitlement on request; without it, signing fails.
const hasCriticalAlerts = process.env.IOS_CRITICAL_ALERTS === 'true';

const ACCENT_COLOR = '#EFA04E';
const DARK_BACKGROUND_COLOR = '#242424';
const LIGHT_BACKGROUND_COLOR = '#FFFFFF';

const firebasePlugins: ExpoConfig['plugins'] = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
  ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
];

const config: ExpoConfig = {
  name: 'Shiftwire',
  slug: 'shiftwire',
  scheme: 'shiftwire',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { de: { ios: permissionTexts.de }, es: { ios: permissionTexts.es } },
  ios: {
    bundleIdentifier: applicationId,
    buildNumber,
    supportsTablet: true,
    googleServicesFile: iosFirebaseFile,
    config: { usesNonExemptEncryption: false },
    entitlements: {
      'com.apple.developer.usernotifications.time-sensitive': true,
      ...(hasCriticalAlerts && { 'com.apple.developer.usernotifications.critical-alerts': true }),
    },
    infoPlist: { ...permissionTexts.en },
  },
  android: {
    package: applicationId,
    versionCode: Number(buildNumber),
    googleServicesFile: androidFirebaseFile,
    // Cached conversations and unsent work must not leave the phone in a backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: DARK_BACKGROUND_COLOR,
    },
    blockedPermissions: unusedAndroidPermissions,
  },
  plugins: [
    './plugins/withUserCertificates',
    ['./plugins/withAsyncStorageSize', { sizeMegabytes: 64 }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 96,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: { backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    'expo-image-picker',
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: ACCENT_COLOR, sounds: ['./assets/alarm.wav'] },
    ],
    ['expo-audio', { enableBackgroundPlayback: false }],
    ['expo-video', { supportsBackgroundPlayback: false, supportsPictureInPicture: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'de', 'es'] }],
    ...(hasFirebaseFiles ? firebasePlugins : []),
  ],
  extra: {
    defaultServerAddress: process.env.DEFAULT_SERVER_URL ?? '',
    isCrashReportingEnabled: hasFirebaseFiles,
    hasCriticalAlerts,
  },
};

export default config;
