import { indexBySymbol } from '@hongpan/core/collections/indexBySymbol';
import { addLegSymbols, findCrossLegs } from '@hongpan/core/fx/crossLegs';
import { calculateCrossQuote } from '@hongpan/core/fx/crossQuote';
import type { QuoteRow } from '@hongpan/core/quotes/priceChange';
import type { Quote } from '@hongpan/core/quotes/quoteSchemas';
import type { Queryable } from '../database/pool';
import { convertToQuote, selectQuoteRows } from '../quotes/quoteTable';

/** Returns null unless `symbol` is a cross whose legs are among `storedQuotes`. */
export function deriveQuoteRow(
  symbol: string,
  storedQuotes: ReadonlyMap<string, QuoteRow>,
): QuoteRow | null {
  const legs = findCrossLegs(symbol, storedQuotes);
  return legs && calculateCrossQuote(symbol, legs);
}

/** Returns the quotes of `symbols`, crosses included, as `database` sees them. */
export async function loadQuoteRows(
  database: Queryable,
  symbols: readonly string[],
): Promise<Map<string, QuoteRow>> {
  const storedQuotes = await selectQuoteRows(database, addLegSymbols(symbols));
  const quotes = symbols.flatMap(
    (symbol) => storedQuotes.get(symbol) ?? deriveQuoteRow(symbol, storedQuotes) ?? [],
  );
  return indexBySymbol(quotes);
}

/** Returns the same Quote object for a cross until a leg changes, as QuoteCache's readers expect. */
export class CrossQuoteCache {
  private readonly entriesBySymbol = new Map<string, { legQuotes: Quote[]; quote?: Quote }>();

  findQuote(symbol: string, storedQuotes: ReadonlyMap<string, Quote>): Quote | undefined {
    const legs = findCrossLegs(symbol, storedQuotes);
    if (!legs) return undefined;

    const entry = this.entriesBySymbol.get(symbol);
    if (entry && legs.every(({ source }) => entry.legQuotes.includes(source))) return entry.quote;

    const row = calculateCrossQuote(symbol, legs);
    const quote = row ? convertToQuote(row) : undefined;
    this.entriesBySymbol.set(symbol, { legQuotes: legs.map((leg) => leg.source), quote });
    return quote;
  }
}
