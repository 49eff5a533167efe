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
