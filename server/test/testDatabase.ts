import {
  copyDatabase,
  dropDatabase,
  generateTestDatabaseUrl,
} from '@hongpan/dev/server/devDatabase';
import { inject, onTestFinished } from 'vitest';
import { connectPool } from '../src/database/pool';

/** Creates a migrated database, which is dropped when the current test finishes. */
export async function createTestDatabase() {
  const databaseUrl = generateTestDatabaseUrl();
  await copyDatabase(inject('templateDatabaseUrl'), databaseUrl);
  const pool = await connectPool(databaseUrl);
  onTestFinished(async () => {
    await pool.end();
    await dropDatabase(databaseUrl);
  });
  return { databaseUrl, pool };
}

/** Counts the queries that wait for a lock. */
export async function countBlockedQueries(pool) {
  const { rowCount } = await pool.query(
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );
  return rowCount;
}
