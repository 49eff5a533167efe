import type { JobHelpers } from 'graphile-worker';
import type pg from 'pg';
import type { Delivery } from './pendingDeliveries';

export const PUSH_TASK = 'push_notifications';
export const EMAIL_TASK = 'email_notifications';

export interface DeliveryJobPayload {
  notification_ids: number[];
}

const NOTIFICATIONS_PER_PUSH_JOB = 100;
const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;

/** The jobs commit with the client's transaction. */
export async function addPushJobs(client: pg.PoolClient, notificationIds: number[]): Promise<void> {
  await client.query({
    name: 'add-push-jobs',
    text: `SELECT graphile_worker.add_job($1, json_build_object('notification_ids', array_agg(id)))
     FROM unnest($2::bigint[]) WITH ORDINALITY AS notification (id, position)
     GROUP BY position / $3`,
    values: [PUSH_TASK, notificationIds, NOTIFICATIONS_PER_PUSH_JOB],
  });
}

/** An email waits for an acknowledgement only if the user has a device that could send one. */
export async function addEmailJobs(helpers: JobHelpers, deliveries: Delivery[]): Promise<void> {
  if (deliveries.length === 0) return;

  const timeoutDate = new Date(Date.now() + ACKNOWLEDGEMENT_TIMEOUT_MS);
  await helpers.addJobs(
    deliveries.map(({ id, push_tokens }) => ({
      identifier: EMAIL_TASK,
      payload: { notification_ids: [id] } satisfies DeliveryJobPayload,
      // A retried push job replaces its email jobs instead of adding more.
      jobKey: `${EMAIL_TASK}:${id}`,
      runAt: push_tokens.length > 0 ? timeoutDate : undefined,
    })),
  );
}
