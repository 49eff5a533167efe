import {
  acknowledgementSchema,
  notificationPageSchema,
  NOTIFICATIONS_PER_PAGE,
  notificationSettingsSchema,
  type AlertNotification,
} from '@hongpan/core/alerts/notificationSchemas';
import { z } from 'zod';
import { getSession } from '../auth/guards';
import type { ServerContext } from '../serverContext';

const pageQuerySchema = z.object({
  cursor: z.coerce.number().int().positive().default(Number.MAX_SAFE_INTEGER),
  unacknowledged_only: z.stringbool().default(false),
});

export function registerNotificationRoutes({ http, pool, clock, guards }: ServerContext): void {
  http.get(
    '/notifications',
    {
      onRequest: guards.requireUser,
      schema: { querystring: pageQuerySchema, response: { 200: notificationPageSchema } },
      compress: {},
    },
    async (request) => {
      const { cursor, unacknowledged_only } = request.query;
      const { rows } = await pool.query<AlertNotification>(
        `SELECT id, alert_id, symbol, type, value, last, reference_price, ts, is_sample, fired_at,
           acknowledged_at
         FROM notifications
         WHERE user_id = $1 AND id <= $2 AND (acknowledged_at IS NULL OR NOT $3)
         ORDER BY id DESC LIMIT $4`,
        [getSession(request).user.id, cursor, unacknowledged_only, NOTIFICATIONS_PER_PAGE + 1],
      );
      return {
        items: rows.slice(0, NOTIFICATIONS_PER_PAGE),
        next_cursor: rows[NOTIFICATIONS_PER_PAGE]?.id.toString() ?? null,
      };
    },
  );

  http.post(
    '/notifications/acknowledge',
    { onRequest: guards.requireUser, schema: { body: acknowledgementSchema } },
    async (request) => {
      await pool.query(
        `UPDATE notifications SET acknowledged_at = $3
         WHERE user_id = $1 AND id = ANY($2) AND acknowledged_at IS NULL`,
        [getSession(request).user.id, request.body.ids, new Date(clock.getTime())],
      );
      return {};
    },
  );

  http.get(
    '/notifications/settings',
    { onRequest: guards.requireUser, schema: { response: { 200: notificationSettingsSchema } } },
    async (request) => {
      const { rowCount } = await pool.query('SELECT FROM alert_email_opt_outs WHERE user_id = $1', [
        getSession(request).user.id,
      ]);
      return { is_email_enabled: rowCount === 0 };
    },
  );

  http.put(
    '/notifications/settings',
    {
      onRequest: guards.requireUser,
      schema: { body: notificationSettingsSchema, response: { 200: notificationSettingsSchema } },
    },
    async (request) => {
      await pool.query(
        request.body.is_email_enabled
          ? 'DELETE FROM alert_email_opt_outs WHERE user_id = $1'
          : 'INSERT INTO alert_email_opt_outs (user_id) VALUES ($1) ON CONFLICT DO NOTHING',
        [getSession(request).user.id],
      );
      return request.body;
    },
  );
}
