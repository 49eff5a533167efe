import Big from 'big.js';
import type { Instrument } from '../instruments/instrumentSchemas';
import type { Quote } from '../quotes/quoteSchemas';
import { isTaiwanMarket, type Market } from './marketSchemas';
import { getSecurityType } from './taiwanCodes';
import { roundToTick } from './tickSizes';
import type { TradingCalendar } from './tradingCalendar';

const STANDARD_LIMIT_PCT = 10;
const NEW_LISTING_DAY_COUNT = 5;

export type DailyLimits = Pick<Quote, 'upper_limit' | 'lower_limit'>;

export type DayPrices = Pick<Quote, 'reference_price'> & DailyLimits;

type Listing = Pick<Instrument, 'symbol' | 'market'>;

/** A row of corporate_actions. A missing field is unknown. */
export interface ExDateTerms {
  cash_dividend?: number | null;
  shares_before?: number | null;
  shares_after?: number | null;
  subscription_ratio?: number | null;
  subscription_price?: number | null;
  previous_close?: number | null;
  reference_price?: number | null;
  upper_limit?: number | null;
  lower_limit?: number | null;
}

export interface TradingDayFacts {
  /** The close of the previous trading day, never that of an earlier day. */
  previousClose?: number | null;
  /** The corporate action whose ex-date is this day, or a closure just before it. */
  action?: ExDateTerms | null;
  /** The reference price that came with a tick. */
  feedReference?: number | null;
  /** The day's row of daily_bars, once a report has closed the day. */
  bar?: { close: number; reference_price?: number | null; is_ex_date?: boolean | null } | null;
  /** The limits that the previous trading day's report announced for this day. */
  announcedLimits?: DailyLimits | null;
  /** An ETF's or ETN's limit is 10%, 20% or none, and its code does not tell which. */
  fundLimitPct?: number | null;
  isNewListing?: boolean;
}

const NO_LIMITS = { upper_limit: null, lower_limit: null };

/** Returns a day's reference price and limits. Each is null if it is unknown or does not apply. */
export function calculateDayPrices(listing: Listing, facts: TradingDayFacts): DayPrices {
  const exDatePrices = findExDatePrices(listing, facts);
  const reference = findReferencePrice(listing, facts, exDatePrices);
  if (reference === exDatePrices?.reference_price) return exDatePrices;

  const limitPct = getLimitPct(listing, facts);
  const limits =
    reference === null ? NO_LIMITS : calculateLimits(listing.symbol, [reference], limitPct);
  return { reference_price: reference, ...(facts.announcedLimits ?? limits) };
}

/** As `calculateDayPrices` without the limits, which take most of its time. */
export function calculateReferencePrice(listing: Listing, facts: TradingDayFacts): number | null {
  return findReferencePrice(listing, facts, findExDatePrices(listing, facts));
}

/** Applies the exchange's formulas. Returns null if a term that they need is unknown. */
export function calculateExDatePrices(
  { symbol, market }: Listing,
  terms: ExDateTerms,
  limitPct: number | null,
): DayPrices | null {
  const { previous_close, cash_dividend = null, shares_before, shares_after } = terms;
  if (!previous_close || cash_dividend === null || !shares_before || !shares_after) return null;
  if (cash_dividend >= previous_close) return null;

  const netValue = new Big(previous_close).minus(cash_dividend).times(shares_before);
  const dividendReference = netValue.div(shares_after);
  if (!isTaiwanMarket(market)) {
    return { reference_price: dividendReference.round(4).toNumber(), ...NO_LIMITS };
  }

  const subscribedShares = new Big(terms.subscription_ratio ?? 0).times(shares_before);
  const subscriptionReference = netValue
    .plus(subscribedShares.times(terms.subscription_price ?? 0))
    .div(subscribedShares.plus(shares_after));
  const isSubscriptionUnpriced = subscribedShares.gt(0) && !terms.subscription_price;

  // TWSE truncates both references before any use. TPEx rounds them, and only for the limits.
  const roundToCents = (price: Big) =>
    price.round(2, market === 'TWSE' ? Big.roundDown : Big.roundHalfUp).toNumber();
  const openingBase = market === 'TWSE' ? roundToCents(dividendReference) : dividendReference;
  const limitBases = [dividendReference, subscriptionReference].map(roundToCents);
  return {
    reference_price: roundToTick(symbol, openingBase),
    ...calculateLimits(symbol, limitBases, isSubscriptionUnpriced ? null : limitPct),
  };
}

/** The upper limit is measured from the highest of `references`, and the lower from the lowest. */
export function calculateLimits(code: string, references: number[], limitPct: number | null) {
  if (limitPct === null) return NO_LIMITS;
  const upperPrice = new Big(Math.max(...references)).times(100 + limitPct).div(100);
  const lowerPrice = new Big(Math.min(...references)).times(100 - limitPct).div(100);
  return {
    upper_limit: roundToTick(code, upperPrice, Big.roundDown),
    lower_limit: roundToTick(code, lowerPrice, Big.roundUp),
  };
}

/** A stock has no daily limits on its first five trading days. */
export function isNewListing(
  calendar: TradingCalendar,
  { market, listed_on }: { market: Market; listed_on: string | null },
  date: string,
): boolean {
  if (listed_on === null || date < listed_on) return false;
  let lastDate = listed_on;
  for (let dayCount = 1; dayCount < NEW_LISTING_DAY_COUNT; dayCount++) {
    lastDate = calendar.getNextTradingDate(market, lastDate);
  }
  return date <= lastDate;
}

function getLimitPct({ symbol, market }: Listing, facts: TradingDayFacts): number | null {
  const securityType = isTaiwanMarket(market) ? getSecurityType(symbol) : null;
  if (securityType === 'etf' || securityType === 'etn') return facts.fundLimitPct ?? null;
  return securityType === null || facts.isNewListing ? null : STANDARD_LIMIT_PCT;
}

/** An announced limit that the previous close does not explain reveals an ex-date too. */
function isExDate(listing: Listing, facts: TradingDayFacts): boolean {
  const { action, bar, previousClose, announcedLimits } = facts;
  if (action || bar?.is_ex_date) return true;

  const limitPct = getLimitPct(listing, facts);
  if (!announcedLimits?.upper_limit || !previousClose || !limitPct) return false;
  const expectedLimits = calculateLimits(listing.symbol, [previousClose], limitPct);
  return announcedLimits.upper_limit !== expectedLimits.upper_limit;
}

function findExDatePrices(listing: Listing, facts: TradingDayFacts): DayPrices | null {
  const { action, previousClose } = facts;
  if (!action) return null;

  const { reference_price, upper_limit = null, lower_limit = null } = action;
  if (reference_price) return { reference_price, upper_limit, lower_limit };

  const terms = { ...action, previous_close: action.previous_close ?? previousClose };
  return calculateExDatePrices(listing, terms, getLimitPct(listing, facts));
}

function findReferencePrice(
  listing: Listing,
  facts: TradingDayFacts,
  exDatePrices: DayPrices | null,
): number | null {
  const { bar, feedReference, previousClose } = facts;
  if (feedReference) return feedReference;
  if (bar?.reference_price && bar.reference_price !== bar.close) return bar.reference_price;
  if (isExDate(listing, facts)) return exDatePrices?.reference_price ?? null;
  if (!bar?.reference_price) return previousClose ?? null;

  // A published change of 0 from a different close is an ex-date that the report did not flag.
  return !previousClose || previousClose === bar.close ? bar.close : null;
}
