import { UNAUTHORIZED_HANDSHAKE_MESSAGE } from '@hongpan/core/api/socketEvents';
import type { Queryable } from '../database/pool';
import type { ServerContext } from '../serverContext';
import type { ClientSocket } from '../socket/createSocketServer';
import { emitToRoom } from '../socket/roomEvents';
import { resumeSession } from './sessions';

/** Returns the room that holds the sockets of all of a user's devices. */
export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

/** Returns the room that holds the sockets of one device. */
export function getSessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}

/** Tells each of the user's connected devices to sync. */
export function announceAccountChange(database: Queryable, userId: string): Promise<void> {
  return emitToRoom(database, getUserRoom(userId), 'account_changed');
}

/** Returns false if the handshake has a token that is not valid. A guest sends none. */
async function authenticateSocket(context: ServerContext, socket: ClientSocket): Promise<boolean> {
  const token: unknown = socket.handshake.auth.token;
  if (!token) return true;

  const session = typeof token === 'string' ? await resumeSession(context, token) : null;
  if (!session) return false;
  await socket.join([getUserRoom(session.user.id), getSessionRoom(session.id)]);
  return true;
}

export function registerSocketSessions(context: ServerContext): void {
  const { http, io } = context;

  io.use((socket, next) => {
    authenticateSocket(context, socket).then(
      (isAccepted) => next(isAccepted ? undefined : new Error(UNAUTHORIZED_HANDSHAKE_MESSAGE)),
      (error) => {
        http.log.error(error, 'The session of a socket could not be read');
        // A client retries after a closed transport, but not after a rejected handshake.
        socket.conn.close();
      },
    );
  });
}
