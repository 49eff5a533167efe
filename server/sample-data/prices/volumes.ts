import { SHARES_PER_LOT } from '@hongpan/core/markets/lots';
import { isTaiwanMarket } from '@hongpan/core/markets/marketSchemas';
import { calculateMarketCap, type SampleInstrument } from '../instruments/sampleInstruments';

/** Returns the shares traded on a typical day. Volatile and small companies turn over faster. */
export function estimateDailyVolume(instrument: SampleInstrument): number {
  const { shareCount, volatility, kind } = instrument;
  if (shareCount === 0) return 0;
  const sizeFactor = (calculateMarketCap(instrument) / 1e11) ** -0.2;
  const turnover = kind === 'etf' ? 0.03 * volatility : 0.08 * volatility ** 2 * sizeFactor;
  return shareCount * turnover;
}

/** Rounds up to whole lots in Taiwan, and to whole shares elsewhere. */
export function roundVolume({ market }: SampleInstrument, volume: number): number {
  const unit = isTaiwanMarket(market) ? SHARES_PER_LOT : 1;
  return Math.ceil(volume / unit) * unit;
}
