import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../runtime/RuntimeContext';

/**
 * Reloads the replies that `startSessionUpdates` has cleared. As an effect, it runs after the parts
 * that need the previous user or tier have unmounted, so their requests are not sent again.
 */
export function useSessionRefetch(): void {
  const { queryClient, sessionStore } = useRuntime();
  const session = useStore(sessionStore);

  useEffect(() => {
    void queryClient.refetchQueries({
      type: 'active',
      fetchStatus: 'idle',
      predicate: (query) => query.state.status === 'pending',
    });
  }, [queryClient, session]);
}
