import Big from 'big.js';
import type { Quote } from '../quotes/quoteSchemas';
import { sumBy } from './amounts';
import type { Position } from './position';

/**
 * Returns the profit of the quote's trading day. Shares that were held at its open gain from the
 * reference price, and shares that were bought or sold since count from or to their own price.
 * Returns null if the reference price is unknown, or if an action took effect after the quote.
 */
export function calculateDayProfit(
  position: Position,
  { last, change, trading_date }: Pick<Quote, 'last' | 'change' | 'trading_date'>,
): Big | null {
  const { actions, asOfDate } = position;
  if (actions.some(({ ex_date }) => trading_date < ex_date && ex_date <= asOfDate)) return null;

  // A sale is a trade of a negative number of shares.
  const dayTrades = [
    ...position.balances
      .filter(({ purchase }) => purchase.date >= trading_date)
      .map(({ purchase }) => ({ shares: new Big(purchase.shares), price: purchase.price })),
    ...position.sales
      .filter(({ sale }) => sale.date >= trading_date)
      .map(({ sale, excessShares }) => ({
        shares: excessShares.minus(sale.shares),
        price: sale.price,
      })),
  ];
  const tradeProfit = sumBy(dayTrades, ({ shares, price }) =>
    new Big(last).minus(price).times(shares),
  );
  const openingShares = position.shares.minus(sumBy(dayTrades, (trade) => trade.shares));
  if (openingShares.eq(0)) return tradeProfit;
  return change === null ? null : tradeProfit.plus(openingShares.times(change));
}
