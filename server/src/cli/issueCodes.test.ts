import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { createTestDatabase } from '../../test/testDatabase';
import { activationCodeVerifier } from '../billing/activationCodes';

const ENTRY_PATH = fileURLToPath(new URL('issueCodes.ts', import.meta.url));

function runCommand(commandArguments, databaseUrl) {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', ENTRY_PATH, ...commandArguments],
    {
      env: { ...process.env, DATABASE_URL: databaseUrl },
    },
  );
}

test('prints codes that verify as the chosen plan', async () => {
  const { databaseUrl, pool } = await createTestDatabase();

  const { stdout } = await runCommand(['--plan', 'yearly', '--count', '2'], databaseUrl);

  const codes = stdout.trim().split('\n');
  const receipts = await Promise.all(
    codes.map((code) => activationCodeVerifier.verifyReceipt(code, pool)),
  );
  expect(receipts).toMatchObject([{ planId: 'yearly' }, { planId: 'yearly' }]);
});

test('refuses a count of 0', async () => {
  const { databaseUrl } = await createTestDatabase();

  await expect(runCommand(['--plan', 'yearly', '--count', '0'], databaseUrl)).rejects.toMatchObject(
    {
      code: 1,
      stderr: expect.stringContaining('from 1 to 10000'),
    },
  );
});
