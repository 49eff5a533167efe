import type { IndicatorKey } from '@hongpan/core/indicators/indicatorCatalog';
import type { SortOrder } from '@hongpan/core/research/screenerSchemas';

/** One indicator's value for every stock. An unknown value is NaN, which fails every comparison. */
export class ScreenerColumn {
  private readonly values: Float64Array;
  private readonly sortedIndexes: Partial<Record<SortOrder, number[]>> = {};
  private readonly jsonFields: (string | undefined)[];

  constructor(
    private readonly key: IndicatorKey,
    values: (number | null)[],
  ) {
    this.values = new Float64Array(values.map((value) => value ?? NaN));
    this.jsonFields = values.map(() => undefined);
  }

  /** Returns a stock's value as a JSON field, such as `"pe":12.5`. JSON writes NaN as null. */
  serializeField(index: number): string {
    return (this.jsonFields[index] ??= `"${this.key}":${JSON.stringify(this.values[index])}`);
  }

  /** Clears the flag of each stock that is out of bounds, and returns how many flags stay set. */
  applyBounds(matchFlags: Uint8Array, min: number, max: number): number {
    const { values } = this;
    let matchCount = 0;
    for (let index = 0; index < values.length; index++) {
      const value = values[index] as number;
      // `&` instead of `&&` avoids a branch that the CPU would mispredict half of the time.
      const flag = (matchFlags[index] as number) & +(value >= min) & +(value <= max);
      matchFlags[index] = flag;
      matchCount += flag;
    }
    return matchCount;
  }

  /** Unknown values come last in either order, and ties stay in symbol order. */
  getSortedIndexes(order: SortOrder): number[] {
    return (this.sortedIndexes[order] ??= this.sortIndexes(order === 'asc' ? 1 : -1));
  }

  private sortIndexes(direction: number): number[] {
    const sortKeys = this.values.map((value) =>
      Number.isNaN(value) ? Number.MAX_VALUE : direction * value,
    );
    return [...sortKeys.keys()].sort(
      (first, second) => (sortKeys[first] as number) - (sortKeys[second] as number),
    );
  }
}
