import { pushRegistrationSchema } from '@hongpan/core/alerts/notificationSchemas';
import { getSession } from '../auth/guards';
import { runInTransaction } from '../database/pool';
import type { ServerContext } from '../serverContext';

export function registerPushTokenRoutes({ http, pool, guards }: ServerContext): void {
  http.put(
    '/push-token',
    { onRequest: guards.requireUser, schema: { body: pushRegistrationSchema } },
    async (request) => {
      const sessionId = getSession(request).id;
      await runInTransaction(pool, async (client) => {
        const session = await client.query('SELECT FROM sessions WHERE id = $1 FOR UPDATE', [
          sessionId,
        ]);
        if (session.rowCount === 0) return;

        await client.query('DELETE FROM push_tokens WHERE session_id = $1', [sessionId]);
        // A device that signed out while offline left its token with the previous session.
        await client.query(
          `INSERT INTO push_tokens (token, session_id) VALUES ($1, $2)
           ON CONFLICT (token) DO UPDATE SET session_id = excluded.session_id`,
          [request.body.token, sessionId],
        );
      });
      return {};
    },
  );
}
