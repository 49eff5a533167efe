import { roundToDecimals } from '@hongpan/core/numbers/rounding';
import type {
  EtfFactsRecord,
  EtfHoldingRecord,
  EtfNavRecord,
} from '../src/marketData/marketRecords';
import { createEtfBasket } from './instruments/baskets';
import type { SampleEtf } from './instruments/sampleInstruments';
import type { PriceHistory } from './prices/priceHistories';
import { createRandom } from './random';

const NAV_SESSION_COUNT = 60;
const TOP_HOLDING_COUNT = 10;

/** Only a fund of Taiwan stocks has daily limits. */
const DOMESTIC_BASKET = /^(taiwan_|taiex|otc)/;

export function convertToEtfFacts(etf: SampleEtf): EtfFactsRecord {
  const { symbol, issuer, benchmark, expense_ratio } = etf;
  const limit_pct = DOMESTIC_BASKET.test(etf.basket) ? 10 * Math.abs(etf.leverage) : null;
  return { symbol, issuer, benchmark, expense_ratio, limit_pct };
}

/** The row of a session in progress is the issuer's estimate. */
export function generateEtfNavs(etf: SampleEtf, { bars }: PriceHistory): EtfNavRecord[] {
  const random = createRandom(`nav ${etf.symbol}`);
  const meanPremium = random.drawNormal(0.002);
  return bars.slice(-NAV_SESSION_COUNT).map(({ symbol, date, close }) => ({
    symbol,
    date,
    nav: roundToDecimals(close / (1 + meanPremium + random.drawNormal(0.002)), 2),
    price: close,
    unit_count: etf.shareCount,
  }));
}

export function listTopHoldings(etf: SampleEtf): EtfHoldingRecord[] {
  return createEtfBasket(etf)
    .slice(0, TOP_HOLDING_COUNT)
    .map(({ symbol, name, weight }) => ({
      etf_symbol: etf.symbol,
      symbol,
      name,
      // Rounding down keeps the total within 100%.
      weight: Math.floor(weight * 10_000) / 100,
    }));
}
