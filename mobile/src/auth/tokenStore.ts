import * as SecureStore from 'expo-secure-store';

export interface TokenStore {
  readToken(): Promise<string | null>;
  /** Null deletes the token. */
  writeToken(token: string | null): Promise<void>;
}

const TOKEN_KEY = 'hongpan.token';

export const secureTokenStore: TokenStore = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY),
  writeToken: (token) =>
    token === null
      ? SecureStore.deleteItemAsync(TOKEN_KEY)
      : SecureStore.setItemAsync(TOKEN_KEY, token),
};
