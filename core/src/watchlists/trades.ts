import Big from 'big.js';
import type { Mutation, MutationOfType } from './mutationSchemas';
import type { WatchItem } from './watchlistSchemas';

export type TradeSide = 'buy' | 'sell';

/** A holding or a sale, as it was typed. */
export interface Trade {
  id: string;
  side: TradeSide;
  date: string;
  shares: number;
  price: number;
}

export type TradeRecords = Pick<WatchItem, 'holdings' | 'sales'>;

interface ItemKey {
  group_id: string;
  symbol: string;
}

export function hasTrades({ holdings, sales }: TradeRecords): boolean {
  return holdings.length > 0 || sales.length > 0;
}

/** Returns the trades oldest first. A day's purchases precede its sales. */
export function listTrades({ holdings, sales }: TradeRecords): Trade[] {
  const trades: Trade[] = [];
  for (const { id, bought_on, shares, cost_price } of holdings) {
    trades.push({ id, side: 'buy', date: bought_on, shares, price: cost_price });
  }
  for (const { id, sold_on, shares, sale_price } of sales) {
    trades.push({ id, side: 'sell', date: sold_on, shares, price: sale_price });
  }
  return trades.sort((first, second) => Date.parse(first.date) - Date.parse(second.date));
}

export function calculateTradeAmount({ shares, price }: Pick<Trade, 'shares' | 'price'>): Big {
  return new Big(shares).times(price);
}

export function createTradeMutation(
  operation: 'add' | 'update',
  itemKey: ItemKey,
  { id, side, date, shares, price }: Trade,
): Mutation {
  const holding = { holding_id: id, shares, cost_price: price, bought_on: date };
  const sale = { sale_id: id, shares, sale_price: price, sold_on: date };
  return side === 'buy'
    ? { type: `${operation}_holding`, ...itemKey, ...holding }
    : { type: `${operation}_sale`, ...itemKey, ...sale };
}

export function createTradeRemoval(
  itemKey: ItemKey,
  { id, side }: Trade,
): MutationOfType<'remove_holding' | 'remove_sale'> {
  return side === 'buy'
    ? { type: 'remove_holding', ...itemKey, holding_id: id }
    : { type: 'remove_sale', ...itemKey, sale_id: id };
}
