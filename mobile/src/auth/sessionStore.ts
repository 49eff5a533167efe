import type { SignInReply, User } from '@hongpan/core/auth/authSchemas';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

export type SessionState = SignInReply | { token: null; user: null };
export type SessionStore = StoreApi<SessionState>;

export const GUEST_SESSION: SessionState = { token: null, user: null };

export function createSessionStore(initialState: SessionState = GUEST_SESSION): SessionStore {
  return createStore<SessionState>(() => initialState);
}

/** Stores the server's latest copy of the user, unless that user has signed out meanwhile. */
export function updateSessionUser(sessionStore: SessionStore, user: User): void {
  const currentUser = sessionStore.getState().user;

  if (currentUser?.id === user.id && !shallow(currentUser, user)) sessionStore.setState({ user });
}

/** Returns to guest mode if `token` is the current one. A 401 for an older token changes nothing. */
export function expireSession(sessionStore: SessionStore, token: string): boolean {
  const isCurrentToken = sessionStore.getState().token === token;
  if (isCurrentToken) sessionStore.setState(GUEST_SESSION);
  return isCurrentToken;
}
