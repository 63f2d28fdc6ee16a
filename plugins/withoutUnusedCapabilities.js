const { AndroidConfig, withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/** Libraries declare these, and the app uses none. The system pickers need no storage or media permission. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  // Push messages and install attribution, from the dependencies of expo-notifications.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Launcher badges, from the same package.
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

/** expo-task-manager adds background fetch, and expo-widgets adds Live Activities. */
const UNUSED_INFO_PLIST_KEYS = [
  'UIBackgroundModes',
  'NSSupportsLiveActivities',
  'NSSupportsLiveActivitiesFrequentUpdates',
];

const withoutUnusedInfoPlistKeys = (config) =>
  withInfoPlist(config, (mod) => {
    for (const key of UNUSED_INFO_PLIST_KEYS) delete mod.modResults[key];
    return mod;
  });

/** All notifications are local. */
const withoutPushEntitlement = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

module.exports = (config) =>
  AndroidConfig.Permissions.withBlockedPermissions(
    withoutUnusedInfoPlistKeys(withoutPushEntitlement(config)),
    UNUSED_ANDROID_PERMISSIONS,
  );
