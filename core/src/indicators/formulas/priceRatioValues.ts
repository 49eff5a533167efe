import { canCombinePrices } from '../../quotes/priceDates';
import { getAdjustmentFactor } from '../../quotes/splitAdjustment';
import { calculateProduct, calculateRatio, roundValue } from '../arithmetic';
import type { FiscalQuarter } from '../fiscalQuarter';
import { listSplits } from '../restateStatements';
import { AMOUNT_UNIT, type StockHistory } from '../stockHistory';

/** Returns the per-share figure behind the exchange's latest PE or PB: that day's close ÷ it. */
function inferPerShareValue({ ratios, actions, date }: StockHistory, field: 'pe' | 'pb') {
  const published = ratios.at(-1);
  if (!published) return null;
  const factor = getAdjustmentFactor(listSplits(actions), published.date, date);
  return calculateProduct(calculateRatio(published.close, published[field]), factor);
}

export function calculatePriceRatioValues(history: StockHistory, latest: FiscalQuarter) {
  const close = history.bars.at(-1)?.close;
  const convertToPerShare = (amount: number | null) =>
    calculateRatio(calculateProduct(amount, AMOUNT_UNIT), history.issued_shares);

  const eps = roundValue(latest.getTrailingFlow('eps') ?? inferPerShareValue(history, 'pe'));
  const bookValue = roundValue(
    latest.getValue('book_value_per_share') ??
      inferPerShareValue(history, 'pb') ??
      convertToPerShare(latest.getValue('equity')),
  );

  /** The exchange's ratio wins, unless it predates the close and a newer one can be computed. */
  function selectRatio(field: 'pe' | 'pb', perShareValue: number | null) {
    const published = history.ratios.at(-1);
    if (published && (published.date >= history.date || !close)) return published[field];
    if (perShareValue !== null) return calculateRatio(close, perShareValue);
    return published && canCombinePrices([published.date, history.date]) ? published[field] : null;
  }

  return {
    eps,
    book_value_per_share: bookValue,
    pe: selectRatio('pe', eps),
    pb: selectRatio('pb', bookValue) ?? calculateRatio(close, bookValue),
    ps: calculateRatio(close, convertToPerShare(latest.getTrailingFlow('revenue'))),
  };
}
