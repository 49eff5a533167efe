import type { PushPayload } from '@hongpan/core/alerts/notificationSchemas';
import { getSessionRoom } from '../../auth/socketSessions';
import type { ServerContext } from '../../serverContext';
import { emitToRoom } from '../../socket/roomEvents';

export interface Notifier {
  /** Sends `payload` to the device that registered `token`. A rejected call is retried. */
  notify(token: string, payload: PushPayload): Promise<void>;
}

export type NotifierFactory = (context: ServerContext) => Notifier;

/** The production notifier. It reaches a device only while its socket is connected to a server. */
export const createSocketNotifier: NotifierFactory = ({ pool }) => ({
  async notify(token, payload) {
    const { rows } = await pool.query<{ session_id: string }>(
      'SELECT session_id FROM push_tokens WHERE token = $1',
      [token],
    );
    if (rows[0]) await emitToRoom(pool, getSessionRoom(rows[0].session_id), 'push', payload);
  },
});
