import type { Task, TaskList } from 'graphile-worker';
import { preventConcurrentRuns } from '../../jobs/jobRecovery';
import type { ServerContext } from '../../serverContext';
import { addEmailJobs, EMAIL_TASK, PUSH_TASK, type DeliveryJobPayload } from './deliveryJobs';
import { createAlertEmail, createPushPayload } from './notificationText';
import type { Notifier } from './notifier';
import { selectPendingDeliveries } from './pendingDeliveries';

function createPushTask({ pool, instruments }: ServerContext, notifier: Notifier): Task {
  return async (jobPayload, helpers) => {
    const { notification_ids } = jobPayload as DeliveryJobPayload;
    const deliveries = await selectPendingDeliveries(pool, notification_ids);
    // The emails are queued first, so that they are sent even if notify keeps failing.
    await addEmailJobs(
      helpers,
      deliveries.filter((delivery) => delivery.is_email_allowed),
    );

    const errors: unknown[] = [];
    for (const delivery of deliveries) {
      const payload = createPushPayload(delivery, instruments.requireInstrument(delivery.symbol));
      for (const token of delivery.push_tokens) {
        await notifier.notify(token, payload).catch((error) => errors.push(error));
      }
    }
    if (errors.length > 0) throw new AggregateError(errors, `notify failed: ${errors.join('; ')}`);
  };
}

function createEmailTask({ pool, clock, instruments, mailer }: ServerContext): Task {
  return async (jobPayload) => {
    const { notification_ids } = jobPayload as DeliveryJobPayload;
    const [delivery] = await selectPendingDeliveries(pool, notification_ids);
    if (!delivery?.is_email_allowed) return;

    const instrument = instruments.requireInstrument(delivery.symbol);
    await mailer.sendMail(createAlertEmail(delivery, instrument));
    await pool.query('UPDATE notifications SET emailed_at = $2 WHERE id = $1', [
      delivery.id,
      new Date(clock.getTime()),
    ]);
  };
}

export function createDeliveryTasks(context: ServerContext, notifier: Notifier): TaskList {
  return {
    [PUSH_TASK]: createPushTask(context, notifier),
    [EMAIL_TASK]: preventConcurrentRuns(createEmailTask(context)),
  };
}
