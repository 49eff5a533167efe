import { getIndicator } from '@hongpan/core/indicators/indicatorCatalog';
import type { ComparisonItem } from '@hongpan/core/research/indicatorSchemas';

/** Returns null for a tie, an unknown value, or a field in which neither direction is better. */
export function findBetterIndex({ key, values }: ComparisonItem): 0 | 1 | null {
  const { better } = getIndicator(key);
  const [first = null, second = null] = values ?? [];
  if (!better || first === null || second === null || first === second) return null;
  const isFirstBetter = better === 'higher' ? first > second : first < second;
  return isFirstBetter ? 0 : 1;
}
