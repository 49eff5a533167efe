import { useQuery } from '@tanstack/react-query';
import { useRuntime } from '../runtime/RuntimeContext';
import type { PushPermission } from './pushService';

const QUERY_KEY = ['pushPermission'];

/** Returns undefined while it loads. It is read again when the app returns from Settings. */
export function usePushPermission(): PushPermission | undefined {
  const { pushService } = useRuntime();
  const queryFn = () => pushService.getPermission();
  return useQuery({ queryKey: QUERY_KEY, queryFn, staleTime: 0 }).data;
}

/** The system prompts only once. After that, the permission changes only in its settings. */
export function usePushPermissionActions() {
  const { pushService, queryClient } = useRuntime();
  const refetchPermission = () => queryClient.invalidateQueries({ queryKey: QUERY_KEY });

  async function promptIfUndetermined() {
    if ((await pushService.getPermission()) === 'undetermined')
      await pushService.requestPermission();
  }

  return {
    requestPermission: () => void promptIfUndetermined().then(refetchPermission),
    openSettings: () => void pushService.openSettings().then(refetchPermission),
  };
}
