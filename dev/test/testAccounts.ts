import { splitIntoChunks } from '@hongpan/core/collections/splitIntoChunks';
import {
  createAddHoldingMutation,
  createAddSaleMutation,
  createGroupMutations,
} from '@hongpan/core/test/watchlistFixtures';
import { MAX_MUTATIONS_PER_REQUEST } from '@hongpan/core/watchlists/syncSchemas';
import { randomUUID } from 'node:crypto';

async function signInAs(api, email, subscription) {
  const body = await api.sendRequest('POST', '/dev/test-logins', { body: { email, subscription } });
  return api.sendRequest('POST', '/auth/verify', { body });
}

export function createTestEmail() {
  return `${randomUUID().slice(0, 8)}@hongpan.test`;
}

export async function fetchSignInCode(api, email) {
  const inbox = await api.sendRequest('GET', `/dev/inbox?email=${email}`);
  return inbox.sign_in_code;
}

/**
 * Creates an account on the dev server. `subscription` is `free`, `vip` or `expired`. `groups` maps
 * each group's name to its symbols. Each of `holdings` and `sales` names its `symbol`, and goes to
 * the first group that has it.
 */
export async function createAccount(
  api,
  { subscription = 'free', groups = {}, holdings = [], sales = [] } = {},
) {
  const email = createTestEmail();
  // An expired account is filled while it is still a VIP.
  const { token } = await signInAs(api, email, subscription === 'free' ? 'free' : 'vip');
  const sendMutations = (mutations) =>
    api.sendRequest('POST', '/watchlists/sync', { token, body: { mutations } });

  const groupIds = [];
  for (const [name, symbols] of Object.entries(groups)) {
    groupIds.push(randomUUID());
    await sendMutations(createGroupMutations(groupIds.at(-1), name, symbols));
  }
  const findGroupId = (symbol) =>
    groupIds[Object.values(groups).findIndex((symbols) => symbols.includes(symbol))];
  const tradeMutations = [
    ...holdings.map(({ symbol, ...fields }) =>
      createAddHoldingMutation(findGroupId(symbol), symbol, fields),
    ),
    ...sales.map(({ symbol, ...fields }) =>
      createAddSaleMutation(findGroupId(symbol), symbol, fields),
    ),
  ];
  for (const batch of splitIntoChunks(tradeMutations, MAX_MUTATIONS_PER_REQUEST)) {
    await sendMutations(batch);
  }

  // The app gets a session of its own, so `sendMutations` acts as a second device.
  return {
    ...(await signInAs(api, email, subscription)),
    groupIds,
    sendMutations,
    fetchGroups: async () => (await sendMutations([])).groups,
  };
}
