import {
  createDatabase,
  dropDatabase,
  generateTestDatabaseUrl,
} from '@hongpan/dev/server/devDatabase';
import { onTestFinished } from 'vitest';
import { migrateDatabase } from '../src/database/migrateDatabase';
import { connectPool } from '../src/database/pool';

/** Creates a migrated database, which is dropped when the current test finishes. */
export async function createTestDatabase() {
  const databaseUrl = generateTestDatabaseUrl();
  await createDatabase(databaseUrl);
  const pool = await connectPool(databaseUrl);
  onTestFinished(async () => {
    await pool.end();
    await dropDatabase(databaseUrl);
  });
  await migrateDatabase(pool);
  return { databaseUrl, pool };
}

/** Counts the queries that wait for a lock. */
export async function countBlockedQueries(pool) {
  const { rowCount } = await pool.query(
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );
  return rowCount;
}
