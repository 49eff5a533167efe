import { SHARES_PER_LOT } from '@hongpan/core/markets/lots';
import { clampValue } from '@hongpan/core/numbers/clampValue';
import { roundToDecimals } from '@hongpan/core/numbers/rounding';
import type { ForeignHoldingRecord, MarginBalanceRecord } from '../src/marketData/marketRecords';
import { calculateMarketCap, type SampleInstrument } from './instruments/sampleInstruments';
import type { SampleBar } from './prices/dailyBars';
import type { PriceHistory } from './prices/priceHistories';
import { getDailyVolatility } from './prices/validPrices';
import { createRandom } from './random';

const SESSION_COUNT = 60;
const MAX_NET_SHARE_OF_VOLUME = 0.3;
const MARGIN_LIMIT_RATIO = 0.25;

function generateInstitutionalTrades(instrument: SampleInstrument, bars: SampleBar[]) {
  const random = createRandom(`institutions ${instrument.symbol}`);
  let foreignBias = 0;
  let trustBias = 0;

  return bars.map(({ symbol, date, close, reference_price, volume }) => {
    const convertToShares = (shareOfVolume: number) => {
      const netShare = clampValue(shareOfVolume, -MAX_NET_SHARE_OF_VOLUME, MAX_NET_SHARE_OF_VOLUME);
      return Math.round(((volume ?? 0) * netShare) / SHARES_PER_LOT) * SHARES_PER_LOT;
    };
    // A bias carries over to the next day, which makes runs of buying and selling.
    foreignBias = foreignBias * 0.8 + random.drawNormal(0.06);
    trustBias = trustBias * 0.85 + random.drawNormal(0.02);
    const standardMove = (close / reference_price - 1) / getDailyVolatility(instrument.volatility);
    return {
      symbol,
      date,
      foreign_net_shares: convertToShares(foreignBias + 0.08 * standardMove),
      trust_net_shares: convertToShares(trustBias + 0.005 * standardMove),
      dealer_net_shares: convertToShares(random.drawNormal(0.015) + 0.01 * standardMove),
    };
  });
}

function generateForeignHoldings(
  instrument: SampleInstrument,
  trades: { date: string; foreign_net_shares: number }[],
): ForeignHoldingRecord[] {
  const { symbol, shareCount, kind } = instrument;
  const random = createRandom(`foreign holdings ${symbol}`);
  // Foreign investors hold more of a larger company.
  const typicalPct = kind === 'etf' ? 6 : 24 * (calculateMarketCap(instrument) / 1e11) ** 0.17;
  let holdingPct = Math.min(typicalPct * random.drawMultiplier(0.25), 75);

  return trades.map(({ date, foreign_net_shares }) => {
    holdingPct = clampValue(holdingPct + (100 * foreign_net_shares) / shareCount, 0, 100);
    return { symbol, date, foreign_holding_pct: roundToDecimals(holdingPct, 2) };
  });
}

function generateMarginBalances(
  { symbol, shareCount }: SampleInstrument,
  bars: SampleBar[],
): MarginBalanceRecord[] {
  const random = createRandom(`margin ${symbol}`);
  const limitLots = Math.floor((shareCount * MARGIN_LIMIT_RATIO) / SHARES_PER_LOT);
  let marginLots = limitLots * 0.06 * (shareCount / 1e9) ** -0.3 * random.drawUniform(0.2, 1.8);
  let shortLots = marginLots * random.drawUniform(0.005, 0.12);

  return bars.map(({ date }) => {
    marginLots *= random.drawMultiplier(0.015);
    shortLots *= random.drawMultiplier(0.06);
    return {
      symbol,
      date,
      margin_lots: Math.round(marginLots),
      margin_limit_lots: limitLots,
      short_lots: Math.round(shortLots),
    };
  });
}

/** Generates the reports that the exchanges publish after each close. */
export function generateChipFlows(instrument: SampleInstrument, { closedBars }: PriceHistory) {
  const bars = closedBars.slice(-SESSION_COUNT);
  const trades = generateInstitutionalTrades(instrument, bars);
  return {
    trades,
    foreignHoldings: generateForeignHoldings(instrument, trades),
    marginBalances: generateMarginBalances(instrument, bars),
  };
}
