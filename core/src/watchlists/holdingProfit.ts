import Big from 'big.js';
import type { Holding } from './watchlistSchemas';

type Purchase = Pick<Holding, 'shares' | 'cost_price'>;

export interface Position {
  shares: number;
  cost: number;
  averageCost: number;
}

export interface Profit {
  marketValue: number;
  amount: number;
  /** 1.5 means 1.5%. Rounded to 2 decimals. */
  percentage: number;
}

function sumPurchases(purchases: Purchase[]): { shares: Big; cost: Big } {
  let shares = new Big(0);
  let cost = new Big(0);
  for (const purchase of purchases) {
    shares = shares.plus(purchase.shares);
    cost = cost.plus(new Big(purchase.cost_price).times(purchase.shares));
  }
  return { shares, cost };
}

/** Totals one or more purchases of one instrument. */
export function calculatePosition(purchases: Purchase[]): Position {
  const { shares, cost } = sumPurchases(purchases);
  return {
    shares: shares.toNumber(),
    cost: cost.toNumber(),
    averageCost: cost.div(shares).toNumber(),
  };
}

/** Returns the unrealized profit of one or more purchases of one instrument, before fees and tax. */
export function calculateProfit(purchases: Purchase[], lastPrice: number): Profit {
  const { shares, cost } = sumPurchases(purchases);
  const marketValue = shares.times(lastPrice);
  const amount = marketValue.minus(cost);
  return {
    marketValue: marketValue.toNumber(),
    amount: amount.toNumber(),
    percentage: amount.times(100).div(cost).round(2).toNumber(),
  };
}
