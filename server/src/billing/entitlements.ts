import type { User } from '@hongpan/core/auth/authSchemas';
import { PLANS, TRIAL_DAYS } from '@hongpan/core/billing/plans';
import { DateTime, type DurationLike } from 'luxon';
import type pg from 'pg';
import { calculateHmac } from '../auth/hashes';
import { announceAccountChange } from '../auth/socketSessions';
import { lockUser } from '../auth/users';
import { runInTransaction } from '../database/pool';
import { HttpError } from '../http/httpError';
import type { ServerContext } from '../serverContext';
import type { VerifiedReceipt } from './receiptVerifier';

/** Adds `duration` to what remains of the locked user's VIP period. */
async function extendVip(
  client: pg.PoolClient,
  user: User,
  time: number,
  duration: DurationLike,
): Promise<User> {
  const startTime = Math.max(time, user.vip_expires_at ? Date.parse(user.vip_expires_at) : time);
  const expiry = DateTime.fromMillis(startTime, { zone: 'Asia/Taipei' }).plus(duration).toJSDate();
  await client.query('UPDATE users SET vip_expires_at = $2 WHERE id = $1', [user.id, expiry]);
  await announceAccountChange(client, user.id);
  return { ...user, tier: 'vip', vip_expires_at: expiry.toISOString() };
}

/** Throws a 400 HttpError if the user's address has had its trial, also in a deleted account. */
export function startTrial(
  { pool, clock, authSecret }: ServerContext,
  userId: string,
): Promise<User> {
  return runInTransaction(pool, async (client) => {
    const time = clock.getTime();
    const user = await lockUser(client, userId, time);
    if (!user.is_trial_available) {
      throw new HttpError(400, 'trial_used', 'This address has already had its trial.');
    }

    await client.query('INSERT INTO used_trials (email_hmac) VALUES ($1)', [
      calculateHmac(authSecret, user.email),
    ]);
    await client.query('UPDATE users SET is_trial_available = false WHERE id = $1', [userId]);
    return extendVip(client, { ...user, is_trial_available: false }, time, { days: TRIAL_DAYS });
  });
}

/**
 * Grants the purchased plan once. A repeat by the same user changes nothing, so a lost reply can
 * be retried. Throws a 400 HttpError if another account has redeemed the purchase.
 */
export function redeemReceipt(
  { pool, clock }: ServerContext,
  userId: string,
  { purchaseId, planId }: VerifiedReceipt,
): Promise<User> {
  return runInTransaction(pool, async (client) => {
    const time = clock.getTime();
    const user = await lockUser(client, userId, time);
    const insertion = await client.query(
      `INSERT INTO purchases (id, user_id, plan_id, redeemed_at) VALUES ($1, $2, $3, $4)
       ON CONFLICT (id) DO NOTHING`,
      [purchaseId, userId, planId, new Date(time)],
    );
    if (insertion.rowCount === 1) {
      return extendVip(client, user, time, { months: PLANS[planId].duration_months });
    }

    const ownPurchase = await client.query('SELECT FROM purchases WHERE id = $1 AND user_id = $2', [
      purchaseId,
      userId,
    ]);
    if (ownPurchase.rowCount === 0) {
      throw new HttpError(400, 'receipt_used', 'receipt was redeemed by another account.');
    }
    return user;
  });
}
