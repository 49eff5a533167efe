import { z } from 'zod';
import { createListSchema, dateSchema } from '../api/commonSchemas';

export const rankingOrderSchema = z.enum(['volume', 'gainers', 'losers']);
export type RankingOrder = z.infer<typeof rankingOrderSchema>;

const breadthSchema = z.object({
  advancer_count: z.number(),
  unchanged_count: z.number(),
  decliner_count: z.number(),
});
export type Breadth = z.infer<typeof breadthSchema>;

export const boardBreadthSchema = breadthSchema.extend({
  /** The day that the board's breadth, sectors and rankings describe. */
  trading_date: dateSchema.nullable(),
});

const sectorSummarySchema = breadthSchema.extend({
  sector: z.string(),
  name: z.string(),
  name_en: z.string(),
  /** The mean change of the sector's stocks, weighted by market capitalization. */
  change_pct: z.number().nullable(),
});
export type SectorSummary = z.infer<typeof sectorSummarySchema>;

export const sectorListSchema = createListSchema(sectorSummarySchema);
