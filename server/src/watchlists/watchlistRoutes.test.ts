import {
  createAddHoldingMutation,
  createAddItemMutation,
  createAddSaleMutation,
  createGroupMutations,
  createMutation,
  createSymbols,
  getSymbolsByGroup,
} from '@hongpan/core/test/watchlistFixtures';
import { setSubscription } from '@hongpan/dev/server/accounts/testSubscriptions';
import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startQuoteServer } from '../../test/quoteServer';
import { startTestServer } from '../../test/testServer';
import { signInTestUser } from '../../test/testUsers';

const GROUP_ID = randomUUID();

async function signInDevice(server, options) {
  const { token, user } = await signInTestUser(server, options);
  async function sendMutations(...mutations) {
    const { body } = await server.sendRequest('POST', '/watchlists/sync', {
      token,
      body: { mutations },
    });
    return body;
  }
  return { user, sendMutations };
}

/** Starts a server whose one user has the group "Tech" with `symbols`. */
async function startServerWithGroup(symbols = [], options = {}) {
  const server = await startTestServer({ time: '2026-09-11T02:00:00Z' });
  const device = await signInDevice(server, options);
  await device.sendMutations(...createGroupMutations(GROUP_ID, 'Tech', symbols));
  return { server, ...device };
}

function listOutcomes({ results }) {
  return results.map((result) => result.reason ?? result.status);
}

test('gives a new account no group', async () => {
  const { sendMutations } = await signInDevice(await startTestServer());

  expect(await sendMutations()).toMatchObject({ results: [], groups: [] });
});

test('returns groups with their items and holdings', async () => {
  const { user, sendMutations } = await startServerWithGroup();
  const addItem = createAddItemMutation(GROUP_ID, '2330.tw');
  const fields = { shares: 0.00001234, cost_price: 2.44149, bought_on: '2024-08-15' };
  const addHolding = createAddHoldingMutation(GROUP_ID, '2330', fields);

  const { groups } = await sendMutations(addItem, addHolding);

  const holding = { id: addHolding.holding_id, item_id: addItem.item_id, ...fields };
  const item = {
    id: addItem.item_id,
    group_id: GROUP_ID,
    symbol: '2330',
    position: 0,
    added_at: '2026-09-11T02:00:00.000Z',
    holdings: [holding],
  };
  expect(groups).toMatchObject([
    { id: GROUP_ID, user_id: user.id, name: 'Tech', position: 0, columns: [], items: [item] },
  ]);
});

test('stores a sale', async () => {
  const { sendMutations } = await startServerWithGroup(['2330']);
  const fields = { shares: 250, sale_price: 612.5, sold_on: '2025-01-02' };

  const { groups } = await sendMutations(createAddSaleMutation(GROUP_ID, '2330', fields));

  expect(groups[0].items[0].sales).toMatchObject([fields]);
});

test.each(['Asia/Taipei', 'America/Los_Angeles'])('keeps bought_on in %s', async (timeZone) => {
  vi.stubEnv('TZ', timeZone);
  onTestFinished(() => vi.unstubAllEnvs());
  const { sendMutations } = await startServerWithGroup(['2330']);

  const { groups } = await sendMutations(
    createAddHoldingMutation(GROUP_ID, '2330', { bought_on: '2024-08-15' }),
  );

  expect(groups[0].items[0].holdings[0].bought_on).toBe('2024-08-15');
});

test('stores the new order of groups that only moved', async () => {
  const { sendMutations } = await startServerWithGroup();
  const etfGroupId = randomUUID();
  await sendMutations(...createGroupMutations(etfGroupId, 'ETFs'));

  const { groups } = await sendMutations(
    createMutation('move_group', etfGroupId, { after_group_id: null }),
  );

  expect(groups.map((group) => group.name)).toEqual(['ETFs', 'Tech']);
});

test('keeps the contents of a group that changes position', async () => {
  const { sendMutations } = await startServerWithGroup(['2330']);
  await sendMutations(...createGroupMutations(randomUUID(), 'ETFs', ['0056', '0050']));

  const { groups } = await sendMutations(createMutation('remove_group', GROUP_ID));

  expect(getSymbolsByGroup(groups)).toEqual({ ETFs: ['0056', '0050'] });
});

test('rejects the 21st item of a free group', async () => {
  const { sendMutations } = await startServerWithGroup(createSymbols(20));

  const reply = await sendMutations(createAddItemMutation(GROUP_ID, '2330'));

  expect(listOutcomes(reply)).toEqual(['item_limit']);
  expect(reply.groups[0].items).toHaveLength(20);
});

test('accepts exactly one of two concurrent additions to a group of 19', async () => {
  const { server, user, sendMutations } = await startServerWithGroup(createSymbols(19));
  const otherServer = await startTestServer({ databaseUrl: server.databaseUrl });
  const otherDevice = await signInDevice(otherServer, { email: user.email });

  const replies = await Promise.all([
    sendMutations(createAddItemMutation(GROUP_ID, '2330')),
    otherDevice.sendMutations(createAddItemMutation(GROUP_ID, '2317')),
  ]);

  expect(replies.flatMap(listOutcomes).sort()).toEqual(['applied', 'item_limit']);
});

