import { createHmac, hash } from 'node:crypto';

/** Hashes a random secret that is too long to guess, such as a session token. */
export function hashSecret(secret: string): string {
  return hash('sha256', secret);
}

/** Hashes a guessable value, such as a sign-in code, so that the database alone cannot reveal it. */
export function calculateHmac(authSecret: string, value: string): string {
  return createHmac('sha256', authSecret).update(value).digest('hex');
}
