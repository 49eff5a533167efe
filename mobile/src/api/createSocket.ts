import type { ClientToServerEvents, ServerToClientEvents } from '@hongpan/core/api/socketEvents';
import { io, type Socket } from 'socket.io-client';
import { REQUEST_TIMEOUT_MS } from './apiClient';

export type AppSocket = Socket<ServerToClientEvents, ClientToServerEvents>;

/** Creates the app's one socket, disconnected. */
export function createSocket(apiUrl: string, getToken: () => string | null): AppSocket {
  return io(apiUrl, {
    auth: (sendAuth) => sendAuth({ batch: true, token: getToken() ?? undefined }),
    autoConnect: false,
    forceNew: true,
    timeout: REQUEST_TIMEOUT_MS,
    // HTTP long-polling would need sticky routing between servers.
    transports: ['websocket'],
  });
}
