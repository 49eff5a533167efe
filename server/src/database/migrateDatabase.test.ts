import { expect, test } from 'vitest';
import { createTestDatabase } from '../../test/testDatabase';
import { migrateDatabase } from './migrateDatabase';

test('servers that start together on a new database all migrate it', async () => {
  const { pool } = await createTestDatabase();
  await pool.query('DROP SCHEMA public, graphile_worker CASCADE; CREATE SCHEMA public');

  await Promise.all([1, 2, 3].map(() => migrateDatabase(pool)));

  expect((await pool.query('SELECT origin FROM market_data_state')).rows).toEqual([
    { origin: 'empty' },
  ]);
});
