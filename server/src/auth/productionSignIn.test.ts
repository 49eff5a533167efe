import { startLocalMailServer } from '@hongpan/dev/server/accounts/localMailServer';
import { createDevApi } from '@hongpan/dev/test/devApi';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from '../../test/testDatabase';

const ENTRY_PATH = fileURLToPath(new URL('../main.ts', import.meta.url));
const LISTENING_LINE = /Hongpan is listening at (\S+)\n/;
const EMAIL = 'mei@example.test';

/** Runs the production entry point with every log level on, and signs a user in to it. */
async function signInToProductionServer() {
  const { databaseUrl, pool } = await createTestDatabase();
  // The server then skips loading the sample data.
  await pool.query("UPDATE market_data_state SET origin = 'real'");
  const mailServer = await startLocalMailServer();
  onTestFinished(() => mailServer.close());

  const serverProcess = spawn(process.execPath, ['--import', 'tsx', ENTRY_PATH], {
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      HOST: '127.0.0.1',
      PORT: '0',
      SMTP_URL: mailServer.smtpUrl,
      MAIL_FROM: 'no-reply@example.test',
      AUTH_SECRET: 'a-secret-for-this-test-only',
      LOG_LEVEL: 'debug',
    },
  });
  let output = '';
  for (const stream of [serverProcess.stdout, serverProcess.stderr]) {
    stream.on('data', (chunk) => (output += chunk));
  }
  const exit = once(serverProcess, 'close');
  async function stopServer() {
    serverProcess.kill();
    await exit;
    return output;
  }
  onTestFinished(stopServer);
  await expect.poll(() => output, { timeout: 50_000 }).toMatch(LISTENING_LINE);

  const { sendRequest } = createDevApi(LISTENING_LINE.exec(output)[1]);
  await sendRequest('POST', '/auth/request', { body: { email: EMAIL } });
  const code = mailServer.findSignInCode(EMAIL);
  const { token } = await sendRequest('POST', '/auth/verify', { body: { email: EMAIL, code } });
  return { sendRequest, stopServer, code, token };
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

test('the production log holds no code or token', async () => {
  const { sendRequest, stopServer, code, token } = await signInToProductionServer();
  await sendRequest('GET', '/me', { token });

  const output = await stopServer();

  expect(output).toContain('"url":"/me"');
  expect(output).not.toContain(token);
  // Timestamps and durations contain runs of digits too.
  expect(output).not.toMatch(new RegExp(`["\\s]${code}\\b`));
});
