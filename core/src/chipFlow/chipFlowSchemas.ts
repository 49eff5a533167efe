import { z } from 'zod';
import { dateSchema, figureSchema } from '../api/commonSchemas';

/** Taiwan's three institutional groups (三大法人), and their sum. */
export const investorSchema = z.enum(['foreign', 'trust', 'dealer', 'total']);
export type Investor = z.infer<typeof investorSchema>;

const netBuyingSchema = z.object({
  investor: investorSchema,
  net_shares_5d: figureSchema,
  net_shares_20d: figureSchema,
  /** The consecutive sessions of net buying, or of net selling if negative. */
  consecutive_days: figureSchema,
});
export type NetBuying = z.infer<typeof netBuyingSchema>;

const tradeDaySchema = z.object({
  date: dateSchema,
  foreign_net_shares: figureSchema,
  trust_net_shares: figureSchema,
  dealer_net_shares: figureSchema,
  total_net_shares: figureSchema,
});
export type TradeDay = z.infer<typeof tradeDaySchema>;

const foreignHoldingDaySchema = z.object({
  date: dateSchema,
  foreign_holding_pct: figureSchema,
  /** In percentage points. */
  foreign_holding_change: figureSchema,
});
export type ForeignHoldingDay = z.infer<typeof foreignHoldingDaySchema>;

const marginDaySchema = z.object({
  date: dateSchema,
  margin_lots: figureSchema,
  margin_change_lots: figureSchema,
  margin_limit_lots: figureSchema,
  short_lots: figureSchema,
  short_change_lots: figureSchema,
});
export type MarginDay = z.infer<typeof marginDaySchema>;

/** Days are oldest first. A change is null unless the previous trading day is stored too. */
export const chipFlowSchema = z.object({
  net_buying: z.array(netBuyingSchema),
  trades: z.array(tradeDaySchema),
  foreign_holdings: z.array(foreignHoldingDaySchema),
  margin_balances: z.array(marginDaySchema),
});
export type ChipFlow = z.infer<typeof chipFlowSchema>;
