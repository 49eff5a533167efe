import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Hongpan',
  slug: 'hongpan',
  version: '1.0.0',
  scheme: 'hongpan',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'tw.hongpan.app' },
  android: {
    package: 'tw.hongpan.app',
    // react-native-notify-kit declares this for scheduled notifications, which the app has none of.
    blockedPermissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
  },
  // The token is not behind Face ID, so the app declares no use of it.
  plugins: [['expo-secure-store', { faceIDPermission: false }]],
  extra: { apiUrl: process.env.HONGPAN_API_URL },
};

export default config;
