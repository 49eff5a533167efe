import { useStore } from 'zustand';
import { ErrorState } from '../../components/ErrorState';
import { SkeletonRows } from '../../components/Skeleton';
import { useRuntime } from '../../runtime/RuntimeContext';

/** Shown from sign-in until the account's groups arrive. */
export function FirstSyncState() {
  const { watchlistSync } = useRuntime();
  const { error } = useStore(watchlistSync.store);
  if (!error) return <SkeletonRows />;
  return <ErrorState error={error} onRetry={() => void watchlistSync.requestSync()} />;
}
