import { z } from 'zod';
import { createListSchema, dateSchema, sortOrderSchema } from '../api/commonSchemas';
import { namedQuoteSchema } from '../quotes/quoteSchemas';

export const returnPeriodSchema = z.enum(['1M', '3M', '6M', 'YTD', '1Y', '3Y', '5Y']);
export type ReturnPeriod = z.infer<typeof returnPeriodSchema>;

const payoutFrequencySchema = z.enum(['monthly', 'bimonthly', 'quarterly', 'semiannual', 'annual']);
export type PayoutFrequency = z.infer<typeof payoutFrequencySchema>;

const etfDividendSchema = z.object({
  /** The ex-date, which can be in the future. */
  date: dateSchema,
  /** Per unit, as it was paid. */
  amount: z.number(),
  /** `amount` restated in today's units. */
  adjusted_amount: z.number(),
  payment_date: dateSchema.nullable(),
});
export type EtfDividend = z.infer<typeof etfDividendSchema>;

const etfHoldingSchema = z.object({
  symbol: z.string(),
  name: z.string(),
  name_en: z.string().nullable(),
  /** 57.5 means 57.5% of the fund. A short position is negative. */
  weight: z.number(),
  /** False for a holding that has no detail view, such as a bond. */
  is_instrument: z.boolean(),
});
export type EtfHolding = z.infer<typeof etfHoldingSchema>;

export const etfInfoSchema = z.object({
  symbol: z.string(),
  issuer: z.string().nullable(),
  benchmark: z.string().nullable(),
  /** 0.43 means 0.43% a year. */
  expense_ratio: z.number().nullable(),
  aum: z.number().nullable(),
  nav: z.number().nullable(),
  nav_date: dateSchema.nullable(),
  /** The market price that `premium_pct` compares with `nav`, which is from the same day. */
  price_at_nav: z.number().nullable(),
  premium_pct: z.number().nullable(),
  /** The trading date on which `payout`, `yield_pct` and `returns` end. */
  as_of: dateSchema,
  /** The cash per unit of 12 months. */
  payout: z.number().nullable(),
  yield_pct: z.number().nullable(),
  payout_frequency: payoutFrequencySchema.nullable(),
  /** The total return of each period, in percent and not annualized. */
  returns: z.array(z.object({ period: returnPeriodSchema, return_pct: z.number().nullable() })),
  /** Newest first. */
  dividends: z.array(etfDividendSchema),
  /** Largest first. */
  holdings: z.array(etfHoldingSchema),
});
export type EtfInfo = z.infer<typeof etfInfoSchema>;

export const etfMetricSchema = z.enum(['performance', 'payout', 'yield', 'change', 'premium']);
export type EtfMetric = z.infer<typeof etfMetricSchema>;

export const etfRankingSchema = z.object({
  sort_by: etfMetricSchema,
  order: sortOrderSchema.default('desc'),
  /** Applies to `performance` only. */
  period: returnPeriodSchema.default('1Y'),
});
export type EtfRanking = z.infer<typeof etfRankingSchema>;

const rankedEtfSchema = namedQuoteSchema.extend({
  /** The figure that the ranking sorts by. */
  value: z.number(),
  ...etfInfoSchema.pick({ payout_frequency: true, nav_date: true }).shape,
});
export type RankedEtf = z.infer<typeof rankedEtfSchema>;

export const rankedEtfListSchema = createListSchema(rankedEtfSchema);
