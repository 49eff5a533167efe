import type { IndicatorKey } from '@hongpan/core/indicators/indicatorCatalog';
import type { SortOrder } from '@hongpan/core/research/screenerSchemas';
import { bisector, range } from 'd3-array';

/** One indicator's value for every stock. An unknown value is NaN, which fails every comparison. */
export class ScreenerColumn {
  private readonly values: Float64Array;
  private readonly jsonFields: (string | undefined)[];
  private readonly indexesByOrder: Partial<Record<SortOrder, number[]>> = {};
  /** The orders whose indexes have been sorted since a value last changed. */
  private readonly sortedOrders = new Set<SortOrder>();
  private readonly valueBisector = bisector((index: number) => this.values[index]);

  constructor(
    private readonly key: IndicatorKey,
    values: (number | null)[],
  ) {
    this.values = new Float64Array(values.map((value) => value ?? NaN));
    this.jsonFields = values.map(() => undefined);
  }

  setValue(index: number, value: number | null): void {
    this.values[index] = value ?? NaN;
    this.jsonFields[index] = undefined;
    this.sortedOrders.clear();
  }

  /** Returns a stock's value as a JSON field, such as `"pe":12.5`. JSON writes NaN as null. */
  serializeField(index: number): string {
    return (this.jsonFields[index] ??= `"${this.key}":${JSON.stringify(this.values[index])}`);
  }

  /** Returns the indexes of the stocks whose values are from `min` to `max`, inclusive. */
  findIndexes(min: number, max: number): number[] {
    const indexes = this.getSortedIndexes('asc');
    const { valueBisector } = this;
    return indexes.slice(valueBisector.left(indexes, min), valueBisector.right(indexes, max));
  }

  /** Unknown values come last in either order, and ties stay in symbol order. */
  getSortedIndexes(order: SortOrder): number[] {
    // A tick moves few stocks, so the previous order is nearly sorted and sorts quickly.
    const indexes = (this.indexesByOrder[order] ??= range(this.values.length));
    if (!this.sortedOrders.has(order)) this.sortIndexes(indexes, order === 'asc' ? 1 : -1);
    this.sortedOrders.add(order);
    return indexes;
  }

  private sortIndexes(indexes: number[], direction: number): void {
    const sortKeys = this.values.map((value) =>
      Number.isNaN(value) ? Number.MAX_VALUE : direction * value,
    );
    indexes.sort(
      (first, second) =>
        (sortKeys[first] as number) - (sortKeys[second] as number) || first - second,
    );
  }
}
