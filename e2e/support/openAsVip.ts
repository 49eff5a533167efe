import { createAccount } from '@hongpan/dev/test/testAccounts';
import { openSignedIn } from './signIn';

/** Opens the app at `path` as a new VIP. `groups` maps each group's name to its symbols. */
export async function openAsVip(page, api, path, groups = {}) {
  await openSignedIn(page, await createAccount(api, { subscription: 'vip', groups }), path);
}
