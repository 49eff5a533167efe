import type { ServerContext } from '@hongpan/server/serverContext';
import { z } from 'zod';

export const subscriptionSchema = z.enum(['free', 'vip', 'expired']);

const VIP_EXPIRY_OFFSETS = { free: null, vip: '30 days', expired: '-1 day' };

/** Sets a user's VIP expiry without a purchase. Only `free` leaves an unused trial available. */
export async function setSubscription(
  { pool, clock }: ServerContext,
  userId: string,
  subscription: z.infer<typeof subscriptionSchema>,
): Promise<void> {
  await pool.query(
    `UPDATE users SET vip_expires_at = $2::timestamptz + $3::interval,
       is_trial_available = is_trial_available AND $3 IS NULL
     WHERE id = $1`,
    [userId, new Date(clock.getTime()), VIP_EXPIRY_OFFSETS[subscription]],
  );
}
