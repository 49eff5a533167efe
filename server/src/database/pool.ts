import pg from 'pg';
import { ConfigurationError } from '../configurationError';
import { isConnectionError } from './connectionErrors';

/** A pool, or the client of an open transaction. */
export type Queryable = pg.Pool | pg.PoolClient;

// Shorter than the app's request timeout, so that the app receives the 503.
const CONNECTION_TIMEOUT_MS = 8_000;

/**
 * A network failure can leave a connection open but silent. With these, a server abandons its
 * query, and PostgreSQL releases the locks that other servers wait for. An import needs more time.
 */
export const SERVER_TIMEOUTS: pg.PoolConfig = {
  query_timeout: 60_000,
  idle_in_transaction_session_timeout: 30_000,
};

// Rows arrive in the API's own representation: numbers, YYYY-MM-DD dates and ISO timestamps.
const { builtins } = pg.types;
const parseTimestamp = pg.types.getTypeParser(builtins.TIMESTAMPTZ) as (text: string) => Date;
const typeParsers = new pg.TypeOverrides();
typeParsers.setTypeParser(builtins.NUMERIC, Number);
typeParsers.setTypeParser(builtins.INT8, Number);
typeParsers.setTypeParser(builtins.DATE, String);
typeParsers.setTypeParser(builtins.TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());

/** Opens a pool and checks the connection. Throws a ConfigurationError if that fails. */
export async function connectPool(
  databaseUrl: string,
  options: pg.PoolConfig = {},
): Promise<pg.Pool> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types: typeParsers,
    ...options,
  });
  // A lost connection rejects its own query, and the pool replaces it. Without these listeners,
  // the 'error' event that pg also emits would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));

  try {
    await pool.query('SELECT 1');
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new ConfigurationError(
      `Cannot connect to PostgreSQL (${message || code}). Start the server, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE.`,
      { cause: error },
    );
  }
  return pool;
}

/** Returns false if the connection is broken. */
function rollBackTransaction(client: pg.PoolClient): Promise<boolean> {
  return client.query('ROLLBACK').then(
    () => true,
    () => false,
  );
}

/** Commits if `work` resolves, and rolls back if it rejects. */
export async function runInTransaction<Result>(
  pool: pg.Pool,
  work: (client: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await work(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // ROLLBACK would wait behind a query that timed out. Closing the connection also rolls back.
    const isReusable = !isConnectionError(error) && (await rollBackTransaction(client));
    client.release(!isReusable);
    throw error;
  }
}
