import type { PushPayload } from '@hongpan/core/alerts/notificationSchemas';
import type { AppSocket } from '@hongpan/mobile/src/api/createSocket';
import type { PushPermission, PushService } from '@hongpan/mobile/src/push/pushService';
import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand/vanilla';

export type PushSandbox = StoreApi<{ permission: PushPermission }>;

/** Holds the notification permission, which the dev menu or a test sets. */
export function createPushSandbox(permission: PushPermission = 'undetermined'): PushSandbox {
  return createStore(() => ({ permission }));
}

/** Leaves every message to the in-app banner. Its prompt and its settings both grant permission. */
export function createFakePushService(socket: AppSocket, sandbox: PushSandbox): PushService {
  const token = `fake:${randomUUID()}`;
  const grantPermission = () => Promise.resolve(sandbox.setState({ permission: 'granted' }));
  return {
    getPermission: () => Promise.resolve(sandbox.getState().permission),
    requestPermission: () => grantPermission().then(() => 'granted'),
    openSettings: grantPermission,
    getToken: () => Promise.resolve(token),
    onMessage(listener) {
      const handlePush = (payload: PushPayload) => listener({ payload, isShownBySystem: false });
      socket.on('push', handlePush);
      return () => socket.off('push', handlePush);
    },
    onPress: () => () => undefined,
  };
}
