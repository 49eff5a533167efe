import { setSubscription } from '@hongpan/dev/server/accounts/testSubscriptions';
import { randomUUID } from 'node:crypto';
import { createSession, resumeSession } from '../src/auth/sessions';
import { upsertUser } from '../src/auth/users';

/**
 * Starts a session on a test server, without the email round trip. `subscription` is `free`, `vip`
 * or `expired`. The user is new unless `email` names an existing one, as for a second device.
 */
export async function signInTestUser(
  server,
  { subscription = 'free', email = `${randomUUID()}@hongpan.test`, language = 'en' } = {},
) {
  const { id: userId } = await upsertUser(server, email, language);
  await setSubscription(server, userId, subscription);
  const token = await createSession(server, userId);
  const { id: sessionId, user } = await resumeSession(server, token);
  return { token, user, sessionId };
}
