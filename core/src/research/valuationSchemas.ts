import { z } from 'zod';
import { dataDatesSchema } from './indicatorSchemas';

export const VALUATION_METHODS = ['pe', 'pb', 'dividend'] as const;
export type ValuationMethod = (typeof VALUATION_METHODS)[number];

const priceBandSchema = z.object({ cheap: z.number(), fair: z.number(), expensive: z.number() });
export type PriceBand = z.infer<typeof priceBandSchema>;

/** The means of the yearly lows, means and highs of PE, PB or the yield in percent. */
const ratioRangeSchema = z.object({
  low: z.number(),
  mean: z.number(),
  high: z.number(),
  period_count: z.number(),
});
export type RatioRange = z.infer<typeof ratioRangeSchema>;

const bandInputsSchema = z.object({
  /** EPS, book value per share or the cash dividend. */
  per_share: z.number().nullable(),
  range: ratioRangeSchema.nullable(),
  /** Why the band is null. `not_positive` and `unknown` describe `per_share`. */
  reason: z.enum(['not_a_taiwan_stock', 'not_positive', 'unknown', 'short_history']).nullable(),
});
export type BandInputs = z.infer<typeof bandInputsSchema>;

export const valuationSchema = z.object({
  symbol: z.string(),
  pe: priceBandSchema.nullable(),
  pb: priceBandSchema.nullable(),
  dividend: priceBandSchema.nullable(),
  inputs: z.record(z.enum(VALUATION_METHODS), bandInputsSchema),
  as_of: dataDatesSchema,
});
export type Valuation = z.infer<typeof valuationSchema>;
