import type { User } from '@hongpan/core/auth/authSchemas';
import { useStackNavigation } from '../navigation/routes';
import { useRuntime } from '../runtime/RuntimeContext';

/**
 * Returns a function that resolves with the signed-in user. For a guest it opens Sign in first, and
 * resolves when this screen is back: with null if the guest left without signing in.
 */
export function useRequireSignIn(): () => Promise<User | null> {
  const { sessionStore } = useRuntime();
  const navigation = useStackNavigation();

  return async function requireSignIn() {
    if (!sessionStore.getState().user) {
      await new Promise<void>((resolve) => {
        const removeListener = navigation.addListener('focus', () => {
          removeListener();
          resolve();
        });
        navigation.navigate('SignIn');
      });
    }
    return sessionStore.getState().user;
  };
}
