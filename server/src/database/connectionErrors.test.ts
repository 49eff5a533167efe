import { getDatabaseUrl, replaceDatabaseName } from '@hongpan/dev/server/devDatabase';
import pg from 'pg';
import { describe, expect, onTestFinished, test } from 'vitest';
import { startTcpProxy, startTcpServer } from '../../test/tcpProxy';
import { isConnectionError } from './connectionErrors';
import { connectPool, runInTransaction } from './pool';

async function connectProxiedPool() {
  const proxy = await startTcpProxy(replaceDatabaseName(getDatabaseUrl(), 'postgres'));
  const pool = await connectPool(proxy.url);
  onTestFinished(() => pool.end());
  return { proxy, pool };
}

/** Returns a pool of one connection to a server that never answers. */
async function createSilentPool() {
  const { port } = (await startTcpServer()).address();
  return new pg.Pool({ host: '127.0.0.1', port, max: 1, connectionTimeoutMillis: 1 });
}

describe('is true for', () => {
  test('a refused connection', async () => {
    const proxy = await startTcpProxy(getDatabaseUrl());
    proxy.stopProxy();

    const query = new pg.Pool({ connectionString: proxy.url }).query('SELECT 1');

    await expect(query).rejects.toSatisfy(isConnectionError);
  });

  test('a missing Unix socket', async () => {
    const query = new pg.Pool({ host: import.meta.dirname }).query('SELECT 1');

    await expect(query).rejects.toSatisfy(isConnectionError);
  });

  test('a connection timeout', async () => {
    const pool = await createSilentPool();

    await expect(pool.query('SELECT 1')).rejects.toSatisfy(isConnectionError);
  });

  test('a timeout in the queue of a full pool', async () => {
    const pool = await createSilentPool();

    const [, queuedResult] = await Promise.allSettled([pool.connect(), pool.connect()]);

    expect(queuedResult.reason).toSatisfy(isConnectionError);
  });

  test('a connection that is cut during a query', async () => {
    const { proxy, pool } = await connectProxiedPool();
    proxy.cutConnectionAtText('SELECT 2');

    await expect(pool.query('SELECT 2')).rejects.toSatisfy(isConnectionError);
  });

  test('a connection that is cut between the queries of a transaction', async () => {
    const { proxy, pool } = await connectProxiedPool();

    const transaction = runInTransaction(pool, (client) => {
      proxy.cutConnections();
      return new Promise((resolve) => client.once('end', resolve));
    });

    await expect(transaction).rejects.toSatisfy(isConnectionError);
  });

  test('a connection that goes silent during a transaction', async () => {
    const { proxy, pool } = await connectProxiedPool();

    const transaction = runInTransaction(pool, (client) => {
      proxy.freezeConnections();
      return client.query({ text: 'SELECT 1', query_timeout: 1 });
    });

    await expect(transaction).rejects.toSatisfy(isConnectionError);
  });

  test('a connection that PostgreSQL terminates, as it does at shutdown', async () => {
    const { pool } = await connectProxiedPool();

    const query = pool.query('SELECT pg_terminate_backend(pg_backend_pid())');

    await expect(query).rejects.toSatisfy(isConnectionError);
  });

  test.each(['cannot_connect_now', 'crash_shutdown', 'too_many_connections'])(
    "PostgreSQL's %s",
    async (conditionName) => {
      const { pool } = await connectProxiedPool();

      const query = pool.query(`DO 'BEGIN RAISE ${conditionName}; END'`);

      await expect(query).rejects.toSatisfy(isConnectionError);
    },
  );
});

test.each([
  ['a syntax error', 'SELEC 1', []],
  ['an invalid value', 'SELECT $1::integer', ['text']],
  ['a missing parameter, whose SQLSTATE class is connection_exception', 'SELECT $1, $2', ['text']],
])('is false for %s', async (_description, text, values) => {
  const { pool } = await connectProxiedPool();

  await expect(pool.query(text, values)).rejects.not.toSatisfy(isConnectionError);
});
