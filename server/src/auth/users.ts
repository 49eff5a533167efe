import type { Language, User } from '@hongpan/core/auth/authSchemas';
import type pg from 'pg';
import { HttpError } from '../http/httpError';
import type { ServerContext } from '../serverContext';
import { calculateHmac } from './hashes';

export type UserRow = Omit<User, 'tier'>;

/** The tier is derived on every read, so VIP ends exactly at `vip_expires_at`. */
export function convertToUser(row: UserRow, time: number): User {
  const isVip = row.vip_expires_at !== null && Date.parse(row.vip_expires_at) > time;
  return { ...row, tier: isVip ? 'vip' : 'free' };
}

/** Locks the user's row until the transaction ends. Throws a 401 HttpError if it was deleted. */
export async function lockUser(client: pg.PoolClient, userId: string, time: number): Promise<User> {
  const { rows } = await client.query<UserRow>(
    'SELECT * FROM users WHERE id = $1 FOR NO KEY UPDATE',
    [userId],
  );
  if (!rows[0]) throw new HttpError(401, 'unauthorized', 'The account was deleted.');
  return convertToUser(rows[0], time);
}

/** Creates the account of `email` if there is none, and sets its language. */
export async function upsertUser(
  { pool, clock, authSecret }: ServerContext,
  email: string,
  language: Language,
): Promise<User> {
  const time = clock.getTime();
  const { rows } = await pool.query<UserRow>(
    `INSERT INTO users (email, language, created_at, is_trial_available)
     VALUES ($1, $2, $3, NOT EXISTS (SELECT FROM used_trials WHERE email_hmac = $4))
     ON CONFLICT (email) DO UPDATE SET language = excluded.language
     RETURNING *`,
    [email, language, new Date(time), calculateHmac(authSecret, email)],
  );
  return convertToUser(rows[0] as UserRow, time);
}
