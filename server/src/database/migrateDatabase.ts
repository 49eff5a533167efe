import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import type pg from 'pg';
import { connectPool } from './pool';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies pending migrations. Servers that start together wait for each other. */
export async function migrateDatabase(pool: pg.Pool): Promise<void> {
  const client = await pool.connect();
  try {
    await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => undefined,
    });
  } finally {
    client.release();
  }
  await migrateJobQueue({ pgPool: pool });
}

/** Runs `work` on a pool of the migrated database, and then closes the pool. */
export async function runOnMigratedDatabase<Result>(
  databaseUrl: string,
  work: (pool: pg.Pool) => Promise<Result>,
): Promise<Result> {
  const pool = await connectPool(databaseUrl);
  try {
    await migrateDatabase(pool);
    return await work(pool);
  } finally {
    await pool.end();
  }
}
