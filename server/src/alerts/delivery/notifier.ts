import type { PushPayload } from '@hongpan/core/alerts/notificationSchemas';
import { getSessionRoom } from '../../auth/socketSessions';
import type { ServerContext } from '../../serverContext';

export interface Notifier {
  /** Sends `payload` to the device that registered `token`. A rejected call is retried. */
  notify(token: string, payload: PushPayload): Promise<void>;
}

export type NotifierFactory = (context: ServerContext) => Notifier;

/** The production notifier. It reaches a device only while its socket is connected to a server. */
export const createSocketNotifier: NotifierFactory = ({ pool, io }) => ({
  async notify(token, payload) {
    const { rows } = await pool.query<{ session_id: string }>(
      'SELECT session_id FROM push_tokens WHERE token = $1',
      [token],
    );
    if (rows[0]) io.to(getSessionRoom(rows[0].session_id)).emit('push', payload);
  },
});
