import Big from 'big.js';

const NO_LOWER_LIMIT = 0.01;
const MIN_NO_UPPER_LIMIT = 9995;
const MAX_RATIO_DECIMALS = 8;
const PRICE_PRECISION = 0.01;

interface Limits {
  upper_limit: number | null;
  lower_limit: number | null;
}

/** The exchanges publish "no limit" as 0.01 together with a price such as 9999.95. */
export function normalizeLimits({ upper_limit, lower_limit }: Limits): Limits {
  const isUnlimited = lower_limit === NO_LOWER_LIMIT && (upper_limit ?? 0) >= MIN_NO_UPPER_LIMIT;
  return isUnlimited ? { upper_limit: null, lower_limit: null } : { upper_limit, lower_limit };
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
