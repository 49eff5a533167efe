import { UNAUTHORIZED_HANDSHAKE_MESSAGE } from '@hongpan/core/api/socketEvents';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { hasErrorCode } from '../api/apiError';
import type { Runtime } from '../runtime/createRuntime';

/** Syncs whenever the server may have something new. A sync also refreshes the user and tier. */
export function startWatchlistSync(runtime: Runtime): () => void {
  const { queryClient, socket, watchlistReplica, watchlistSync } = runtime;
  const requestSync = () => void watchlistSync.requestSync();

  socket.on('connect', requestSync);
  socket.on('account_changed', requestSync);
  // In both cases the token was revoked. The sync gets the 401 that returns the app to guest mode.
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') requestSync();
  });
  socket.on('connect_error', (error) => {
    if (error.message === UNAUTHORIZED_HANDSHAKE_MESSAGE) requestSync();
  });

  const stopFunctions = [
    watchlistSync.startSyncing(),
    onlineManager.subscribe((isOnline) => {
      if (isOnline) requestSync();
    }),
    focusManager.subscribe((isForeground) => {
      if (isForeground) requestSync();
      // The system can end the app in the background, before the undo timeout.
      else watchlistReplica.commitRemoval();
    }),
    // VIP has expired since the last sync.
    queryClient.getQueryCache().subscribe((event) => {
      const error: unknown =
        event.type === 'updated' && event.action.type === 'error' && event.action.error;
      if (hasErrorCode(error, 'vip_required')) requestSync();
    }),
  ];
  return () => stopFunctions.forEach((stopWork) => stopWork());
}
