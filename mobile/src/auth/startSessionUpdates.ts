import { userSchema } from '@hongpan/core/auth/authSchemas';
import type { Runtime } from '../runtime/createRuntime';
import { updateSessionUser } from './sessionStore';

/** Tells the server which language to write emails in. A failure is retried at the next connection. */
function uploadLanguage({ apiClient, i18n, sessionStore }: Runtime): void {
  const { user } = sessionStore.getState();
  if (!user || user.language === i18n.language) return;

  apiClient
    .sendRequest({
      method: 'PATCH',
      path: '/me',
      body: { language: i18n.language },
      replySchema: userSchema,
    })
    .then((updatedUser) => updateSessionUser(sessionStore, updatedUser))
    .catch(() => undefined);
}

/**
 * Any reply can depend on the user and the tier, except the persisted ones, which are public.
 * `useSessionRefetch` reloads those that a screen still shows.
 */
function clearSessionReplies({ queryClient }: Runtime): void {
  for (const query of queryClient.getQueryCache().getAll()) {
    if (query.meta?.isPersisted !== true) query.reset();
  }
}

/** Keeps the socket, the cached replies and the user's language in step with the session. */
export function startSessionUpdates(runtime: Runtime): () => void {
  const { i18n, sessionStore, socket } = runtime;

  const handleLanguageChange = () => uploadLanguage(runtime);
  i18n.on('languageChanged', handleLanguageChange);
  socket.on('connect', handleLanguageChange);

  const unsubscribeFromSession = sessionStore.subscribe((session, previousSession) => {
    const hasTokenChanged = session.token !== previousSession.token;
    // The token is sent only in the handshake.
    if (hasTokenChanged) socket.disconnect().connect();

    if (hasTokenChanged || session.user?.tier !== previousSession.user?.tier) {
      clearSessionReplies(runtime);
    }
  });

  return () => {
    i18n.off('languageChanged', handleLanguageChange);
    unsubscribeFromSession();
  };
}
