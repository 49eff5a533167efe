import type { InstrumentFigures } from '@hongpan/core/indicators/closingFigures';
import { calculateQuoteValues } from '@hongpan/core/indicators/formulas/quoteValues';
import { isQuoteIndicatorKey, type IndicatorKey } from '@hongpan/core/indicators/indicatorCatalog';
import type { PartialIndicatorValues } from '@hongpan/core/research/indicatorSchemas';
import {
  DEFAULT_SORT_KEY,
  type ScreenMatch,
  type ScreenReply,
  type ScreenRequest,
  type SortOrder,
} from '@hongpan/core/research/screenerSchemas';
import type { QuoteCache } from '../quotes/quoteCache';

/** One indicator's value for every stock. An unknown value is NaN, which fails every comparison. */
class Column {
  private readonly sortedIndexes: Partial<Record<SortOrder, number[]>> = {};

  constructor(private readonly values: Float64Array) {}

  getValue(stockIndex: number): number | null {
    const value = this.values[stockIndex] ?? NaN;
    return Number.isNaN(value) ? null : value;
  }

  filterIndexes(stockIndexes: number[], min: number, max: number): number[] {
    return stockIndexes.filter((stockIndex) => {
      const value = this.values[stockIndex] ?? NaN;
      return value >= min && value <= max;
    });
  }

  /** Unknown values come last in either order, and ties stay in symbol order. */
  getSortedIndexes(order: SortOrder): number[] {
    return (this.sortedIndexes[order] ??= this.sortIndexes(order === 'asc' ? 1 : -1));
  }

  private sortIndexes(direction: number): number[] {
    const getSortKey = (index: number) =>
      direction * (this.getValue(index) ?? direction * Number.MAX_VALUE);
    return [...this.values.keys()].sort((first, second) => getSortKey(first) - getSortKey(second));
  }
}

/** Filters and sorts stocks in memory. A column is built on first use and kept until it changes. */
export class Screener {
  private readonly closingColumns = new Map<IndicatorKey, Column>();
  private readonly quoteColumns = new Map<IndicatorKey, Column>();
  private quoteVersion = 0;

  constructor(
    private readonly stocks: readonly InstrumentFigures[],
    private readonly quotes: Pick<QuoteCache, 'findQuote' | 'version'>,
  ) {}

  findMatches({ rules, sort_by, order, limit, cursor }: ScreenRequest): ScreenReply {
    let stockIndexes = this.getColumn(sort_by ?? DEFAULT_SORT_KEY).getSortedIndexes(order);
    for (const { indicator, min, max } of rules) {
      stockIndexes = this.getColumn(indicator).filterIndexes(
        stockIndexes,
        min ?? -Infinity,
        max ?? Infinity,
      );
    }

    const keys = rules.map((rule) => rule.indicator).concat(sort_by ?? []);
    const startIndex = Number(cursor ?? 0);
    const endIndex = startIndex + limit;
    return {
      items: stockIndexes.slice(startIndex, endIndex).map((index) => this.createMatch(index, keys)),
      total: stockIndexes.length,
      next_cursor: endIndex < stockIndexes.length ? String(endIndex) : null,
    };
  }

  private createMatch(stockIndex: number, keys: IndicatorKey[]): ScreenMatch {
    const { instrument } = this.stocks[stockIndex] as InstrumentFigures;
    const values: PartialIndicatorValues = {};
    for (const key of keys) values[key] = this.getColumn(key).getValue(stockIndex);
    return { values, ...instrument };
  }

  private getColumn(key: IndicatorKey): Column {
    if (this.quoteVersion !== this.quotes.version) {
      this.quoteVersion = this.quotes.version;
      this.quoteColumns.clear();
    }
    const columns = isQuoteIndicatorKey(key) ? this.quoteColumns : this.closingColumns;
    let column = columns.get(key);
    if (!column) {
      column = new Column(
        new Float64Array(this.stocks.map((stock) => this.readValue(stock, key) ?? NaN)),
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
