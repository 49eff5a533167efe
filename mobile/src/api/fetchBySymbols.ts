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
  for (let index = 0; index < symbols.length; index += MAX_SYMBOLS_PER_REQUEST) {
    const query = { symbols: symbols.slice(index, index + MAX_SYMBOLS_PER_REQUEST).join(',') };
    const reply = await apiClient.sendRequest({ path, query, replySchema });
    items.push(...reply.items);
  }
  return items;
}
