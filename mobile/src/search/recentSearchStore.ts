import { z } from 'zod';
import { loadPersistentStore } from '../storage/persistentStore';

const MAX_RECENT_SEARCHES = 10;

const recentSearchSchema = z.object({
  symbol: z.string(),
  name: z.string(),
  name_en: z.string().nullable(),
});
export type RecentSearch = z.infer<typeof recentSearchSchema>;

const recentSearchesSchema = z.object({ items: z.array(recentSearchSchema) });
type RecentSearches = z.infer<typeof recentSearchesSchema>;

export function loadRecentSearchStore(onWriteError: () => void) {
  return loadPersistentStore<RecentSearches>(
    { key: 'hongpan.recentSearches', schema: recentSearchesSchema, migrations: [] },
    { items: [] },
    onWriteError,
  );
}

/** Puts an instrument first, without repeating it. */
export function addRecentSearch(
  { items }: RecentSearches,
  { symbol, name, name_en }: RecentSearch,
): RecentSearches {
  const otherItems = items.filter((item) => item.symbol !== symbol);
  return { items: [{ symbol, name, name_en }, ...otherItems].slice(0, MAX_RECENT_SEARCHES) };
}
