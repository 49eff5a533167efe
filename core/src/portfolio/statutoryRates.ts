// Each table is oldest first. A row applies from its date until the next row's.

const BASE_TRADING_RATES = {
  /** On each side, before the broker's discount. */
  brokerFee: 0.001425,
  /** The securities transaction tax, on sales. */
  tax: {
    stock: 0.003,
    preferred: 0.003,
    etf: 0.001,
    bondEtf: 0.001,
    etn: 0.001,
    tdr: 0.001,
    reit: 0,
  },
};

const TRADING_RATE_CHANGES = [
  {
    ...BASE_TRADING_RATES,
    effectiveDate: '2017-01-01',
    tax: { ...BASE_TRADING_RATES.tax, bondEtf: 0 },
  },
  // The exemption of bond ETFs ends here unless the law is extended.
  { ...BASE_TRADING_RATES, effectiveDate: '2027-01-01' },
];

/** The supplementary health insurance premium on one payment from `minAmount` up to `maxAmount`. */
const PREMIUM_RATES = [
  { effectiveDate: '2013-01-01', rate: 0.02, minAmount: 5_000, maxAmount: 10_000_000 },
  { effectiveDate: '2016-01-01', rate: 0.0191, minAmount: 20_000, maxAmount: 10_000_000 },
  { effectiveDate: '2021-01-01', rate: 0.0211, minAmount: 20_000, maxAmount: 10_000_000 },
];

function findEffectiveRow<Row extends { effectiveDate: string }>(rows: Row[], date: string) {
  return rows.filter((row) => row.effectiveDate <= date).at(-1);
}

export function getTradingRates(date: string) {
  return findEffectiveRow(TRADING_RATE_CHANGES, date) ?? BASE_TRADING_RATES;
}

/** Returns undefined for a date before the premium existed. */
export function findPremiumRate(date: string) {
  return findEffectiveRow(PREMIUM_RATES, date);
}
