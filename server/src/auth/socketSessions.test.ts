import { createGroupMutations } from '@hongpan/core/test/watchlistFixtures';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { expect, test } from 'vitest';
import { openSocket } from '../../test/openSocket';
import { startTestServer } from '../../test/testServer';
import { signInTestUser } from '../../test/testUsers';
import { getUserRoom } from './socketSessions';

function openSessionSocket(server, token) {
  return openSocket(server, { auth: { token }, transports: ['websocket'], reconnectionDelay: 10 });
}

/** Signs a user in on one server, and connects that user's socket to another. */
async function connectToSecondServer() {
  const server = await startTestServer();
  const session = await signInTestUser(server);
  const secondServer = await startTestServer({ databaseUrl: server.databaseUrl });
  const socket = openSessionSocket(secondServer, session.token);
  await once(socket, 'connect');
  return { server, secondServer, socket, ...session };
}

test.each(['unknown', { length: 1 }])('rejects a handshake with the token %o', async (token) => {
  const socket = openSessionSocket(await startTestServer(), token);

  const [error] = await once(socket, 'connect_error');

  expect(error.message).toBe('unauthorized');
});

test("keeps other users' sockets out of a user's room", async () => {
  const { secondServer, socket, user } = await connectToSecondServer();
  const otherUser = await signInTestUser(secondServer);

  await once(openSessionSocket(secondServer, otherUser.token), 'connect');

  const roomSockets = await secondServer.io.local.in(getUserRoom(user.id)).fetchSockets();
  expect(roomSockets.map(({ id }) => id)).toEqual([socket.id]);
});

test("announces an edit to the user's socket on another server", async () => {
  const { server, socket, token } = await connectToSecondServer();
  const announcement = once(socket, 'account_changed');
  const mutations = createGroupMutations(randomUUID(), 'Tech');

  await server.sendRequest('POST', '/watchlists/sync', { token, body: { mutations } });

  await expect(announcement).resolves.toEqual([]);
});

test("announces the start of VIP to the user's socket", async () => {
  const { server, socket, token } = await connectToSecondServer();
  const announcement = once(socket, 'account_changed');

  await server.sendRequest('POST', '/billing/trial', { token });

  await expect(announcement).resolves.toEqual([]);
});

test.each([
  ['POST', '/auth/sign-out'],
  ['DELETE', '/me'],
])('%s %s disconnects a socket on another server', async (method, path) => {
  const { server, socket, token } = await connectToSecondServer();
  const disconnection = once(socket, 'disconnect');

  await server.sendRequest(method, path, { token });

  expect(await disconnection).toContain('io server disconnect');
});

test('rejects a socket whose session was revoked while LISTEN was down', async () => {
  const { server, socket } = await connectToSecondServer();
  const rejection = once(socket, 'connect_error');
  await server.pool.query('DELETE FROM sessions');

  await server.pool.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND query LIKE 'LISTEN%'`,
  );

  expect(await rejection).toMatchObject([{ message: 'unauthorized' }]);
});
