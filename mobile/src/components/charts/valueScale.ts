const MAX_GRID_INTERVAL_COUNT = 7;

export type ValueScale = ReturnType<typeof createValueScale>;

/** Fits `values` between `topY` and `bottomY`. A single or constant value is centered. */
export function createValueScale(
  values: readonly (number | null)[],
  topY: number,
  bottomY: number,
) {
  const knownValues = values.filter((value) => value !== null);
  const min = Math.min(...knownValues);
  const max = Math.max(...knownValues);

  function getY(value: number): number {
    const ratio = max === min ? 0.5 : (max - value) / (max - min);
    return topY + ratio * (bottomY - topY);
  }

  return { min, max, getY };
}

/** Returns the multiples, from `min` to `max`, of a step that is 1, 2 or 5 times a power of ten. */
export function listGridValues({ min, max }: Pick<ValueScale, 'min' | 'max'>): number[] {
  if (min === max) return [min];

  const minStep = (max - min) / MAX_GRID_INTERVAL_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * ([1, 2, 5].find((digit) => digit * magnitude >= minStep) ?? 10);
  const firstMultiple = Math.ceil(min / step);
  const length = Math.floor(max / step) - firstMultiple + 1;
  return Array.from({ length }, (_, index) => (firstMultiple + index) * step);
}
