import type { InstrumentFigures } from '@hongpan/core/indicators/closingFigures';
import { calculateQuoteValues } from '@hongpan/core/indicators/formulas/quoteValues';
import { isQuoteIndicatorKey, type IndicatorKey } from '@hongpan/core/indicators/indicatorCatalog';
import type { Quote } from '@hongpan/core/quotes/quoteSchemas';
import {
  DEFAULT_SORT_KEY,
  type ScreenRequest,
  type ScreenRule,
} from '@hongpan/core/research/screenerSchemas';
import type { QuoteCache } from '../quotes/quoteCache';
import { ScreenerColumn } from './screenerColumn';

/** Returns one character for each UTF-8 byte. Such text is joined and sent twice as fast as Chinese. */
function convertToByteString(text: string): string {
  return Buffer.from(text).toString('latin1');
}

/** Appends to a comma-separated list. Unlike `join`, concatenation copies no characters. */
function appendItem(list: string, item: string): string {
  return list === '' ? item : `${list},${item}`;
}

/** Filters and sorts stocks in memory. A column is built on first use, and then follows the quotes. */
export class Screener {
  private readonly columns = new Map<IndicatorKey, ScreenerColumn>();
  /** Each stock's JSON up to its values, serialized once because that costs more than screening. */
  private readonly itemPrefixes: string[];
  /** Each stock's quote at `quoteVersion`. */
  private readonly stockQuotes: (Quote | undefined)[];
  private quoteVersion: number;

  constructor(
    private readonly stocks: readonly InstrumentFigures[],
    private readonly quotes: Pick<QuoteCache, 'findQuote' | 'version'>,
  ) {
    this.itemPrefixes = stocks.map(({ instrument }) =>
      convertToByteString(`${JSON.stringify(instrument).slice(0, -1)},"values":{`),
    );
    this.stockQuotes = stocks.map(({ instrument }) => quotes.findQuote(instrument.symbol));
    this.quoteVersion = quotes.version;
  }

  /** Returns a ScreenReply as JSON. */
  screenStocks({ rules, sort_by, order, limit, cursor }: ScreenRequest): Buffer {
    if (this.quoteVersion !== this.quotes.version) this.applyChangedQuotes();
    const { metRuleCounts, total } = this.applyRules(rules);

    const pageStart = Number(cursor ?? 0);
    const pageEnd = pageStart + limit;
    const matchIndexes: number[] = [];
    for (const index of this.getColumn(sort_by ?? DEFAULT_SORT_KEY).getSortedIndexes(order)) {
      if (matchIndexes.length === pageEnd) break;
      if (metRuleCounts[index] === rules.length) matchIndexes.push(index);
    }

    const keys = new Set(rules.map((rule) => rule.indicator).concat(sort_by ?? []));
    const items = this.serializeMatches(matchIndexes.slice(pageStart), [...keys]);
    const nextCursor = pageEnd < total ? `"${pageEnd}"` : null;
    const byteString = `{"items":[${items}],"total":${total},"next_cursor":${nextCursor}}`;
    return Buffer.from(byteString, 'latin1');
  }

  /** Counts the rules that each stock meets. `total` is the number of stocks that meet them all. */
  private applyRules(rules: ScreenRule[]): { metRuleCounts: Uint8Array; total: number } {
    const metRuleCounts = new Uint8Array(this.stocks.length);
    let total = rules.length === 0 ? this.stocks.length : 0;
    for (const { indicator, min, max } of rules) {
      const indexes = this.getColumn(indicator).findIndexes(min ?? -Infinity, max ?? Infinity);
      for (const index of indexes) {
        const metRuleCount = (metRuleCounts[index] as number) + 1;
        metRuleCounts[index] = metRuleCount;
        if (metRuleCount === rules.length) total++;
      }
    }
    return { metRuleCounts, total };
  }

  private serializeMatches(stockIndexes: number[], keys: IndicatorKey[]): string {
    const columns = keys.map((key) => this.getColumn(key));
    let items = '';
    for (const index of stockIndexes) {
      let fields = '';
      for (const column of columns) fields = appendItem(fields, column.serializeField(index));
      items = appendItem(items, `${this.itemPrefixes[index]}${fields}}}`);
    }
    return items;
  }

  private applyChangedQuotes(): void {
    this.quoteVersion = this.quotes.version;
    const quoteKeys = [...this.columns.keys()].filter(isQuoteIndicatorKey);
    this.stocks.forEach(({ instrument, figures }, index) => {
      const quote = this.quotes.findQuote(instrument.symbol);
      if (quote === this.stockQuotes[index]) return;

      this.stockQuotes[index] = quote;
      const values = calculateQuoteValues(quote, figures);
      for (const key of quoteKeys) this.getColumn(key).setValue(index, values[key]);
    });
  }

  private getColumn(key: IndicatorKey): ScreenerColumn {
    let column = this.columns.get(key);
    if (!column) {
      const values = this.stocks.map(({ figures }, index) =>
        isQuoteIndicatorKey(key)
          ? calculateQuoteValues(this.stockQuotes[index], figures)[key]
          : figures.values[key],
      );
      column = new ScreenerColumn(key, values);
      this.columns.set(key, column);
    }
    return column;
  }
}
