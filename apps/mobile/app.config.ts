import type { ExpoConfig } from 'expo/config';

/** The server's `dealer.minimumAppVersion` is compared with this. Raise it for each store release. */
const BUILD = 1;
const INK = '#16202E';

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
    bundleIdentifier: process.env.APP_ID ?? 'example.goldsilver',
    buildNumber: String(BUILD),
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: process.env.APP_ID ?? 'example.goldsilver',
    versionCode: BUILD,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: INK },
    blockedPermissions: ['SYSTEM_ALERT_WINDOW', 'RECORD_AUDIO', 'VIBRATE'].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', lang: 'fa', favicon: './assets/icon.png' },
  experiments: { baseUrl: process.env.WEB_BASE },
  plugins: [
    // One bundle, so that every screen opens offline. Only the chart, which is large, is fetched when first needed.
    ['expo-router', { asyncRoutes: false, sitemap: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: INK }],
    ['expo-image-picker', { microphonePermission: false }],
    'expo-local-authentication',
    ['expo-secure-store', { configureAndroidBackup: false }],
  ],
};

export default config;
