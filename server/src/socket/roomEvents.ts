import type { ServerToClientEvents } from '@hongpan/core/api/socketEvents';
import { publishMessage } from '../database/channelListener';
import type { Queryable } from '../database/pool';
import type { ServerContext } from '../serverContext';

const ROOM_CHANNEL = 'socket_rooms';

type RoomEventName = 'account_changed' | 'push';

type RoomMessage = { room: string } & (
  | { eventName: 'disconnect' }
  | { eventName: RoomEventName; values: Parameters<ServerToClientEvents[RoomEventName]> }
);

/** Emits to the sockets of `room` on every server. Inside a transaction, it does so at commit. */
export function emitToRoom<Name extends RoomEventName>(
  database: Queryable,
  room: string,
  eventName: Name,
  ...values: Parameters<ServerToClientEvents[Name]>
): Promise<void> {
  return publishMessage(database, ROOM_CHANNEL, JSON.stringify({ room, eventName, values }));
}

/** Disconnects the sockets of `room` on every server. Inside a transaction, it does so at commit. */
export function disconnectRoom(database: Queryable, room: string): Promise<void> {
  return publishMessage(database, ROOM_CHANNEL, JSON.stringify({ room, eventName: 'disconnect' }));
}

export function registerRoomEvents({ io, listener }: ServerContext): void {
  listener.addSubscriber(ROOM_CHANNEL, {
    onMessage(payload) {
      const message = JSON.parse(payload) as RoomMessage;
      if (message.eventName === 'disconnect') io.in(message.room).disconnectSockets(true);
      else io.to(message.room).emit(message.eventName, ...message.values);
    },
    // A message may have been missed, so each client in a room repeats its handshake and its sync.
    onReconnect() {
      for (const socket of io.sockets.sockets.values()) {
        // Every socket is also in the room of its own id.
        if (socket.rooms.size > 1) socket.conn.close();
      }
    },
  });
}
