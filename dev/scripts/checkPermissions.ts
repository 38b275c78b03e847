/** Fails if the native projects in a prebuilt directory (first argument) ask for other permissions than these. */
import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

/** docs/phone-builds.md gives the use of each. */
const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];
const EXPECTED_IOS_PERMISSIONS = [
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
const EXPECTED_IOS_ENTITLEMENTS = ['aps-environment', 'com.apple.developer.usernotifications.time-sensitive'];

const projectDirectory = process.argv[2] ?? '.';

function listPackageDirectories(parentDirectory: string): string[] {
  return readdirSync(parentDirectory).flatMap((name) => {
    const directory = path.join(parentDirectory, name);
    return name.startsWith('@') ? listPackageDirectories(directory) : directory;
  });
}

async function readPermissionAttributes(manifestPath: string) {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  return (manifest['uses-permission'] ?? []).map((element) => element.$);
}

/** Merges the manifests of the app and its npm packages as Gradle does. Those of Maven libraries are not here. */
async function listAndroidPermissions(): Promise<string[]> {
  const libraryManifestPaths = listPackageDirectories(path.join(projectDirectory, 'node_modules'))
    .map((directory) => path.join(directory, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));
  const appManifestPath = path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml');
  const manifestPaths = [appManifestPath, ...libraryManifestPaths];
  const permissions = (await Promise.all(manifestPaths.map(readPermissionAttributes))).flat();

  const names = new Set(permissions.map((permission) => permission['android:name']));
  for (const permission of permissions) {
    if (permission['tools:node'] === 'remove') names.delete(permission['android:name']);
  }
  return [...names].sort();
}

function readIosFile(fileName: string): string {
  return readFileSync(path.join(projectDirectory, 'ios/Shiftwire', fileName), 'utf8');
}

function listPlistKeys(plistText: string): string[] {
  return (plistText.match(/(?<=<key>)[^<]+/g) ?? []).sort();
}

async function checkPermissions(): Promise<void> {
  const infoPlist = readIosFile('Info.plist');
  const iosPermissions = listPlistKeys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

  assert.deepEqual(await listAndroidPermissions(), EXPECTED_ANDROID_PERMISSIONS);
  assert.deepEqual(iosPermissions, EXPECTED_IOS_PERMISSIONS);
  assert.deepEqual(listPlistKeys(readIosFile('Shiftwire.entitlements')), EXPECTED_IOS_ENTITLEMENTS);
  assert.doesNotMatch(infoPlist, /UIBackgroundModes<\/key>\s*<array>/, 'Info.plist has a background mode');
  console.log('The Android and iOS projects ask for the expected permissions only');
}

void checkPermissions();
