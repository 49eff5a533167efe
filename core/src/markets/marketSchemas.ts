import { z } from 'zod';
import { dateSchema, timestampSchema } from '../api/commonSchemas';

export const marketSchema = z.enum([
  'TWSE',
  'TPEX',
  'US',
  'HK',
  'SSE',
  'SZSE',
  'JP',
  'KR',
  'FX',
  'COMMODITY',
  'CRYPTO',
]);
export type Market = z.infer<typeof marketSchema>;

export function isTaiwanMarket(market: Market): boolean {
  return market === 'TWSE' || market === 'TPEX';
}

/** The names that investors, and the `market` query parameter, use for Taiwan's two exchanges. */
export const boardSchema = z.enum(['listed', 'otc']);
export type Board = z.infer<typeof boardSchema>;

export const BOARD_MARKETS: Record<Board, Market> = { listed: 'TWSE', otc: 'TPEX' };
export const BOARD_INDEX_SYMBOLS: Record<Board, string> = { listed: '^TWII', otc: '^TWOII' };

/** `closed` is after a trading session; `holiday` is a day without one, weekends included. */
const marketStateSchema = z.enum(['pre_open', 'open', 'break', 'closed', 'holiday']);
export type MarketState = z.infer<typeof marketStateSchema>;

export const marketsReplySchema = z.object({
  server_time: timestampSchema,
  /** True while the server holds generated figures. */
  is_sample: z.boolean(),
  /** Increases with every import, so that a client knows when to refetch. */
  data_version: z.number(),
  items: z.array(
    z.object({ market: marketSchema, state: marketStateSchema, latest_trading_date: dateSchema }),
  ),
  /** The open markets whose live feed has stopped, so that their prices are stale. */
  stalled_markets: z.array(marketSchema),
});
export type MarketsReply = z.infer<typeof marketsReplySchema>;
