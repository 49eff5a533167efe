import { addToDate } from '../src/dates/calendarDates';
import { calculateClosingFigures } from '../src/indicators/closingFigures';
import { createEmptyHistory } from '../src/indicators/stockHistory';

export const CLOSE_DATE = '2026-12-31';

export function createBar(date, close, overrides = {}) {
  return { date, open: close, high: close, low: close, close, volume: 1000, ...overrides };
}

/** Returns one bar a calendar day, ending on CLOSE_DATE. */
export function createBars(closes) {
  return closes.map((close, index) =>
    createBar(addToDate(CLOSE_DATE, { days: index + 1 - closes.length }), close),
  );
}

export function createAction(ex_date, cash_dividend, shares_after = 1) {
  return { ex_date, cash_dividend, shares_before: 1, shares_after };
}

export function listMonths(year) {
  return Array.from({ length: 12 }, (_, index) => `${year}-${String(index + 1).padStart(2, '0')}`);
}

/** Returns the history of a stock that closed at 100 on CLOSE_DATE, plus `records`. */
export function createHistory(records = {}) {
  return { ...createEmptyHistory('1234', CLOSE_DATE), bars: createBars([100]), ...records };
}

/** Returns a listed semiconductor stock with its history and the figures computed from it. */
export function createStock(records = {}, instrumentOverrides = {}) {
  const history = createHistory(records);
  const instrument = {
    symbol: '1234',
    kind: 'stock',
    market: 'TWSE',
    sector: '24',
    ...instrumentOverrides,
  };
  return { instrument, history, figures: calculateClosingFigures(history) };
}

export function calculateValues(records) {
  return createStock(records).figures.values;
}
