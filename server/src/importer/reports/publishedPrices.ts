import type { DailyLimits } from '@hongpan/core/markets/dayPrices';
import { isFundCode } from '@hongpan/core/markets/taiwanCodes';
import Big from 'big.js';
import type { EtfFactsRecord } from '../../marketData/marketRecords';

const NO_LOWER_LIMIT = 0.01;
const MIN_NO_UPPER_LIMIT = 9995;
const LIMIT_STEP_PCT = 10;
const MAX_RATIO_DECIMALS = 8;
const PRICE_PRECISION = 0.01;

/** The exchanges publish "no limit" as 0.01 together with a price such as 9999.95. */
export function normalizeLimits({ upper_limit, lower_limit }: DailyLimits): DailyLimits {
  const isUnlimited = lower_limit === NO_LOWER_LIMIT && (upper_limit ?? 0) >= MIN_NO_UPPER_LIMIT;
  return isUnlimited ? { upper_limit: null, lower_limit: null } : { upper_limit, lower_limit };
}

/** Any day's limits show whether a fund's is 10% or 20%. Returns no record for other securities. */
export function inferFundLimit(symbol: string, publishedLimits: DailyLimits): EtfFactsRecord[] {
  const { upper_limit, lower_limit } = normalizeLimits(publishedLimits);
  if (!isFundCode(symbol) || !upper_limit || !lower_limit) return [];

  const exactPct = (100 * (upper_limit - lower_limit)) / (upper_limit + lower_limit);
  return [{ symbol, limit_pct: Math.round(exactPct / LIMIT_STEP_PCT) * LIMIT_STEP_PCT }];
}

/** A split has a whole ratio: 188.65 to 47.16 is 1 into 4. */
export function inferSplit(priceBefore: number, priceAfter: number) {
  return {
    shares_before: Math.max(1, Math.round(priceAfter / priceBefore)),
    shares_after: Math.max(1, Math.round(priceBefore / priceAfter)),
  };
}

/** Returns the ratio with the fewest decimals that explains two prices published to the cent. */
export function inferShareRatio(priceBefore: number, priceAfter: number) {
  const exactRatio = new Big(priceBefore).div(priceAfter);
  const ratio = Array.from({ length: MAX_RATIO_DECIMALS }, (_, index) =>
    exactRatio.round(index + 1),
  )
    .filter((candidate) => candidate.gt(0))
    .find((candidate) =>
      new Big(priceBefore).div(candidate).minus(priceAfter).abs().lt(PRICE_PRECISION),
    );
  return { shares_before: 1, shares_after: (ratio ?? exactRatio).toNumber() };
}
