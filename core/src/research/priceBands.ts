import Big from 'big.js';
import type { BandInputs, PriceBand } from './valuationSchemas';

export type PriceZone = 'cheap' | 'below_fair' | 'above_fair' | 'expensive';

/** Multiplies EPS or book value per share by the low, mean and high of its ratio. */
export function calculateMultipleBand({ per_share, range, reason }: BandInputs): PriceBand | null {
  if (reason || !per_share || !range) return null;
  const getPrice = (multiple: number) => new Big(per_share).times(multiple).round(2).toNumber();
  return {
    cheap: getPrice(range.low),
    fair: getPrice(range.mean),
    expensive: getPrice(range.high),
  };
}

/** Divides the dividend by each yield, so the high yield gives the cheap price. */
export function calculateYieldBand({ per_share, range, reason }: BandInputs): PriceBand | null {
  if (reason || !per_share || !range) return null;
  const getPrice = (yieldPct: number) =>
    new Big(per_share).times(100).div(yieldPct).round(2).toNumber();
  return {
    cheap: getPrice(range.high),
    fair: getPrice(range.mean),
    expensive: getPrice(range.low),
  };
}

export function getPriceZone(price: number, band: PriceBand): PriceZone {
  if (price <= band.cheap) return 'cheap';
  if (price <= band.fair) return 'below_fair';
  return price < band.expensive ? 'above_fair' : 'expensive';
}
