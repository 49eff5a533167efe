import { z } from 'zod';
import { dateSchema, figureSchema } from '../api/commonSchemas';
import { dataDatesSchema, indicatorValuesSchema } from './indicatorSchemas';

/** One quarter alone, with EPS in today's shares. */
const quarterResultSchema = z.object({
  year: z.number(),
  quarter: z.number(),
  eps: figureSchema,
  gross_margin_pct: figureSchema,
  operating_margin_pct: figureSchema,
  net_margin_pct: figureSchema,
});
export type QuarterResult = z.infer<typeof quarterResultSchema>;

const revenueMonthSchema = z.object({
  month: z.string(),
  /** In thousand TWD, as published. */
  revenue: figureSchema,
  revenue_mom_pct: figureSchema,
  revenue_yoy_pct: figureSchema,
});
export type RevenueMonth = z.infer<typeof revenueMonthSchema>;

const dividendSchema = z.object({
  ex_date: dateSchema,
  /** As paid. */
  cash_dividend: figureSchema,
  /** In today's shares. */
  adjusted_cash_dividend: figureSchema,
  /** The new shares for each share held, from a stock dividend or a split. */
  stock_ratio: figureSchema,
});
export type Dividend = z.infer<typeof dividendSchema>;

/** Each series is oldest first. */
export const fundamentalsSchema = z.object({
  symbol: z.string(),
  pe: figureSchema,
  pb: figureSchema,
  eps: figureSchema,
  cash_dividend: figureSchema,
  as_of: dataDatesSchema,
  quarters: z.array(quarterResultSchema),
  monthly_revenue: z.array(revenueMonthSchema),
  dividends: z.array(dividendSchema),
  /** The whole catalog for a VIP, and null for anyone else. */
  values: indicatorValuesSchema.nullable(),
});
export type Fundamentals = z.infer<typeof fundamentalsSchema>;
