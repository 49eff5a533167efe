import type Big from 'big.js';
import { calculateTradeAmount } from '../watchlists/trades';
import { sumBy } from './amounts';
import { listEarnedDividends, type Position, type RealizedSale } from './position';
import { estimatePurchaseFees, estimateSaleCharges } from './tradingCosts';
import type { CashFlow } from './xirr';

/** The amounts of a position that no price changes, in its own currency. */
export interface SettledAmounts {
  /** The cost of every purchase, sold or not. */
  investment: Big;
  /** The estimated fees and tax of the shares that were sold. */
  realizedCharges: Big;
  /** The estimated purchase fees of the shares that are held. */
  purchaseFees: Big;
  /** Purchases, sales and earned dividends, before fees and tax. */
  cashFlows: CashFlow[];
}

/** Returns the fees and tax of buying and selling the shares of one sale. */
function estimateRoundTripCharges(
  symbol: string,
  { sale, parts, proceeds }: RealizedSale,
  brokerDiscount: number,
): Big {
  const shares = sumBy(parts, (part) => part.shares);
  const order = { symbol, date: sale.date, shares, amount: proceeds };
  const purchaseFees = estimatePurchaseFees(symbol, parts, brokerDiscount);
  return purchaseFees.plus(estimateSaleCharges(order, brokerDiscount));
}

export function calculateSettledAmounts(
  position: Position,
  brokerDiscount: number,
): SettledAmounts {
  const { symbol, balances, sales, asOfDate } = position;
  const purchases = balances.map(({ purchase }) => ({
    date: purchase.date,
    amount: calculateTradeAmount(purchase).neg(),
  }));
  const proceeds = sales.map(({ sale, proceeds }) => ({ date: sale.date, amount: proceeds }));
  const dividends = listEarnedDividends(position.dividends, asOfDate);

  return {
    investment: sumBy(purchases, ({ amount }) => amount).abs(),
    realizedCharges: sumBy(sales, (sale) => estimateRoundTripCharges(symbol, sale, brokerDiscount)),
    purchaseFees: estimatePurchaseFees(symbol, balances, brokerDiscount),
    cashFlows: [...purchases, ...proceeds, ...dividends].map(({ date, amount }) => ({
      time: Date.parse(date),
      amount: amount.toNumber(),
    })),
  };
}
