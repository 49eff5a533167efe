import { DAY_MS } from '@hongpan/core/dates/durations';
import {
  createAddHoldingMutation,
  createGroupMutations,
} from '@hongpan/core/test/watchlistFixtures';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startTestServer } from '../../test/testServer';
import { signInTestUser } from '../../test/testUsers';

async function getProfileStatus(server, token) {
  return (await server.sendRequest('GET', '/me', { token })).status;
}

test('a token has 256 bits', async () => {
  const { token } = await signInTestUser(await startTestServer());

  expect(Buffer.from(token, 'base64url')).toHaveLength(32);
});

test('does not store a token in plain text', async () => {
  const server = await startTestServer();
  const { token } = await signInTestUser(server);

  const { rows } = await server.pool.query('SELECT * FROM sessions');

  expect(JSON.stringify(rows[0])).not.toContain(token);
});

test('expires a token after 90 idle days', async () => {
  const server = await startTestServer();
  const { token } = await signInTestUser(server);

  server.clock.advanceTime(90 * DAY_MS);

  expect(await getProfileStatus(server, token)).toBe(401);
});

test('renews a token that is used', async () => {
  const server = await startTestServer();
  const { token } = await signInTestUser(server);
  server.clock.advanceTime(89 * DAY_MS);
  await getProfileStatus(server, token);

  server.clock.advanceTime(89 * DAY_MS);

  expect(await getProfileStatus(server, token)).toBe(200);
});

test('revokes only the token that signs out', async () => {
  const server = await startTestServer();
  const phone = await signInTestUser(server);
  const tablet = await signInTestUser(server, { email: phone.user.email });

  await server.sendRequest('POST', '/auth/sign-out', { token: phone.token });

  expect(await getProfileStatus(server, phone.token)).toBe(401);
  expect(await getProfileStatus(server, tablet.token)).toBe(200);
});

test('stores the language that a user chooses', async () => {
  const server = await startTestServer();
  const { token } = await signInTestUser(server, { language: 'en' });

  await server.sendRequest('PATCH', '/me', { token, body: { language: 'zh-TW' } });

  expect((await server.sendRequest('GET', '/me', { token })).body.language).toBe('zh-TW');
});

test("deletes all of an account's records with it", async () => {
  const server = await startTestServer();
  const { token } = await signInTestUser(server);
  const groupId = randomUUID();
  const mutations = [
    ...createGroupMutations(groupId, 'Tech', ['2330']),
    createAddHoldingMutation(groupId, '2330'),
  ];
  await server.sendRequest('POST', '/watchlists/sync', { token, body: { mutations } });

  await server.sendRequest('DELETE', '/me', { token });

  const tableNames = [
    'users',
    'sessions',
    'watch_groups',
    'watch_items',
    'holdings',
    'mutation_results',
  ];
  const { rows } = await server.pool.query(
    tableNames.map((tableName) => `SELECT id FROM ${tableName}`).join(' UNION '),
  );
  expect(rows).toEqual([]);
});

test('requires a token on every account route', async () => {
  const server = await startTestServer();
  const routes = [
    ['GET', '/me'],
    ['PATCH', '/me'],
    ['DELETE', '/me'],
    ['POST', '/auth/sign-out'],
    ['POST', '/billing/trial'],
    ['POST', '/billing/receipts'],
    ['POST', '/watchlists/sync'],
  ];

  const replies = await Promise.all(
    routes.map(([method, path]) => server.sendRequest(method, path)),
  );

  expect(replies.map((reply) => reply.status)).toEqual(Array(7).fill(401));
});
