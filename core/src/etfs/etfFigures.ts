import { calculateTrailingDividend, type DividendHistory } from '../indicators/dividends';
import type { DatedClose } from '../indicators/totalReturn';
import { calculateChange } from '../quotes/priceChange';
import type { Quote } from '../quotes/quoteSchemas';
import type { EtfInfo, ReturnPeriod } from './etfSchemas';
import { calculateYield, inferPayoutFrequency, type FundAction } from './payouts';
import { calculatePeriodReturn } from './periodReturns';

/** The stored records from which, with the live quote, a fund's figures are calculated. */
export interface EtfHistory extends DividendHistory {
  /** The trading date of the fund's quote, or its market's latest one if it has no quote. */
  as_of: string;
  /** Oldest first. */
  actions: FundAction[];
  /** The closes before `as_of` that start a return period or follow an ex-date, oldest first. */
  closes: DatedClose[];
  latest_nav: {
    date: string;
    nav: number;
    unit_count: number | null;
    /** The market price that was published with the NAV. */
    price: number | null;
    /** The close of `date`. */
    close: number | null;
  } | null;
}

type LivePrice = Pick<Quote, 'last' | 'trading_date'>;

/** The premium takes the price of the NAV's own day, since a later one includes the market's move. */
export function calculateNavFigures(
  { latest_nav }: EtfHistory,
  quote: LivePrice | undefined,
): Pick<EtfInfo, 'aum' | 'nav' | 'nav_date' | 'price_at_nav' | 'premium_pct'> {
  if (!latest_nav) {
    return { aum: null, nav: null, nav_date: null, price_at_nav: null, premium_pct: null };
  }
  const { date, nav, unit_count } = latest_nav;
  const price = latest_nav.price ?? (quote?.trading_date === date ? quote.last : latest_nav.close);
  return {
    aum: unit_count ? Math.round(nav * unit_count) : null,
    nav,
    nav_date: date,
    price_at_nav: price,
    premium_pct: price === null ? null : calculateChange(price, nav).change_pct,
  };
}

export function calculatePayoutFigures(
  history: EtfHistory,
  quote: LivePrice | undefined,
): Pick<EtfInfo, 'payout' | 'yield_pct' | 'payout_frequency'> {
  const { actions, as_of } = history;
  const payout = calculateTrailingDividend(history, as_of);
  return {
    payout,
    yield_pct: calculateYield(payout, quote?.last),
    payout_frequency: inferPayoutFrequency(actions, as_of),
  };
}

/** Returns the total return of `period` up to the live price. */
export function calculateLiveReturn(
  { closes, actions }: EtfHistory,
  quote: LivePrice | undefined,
  period: ReturnPeriod,
): number | null {
  if (!quote) return null;
  const liveClose = { date: quote.trading_date, close: quote.last };
  return calculatePeriodReturn([...closes, liveClose], actions, period);
}
