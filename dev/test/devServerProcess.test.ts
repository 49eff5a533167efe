import { connectPool } from '@hongpan/server/database/pool';
import { expect, onTestFinished, test } from 'vitest';
import { startDevServerProcess } from './devServerProcess';

test('a first start gives every instrument a quote with a reference price', async () => {
  const server = await startDevServerProcess();
  onTestFinished(server.stop);
  const pool = await connectPool(server.databaseUrl);
  onTestFinished(() => pool.end());

  const { rows } = await pool.query(
    `SELECT DISTINCT reference_price IS NOT NULL AS has_reference_price
     FROM instruments LEFT JOIN quotes USING (symbol)`,
  );

  expect(rows).toEqual([{ has_reference_price: true }]);
});
