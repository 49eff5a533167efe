import Big from 'big.js';
import {
  calculateTradeAmount,
  listTrades,
  type Trade,
  type TradeRecords,
} from '../watchlists/trades';
import { sumBy } from './amounts';
import { convertShares } from './corporateActions';
import type { CorporateAction } from './portfolioSchemas';

/** Some or all of one purchase. */
export interface PurchasePart {
  purchase: Trade;
  shares: Big;
  cost: Big;
  /** True if a split, stock dividend or capital reduction changed `shares`. */
  isAdjusted: boolean;
}

export interface MatchedSale {
  sale: Trade;
  /** What the sale sold, oldest first. */
  parts: PurchasePart[];
  /** The shares that were not held on the date of the sale. They are in no figure. */
  excessShares: Big;
}

/** Replays the purchases and sales of one item in date order. Sales take the oldest shares first. */
export class ShareLedger {
  /** The unsold part of each purchase that has been replayed, oldest first. */
  readonly balances: PurchasePart[] = [];
  readonly matchedSales: MatchedSale[] = [];
  private readonly pendingTrades: Trade[];

  constructor(item: TradeRecords) {
    this.pendingTrades = listTrades(item);
  }

  countShares(): Big {
    return sumBy(this.balances, (balance) => balance.shares);
  }

  /** Replays the trades before `endDate`, or all of them. */
  replayTrades(endDate?: string): void {
    const dueCount = this.pendingTrades.filter(
      (trade) => endDate === undefined || trade.date < endDate,
    ).length;
    for (const trade of this.pendingTrades.splice(0, dueCount)) {
      if (trade.side === 'buy') this.addPurchase(trade);
      else this.matchSale(trade);
    }
  }

  /** The total is rounded down to `shareDecimals`, because a smaller fraction is not issued. */
  applyAction(action: CorporateAction, shareDecimals: number): void {
    let totalBefore = new Big(0);
    let totalAfter = new Big(0);
    for (const balance of this.balances) {
      totalBefore = totalBefore.plus(balance.shares);
      const newTotal = convertShares(totalBefore, action).round(shareDecimals, Big.roundDown);
      const shares = newTotal.minus(totalAfter);
      balance.isAdjusted ||= !shares.eq(balance.shares);
      balance.shares = shares;
      totalAfter = newTotal;
    }
  }

  private addPurchase(purchase: Trade): void {
    const shares = new Big(purchase.shares);
    const cost = calculateTradeAmount(purchase);
    this.balances.push({ purchase, shares, cost, isAdjusted: false });
  }

  private matchSale(sale: Trade): void {
    let excessShares = new Big(sale.shares);
    const parts: PurchasePart[] = [];
    for (const balance of this.balances.filter(({ cost }) => cost.gt(0))) {
      const isSoldOut = excessShares.gte(balance.shares);
      if (!isSoldOut && excessShares.eq(0)) break;

      const shares = isSoldOut ? balance.shares : excessShares;
      const cost = isSoldOut ? balance.cost : balance.cost.times(shares).div(balance.shares);
      parts.push({ ...balance, shares, cost });
      balance.shares = balance.shares.minus(shares);
      balance.cost = balance.cost.minus(cost);
      excessShares = excessShares.minus(shares);
    }
    this.matchedSales.push({ sale, parts, excessShares });
  }
}
