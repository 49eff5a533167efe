import { notificationPageSchema } from '@hongpan/core/alerts/notificationSchemas';
import { z } from 'zod';
import { invalidateAlerts } from '../api/useAlerts';
import type { Runtime } from '../runtime/createRuntime';
import type { PushMessage } from './pushService';

// The server keeps a notification until it is acknowledged, so the next connection recovers it.
const ignoreFailure = () => undefined;

/** Shows and acknowledges each notification once, whether it is pushed or was missed. */
export function startPushDelivery(runtime: Runtime): () => void {
  const { apiClient, queryClient, socket, sessionStore, pushService } = runtime;
  const { addItems, clearItems } = runtime.pushBannerStore.getState();
  const shownIds = new Set<number>();
  const isCurrentToken = (token: string) => sessionStore.getState().token === token;

  async function acknowledgeNotifications(ids: number[]) {
    ids.forEach((id) => shownIds.add(id));
    void invalidateAlerts(queryClient);
    await apiClient.sendRequest({
      method: 'POST',
      path: '/notifications/acknowledge',
      body: { ids },
      replySchema: z.unknown(),
    });
  }

  async function registerDevice() {
    await apiClient.sendRequest({
      method: 'PUT',
      path: '/push-token',
      body: { token: await pushService.getToken() },
      replySchema: z.unknown(),
    });
  }

  async function showMissedNotifications(sessionToken: string) {
    if (!isCurrentToken(sessionToken)) return;
    const { items, next_cursor } = await apiClient.sendRequest({
      path: '/notifications',
      query: { unacknowledged_only: 'true' },
      replySchema: notificationPageSchema,
    });
    if (items.length === 0 || !isCurrentToken(sessionToken)) return;

    addItems(items.filter(({ id }) => !shownIds.has(id)));
    await acknowledgeNotifications(items.map(({ id }) => id));
    if (next_cursor) await showMissedNotifications(sessionToken);
  }

  function handleConnect() {
    const sessionToken = sessionStore.getState().token;
    if (sessionToken === null) return;
    // Registering first leaves no interval in which a notification is neither pushed nor fetched.
    registerDevice()
      .then(() => showMissedNotifications(sessionToken))
      .catch(ignoreFailure);
  }

  function handleMessage({ payload, isShownBySystem }: PushMessage) {
    // The push service reports a message asynchronously, so a sign-out can come first.
    if (sessionStore.getState().token === null) return;
    if (!isShownBySystem && !shownIds.has(payload.notification_id)) addItems([payload]);
    acknowledgeNotifications([payload.notification_id]).catch(ignoreFailure);
  }

  socket.on('connect', handleConnect);
  const removeMessageListener = pushService.onMessage(handleMessage);
  const unsubscribeFromSession = sessionStore.subscribe((session, previousSession) => {
    if (session.token !== previousSession.token) clearItems();
  });

  return () => {
    removeMessageListener();
    unsubscribeFromSession();
  };
}
