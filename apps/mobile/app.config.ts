import type { ExpoConfig } from 'expo/config';
import { ios as english } from './assets/permissions.en.json';

/** The server's `dealer.minimumAppVersion` is compared with this. Raise it for each store release. */
const BUILD = 1;
const INK = '#16202E';
const APP_ID = process.env.APP_ID ?? 'example.goldsilver';

/** Expo's template and libraries ask for these on behalf of features that the app does not use. */
const UNUSED_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
];

const config: ExpoConfig = {
  name: 'طلا و نقره',
  slug: 'goldsilver',
  scheme: 'goldsilver',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  extra: { build: BUILD },
  locales: { fa: './assets/permissions.fa.json', en: './assets/permissions.en.json' },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD),
    infoPlist: { CFBundleAllowMixedLocalizations: true, RCTAsyncStorageExcludeFromBackup: true },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: INK },
    permissions: ['android.permission.CAMERA'],
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', lang: 'fa' },
  experiments: { baseUrl: process.env.WEB_BASE },
  plugins: [
    // One bundle, so that every screen opens offline. Only the chart, which is large, is fetched when first needed.
    ['expo-router', { asyncRoutes: false, sitemap: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: INK }],
    // A phone set to a third language shows the English texts.
    [
      'expo-image-picker',
      {
        cameraPermission: english.NSCameraUsageDescription,
        photosPermission: english.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: english.NSFaceIDUsageDescription }],
    // Android 12 and later copy an app to a new phone despite `allowBackup`. This plugin's rules leave its data behind.
    'expo-secure-store',
  ],
};

export default config;
