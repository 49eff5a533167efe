import { createAccount } from '@hongpan/dev/test/testAccounts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { secureTokenStore } from '../src/auth/tokenStore';
import { api, renderApp } from './renderApp';

/** As `renderApp`, signed in to a new account. The other options are those of `createAccount`. */
export async function renderSignedInApp({ path, services, ...accountOptions } = {}) {
  const account = await createAccount(api, accountOptions);
  await secureTokenStore.writeToken(account.token);
  await AsyncStorage.setItem('hongpan.user', JSON.stringify({ version: 1, value: account.user }));
  renderApp({ path, services });
  return account;
}
