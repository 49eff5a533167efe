import { indexBySymbol } from '@hongpan/core/collections/indexBySymbol';
import { splitIntoChunks } from '@hongpan/core/collections/splitIntoChunks';
import type { Quote } from '@hongpan/core/quotes/quoteSchemas';
import type { ChannelListener } from '../database/channelListener';
import type { Queryable } from '../database/pool';
import { CrossQuoteCache } from '../fx/crossQuotes';
import type { ReloadableCache } from '../marketData/cacheReloader';
import { selectAllQuotes } from './quoteTable';

const QUOTE_CHANNEL = 'quotes';

// PostgreSQL rejects a NOTIFY payload of 8,000 bytes or more, and a quote is under 490 bytes.
const QUOTES_PER_PAYLOAD = 16;

/** Sends `quotes` to the cache of every server when the transaction commits. */
export async function publishQuotes(database: Queryable, quotes: Quote[]): Promise<void> {
  const payloads = splitIntoChunks(quotes, QUOTES_PER_PAYLOAD).map((chunk) =>
    JSON.stringify(chunk),
  );
  await database.query('SELECT pg_notify($1, payload) FROM unnest($2::text[]) AS payload', [
    QUOTE_CHANNEL,
    payloads,
  ]);
}

/** Every quote, in memory. A change replaces the Quote object, so readers compare by identity. */
export class QuoteCache implements ReloadableCache {
  /** Increases whenever any quote changes. */
  version = 0;
  private quotesBySymbol = new Map<string, Quote>();
  private readonly crossQuotes = new CrossQuoteCache();
  private quotesReceivedDuringReload: Quote[] | null = null;

  constructor(
    private readonly database: Queryable,
    listener: ChannelListener,
  ) {
    listener.addSubscriber(QUOTE_CHANNEL, {
      onMessage: (payload) => this.storeQuotes(JSON.parse(payload) as Quote[]),
      // CacheReloader reloads every cache after a reconnection.
      onReconnect: () => undefined,
    });
  }

  async reload(): Promise<void> {
    const receivedQuotes: Quote[] = [];
    this.quotesReceivedDuringReload = receivedQuotes;
    try {
      const storedQuotes = await selectAllQuotes(this.database);
      // A quote that arrived during the query can be newer than its snapshot, so it is applied last.
      const quotes = [...storedQuotes, ...receivedQuotes];
      this.quotesBySymbol = indexBySymbol(quotes);
      this.version++;
    } finally {
      this.quotesReceivedDuringReload = null;
    }
  }

  findQuote(symbol: string): Quote | undefined {
    return (
      this.quotesBySymbol.get(symbol) ?? this.crossQuotes.findQuote(symbol, this.quotesBySymbol)
    );
  }

  // Notifications arrive in commit order, so the last one received is the newest.
  private storeQuotes(quotes: Quote[]): void {
    for (const quote of quotes) this.quotesBySymbol.set(quote.symbol, quote);
    this.version++;
    this.quotesReceivedDuringReload?.push(...quotes);
  }
}
