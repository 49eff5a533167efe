import { splitIntoChunks } from '@hongpan/core/collections/splitIntoChunks';
import { MAX_SYMBOLS_PER_REQUEST } from '@hongpan/core/instruments/symbols';
import type { z } from 'zod';
import type { ApiClient } from './apiClient';

/** Returns the items of any number of `symbols`, in as many requests as the server's limit needs. */
export async function fetchBySymbols<Item>(
  apiClient: ApiClient,
  path: string,
  symbols: readonly string[],
  replySchema: z.ZodType<{ items: Item[] }>,
): Promise<Item[]> {
  const items: Item[] = [];
  for (const requestSymbols of splitIntoChunks(symbols, MAX_SYMBOLS_PER_REQUEST)) {
    const query = { symbols: requestSymbols.join(',') };
    const reply = await apiClient.sendRequest({ path, query, replySchema });
    items.push(...reply.items);
  }
  return items;
}
