import {
  createDatabase,
  dropDatabase,
  generateTestDatabaseUrl,
} from '@hongpan/dev/server/devDatabase';
import { migrateDatabase } from '../src/database/migrateDatabase';
import { connectPool } from '../src/database/pool';

/** Vitest's global setup. Each test copies this database, which is faster than migrating its own. */
export default async function createTemplateDatabase(project) {
  const databaseUrl = generateTestDatabaseUrl();
  await createDatabase(databaseUrl);
  const pool = await connectPool(databaseUrl);
  await migrateDatabase(pool);
  await pool.end();

  project.provide('templateDatabaseUrl', databaseUrl);
  return () => dropDatabase(databaseUrl);
}
