import { Socket } from 'node:net';

export interface DatabaseSockets {
  /** The `stream` option of a pool. */
  createSocket: () => Socket;
  /** Fails every query in progress. The pools open new connections for later queries. */
  destroySockets: () => void;
}

/** Tracks the TCP sockets of a server's pools, because a pool cannot close a connection in use. */
export function trackDatabaseSockets(): DatabaseSockets {
  const sockets = new Set<Socket>();
  return {
    createSocket() {
      const socket = new Socket();
      sockets.add(socket);
      socket.once('close', () => sockets.delete(socket));
      return socket;
    },
    destroySockets() {
      for (const socket of sockets) socket.destroy();
    },
  };
}
