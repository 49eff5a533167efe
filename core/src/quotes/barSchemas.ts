import { z } from 'zod';
import { createListSchema, timestampSchema } from '../api/commonSchemas';

export const chartRangeSchema = z.enum(['1D', '5D', '1M', '6M', '1Y', '5Y']);
export type ChartRange = z.infer<typeof chartRangeSchema>;

export interface Bar {
  /** The start of an intraday bar, or the closing time of a longer bar's last session. */
  ts: string;
  open: number;
  high: number;
  low: number;
  close: number;
  volume: number | null;
}

export const barsReplySchema = createListSchema(
  z.object({
    symbol: z.string(),
    t: timestampSchema,
    o: z.number(),
    h: z.number(),
    l: z.number(),
    c: z.number(),
    v: z.number().nullable(),
  }),
).extend({
  /** The base of each bar's change: the reference price for 1D, else the close before the range. */
  reference_price: z.number().nullable(),
  /** The length of an intraday bar. Null for daily and weekly bars. */
  interval_minutes: z.number().nullable(),
});
export type BarsReply = z.infer<typeof barsReplySchema>;
