import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';

// The dark theme's background. The app starts in that theme.
const BACKGROUND_COLOR = '#080a0f';

/** Expo evaluates this file in every native build, so a missing address fails the build. */
function readApiUrl(): string {
  const text = process.env.HONGPAN_API_URL ?? '';
  const url = z.url().safeParse(text).success ? new URL(text) : null;
  if (url?.protocol !== 'https:' || url.href !== `${url.origin}/`) {
    throw new Error(
      `HONGPAN_API_URL must be an HTTPS origin such as https://api.example.com, received "${text}". Set it in mobile/.env.`,
    );
  }
  return url.origin;
}

export default function createConfig(): ExpoConfig {
  return {
    name: 'Hongpan',
    slug: 'hongpan',
    version: '1.0.1',
    scheme: 'hongpan',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    backgroundColor: BACKGROUND_COLOR,
    icon: './assets/icon.png',
    locales: {
      en: { ios: { CFBundleDisplayName: 'Hongpan' }, android: { app_name: 'Hongpan' } },
      'zh-Hant': { ios: { CFBundleDisplayName: '紅盤' }, android: { app_name: '紅盤' } },
    },
    ios: {
      bundleIdentifier: 'tw.hongpan.app',
      buildNumber: '1',
      // The app uses only the system's HTTPS and keychain.
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: 'tw.hongpan.app',
      versionCode: 1,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: BACKGROUND_COLOR,
      },
      // Expo's template and the libraries declare these for features that the app does not use.
      blockedPermissions: [
        'android.permission.ACCESS_NOTIFICATION_POLICY',
        'android.permission.FOREGROUND_SERVICE',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SCHEDULE_EXACT_ALARM',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
    },
    plugins: [
      // Android restarts the activity when the system language changes, so the app follows it.
      ['expo-localization', { supportsRTL: false, allowDynamicLocaleChangesAndroid: false }],
      // The token is not behind Face ID, so the app declares no use of it.
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        { image: './assets/splash-icon.png', imageWidth: 140, backgroundColor: BACKGROUND_COLOR },
      ],
      [
        'react-native-notify-kit',
        {
          android: {
            icons: [
              { name: 'notification_icon', path: './assets/notification-icon.png', type: 'small' },
            ],
          },
        },
      ],
    ],
    extra: { apiUrl: readApiUrl() },
  };
}
