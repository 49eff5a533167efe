import { userSchema } from '@hongpan/core/auth/authSchemas';
import { readStoredValue, writeStoredValue } from '../storage/storedValue';
import { createSessionStore, GUEST_SESSION, type SessionStore } from './sessionStore';
import type { TokenStore } from './tokenStore';

const USER_FORMAT = { key: 'hongpan.user', schema: userSchema.nullable(), migrations: [] };

/**
 * Returns the stored session, and saves every change. A session needs both its token and its user:
 * iOS keeps the token after an uninstall, and a restored backup has only the user.
 */
export async function loadSessionStore(
  tokenStore: TokenStore,
  onWriteError: () => void,
): Promise<SessionStore> {
  const [token, user] = await Promise.all([
    // A token that the system can no longer decrypt is replaced at the next sign-in.
    tokenStore.readToken().catch(() => null),
    readStoredValue(USER_FORMAT),
  ]);

  const sessionStore = createSessionStore(token && user ? { token, user } : GUEST_SESSION);
  sessionStore.subscribe((session, previousSession) => {
    if (session.token !== previousSession.token)
      tokenStore.writeToken(session.token).catch(onWriteError);
    writeStoredValue(USER_FORMAT, session.user).catch(onWriteError);
  });
  return sessionStore;
}
