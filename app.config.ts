import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = 'app.rondel';
const APP_GROUP_ID = `group.${APP_ID}`;
const BRAND_COLOR = '#39722A';
const LIGHT_BACKGROUND_COLOR = '#FAFBF8';
const DARK_BACKGROUND_COLOR = '#0F1410';

const config: ExpoConfig = {
  name: 'Rondel',
  slug: 'rondel',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  // The iOS permission prompts. Their English text is in plugins/.
  locales: { de: './assets/locales/de/native.json', es: './assets/locales/es/native.json' },
  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    entitlements: {
      'com.apple.security.application-groups': [APP_GROUP_ID],
      'com.apple.developer.usernotifications.time-sensitive': true,
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          // The app's own defaults, and those of its App Group.
          NSPrivacyAccessedAPITypeReasons: ['CA92.1', '1C8F.1'],
        },
      ],
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
  },
  plugins: [
    // The first plugin's changes are applied last, so it can remove what the others add.
    './plugins/withoutUnusedCapabilities',
    './plugins/withoutAndroidBackup',
    ['expo-sqlite', { useSQLCipher: true }],
    ['expo-secure-store', { configureAndroidBackup: false }],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: BRAND_COLOR }],
    ['expo-localization', { supportedLocales: ['en', 'de', 'es'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 160,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: { image: './assets/images/splash-icon.png', backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    './plugins/security',
    './plugins/premium',
    ['./plugins/withWidgets', { appGroupId: APP_GROUP_ID }],
    './plugins/withWearApp',
    '@bacons/apple-targets',
  ],
};

export default config;
