import Big from 'big.js';
import { formatPairSymbol } from '../fx/currencyPairs';
import type { Instrument } from '../instruments/instrumentSchemas';
import type { Quote } from '../quotes/quoteSchemas';
import { restatePrice } from './corporateActions';
import { calculateDayProfit } from './dayProfit';
import { calculateProfit, type Position } from './position';
import type { SettledAmounts } from './settledAmounts';
import { estimateSaleCharges } from './tradingCosts';

export const HOME_CURRENCY = 'TWD';

/** Both records are keyed by symbol, and are replaced instead of modified. */
export interface MarketPrices {
  quotes: Record<string, Quote>;
  instruments: Record<string, Instrument>;
}

/** The amounts that add up across positions, in TWD. */
export interface Amounts {
  marketValue: Big;
  cost: Big;
  unrealizedProfit: Big;
  /** The estimated fees and tax of the held shares, if they were sold now. */
  unrealizedCharges: Big;
  investment: Big;
  realizedProfit: Big;
  realizedCharges: Big;
  dividendIncome: Big;
  /** Null if the change of the latest trading day is unknown. */
  dayProfit: Big | null;
}

export interface PositionValue extends Amounts {
  position: Position;
  settledAmounts: SettledAmounts;
  instrument: Instrument;
  /** TWD for one unit of the instrument's currency. */
  rate: number;
}

export interface PositionPrices {
  instrument: Instrument;
  /** A position without shares needs none. */
  quote: Quote | undefined;
  rate: number;
  /** The date of the latest session of the instrument's market, if it is known. */
  latestTradingDate: string | undefined;
}

/** Returns the pair whose price converts `currency` to TWD, or null for TWD itself. */
export function getRateSymbol(currency: string): string | null {
  if (currency === HOME_CURRENCY) return null;
  return formatPairSymbol({ base: currency, counter: HOME_CURRENCY });
}

/** Returns the rate from the currency of `symbol` to TWD, or undefined while it is unknown. */
export function findRate(
  symbol: string,
  { instruments, quotes }: MarketPrices,
): number | undefined {
  const instrument = instruments[symbol];
  if (!instrument) return undefined;
  const rateSymbol = getRateSymbol(instrument.currency);
  return rateSymbol === null ? 1 : quotes[rateSymbol]?.last;
}

/** Converts cost and value at the same rate. Returns null if shares are held and have no quote. */
export function valuePosition(
  position: Position,
  settledAmounts: SettledAmounts,
  { instrument, quote, rate, latestTradingDate = '' }: PositionPrices,
  brokerDiscount: number,
): PositionValue | null {
  const { symbol, shares, actions, asOfDate } = position;
  if (!quote && shares.gt(0)) return null;

  const price = quote ? restatePrice(quote, actions, asOfDate) : new Big(0);
  const marketValue = shares.times(price);
  const closingOrder = { symbol, date: asOfDate, shares, amount: marketValue };
  const closingCharges = estimateSaleCharges(closingOrder, brokerDiscount);
  const dayProfit =
    quote && quote.trading_date >= latestTradingDate ? calculateDayProfit(position, quote) : null;

  return {
    position,
    settledAmounts,
    instrument,
    rate,
    marketValue: marketValue.times(rate),
    cost: position.cost.times(rate),
    unrealizedProfit: calculateProfit(position, price).times(rate),
    unrealizedCharges: closingCharges.plus(settledAmounts.purchaseFees).times(rate),
    investment: settledAmounts.investment.times(rate),
    realizedProfit: position.realizedProfit.times(rate),
    realizedCharges: settledAmounts.realizedCharges.times(rate),
    dividendIncome: position.dividendIncome.times(rate),
    dayProfit: dayProfit && dayProfit.times(rate),
  };
}
