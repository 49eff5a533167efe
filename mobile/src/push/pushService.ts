import type { PushPayload } from '@hongpan/core/alerts/notificationSchemas';

export const PUSH_PERMISSIONS = ['undetermined', 'granted', 'denied'] as const;
export type PushPermission = (typeof PUSH_PERMISSIONS)[number];

export interface PushMessage {
  payload: PushPayload;
  /** False if the system showed no notification, in which case the app shows the message. */
  isShownBySystem: boolean;
}

/** Each `on` method returns a function that removes its listener. */
export interface PushService {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Opens the system settings in which a denied permission can be granted. */
  openSettings(): Promise<void>;
  /** Returns the token that the server's `notify` needs to reach this device. */
  getToken(): Promise<string>;
  onMessage(listener: (message: PushMessage) => void): () => void;
  /** Reports each tap on a system notification, including one that launched the app. */
  onPress(listener: (payload: PushPayload) => void): () => void;
}
