import type { AlertNotification } from '@hongpan/core/alerts/notificationSchemas';
import type { User } from '@hongpan/core/auth/authSchemas';
import type { Queryable } from '../../database/pool';

/** A notification with its recipient. */
export interface Delivery extends AlertNotification, Pick<User, 'email' | 'language'> {
  push_tokens: string[];
  /** False for a sample price, and for a user who turned emails off. */
  is_email_allowed: boolean;
}

/** Leaves out the notifications that were acknowledged, emailed or deleted with their account. */
export async function selectPendingDeliveries(
  database: Queryable,
  notificationIds: number[],
): Promise<Delivery[]> {
  const { rows } = await database.query<Delivery>(
    `SELECT notifications.*, email, language,
       ARRAY(
         SELECT token FROM push_tokens JOIN sessions ON sessions.id = session_id
         WHERE sessions.user_id = users.id
       ) AS push_tokens,
       NOT is_sample AND NOT EXISTS (
         SELECT FROM alert_email_opt_outs WHERE user_id = users.id
       ) AS is_email_allowed
     FROM notifications JOIN users ON users.id = user_id
     WHERE notifications.id = ANY($1) AND acknowledged_at IS NULL AND emailed_at IS NULL
     ORDER BY notifications.id`,
    [notificationIds],
  );
  return rows;
}
