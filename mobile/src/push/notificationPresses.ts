import { pushPayloadSchema, type PushPayload } from '@hongpan/core/alerts/notificationSchemas';
import notifee, { EventType, type Event, type Notification } from 'react-native-notify-kit';

type PressListener = (payload: PushPayload) => void;

/**
 * Collects taps on system notifications. Create it in the entry point, because the library needs
 * its background handler before the app renders.
 */
export class NotificationPresses {
  private listener: PressListener | null = null;
  private pendingPayload: PushPayload | null = null;
  private latestNotificationId: number | null = null;

  constructor() {
    notifee.onForegroundEvent((event) => this.handleEvent(event));
    notifee.onBackgroundEvent((event) => Promise.resolve(this.handleEvent(event)));
  }

  /** `listener` first receives a tap that happened before it was set. */
  subscribe(listener: PressListener): () => void {
    this.listener = listener;
    this.flushPendingPress();
    void notifee.getInitialNotification().then((launch) => this.handlePress(launch?.notification));
    return () => (this.listener = null);
  }

  private handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) this.handlePress(detail.notification);
  }

  private handlePress(notification: Notification | undefined): void {
    const payload = pushPayloadSchema.safeParse(notification?.data).data;
    // A tap that launches the app is reported both as an event and as the initial notification.
    if (!payload || payload.notification_id === this.latestNotificationId) return;
    this.latestNotificationId = payload.notification_id;
    this.pendingPayload = payload;
    this.flushPendingPress();
  }

  private flushPendingPress(): void {
    if (!this.listener || !this.pendingPayload) return;
    this.listener(this.pendingPayload);
    this.pendingPayload = null;
  }
}
