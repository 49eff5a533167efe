import { setSubscription } from '@hongpan/dev/server/accounts/testSubscriptions';
import { expect, test } from 'vitest';
import { startResearchServer } from '../../test/researchServer';
import { startTestServer } from '../../test/testServer';
import { signInTestUser } from '../../test/testUsers';

const LOW_PE = { name: 'Low PE', rules: [{ indicator: 'pe', max: 15 }] };

async function startWithStrategy() {
  const server = await startResearchServer();
  const { body: strategy } = await server.sendVipRequest('POST', '/strategies', LOW_PE);
  return { server, strategy, path: `/strategies/${strategy.id}` };
}

async function fetchStrategies(server, token = server.vip.token) {
  const { body } = await server.sendRequest('GET', '/strategies', { token });
  return body.items;
}

test('a saved strategy is listed by a new server', async () => {
  const { server, strategy } = await startWithStrategy();

  const newServer = await startTestServer({ databaseUrl: server.databaseUrl });

  expect(await fetchStrategies(newServer, server.vip.token)).toEqual([
    { id: strategy.id, ...LOW_PE },
  ]);
});

test('renaming a strategy keeps its rules', async () => {
  const { server, path } = await startWithStrategy();

  await server.sendVipRequest('PATCH', path, { name: '低本益比' });

  expect(await fetchStrategies(server)).toMatchObject([{ name: '低本益比', rules: LOW_PE.rules }]);
});

test('deletes a strategy', async () => {
  const { server, path } = await startWithStrategy();

  await server.sendVipRequest('DELETE', path);

  expect(await fetchStrategies(server)).toEqual([]);
});

test.each(['PATCH', 'DELETE'])("%s does not reach another user's strategy", async (method) => {
  const { server, strategy, path } = await startWithStrategy();
  const { token } = await signInTestUser(server, { subscription: 'vip' });

  await server.sendRequest(method, path, { token, body: { name: 'Other' } });

  expect(await fetchStrategies(server)).toEqual([strategy]);
});

test('strategies come back when VIP is renewed', async () => {
  const { server, strategy } = await startWithStrategy();
  await setSubscription(server, server.vip.user.id, 'expired');

  await setSubscription(server, server.vip.user.id, 'vip');

  expect(await fetchStrategies(server)).toEqual([strategy]);
});

test('rejects the 51st strategy, even among concurrent requests', async () => {
  const server = await startResearchServer();

  const replies = await Promise.all(
    Array.from({ length: 51 }, () => server.sendVipRequest('POST', '/strategies', LOW_PE)),
  );

  expect(replies.flatMap(({ body }) => body.error?.code ?? [])).toEqual(['strategy_limit']);
});
