import type { ExpoConfig } from 'expo/config';

/** The publisher's own identifiers. Expo also reads them from `.env.local`. */
const {
  APP_ID = 'com.example.offlineconverter',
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
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
];

const LANGUAGES = ['en', 'de', 'es', 'fr', 'pt', 'ja', 'zh-Hans', 'ar'];

const photosPermission = 'To convert the photos and videos that you pick. They stay on this phone.';
const savePhotosPermission = 'To add converted photos and videos to your library.';

const config: ExpoConfig = {
  name: 'Offline Converter',
  slug: 'offline-converter',
  scheme: APP_SCHEME,
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: APPLE_TEAM_ID,
    buildNumber: BUILD_NUMBER,
    supportsTablet: true,
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  plugins: [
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
    ['expo-localization', { supportsRTL: false, supportedLocales: { ios: LANGUAGES } }],
    'expo-iap',
  ],
  extra: {
    proProductId: PRO_PRODUCT_ID,
    ratesUrl: RATES_URL,
    feedbackAddress: FEEDBACK_ADDRESS,
    appStoreId: APP_STORE_ID,
  },
};

export default config;
