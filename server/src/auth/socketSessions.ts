import { UNAUTHORIZED_HANDSHAKE_MESSAGE } from '@hongpan/core/api/socketEvents';
import { publishMessage } from '../database/channelListener';
import type { Queryable } from '../database/pool';
import type { ServerContext } from '../serverContext';
import type { ClientSocket } from '../socket/createSocketServer';
import { resumeSession } from './sessions';

const REVOCATION_CHANNEL = 'revoked_rooms';
const SIGNED_IN_ROOM = 'signed-in';

/** Returns the room that holds the sockets of all of a user's devices. */
export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

/** Returns the room that holds the sockets of one device. */
export function getSessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}

/** Disconnects the sockets of `room` on every server. Inside a transaction, it does so at commit. */
export function disconnectRoom(database: Queryable, room: string): Promise<void> {
  return publishMessage(database, REVOCATION_CHANNEL, room);
}

/** Returns false if the handshake has a token that is not valid. A guest sends none. */
async function authenticateSocket(context: ServerContext, socket: ClientSocket): Promise<boolean> {
  const token: unknown = socket.handshake.auth.token;
  if (!token) return true;

  const session = typeof token === 'string' ? await resumeSession(context, token) : null;
  if (!session) return false;
  await socket.join([SIGNED_IN_ROOM, getUserRoom(session.user.id), getSessionRoom(session.id)]);
  return true;
}

export function registerSocketSessions(context: ServerContext): void {
  const { http, io, listener } = context;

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

  listener.addSubscriber(REVOCATION_CHANNEL, {
    onMessage: (room) => io.local.in(room).disconnectSockets(true),
    // A revocation may have been missed, so every signed-in client repeats its handshake.
    onReconnect() {
      for (const socket of io.sockets.sockets.values()) {
        if (socket.rooms.has(SIGNED_IN_ROOM)) socket.conn.close();
      }
    },
  });
}
