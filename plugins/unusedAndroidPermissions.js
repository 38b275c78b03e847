/** Permissions that the project template and libraries declare for features that the app does not use. */
const unusedAndroidPermissions = [
  // The development menu's overlay.
  'android.permission.SYSTEM_ALERT_WINDOW',
  // expo-audio and expo-image-picker. The system's camera app records a video's sound.
  'android.permission.RECORD_AUDIO',
  // NetInfo, for the name of the Wi-Fi network.
  'android.permission.ACCESS_WIFI_STATE',
  // expo-notifications, for scheduled local notifications.
  'android.permission.RECEIVE_BOOT_COMPLETED',
  // expo-secure-store, through androidx.biometric.
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // expo-application, through the Play install referrer library.
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // expo-notifications, through ShortcutBadger, for a count on the launcher icon.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

module.exports = { unusedAndroidPermissions };
