import type { Queryable } from '../../database/pool';
import type { MarketRecords } from '../../marketData/marketRecords';
import { convertToNewsRecords } from '../newsRecords';
import { selectNewsItemsById } from '../newsTables';
import { loadSymbolTagger } from '../tagging/symbolTagger';
import type { UntaggedItem } from './parseNewsFile';

/** Tags `items` with the stored instruments that their titles and summaries mention. */
export async function createNewsRecords(
  database: Queryable,
  items: readonly UntaggedItem[],
): Promise<MarketRecords> {
  const tagger = await loadSymbolTagger(database);
  const storedItems = await selectNewsItemsById(
    database,
    items.map((item) => item.id),
  );
  const storedTimes = new Map(storedItems.map((item) => [item.id, item.published_at]));

  return convertToNewsRecords(
    items.map(({ summary, ...item }) => ({
      ...item,
      // A revised item keeps its position, or a reader who is paging would miss it.
      published_at: storedTimes.get(item.id) ?? item.published_at,
      symbols: tagger.findSymbols(`${item.title}\n${summary}`),
    })),
  );
}
