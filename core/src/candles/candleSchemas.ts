import { z } from 'zod';
import { createListSchema, dateSchema } from '../api/commonSchemas';
import { corporateActionSchema } from '../portfolio/portfolioSchemas';

export const candlePeriodSchema = z.enum(['day', 'week', 'month']);
export type CandlePeriod = z.infer<typeof candlePeriodSchema>;

const candleSchema = z.object({
  /** The trading date of the candle's last session. */
  date: dateSchema,
  open: z.number(),
  high: z.number(),
  low: z.number(),
  close: z.number(),
  volume: z.number().nullable(),
  /** The base of the candle's change: the reference price of its first session. */
  reference_price: z.number().nullable(),
});
export type Candle = z.infer<typeof candleSchema>;

const pricedActionSchema = corporateActionSchema.extend({
  symbol: z.string(),
  subscription_ratio: z.number().nullable(),
  subscription_price: z.number().nullable(),
  previous_close: z.number().nullable(),
  reference_price: z.number().nullable(),
});
export type PricedAction = z.infer<typeof pricedActionSchema>;

export const candlesReplySchema = createListSchema(candleSchema).extend({
  /** The part of the last candle's volume that a live quote's volume replaces. */
  last_session_volume: z.number().nullable(),
  /** Every action up to the last candle's date, oldest first. */
  actions: z.array(pricedActionSchema),
});
export type CandlesReply = z.infer<typeof candlesReplySchema>;
