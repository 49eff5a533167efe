import Big from 'big.js';
import { isTwdSecurity } from '../markets/taiwanCodes';
import type { Trade, TradeRecords } from '../watchlists/trades';
import { sumBy } from './amounts';
import { convertShares, hasKnownRatio } from './corporateActions';
import type { ActionHistory, CorporateAction } from './portfolioSchemas';
import { ShareLedger, type MatchedSale, type PurchasePart } from './shareLedger';

// Taiwan issues whole shares and pays whole dollars.
const TAIWAN_DECIMALS = { shares: 0, cash: 0 };
const FOREIGN_DECIMALS = { shares: 6, cash: 2 };

export interface Dividend {
  action: CorporateAction;
  /** The shares that were bought before the ex-date and not sold before it. */
  shares: Big;
  /** Null if the amount per share is unknown. */
  amount: Big | null;
}

export interface RealizedSale extends MatchedSale {
  cost: Big;
  proceeds: Big;
  profit: Big;
}

/** What the user's trades in one instrument amount to. Amounts are in its currency, before fees. */
export interface Position extends ActionHistory {
  /** The last ex-date that the position reflects. */
  asOfDate: string;
  shares: Big;
  cost: Big;
  /** Null if no share is held. */
  averageCost: Big | null;
  /** The unsold part of each purchase. */
  balances: PurchasePart[];
  sales: RealizedSale[];
  realizedProfit: Big;
  /** Oldest first, with those whose ex-date is after `asOfDate`. */
  dividends: Dividend[];
  /** The sum of the earned dividends. */
  dividendIncome: Big;
  /** The actions on held shares that could not be applied, because their ratio is unknown. */
  unappliedActions: CorporateAction[];
}

function realizeSale(matchedSale: MatchedSale): RealizedSale {
  const { sale, parts } = matchedSale;
  const cost = sumBy(parts, (part) => part.cost);
  const proceeds = sumBy(parts, (part) => part.shares).times(sale.price);
  return { ...matchedSale, cost, proceeds, profit: proceeds.minus(cost) };
}

/** Returns the known dividends whose ex-date has come, whether or not they have been paid. */
export function listEarnedDividends(dividends: readonly Dividend[], asOfDate: string) {
  return dividends.flatMap(({ action, amount }) =>
    amount && action.ex_date <= asOfDate ? { date: action.ex_date, amount } : [],
  );
}

/**
 * Applies the corporate actions through `asOfDate` to the trades of one symbol. Each of `items` is
 * one group's trades, and a sale takes shares only from its own group.
 */
export function calculatePosition(
  items: readonly TradeRecords[],
  { symbol, actions }: ActionHistory,
  asOfDate: string,
): Position {
  const decimals = isTwdSecurity(symbol) ? TAIWAN_DECIMALS : FOREIGN_DECIMALS;
  const ledgers = items.map((item) => new ShareLedger(item));
  const dividends: Dividend[] = [];
  const unappliedActions: CorporateAction[] = [];
  const futureActions: CorporateAction[] = [];

  for (const action of actions) {
    for (const ledger of ledgers) ledger.replayTrades(action.ex_date);
    const heldShares = sumBy(ledgers, (ledger) => ledger.countShares());
    if (heldShares.eq(0)) continue;

    if (action.cash_dividend !== 0) {
      const shares = futureActions.reduce(convertShares, heldShares);
      const amount = action.cash_dividend === null ? null : shares.times(action.cash_dividend);
      dividends.push({
        action,
        shares,
        amount: amount && amount.round(decimals.cash, Big.roundDown),
      });
    }

    if (action.ex_date > asOfDate) futureActions.push(action);
    else if (!hasKnownRatio(action)) unappliedActions.push(action);
    else if (action.shares_before !== action.shares_after) {
      for (const ledger of ledgers) ledger.applyAction(action, decimals.shares);
    }
  }
  for (const ledger of ledgers) ledger.replayTrades();

  const balances = ledgers.flatMap((ledger) => ledger.balances);
  const shares = sumBy(balances, (balance) => balance.shares);
  const cost = sumBy(balances, (balance) => balance.cost);
  const sales = ledgers.flatMap((ledger) => ledger.matchedSales).map(realizeSale);
  return {
    symbol,
    actions,
    asOfDate,
    shares,
    cost,
    averageCost: shares.gt(0) ? cost.div(shares) : null,
    balances,
    sales,
    realizedProfit: sumBy(sales, (sale) => sale.profit),
    dividends,
    dividendIncome: sumBy(listEarnedDividends(dividends, asOfDate), ({ amount }) => amount),
    unappliedActions,
  };
}

/** Returns the shares that `item` holds at the end of the date of `sale`, without that sale. */
export function countSellableShares(
  item: TradeRecords,
  history: ActionHistory,
  { id, date }: Pick<Trade, 'id' | 'date'>,
): Big {
  const holdings = item.holdings.filter((holding) => holding.bought_on <= date);
  const sales = item.sales.filter((sale) => sale.sold_on <= date && sale.id !== id);
  return calculatePosition([{ holdings, sales }], history, date).shares;
}

/** True if the user should compare the position with their broker's records. */
export function needsReview({ unappliedActions, sales }: Position): boolean {
  return unappliedActions.length > 0 || sales.some((sale) => sale.excessShares.gt(0));
}

/** Returns the unrealized profit of a position or of one of its balances, before fees and tax. */
export function calculateProfit({ shares, cost }: { shares: Big; cost: Big }, price: Big): Big {
  return shares.times(price).minus(cost);
}
