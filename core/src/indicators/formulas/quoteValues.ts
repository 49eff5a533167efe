import type { InstrumentKind } from '../../instruments/instrumentSchemas';
import type { Quote } from '../../quotes/quoteSchemas';
import { calculateDifference, calculatePercent, calculateProduct, roundValue } from '../arithmetic';
import type { IndicatorValues, QuoteIndicatorKey } from '../indicatorCatalog';

/** What the quote indicators need besides the quote. */
export interface QuoteInputs {
  issuedShares: number | null;
  lastBar?: { date: string; trade_value: number | null };
}

export function calculateQuoteValues(
  quote: Quote | undefined,
  { issuedShares, lastBar }: QuoteInputs,
  kind: InstrumentKind = 'stock',
): IndicatorValues<QuoteIndicatorKey> {
  const { last = null, change = null, change_pct = null, volume = null } = quote ?? {};
  const publishedTradeValue = lastBar?.date === quote?.trading_date ? lastBar?.trade_value : null;
  // An index's volume counts its members' shares, and a commodity's counts contracts.
  const isVolumeInPricedUnits = kind !== 'index' && kind !== 'commodity';
  const estimatedTradeValue = isVolumeInPricedUnits ? calculateProduct(last, volume) : null;
  const dayRange = calculateDifference(quote?.high, quote?.low);
  return {
    last,
    change,
    change_pct,
    volume,
    trade_value: publishedTradeValue ?? roundValue(estimatedTradeValue, 0),
    amplitude_pct: roundValue(calculatePercent(dayRange, quote?.reference_price)),
    turnover_pct: roundValue(calculatePercent(volume, issuedShares)),
    market_cap: roundValue(calculateProduct(last, issuedShares), 0),
  };
}
