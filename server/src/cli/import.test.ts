import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { expect, test } from 'vitest';
import { createInputDirectory } from '../../test/importFixtures';
import { createTestDatabase } from '../../test/testDatabase';

const ROOT_DIRECTORY = fileURLToPath(new URL('../../..', import.meta.url));

test('rejects a bad file whole, imports the next one and exits with status 1', async () => {
  const { databaseUrl, pool } = await createTestDatabase();
  const directory = await createInputDirectory({
    'bad.csv': 'symbol,date,close\n1234,2024-09-10,10\n1234,2024-09-11,ten',
    'good.csv': 'symbol,date,close\n5678,2024-09-11,20',
  });

  const { status, stderr } = spawnSync('npm', ['--prefix', ROOT_DIRECTORY, 'run', 'import', '.'], {
    cwd: directory,
    env: { ...process.env, DATABASE_URL: databaseUrl },
    encoding: 'utf8',
  });

  expect(status).toBe(1);
  expect(stderr).toContain('Rejected bad.csv row 3: close must be a positive number');
  expect((await pool.query('SELECT symbol FROM daily_bars')).rows).toEqual([{ symbol: '5678' }]);
});
