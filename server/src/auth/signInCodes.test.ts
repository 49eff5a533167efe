import { MINUTE_MS } from '@hongpan/core/dates/durations';
import { describe, expect, test } from 'vitest';
import { startTestServer } from '../../test/testServer';
import { signInTestUser } from '../../test/testUsers';

const EMAIL = 'mei@example.test';

function requestCode(server, body = { email: EMAIL }) {
  return server.sendRequest('POST', '/auth/request', { body });
}

function verifyCode(server, code = server.mailServer.findSignInCode(EMAIL), email = EMAIL) {
  return server.sendRequest('POST', '/auth/verify', { body: { email, code } });
}

function getWrongCode(server) {
  return server.mailServer.findSignInCode(EMAIL) === '000000' ? '000001' : '000000';
}

function enterWrongCodes(server, attemptCount, code = getWrongCode(server)) {
  return Promise.all(Array.from({ length: attemptCount }, () => verifyCode(server, code)));
}

async function startServerWithCode() {
  const server = await startTestServer();
  await requestCode(server);
  return server;
}

describe('a sign-in code', () => {
  test('creates a free account and a 256-bit token', async () => {
    const server = await startServerWithCode();

    const { body } = await verifyCode(server);

    expect(body.user).toMatchObject({ email: EMAIL, tier: 'free', is_trial_available: true });
    expect(Buffer.from(body.token, 'base64url')).toHaveLength(32);
  });

  test('signs in to the same account whatever the case of the address', async () => {
    const server = await startTestServer();
    const { user } = await signInTestUser(server, { email: EMAIL });
    await requestCode(server, { email: ' Mei@Example.TEST ' });

    const { body } = await verifyCode(server, undefined, 'MEI@example.test');

    expect(body.user.id).toBe(user.id);
  });

  test.each([
    ['zh-TW', /^\d{6} 是你的紅盤登入驗證碼$/],
    ['en', /^\d{6} is your Hongpan sign-in code$/],
  ])('is sent in %s, which becomes the language of the user', async (language, expectedSubject) => {
    const server = await startTestServer();
    await requestCode(server, { email: EMAIL, language });

    const { body } = await verifyCode(server);

    expect(server.mailServer.messages[0].subject).toMatch(expectedSubject);
    expect(body.user.language).toBe(language);
  });

  test('is stored without its digits or its address', async () => {
    const server = await startServerWithCode();

    const { rows } = await server.pool.query('SELECT * FROM sign_in_codes');

    expect(Object.values(rows[0])).not.toContain(server.mailServer.findSignInCode(EMAIL));
    expect(Object.values(rows[0])).not.toContain(EMAIL);
  });

  test('works once, also for concurrent requests', async () => {
    const server = await startServerWithCode();

    const replies = await Promise.all([verifyCode(server), verifyCode(server)]);

    expect(replies.map((reply) => reply.status).sort()).toEqual([200, 400]);
  });

  test.each([
    [10 * MINUTE_MS - 1, 200],
    [10 * MINUTE_MS, 400],
  ])('that is %d ms old gets status %d', async (ageMs, expectedStatus) => {
    const server = await startServerWithCode();
    server.clock.advanceTime(ageMs);

    expect((await verifyCode(server)).status).toBe(expectedStatus);
  });

  test.each([
    [4, 200],
    [5, 400],
  ])('after %d wrong attempts gets status %d', async (attemptCount, expectedStatus) => {
    const server = await startServerWithCode();
    await enterWrongCodes(server, attemptCount);

    expect((await verifyCode(server)).status).toBe(expectedStatus);
  });

  test('is refused after 15 wrong attempts across resends, although it is correct', async () => {
    const server = await startTestServer();
    for (const attemptCount of [5, 5, 4, 1]) {
      await requestCode(server);
      await enterWrongCodes(server, attemptCount);
      server.clock.advanceTime(MINUTE_MS);
    }

    const { status, body } = await verifyCode(server);

    expect([status, body.error?.code]).toEqual([429, 'too_many_failures']);
  });

  test('allows 5 attempts in all when two servers receive them concurrently', async () => {
    const server = await startServerWithCode();
    const otherServer = await startTestServer({ databaseUrl: server.databaseUrl });

    const replies = await Promise.all([
      enterWrongCodes(server, 6),
      enterWrongCodes(otherServer, 6, getWrongCode(server)),
    ]);

    expect(replies.flat().filter(({ body }) => body.error.code === 'invalid_code')).toHaveLength(5);
  });
});

describe('a code request', () => {
  test('gets the same reply whether or not the account exists', async () => {
    const server = await startTestServer();
    await signInTestUser(server, { email: EMAIL });

    const replies = [
      await requestCode(server),
      await requestCode(server, { email: 'new@example.test' }),
    ];

    expect(replies).toEqual([
      { status: 200, body: {} },
      { status: 200, body: {} },
    ]);
  });

  test('is refused within a minute of one to another server', async () => {
    const server = await startServerWithCode();
    const otherServer = await startTestServer({ databaseUrl: server.databaseUrl });

    const { status, body } = await requestCode(otherServer);

    expect([status, body.error.code]).toEqual([429, 'code_already_sent']);
  });

  test('is refused after 15 wrong attempts across resends', async () => {
    const server = await startTestServer();
    for (let requestCount = 0; requestCount < 3; requestCount++) {
      await requestCode(server);
      await enterWrongCodes(server, 5);
      server.clock.advanceTime(MINUTE_MS);
    }

    const { status, body } = await requestCode(server);

    expect([status, body.error.code]).toEqual([429, 'too_many_failures']);
  });

  test('is refused for an address that contains a line break', async () => {
    const server = await startTestServer();

    const { status } = await requestCode(server, { email: `${EMAIL}\r\nBcc: other@example.test` });

    expect(status).toBe(400);
  });

  test('reports that SMTP is down, without counting toward the limits', async () => {
    const server = await startTestServer({ logLevel: 'silent' });
    await server.mailServer.close();
    await requestCode(server);

    const { status, body } = await requestCode(server);

    expect([status, body.error.code]).toEqual([503, 'mail_unavailable']);
  });
});
