import { startLocalMailServer } from '@hongpan/dev/server/accounts/localMailServer';
import { expect, onTestFinished, test } from 'vitest';
import { startServerProcess } from '../../test/serverProcess';
import { createTestDatabase } from '../../test/testDatabase';

const EMAIL = 'mei@example.test';

/** Runs the production entry point with every log level on, and signs a user in to it. */
async function signInToProductionServer() {
  const { databaseUrl, pool } = await createTestDatabase();
  // The server then skips loading the sample data.
  await pool.query("UPDATE market_data_state SET origin = 'real'");
  const mailServer = await startLocalMailServer();
  onTestFinished(() => mailServer.close());

  const { sendRequest, stopProcess } = await startServerProcess({
    DATABASE_URL: databaseUrl,
    SMTP_URL: mailServer.smtpUrl,
    LOG_LEVEL: 'debug',
  });
  await sendRequest('POST', '/auth/request', { body: { email: EMAIL } });
  const code = mailServer.findSignInCode(EMAIL);
  const { token } = await sendRequest('POST', '/auth/verify', { body: { email: EMAIL, code } });
  return { sendRequest, stopProcess, code, token };
}

test('the production server has no test login', async () => {
  const { sendRequest } = await signInToProductionServer();

  const reply = sendRequest('POST', '/dev/test-logins', { body: { subscription: 'vip' } });

  await expect(reply).rejects.toThrow('returned 404');
});

test('the production server rejects a sandbox receipt', async () => {
  const { sendRequest, token } = await signInToProductionServer();

  const reply = sendRequest('POST', '/billing/receipts', {
    token,
    body: { receipt: 'sandbox:yearly:1' },
  });

  await expect(reply).rejects.toThrow('invalid_receipt');
});

test('the production log holds no code, token or email address', async () => {
  const { sendRequest, stopProcess, code, token } = await signInToProductionServer();
  await sendRequest('GET', '/me', { token });

  const { output } = await stopProcess('SIGTERM');

  expect(output).toContain('"url":"/me"');
  expect(output).not.toContain(token);
  expect(output).not.toContain(EMAIL);
  // Timestamps and durations contain runs of digits too.
  expect(output).not.toMatch(new RegExp(`["\\s]${code}\\b`));
});
