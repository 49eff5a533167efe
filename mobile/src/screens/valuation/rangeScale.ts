import { clampValue } from '@hongpan/core/numbers/clampValue';
import type { PriceZone } from '@hongpan/core/research/priceBands';
import type { PriceBand } from '@hongpan/core/research/valuationSchemas';
import type { ColorName } from '../../theme/colors';

/**
 * The widths put the three prices over the centers of three equal columns. Red and green are not
 * used, since they mean up and down.
 */
export const ZONE_SEGMENTS: Record<
  PriceZone,
  { width: number; color: ColorName; opacity: number }
> = {
  cheap: { width: 1, color: 'selection', opacity: 1 },
  below_fair: { width: 2, color: 'selection', opacity: 0.4 },
  above_fair: { width: 2, color: 'warning', opacity: 0.4 },
  expensive: { width: 1, color: 'warning', opacity: 1 },
};

/** Returns the position of `price` from 0 to 1: cheap is at 1/6, fair at 1/2 and expensive at 5/6. */
export function getMarkerPosition(price: number, { cheap, fair, expensive }: PriceBand): number {
  if (price === fair) return 0.5;
  const zoneRange = price < fair ? fair - cheap : expensive - fair;
  return clampValue(0.5 + (price - fair) / zoneRange / 3, 0, 1);
}
