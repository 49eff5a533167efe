import {
  createAddHoldingMutation,
  createAddItemMutation,
  createGroupMutations,
  createSymbols,
  getSymbolsByGroup,
} from '@hongpan/core/test/watchlistFixtures';
import { listHoldings, listItems } from '@hongpan/core/watchlists/watchlistQueries';
import { startTestServer } from '@hongpan/server/test/testServer';
import { signInTestUser } from '@hongpan/server/test/testUsers';
import { syncWatchlists } from '@hongpan/server/watchlists/syncWatchlists';
import { randomUUID } from 'node:crypto';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { SyncDevice } from '../../test/syncDevice';

const TECH_ID = randomUUID();

/** Creates an account whose group "Tech" has `symbols`, and a guest's device. */
async function createAccount(symbols = ['2330'], options = {}) {
  const server = await startTestServer();
  const session = await signInTestUser(server, options);
  const editOnServer = async (...mutations) =>
    (await syncWatchlists(server, session.user.id, mutations)).groups;
  await editOnServer(...createGroupMutations(TECH_ID, 'Tech', symbols));
  return {
    server,
    session,
    editOnServer,
    fetchServerGroups: () => editOnServer(),
    device: new SyncDevice(server),
  };
}

/** As `createAccount`, with the device signed in and 2317 added while it is offline. */
async function createAccountWithUnsentEdit(symbols) {
  const account = await createAccount(symbols);
  await account.device.signIn(account.session);
  account.device.network = 'losesRequests';
  await account.device.applyEdits(createAddItemMutation(TECH_ID, '2317'));
  return account;
}

describe('an offline edit', () => {
  test('still shows after a restart', async () => {
    const { device } = await createAccountWithUnsentEdit();

    await device.restartApp();

    expect(getSymbolsByGroup(device.getState().groups)).toEqual({ Tech: ['2330', '2317'] });
  });

  test('reaches the server when the network returns', async () => {
    const { device, fetchServerGroups } = await createAccountWithUnsentEdit();

    await device.requestSync('online');

    expect(getSymbolsByGroup(await fetchServerGroups())).toEqual({ Tech: ['2330', '2317'] });
  });

  test('is retried at doubling intervals of up to a minute', async () => {
    const { device } = await createAccountWithUnsentEdit();
    await device.requestSync('online');
    vi.useFakeTimers({ now: 0, toFake: ['setTimeout', 'clearTimeout', 'Date'] });
    onTestFinished(() => vi.useRealTimers());
    await device.requestSync('losesRequests');
    const failureSeconds = [];
    device.watchlistSync.store.subscribe(() => failureSeconds.push(Date.now() / 1000));

    await vi.advanceTimersByTimeAsync(183_000);

    expect(failureSeconds).toEqual([1, 3, 7, 15, 31, 63, 123, 183]);
  });

  test('is reported if the server rejects it, and does not block a later edit', async () => {
    const { device, editOnServer } = await createAccountWithUnsentEdit(createSymbols(19));
    await device.applyEdits(createAddHoldingMutation(TECH_ID, '1101'));
    await editOnServer(createAddItemMutation(TECH_ID, '2454'));

    await device.requestSync('online');

    const { rejections, groups, unsentCount } = device.getState();
    expect(rejections).toMatchObject([{ mutation: { symbol: '2317' }, reason: 'item_limit' }]);
    expect([listHoldings(groups).length, unsentCount]).toEqual([1, 0]);
  });
});

test('sends a queue of more than 100 mutations in several requests', async () => {
  const { device, session, fetchServerGroups } = await createAccount([], { subscription: 'vip' });
  await device.signIn(session);
  const mutations = ['A', 'B', 'C'].flatMap((name) =>
    createGroupMutations(randomUUID(), name, createSymbols(50)),
  );

  await device.applyEdits(...mutations);

  expect(listItems(await fetchServerGroups())).toHaveLength(150);
});

describe('the end of a session', () => {
  test('follows a 401, and hides the account', async () => {
    const { server, session, device } = await createAccountWithUnsentEdit();
    await server.sendRequest('POST', '/auth/sign-out', session);

    await device.requestSync('online');

    expect(device.sessionStore.getState()).toEqual({ token: null, user: null });
    expect(device.getState()).toMatchObject({ groups: [], unsentCount: 0 });
  });

  test('does not follow a late 401 for an older token', async () => {
    const { session, device } = await createAccount();
    device.sessionStore.setState({ token: 'revoked', user: session.user });
    const lateRequest = device.apiClient.sendRequest({ path: '/me' });

    device.sessionStore.setState({ token: session.token });

    await expect(lateRequest).rejects.toMatchObject({ status: 401 });
    expect(device.sessionStore.getState().token).toBe(session.token);
  });

  test("keeps unsent edits for that user's next sign-in", async () => {
    const { session, device, fetchServerGroups } = await createAccountWithUnsentEdit();
    await device.signOut();
    device.network = 'online';

    await device.signIn(session);

    expect(getSymbolsByGroup(await fetchServerGroups())).toEqual({ Tech: ['2330', '2317'] });
  });

  test("does not send unsent edits with another user's token", async () => {
    const { server, device } = await createAccountWithUnsentEdit();
    await device.signOut();
    device.network = 'online';
    const sentMutations = [];
    device.onServerReply = (mutations) => sentMutations.push(...mutations);

    await device.signIn(await signInTestUser(server));

    expect(sentMutations).toEqual([]);
  });

  test('discards a reply that arrives afterwards', async () => {
    const { session, device } = await createAccount();
    device.onServerReply = () => device.signOut();

    await device.signIn(session);

    expect(device.getState().groups).toEqual([]);
  });
});

describe('the merge at sign-in', () => {
  const GUEST_GROUP_ID = randomUUID();
  const GUEST_EDITS = [
    ...createGroupMutations(GUEST_GROUP_ID, 'Tech', ['2330', '2454']),
    createAddHoldingMutation(GUEST_GROUP_ID, '2330'),
  ];

  test('moves the guest groups into the account', async () => {
    const { session, device, fetchServerGroups } = await createAccount();
    await device.applyEdits(...GUEST_EDITS);

    await device.signIn(session);

    expect(getSymbolsByGroup(await fetchServerGroups())).toEqual({ Tech: ['2330', '2454'] });
    expect(JSON.parse(device.savedText).guestGroups).toEqual([]);
  });

  test.each(['losesRequests', 'losesReplies'])(
    'adds a holding once when it is repeated after a network that %s',
    async (network) => {
      const { session, device, fetchServerGroups } = await createAccount();
      await device.applyEdits(...GUEST_EDITS);
      device.onServerReply = vi.fn().mockImplementationOnce(() => (device.network = network));
      await device.signIn(session);
      await device.signOut();
      device.network = 'online';

      await device.signIn(session);

      expect(listHoldings(await fetchServerGroups())).toHaveLength(1);
    },
  );

  test('keeps what exceeds the limits on the device', async () => {
    const { session, device } = await createAccount(createSymbols(19));
    await device.applyEdits(...GUEST_EDITS);

    await device.signIn(session);

    expect(getSymbolsByGroup(device.getState().unmergedGroups)).toEqual({ Tech: ['2454'] });
    expect(device.getState().canMerge).toBe(false);
  });

  test('is offered again after an upgrade', async () => {
    const { server, session, device } = await createAccount(createSymbols(19));
    await device.applyEdits(...GUEST_EDITS);
    await device.signIn(session);
    await server.sendRequest('POST', '/billing/trial', session);

    await device.requestSync();

    expect(device.getState().canMerge).toBe(true);
  });
});
