// Lets this file import TypeScript.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { system } from './src/locales/en/system';
import { LANGUAGES } from './src/locales/languages';
import { dark, light } from './src/ui/palette';

/** The publisher's own identifiers. Expo also reads them from `.env.local`. */
const {
  APP_ID = 'com.example.offlineconverter',
  APP_GROUP = `group.${APP_ID}`,
  APP_SCHEME = 'offlineconverter',
  APP_STORE_ID,
  APPLE_TEAM_ID,
  BUILD_NUMBER = '1',
  FEEDBACK_ADDRESS = 'feedback@example.com',
  PRO_PRODUCT_ID = `${APP_ID}.pro`,
  RATES_URL,
} = process.env;

/** Libraries declare these, for parts of them that the app does not use. */
const UNUSED_PERMISSIONS = [
  'DOWNLOAD_WITHOUT_NOTIFICATION',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_VISUAL_USER_SELECTED',
  'RECEIVE_BOOT_COMPLETED',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
];

/** Apple's codes for why the app and its libraries use these interfaces. */
const API_REASONS = {
  // To see that a result will fit.
  DiskSpace: ['E174.1'],
  // Of the app's own files, and of those that the user picks.
  FileTimestamp: ['C617.1', '3B52.1'],
  // To measure elapsed time.
  SystemBootTime: ['35F9.1'],
  // The app's own.
  UserDefaults: ['CA92.1'],
};

const LOCALES = Object.values(LANGUAGES).map(({ locale }) => locale);

const { photosPermission, savePhotosPermission } = system;
const art = (name: string) => `./native/art/${name}.png`;

const config: ExpoConfig = {
  name: 'Offline Converter',
  slug: 'offline-converter',
  scheme: APP_SCHEME,
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: art('icon'),
  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: APPLE_TEAM_ID,
    buildNumber: BUILD_NUMBER,
    supportsTablet: true,
    icon: { light: art('icon'), dark: art('icon-dark') },
    entitlements: { 'com.apple.security.application-groups': [APP_GROUP] },
    infoPlist: { AppGroup: APP_GROUP, AppScheme: APP_SCHEME },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: art('icon-android'),
      monochromeImage: art('icon-android'),
      backgroundColor: light.accent,
    },
    permissions: ['FOREGROUND_SERVICE_DATA_SYNC', 'POST_NOTIFICATIONS', 'WAKE_LOCK'],
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  plugins: [
    // Listed first, so that it sees what all the others have done.
    './native/plugins/index.ts',
    // From Android 11, the app folder and the gallery need no storage permission.
    ['expo-build-properties', { ios: { enableSceneSupport: true }, android: { minSdkVersion: 30 } }],
    ['expo-file-system', { enableFileSharing: true, supportsOpeningDocumentsInPlace: true }],
    ['expo-image-picker', { photosPermission, cameraPermission: false, microphonePermission: false }],
    ['expo-media-library', { photosPermission, savePhotosPermission, granularPermissions: [] }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    // The app sets its own direction (src/ui/Flow.tsx). The list puts iOS's pickers and sheets in these languages.
    ['expo-localization', { supportsRTL: false, supportedLocales: { ios: LOCALES } }],
    'expo-iap',
    [
      'expo-splash-screen',
      {
        image: art('splash'),
        imageWidth: 112,
        backgroundColor: light.background,
        dark: { image: art('splash-dark'), backgroundColor: dark.background },
      },
    ],
  ],
  extra: {
    appGroup: APP_GROUP,
    proProductId: PRO_PRODUCT_ID,
    ratesUrl: RATES_URL,
    feedbackAddress: FEEDBACK_ADDRESS,
    appStoreId: APP_STORE_ID,
  },
};

export default config;
