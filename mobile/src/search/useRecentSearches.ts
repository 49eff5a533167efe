import { useStore } from 'zustand';
import { useRuntime } from '../runtime/RuntimeContext';
import { addRecentSearch, type RecentSearch } from './recentSearchStore';

export function useRecentSearches() {
  const { recentSearchStore } = useRuntime();
  return {
    recentSearches: useStore(recentSearchStore, (state) => state.items),
    recordSearch: (search: RecentSearch) =>
      recentSearchStore.setState((state) => addRecentSearch(state, search)),
    clearSearches: () => recentSearchStore.setState({ items: [] }),
  };
}
