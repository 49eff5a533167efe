import { calculateProduct, roundValue } from '../indicators/arithmetic';
import type { InstrumentFigures } from '../indicators/closingFigures';
import { listSplits } from '../indicators/restateStatements';
import type { StockHistory } from '../indicators/stockHistory';
import { getAdjustmentFactor } from '../quotes/splitAdjustment';
import { isTaiwanStock } from './coverage';
import { calculateMultipleBand, calculateYieldBand } from './priceBands';
import { calculatePriceRatioRange, calculateYieldRange } from './ratioHistory';
import type { BandInputs, RatioRange, Valuation } from './valuationSchemas';

interface ValuationSources extends InstrumentFigures {
  history: StockHistory;
  /** The date of the live quote. The bands are in that day's shares, so a split that day counts. */
  quoteDate?: string;
}

function findReason(perShare: number | null, range: RatioRange | null): BandInputs['reason'] {
  if (perShare === null) return 'unknown';
  if (perShare <= 0) return 'not_positive';
  return range ? null : 'short_history';
}

export function calculateValuation(sources: ValuationSources): Valuation {
  const { instrument, figures, history, quoteDate = history.date } = sources;
  const { eps, book_value_per_share, cash_dividend } = figures.values;
  const splitFactor = getAdjustmentFactor(listSplits(history.actions), history.date, quoteDate);

  function createInputs(closingPerShare: number | null, range: RatioRange | null): BandInputs {
    if (!isTaiwanStock(instrument))
      return { per_share: null, range: null, reason: 'not_a_taiwan_stock' };
    const perShare = roundValue(calculateProduct(closingPerShare, splitFactor), 4);
    return { per_share: perShare, range, reason: findReason(perShare, range) };
  }

  const inputs = {
    pe: createInputs(eps, calculatePriceRatioRange(history, 'pe')),
    pb: createInputs(book_value_per_share, calculatePriceRatioRange(history, 'pb')),
    dividend: createInputs(cash_dividend, calculateYieldRange(history)),
  };
  // The exchange's missing PE shows a loss even where no statement gives its size.
  if (figures.isLossMaking && inputs.pe.reason === 'unknown') inputs.pe.reason = 'not_positive';

  return {
    symbol: instrument.symbol,
    pe: calculateMultipleBand(inputs.pe),
    pb: calculateMultipleBand(inputs.pb),
    dividend: calculateYieldBand(inputs.dividend),
    inputs,
    as_of: figures.dates,
  };
}
