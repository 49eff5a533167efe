import type { NewsItem } from '@hongpan/core/news/newsSchemas';
import { createHash } from 'node:crypto';
import type { MarketRecords } from '../marketData/marketRecords';

const ID_LENGTH = 20;

/** Equal keys give equal IDs, so a repeated import updates its items instead of adding them. */
export function createNewsId(key: string): string {
  return createHash('sha256').update(key).digest('hex').slice(0, ID_LENGTH);
}

export function convertToNewsRecords(items: readonly NewsItem[]): MarketRecords {
  return {
    news_items: items.map(({ symbols, ...record }) => record),
    news_symbols: items.flatMap(({ id, published_at, symbols }) =>
      symbols.map((symbol) => ({ news_id: id, symbol, published_at })),
    ),
  };
}
