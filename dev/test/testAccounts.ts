import {
  createAddHoldingMutation,
  createGroupMutations,
} from '@hongpan/core/test/watchlistFixtures';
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
 * each group's name to its symbols. `holdings` go to the first group, and each names its `symbol`.
 */
export async function createAccount(
  api,
  { subscription = 'free', groups = {}, holdings = [] } = {},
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
  await sendMutations(
    holdings.map(({ symbol, ...fields }) => createAddHoldingMutation(groupIds[0], symbol, fields)),
  );

  // The app gets a session of its own, so `sendMutations` acts as a second device.
  return {
    ...(await signInAs(api, email, subscription)),
    groupIds,
    sendMutations,
    fetchGroups: async () => (await sendMutations([])).groups,
  };
}
