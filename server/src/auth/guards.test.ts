import { expect, test } from 'vitest';
import { startTestServer } from '../../test/testServer';
import { signInTestUser } from '../../test/testUsers';
import { findSession, getSession } from './guards';

function createRequest(token) {
  return { headers: token ? { authorization: `Bearer ${token}` } : {} };
}

test('requireVip admits a VIP', async () => {
  const server = await startTestServer();
  const { token, user } = await signInTestUser(server, { subscription: 'vip' });
  const request = createRequest(token);

  await server.guards.requireVip(request);

  expect(getSession(request).user).toMatchObject({ id: user.id, tier: 'vip' });
});

test('requireVip refuses a user from the instant that VIP expires', async () => {
  const server = await startTestServer();
  const { token, user } = await signInTestUser(server, { subscription: 'vip' });
  server.clock.setTime(user.vip_expires_at);

  await expect(server.guards.requireVip(createRequest(token))).rejects.toMatchObject({
    statusCode: 403,
    code: 'vip_required',
  });
});

test('allowGuest admits a request without a token', async () => {
  const server = await startTestServer();
  const request = createRequest(null);

  await server.guards.allowGuest(request);

  expect(findSession(request)).toBeUndefined();
});

test('allowGuest refuses an unknown token', async () => {
  const server = await startTestServer();

  await expect(server.guards.allowGuest(createRequest('unknown'))).rejects.toMatchObject({
    statusCode: 401,
  });
});
