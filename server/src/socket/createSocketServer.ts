import {
  MAX_SYMBOLS_PER_SOCKET,
  type ClientToServerEvents,
  type ServerToClientEvents,
} from '@hongpan/core/api/socketEvents';
import type { Duplex } from 'node:stream';
import { Server, type Socket } from 'socket.io';
import { Decoder } from 'socket.io-parser';
import type { HttpOptions, HttpServer } from '../http/createHttpServer';
import { createHandshakeRateLimit, DEFAULT_REQUESTS_PER_MINUTE } from '../http/rateLimits';
import { QuoteEncoder } from './quoteEncoder';

export type SocketServer = Server<ClientToServerEvents, ServerToClientEvents>;
export type ClientSocket = Socket<ClientToServerEvents, ServerToClientEvents>;

const MAX_MESSAGE_BYTES = 100_000;
const MAX_EVENTS_PER_MINUTE = 10_000;
/** Above one flush of unbatched quotes. */
const MAX_QUEUED_PACKET_COUNT = MAX_SYMBOLS_PER_SOCKET + 100;
/** The limit on an IP address's new sockets is its limit on requests divided by this. */
const REQUESTS_PER_SOCKET = 10;

function limitEventRate(socket: ClientSocket): void {
  let eventCount = 0;
  const resetTimer = setInterval(() => (eventCount = 0), 60_000);
  socket.on('disconnect', () => clearInterval(resetTimer));
  socket.onAny(() => {
    if (++eventCount <= MAX_EVENTS_PER_MINUTE) return;
    const message = `A socket can send ${MAX_EVENTS_PER_MINUTE} events a minute.`;
    socket.emit('subscription_error', { code: 'rate_limited', message });
    socket.disconnect(true);
  });
}

/** Quotes wait for a client that stops reading, but socket.io queues every other packet. */
function limitSendQueue(connection: ClientSocket['conn']): void {
  let queuedPacketCount = 0;
  connection.on('flush', () => (queuedPacketCount = 0));
  connection.on('packetCreate', () => {
    if (++queuedPacketCount > MAX_QUEUED_PACKET_COUNT) connection.close(true);
  });
}

/** Serves socket.io on the port of `http`. To reach other servers' sockets, use `emitToRoom`. */
export function createSocketServer(http: HttpServer, options: HttpOptions): SocketServer {
  const { requestsPerMinute = DEFAULT_REQUESTS_PER_MINUTE, trustedProxies } = options;
  const socketsPerMinute = Math.ceil(requestsPerMinute / REQUESTS_PER_SOCKET);
  const io: SocketServer = new Server(http.server, {
    parser: { Encoder: QuoteEncoder, Decoder },
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    serveClient: false,
    allowRequest: createHandshakeRateLimit(socketsPerMinute, trustedProxies),
  });
  io.engine.on('connection', limitSendQueue);
  io.on('connection', limitEventRate);

  const connections = new Set<Duplex>();
  http.server.on('upgrade', (_request, connection) => {
    connections.add(connection);
    connection.once('close', () => connections.delete(connection));
  });
  // Open sockets would keep the HTTP server from closing. Clients reconnect by themselves.
  http.addHook('preClose', (done) => {
    io.engine.close();
    // An unreachable phone never answers the close frame, for which ws would wait 30 s.
    for (const connection of connections) connection.destroy();
    done();
  });
  return io;
}
