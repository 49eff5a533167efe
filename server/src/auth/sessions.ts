import type { User } from '@hongpan/core/auth/authSchemas';
import { Duration } from 'luxon';
import { randomBytes } from 'node:crypto';
import type { ServerContext } from '../serverContext';
import { hashSecret } from './hashes';
import { convertToUser, type UserRow } from './users';

export interface Session {
  id: string;
  user: User;
}

export type SessionContext = Pick<ServerContext, 'pool' | 'clock'>;

const TOKEN_BYTES = 32;
export const IDLE_TIMEOUT_MS = Duration.fromObject({ days: 90 }).toMillis();
// last_used_at is written this rarely so that most requests only read.
const RENEWAL_INTERVAL_MS = Duration.fromObject({ hours: 1 }).toMillis();

/** Starts a session and returns its token. */
export async function createSession(
  { pool, clock }: SessionContext,
  userId: string,
): Promise<string> {
  const time = clock.getTime();
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await pool.query('INSERT INTO sessions (user_id, token_hash, last_used_at) VALUES ($1, $2, $3)', [
    userId,
    hashSecret(token),
    new Date(time),
  ]);
  return token;
}

/** Renews and returns the session of `token`; null if the token is unknown, revoked or expired. */
export async function resumeSession(
  { pool, clock }: SessionContext,
  token: string,
): Promise<Session | null> {
  const time = clock.getTime();
  const { rows } = await pool.query<UserRow & { session_id: string; last_used_at: string }>({
    name: 'resume-session',
    text: `SELECT sessions.id AS session_id, last_used_at,
             users.id, email, created_at, vip_expires_at, is_trial_available, language
           FROM sessions JOIN users ON users.id = sessions.user_id
           WHERE token_hash = $1 AND last_used_at > $2`,
    values: [hashSecret(token), new Date(time - IDLE_TIMEOUT_MS)],
  });
  if (!rows[0]) return null;

  const { session_id, last_used_at, ...userRow } = rows[0];
  if (time - Date.parse(last_used_at) >= RENEWAL_INTERVAL_MS) {
    await pool.query('UPDATE sessions SET last_used_at = $2 WHERE id = $1', [
      session_id,
      new Date(time),
    ]);
  }
  return { id: session_id, user: convertToUser(userRow, time) };
}
