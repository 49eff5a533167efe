import { isGroupReadOnly } from '@hongpan/core/watchlists/limits';
import { findGroup, listSymbols } from '@hongpan/core/watchlists/watchlistQueries';
import type { WatchGroup } from '@hongpan/core/watchlists/watchlistSchemas';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useEntitlement } from '../billing/useEntitlement';
import { useRuntime } from '../runtime/RuntimeContext';
import type { WatchlistState } from './watchlistReplica';

export function useWatchlistStore<Selection>(
  selector: (state: WatchlistState) => Selection,
): Selection {
  return useStore(useRuntime().watchlistReplica.store, selector);
}

/** Returns the groups of the guest or the signed-in user, unsent edits included. */
export function useWatchGroups(): WatchGroup[] {
  return useWatchlistStore((state) => state.groups);
}

/** Returns the distinct symbols of all groups. */
export function useWatchedSymbols(): string[] {
  return useWatchlistStore(useShallow((state) => listSymbols(state.groups)));
}

export function useIsGroupReadOnly(group: WatchGroup): boolean {
  return isGroupReadOnly(group, useWatchGroups(), useEntitlement().limits);
}

/** The group that the Watchlist tab shows; undefined while there is no group. */
export function useSelectedGroup() {
  const { selectedGroupStore } = useRuntime();
  const { groupId } = useStore(selectedGroupStore);
  const groups = useWatchGroups();
  return {
    selectedGroup: findGroup(groups, groupId) ?? groups[0],
    selectGroup: (newGroupId: string) => selectedGroupStore.setState({ groupId: newGroupId }),
  };
}
