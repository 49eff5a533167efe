import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  type Language,
} from '@hongpan/core/auth/authSchemas';
import { DateTime } from 'luxon';
import { randomInt, randomUUID, timingSafeEqual } from 'node:crypto';
import type pg from 'pg';
import { runInTransaction } from '../database/pool';
import { HttpError } from '../http/httpError';
import type { ServerContext } from '../serverContext';
import { calculateHmac } from './hashes';
import { createSignInEmail } from './signInEmail';
import { checkFailureLimit, checkRequestLimits, type CodeRequest } from './signInLimits';

interface StoredCode extends CodeRequest {
  id: string;
  code_hmac: string;
  language: Language;
  is_used: boolean;
}

const MAX_ATTEMPTS_PER_CODE = 5;

/** Locks an address on every server until the transaction ends. Returns its codes, newest first. */
async function lockCodes(client: pg.PoolClient, emailHmac: string): Promise<StoredCode[]> {
  await client.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [emailHmac]);
  const { rows } = await client.query<StoredCode>(
    'SELECT * FROM sign_in_codes WHERE email_hmac = $1 ORDER BY requested_at DESC',
    [emailHmac],
  );
  return rows;
}

function isCodeActive(storedCode: StoredCode, now: DateTime): boolean {
  const ageMinutes = now.diff(DateTime.fromISO(storedCode.requested_at)).as('minutes');
  return (
    !storedCode.is_used &&
    storedCode.failure_count < MAX_ATTEMPTS_PER_CODE &&
    ageMinutes < SIGN_IN_CODE_LIFETIME_MINUTES
  );
}

/** Emails a new code, which replaces the address's earlier one. */
export async function sendSignInCode(
  { http, pool, clock, mailer, authSecret }: ServerContext,
  email: string,
  language: Language,
): Promise<void> {
  const now = DateTime.fromMillis(clock.getTime(), { zone: 'utc' });
  const emailHmac = calculateHmac(authSecret, email);
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const codeId = randomUUID();

  await runInTransaction(pool, async (client) => {
    const storedCodes = await lockCodes(client, emailHmac);
    checkFailureLimit(storedCodes, now);
    checkRequestLimits(storedCodes, now);
    await client.query(
      `INSERT INTO sign_in_codes (id, email_hmac, code_hmac, language, requested_at)
       VALUES ($1, $2, $3, $4, $5)`,
      [codeId, emailHmac, calculateHmac(authSecret, codeId + code), language, now.toISO()],
    );
  });

  try {
    await mailer.sendMail(createSignInEmail(email, code, language));
  } catch (error) {
    http.log.error(error, 'The SMTP server did not accept a sign-in email');
    // A code that was not sent does not count toward the limits.
    await pool.query('DELETE FROM sign_in_codes WHERE id = $1', [codeId]);
    throw new HttpError(503, 'mail_unavailable', 'The email could not be sent. Try again later.');
  }
}

/** Consumes the address's code and returns the language it was sent in, or throws an HttpError. */
export async function consumeSignInCode(
  { pool, clock, authSecret }: ServerContext,
  email: string,
  code: string,
): Promise<Language> {
  const now = DateTime.fromMillis(clock.getTime(), { zone: 'utc' });

  const { isCorrect, language } = await runInTransaction(pool, async (client) => {
    const storedCodes = await lockCodes(client, calculateHmac(authSecret, email));
    checkFailureLimit(storedCodes, now);
    const [latestCode] = storedCodes;
    if (!latestCode || !isCodeActive(latestCode, now)) {
      throw new HttpError(400, 'code_expired', 'email has no active code. Request a new one.');
    }

    const codeHmac = calculateHmac(authSecret, latestCode.id + code);
    const isCorrect = timingSafeEqual(Buffer.from(codeHmac), Buffer.from(latestCode.code_hmac));
    await client.query(
      isCorrect
        ? 'UPDATE sign_in_codes SET is_used = true WHERE id = $1'
        : 'UPDATE sign_in_codes SET failure_count = failure_count + 1 WHERE id = $1',
      [latestCode.id],
    );
    return { isCorrect, language: latestCode.language };
  });

  // Thrown after the commit, because a rollback would discard the counted failure.
  if (!isCorrect) throw new HttpError(400, 'invalid_code', 'code is not the one that was sent.');
  return language;
}