test('does not apply a retried mutation again', async () => {
  const { sendMutations } = await startServerWithGroup();
  const addItem = createAddItemMutation(GROUP_ID, '2330');
  await sendMutations(addItem, createMutation('remove_item', GROUP_ID, { symbol: '2330' }));

  const reply = await sendMutations(addItem);

  expect(reply.results).toEqual([{ id: addItem.id, status: 'applied' }]);
  expect(reply.groups[0].items).toEqual([]);
});

test('applies a mutation once when one request holds it twice', async () => {
  const { sendMutations } = await startServerWithGroup();
  const addItem = createAddItemMutation(GROUP_ID, '2330');

  expect(listOutcomes(await sendMutations(addItem, addItem))).toEqual(['applied', 'applied']);
});

test("does not take another user's mutation with the same id for a retry", async () => {
  const server = await startTestServer();
  const mutations = createGroupMutations(GROUP_ID, 'Tech', ['2330']);
  await (await signInDevice(server)).sendMutations(...mutations);
  const { sendMutations } = await signInDevice(server);

  const { groups } = await sendMutations(...mutations);

  expect(getSymbolsByGroup(groups)).toEqual({ Tech: ['2330'] });
});

test('repeats the rejection of a retried mutation that would now succeed', async () => {
  const { sendMutations } = await startServerWithGroup(createSymbols(20));
  const addItem = createAddItemMutation(GROUP_ID, '2330');
  await sendMutations(addItem, createMutation('remove_item', GROUP_ID, { symbol: '1101' }));

  expect(listOutcomes(await sendMutations(addItem))).toEqual(['item_limit']);
});

test('applies a mutation that follows malformed and rejected ones', async () => {
  const { sendMutations } = await startServerWithGroup(['2330']);

  const reply = await sendMutations(
    null,
    { id: 'not-a-uuid', type: 'unknown' },
    createAddHoldingMutation(GROUP_ID, '2330', { shares: 0 }),
    createAddItemMutation(randomUUID(), '2317'),
    createAddItemMutation(GROUP_ID, '2317'),
  );

  expect(listOutcomes(reply)).toEqual(['invalid', 'invalid', 'invalid', 'not_found', 'applied']);
});

test('refuses more than 100 mutations in a request', async () => {
  const { sendMutations } = await startServerWithGroup();

  const reply = await sendMutations(...Array(101).fill(createAddItemMutation(GROUP_ID, '2330')));

  expect(reply.error).toEqual({ code: 'invalid_request', message: expect.stringContaining('100') });
});

test("does not let a user read or change another user's group", async () => {
  const { server, sendMutations } = await startServerWithGroup(['2330']);
  const otherUser = await signInDevice(server);

  const reply = await otherUser.sendMutations(
    createAddItemMutation(GROUP_ID, '2317'),
    createMutation('remove_group', GROUP_ID),
    createMutation('create_group', GROUP_ID, { name: 'Same id' }),
  );

  expect(getSymbolsByGroup(reply.groups)).toEqual({ 'Same id': [] });
  expect(getSymbolsByGroup((await sendMutations()).groups)).toEqual({ Tech: ['2330'] });
});

test('keeps an extra group and its columns, read-only, after VIP expires', async () => {
  const { server, user, sendMutations } = await startServerWithGroup([], { subscription: 'vip' });
  const extraGroupId = randomUUID();
  await sendMutations(
    ...createGroupMutations(randomUUID(), 'ETFs'),
    ...createGroupMutations(extraGroupId, 'Banks', ['2891']),
    createMutation('set_columns', extraGroupId, { columns: ['pe', 'pb'] }),
  );
  await setSubscription(server, user.id, 'expired');

  const reply = await sendMutations(createAddItemMutation(extraGroupId, '2882'));

  expect(listOutcomes(reply)).toEqual(['read_only']);
  expect(reply.groups[2]).toMatchObject({ columns: ['pe', 'pb'], items: [{ symbol: '2891' }] });
});

test('keeps groups and holdings when the first posted tick deletes the sample data', async () => {
  const server = await startQuoteServer({ source: 'sample' });
  const { sendMutations } = await signInDevice(server);
  await sendMutations(
    ...createGroupMutations(GROUP_ID, 'Tech', ['2317']),
    createAddHoldingMutation(GROUP_ID, '2317', { shares: 2000 }),
  );

  await server.postTicks({ symbol: '2330', last: 168 });

  expect((await sendMutations()).groups).toMatchObject([
    { name: 'Tech', items: [{ symbol: '2317', holdings: [{ shares: 2000 }] }] },
  ]);
});
