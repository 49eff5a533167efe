import type { TokenStore } from '@hongpan/mobile/src/auth/tokenStore';

const TOKEN_KEY = 'hongpan.token';

/** Stands in for the phone's keychain in the browser preview. */
export const browserTokenStore: TokenStore = {
  readToken: () => Promise.resolve(localStorage.getItem(TOKEN_KEY)),
  writeToken(token) {
    if (token === null) localStorage.removeItem(TOKEN_KEY);
    else localStorage.setItem(TOKEN_KEY, token);
    return Promise.resolve();
  },
};
