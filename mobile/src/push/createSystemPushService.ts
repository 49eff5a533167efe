// Expo Go lacks react-native-notify-kit, so only the production entry point may import this file.
import type { PushPayload } from '@hongpan/core/alerts/notificationSchemas';
import { randomUUID } from 'expo-crypto';
import type { i18n as I18n } from 'i18next';
import { Linking, Platform } from 'react-native';
import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  type NotificationSettings,
} from 'react-native-notify-kit';
import type { AppSocket } from '../api/createSocket';
import type { NotificationPresses } from './notificationPresses';
import type { PushPermission, PushService } from './pushService';

const ANDROID_CHANNEL_ID = 'price-alerts';

// app.config.ts generates this resource.
const ANDROID_ICON_NAME = 'notification_icon';

function convertToPermission({ authorizationStatus }: NotificationSettings): PushPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

async function getPermission(): Promise<PushPermission> {
  if (await notifee.isChannelBlocked(ANDROID_CHANNEL_ID)) return 'denied';
  return convertToPermission(await notifee.getNotificationSettings());
}

/** Returns false if the app has no permission to show a notification. */
async function showNotification(payload: PushPayload, channelName: string): Promise<boolean> {
  if ((await getPermission()) !== 'granted') return false;

  const channel = { id: ANDROID_CHANNEL_ID, name: channelName, sound: 'default' };
  await notifee.createChannel({ ...channel, importance: AndroidImportance.HIGH });
  await notifee.displayNotification({
    // A retried push replaces its notification.
    id: String(payload.notification_id),
    title: payload.title,
    body: payload.body,
    data: payload,
    android: {
      channelId: ANDROID_CHANNEL_ID,
      smallIcon: ANDROID_ICON_NAME,
      onlyAlertOnce: true,
      showTimestamp: true,
    },
    ios: { sound: 'default' },
  });
  return true;
}

/** The production push service: it shows each message of the socket as a local notification. */
export function createSystemPushService(
  socket: AppSocket,
  i18n: I18n,
  presses: NotificationPresses,
): PushService {
  // The server maps the token to this session, so it need not outlast the launch.
  const token = randomUUID();
  return {
    getPermission,
    requestPermission: async () => convertToPermission(await notifee.requestPermission()),
    openSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
    getToken: () => Promise.resolve(token),
    onMessage(listener) {
      function handlePush(payload: PushPayload) {
        void showNotification(payload, i18n.t('alerts.title'))
          .catch(() => false)
          .then((isShownBySystem) => listener({ payload, isShownBySystem }));
      }
      socket.on('push', handlePush);
      return () => socket.off('push', handlePush);
    },
    onPress: (listener) => presses.subscribe(listener),
  };
}
