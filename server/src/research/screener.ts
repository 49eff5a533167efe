import type { InstrumentFigures } from '@hongpan/core/indicators/closingFigures';
import { calculateQuoteValues } from '@hongpan/core/indicators/formulas/quoteValues';
import { isQuoteIndicatorKey, type IndicatorKey } from '@hongpan/core/indicators/indicatorCatalog';
import { DEFAULT_SORT_KEY, type ScreenRequest } from '@hongpan/core/research/screenerSchemas';
import type { QuoteCache } from '../quotes/quoteCache';
import { ScreenerColumn } from './screenerColumn';

/** Returns one character for each UTF-8 byte. Such text is joined and sent twice as fast as Chinese. */
function convertToByteString(text: string): string {
  return Buffer.from(text).toString('latin1');
}

/** Filters and sorts stocks in memory. A column is built on first use and kept until it changes. */
export class Screener {
  private readonly closingColumns = new Map<IndicatorKey, ScreenerColumn>();
  private readonly quoteColumns = new Map<IndicatorKey, ScreenerColumn>();
  /** Each stock's JSON without its braces, serialized once because that costs more than screening. */
  private readonly instrumentFields: string[];
  private quoteVersion = 0;

  constructor(
    private readonly stocks: readonly InstrumentFigures[],
    private readonly quotes: Pick<QuoteCache, 'findQuote' | 'version'>,
  ) {
    this.instrumentFields = stocks.map(({ instrument }) =>
      convertToByteString(JSON.stringify(instrument).slice(1, -1)),
    );
  }

  /** Returns a ScreenReply as JSON. */
  screenStocks({ rules, sort_by, order, limit, cursor }: ScreenRequest): Buffer {
    const matchFlags = new Uint8Array(this.stocks.length).fill(1);
    let total = this.stocks.length;
    for (const { indicator, min, max } of rules) {
      total = this.getColumn(indicator).applyBounds(matchFlags, min ?? -Infinity, max ?? Infinity);
    }

    const pageStart = Number(cursor ?? 0);
    const pageEnd = pageStart + limit;
    const matchIndexes: number[] = [];
    for (const index of this.getColumn(sort_by ?? DEFAULT_SORT_KEY).getSortedIndexes(order)) {
      if (matchIndexes.length === pageEnd) break;
      if (matchFlags[index]) matchIndexes.push(index);
    }

    const keys = new Set(rules.map((rule) => rule.indicator).concat(sort_by ?? []));
    const items = this.serializeMatches(matchIndexes.slice(pageStart), [...keys]);
    const nextCursor = pageEnd < total ? `"${pageEnd}"` : null;
    const byteString = `{"items":[${items}],"total":${total},"next_cursor":${nextCursor}}`;
    return Buffer.from(byteString, 'latin1');
  }

  private serializeMatches(stockIndexes: number[], keys: IndicatorKey[]): string {
    const columns = keys.map((key) => this.getColumn(key));
    const matches = stockIndexes.map((index) => {
      const values = columns.map((column) => column.serializeField(index));
      return `{${this.instrumentFields[index]},"values":{${values.join(',')}}}`;
    });
    return matches.join(',');
  }

  private getColumn(key: IndicatorKey): ScreenerColumn {
    if (this.quoteVersion !== this.quotes.version) {
      this.quoteVersion = this.quotes.version;
      this.quoteColumns.clear();
    }
    const columns = isQuoteIndicatorKey(key) ? this.quoteColumns : this.closingColumns;
    let column = columns.get(key);
    if (!column) {
      column = new ScreenerColumn(
        key,
        this.stocks.map((stock) => this.readValue(stock, key)),
      );
      columns.set(key, column);
    }
    return column;
  }

  private readValue({ instrument, figures }: InstrumentFigures, key: IndicatorKey): number | null {
    if (!isQuoteIndicatorKey(key)) return figures.values[key];
    return calculateQuoteValues(this.quotes.findQuote(instrument.symbol), figures)[key];
  }
}
