import { signInReplySchema, type Language } from '@hongpan/core/auth/authSchemas';
import { z } from 'zod';
import type { Runtime } from '../runtime/createRuntime';
import { GUEST_SESSION } from './sessionStore';

type AccountRuntime = Pick<Runtime, 'apiClient' | 'sessionStore' | 'socket' | 'watchlistReplica'>;

export async function requestSignInCode(
  { apiClient }: AccountRuntime,
  email: string,
  language: Language,
): Promise<void> {
  await apiClient.sendRequest({
    method: 'POST',
    path: '/auth/request',
    body: { email, language },
    replySchema: z.unknown(),
  });
}

export async function signInWithCode(
  { apiClient, sessionStore }: AccountRuntime,
  email: string,
  code: string,
): Promise<void> {
  const session = await apiClient.sendRequest({
    method: 'POST',
    path: '/auth/verify',
    body: { email, code },
    replySchema: signInReplySchema,
  });
  sessionStore.setState(session);
}

/** Returns to guest mode at once. Offline, the deleted token is left to expire on the server. */
export async function signOut({ apiClient, sessionStore }: AccountRuntime): Promise<void> {
  const revocation = apiClient.sendRequest({
    method: 'POST',
    path: '/auth/sign-out',
    replySchema: z.unknown(),
  });
  sessionStore.setState(GUEST_SESSION);
  await revocation.catch(() => undefined);
}

export async function deleteAccount(
  { apiClient, sessionStore, socket, watchlistReplica }: AccountRuntime,
  userId: string,
): Promise<void> {
  // Otherwise the server closes the socket before it replies, which reads as an expired session.
  socket.disconnect();
  try {
    await apiClient.sendRequest({ method: 'DELETE', path: '/me', replySchema: z.unknown() });
  } catch (error) {
    socket.connect();
    throw error;
  }
  sessionStore.setState(GUEST_SESSION);
  watchlistReplica.discardQueue(userId);
}
