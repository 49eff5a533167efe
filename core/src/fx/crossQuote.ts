import type { QuoteRow } from '../quotes/priceChange';
import { canCombinePrices } from '../quotes/priceDates';
import { calculateCrossRate, type CrossLeg } from './crossLegs';

/** Returns the quote of a cross as of its newest leg, or null if its other leg is outdated. */
export function calculateCrossQuote(
  symbol: string,
  legs: readonly CrossLeg<QuoteRow>[],
): QuoteRow | null {
  const { ts, trading_date } = legs
    .map((leg) => leg.source)
    .reduce((newest, quote) => (quote.ts > newest.ts ? quote : newest));
  if (!canCombinePrices(legs.map((leg) => leg.source.trading_date))) return null;

  const dayLegs = legs.map((leg) => ({ ...leg, source: carryForward(leg.source, trading_date) }));
  // Two legs reach their extremes at different times, so only a reciprocal has a known range.
  const isReciprocal = legs.length === 1;
  return {
    symbol,
    last: calculateCrossRate(dayLegs, (quote) => quote.last),
    volume: null,
    ts,
    delayed: dayLegs.some(({ source }) => source.delayed),
    trading_date,
    open: calculateOptionalRate(dayLegs, 'open'),
    high: isReciprocal ? calculateOptionalRate(dayLegs, 'low') : null,
    low: isReciprocal ? calculateOptionalRate(dayLegs, 'high') : null,
    reference_price: calculateOptionalRate(dayLegs, 'reference_price'),
    upper_limit: null,
    lower_limit: null,
  };
}

/** A leg that has not traded on `date` counts as delayed and unchanged from its last price. */
function carryForward(quote: QuoteRow, date: string): QuoteRow {
  if (quote.trading_date === date) return quote;
  return { ...quote, open: quote.last, reference_price: quote.last, delayed: true };
}

function calculateOptionalRate(
  legs: readonly CrossLeg<QuoteRow>[],
  field: 'open' | 'high' | 'low' | 'reference_price',
): number | null {
  if (legs.some(({ source }) => source[field] === null)) return null;
  return calculateCrossRate(legs, (quote) => Number(quote[field]));
}
