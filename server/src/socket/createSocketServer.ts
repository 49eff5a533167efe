import type { ClientToServerEvents, ServerToClientEvents } from '@hongpan/core/api/socketEvents';
import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import { Server, type Socket } from 'socket.io';
import { Decoder } from 'socket.io-parser';
import { connectPool } from '../database/pool';
import type { HttpServer } from '../http/createHttpServer';
import { QuoteEncoder } from './quoteEncoder';

export type SocketServer = Server<ClientToServerEvents, ServerToClientEvents>;
export type ClientSocket = Socket<ClientToServerEvents, ServerToClientEvents>;

const MAX_MESSAGE_BYTES = 100_000;

/**
 * The adapter never releases its LISTEN client when the connection is lost, which would exhaust
 * the pool and block `pool.end`. It therefore gets its own pool, which releases such a client.
 */
async function connectAdapterPool(databaseUrl: string): Promise<pg.Pool> {
  const pool = await connectPool(databaseUrl);
  function releaseClient(this: pg.PoolClient) {
    this.release(true);
  }
  pool.on('acquire', (client) => client.once('end', releaseClient));
  pool.on('release', (_error, client) => client.off('end', releaseClient));
  return pool;
}

/** Serves socket.io on the port of `http`. An emit to a room reaches its sockets on every server. */
export async function createSocketServer(
  http: HttpServer,
  databaseUrl: string,
): Promise<SocketServer> {
  const adapterPool = await connectAdapterPool(databaseUrl);
  const io: SocketServer = new Server(http.server, {
    adapter: createAdapter(adapterPool, {
      errorHandler: (error) => http.log.warn(error, 'The socket.io adapter failed'),
    }),
    parser: { Encoder: QuoteEncoder, Decoder },
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    serveClient: false,
  });

  // Open sockets would keep the HTTP server from closing. Clients reconnect by themselves.
  http.addHook('preClose', (done) => {
    io.engine.close();
    done();
  });
  http.addHook('onClose', async () => {
    await io.close();
    await adapterPool.end();
  });
  return io;
}
