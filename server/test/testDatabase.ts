import {
  createDatabase,
  dropDatabase,
  getDatabaseUrl,
  replaceDatabaseName,
} from '@hongpan/dev/server/devDatabase';
import { randomBytes } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { migrateDatabase } from '../src/database/migrateDatabase';
import { connectPool } from '../src/database/pool';

/** Creates a migrated database, which is dropped when the current test finishes. */
export async function createTestDatabase() {
  const databaseName = `hongpan_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getDatabaseUrl(), databaseName);
  await createDatabase(databaseUrl);
  const pool = await connectPool(databaseUrl);
  onTestFinished(async () => {
    await pool.end();
    await dropDatabase(databaseUrl);
  });
  await migrateDatabase(pool);
  return { databaseUrl, pool };
}
