import { countDays } from '../dates/calendarDates';
import type { Instrument } from '../instruments/instrumentSchemas';
import type { DataDates } from '../research/indicatorSchemas';
import { roundValue, type Operand } from './arithmetic';
import { getFilingDeadline } from './filingDates';
import { FiscalQuarter } from './fiscalQuarter';
import { calculateChipFlowValues } from './formulas/chipFlowValues';
import { calculateDividendValues } from './formulas/dividendValues';
import { calculatePriceRatioValues } from './formulas/priceRatioValues';
import type { QuoteInputs } from './formulas/quoteValues';
import { calculateRevenueValues } from './formulas/revenueValues';
import {
  calculateEfficiencyValues,
  calculateGrowthValues,
  calculateProfitValues,
  calculateSafetyValues,
} from './formulas/statementValues';
import { calculateTechnicalValues } from './formulas/technicalValues';
import { getIndicator, type ClosingIndicatorKey, type IndicatorValues } from './indicatorCatalog';
import { restateStatements } from './restateStatements';
import type { StockHistory } from './stockHistory';

// Counted from the filing deadline. Even a source of annual statements has a newer one by then.
const MAX_STATEMENT_AGE_DAYS = 366;
// The longest time between two filings, after which a ratio rests on superseded figures.
const MAX_RATIO_AGE_DAYS = 137;

type ClosingValues = IndicatorValues<ClosingIndicatorKey>;

/** What an instrument's history reduces to. It changes only with an import or a new close. */
export interface ClosingFigures extends QuoteInputs {
  values: ClosingValues;
  dates: DataDates;
  /** Tells a PE that a loss rules out from one that is unknown. */
  isLossMaking: boolean;
}

export interface InstrumentFigures {
  instrument: Instrument;
  figures: ClosingFigures;
}

/** Rounds each value once, so that a screener bound is compared with the figure that is shown. */
function roundValues(values: Record<ClosingIndicatorKey, Operand>): ClosingValues {
  const keys = Object.keys(values) as ClosingIndicatorKey[];
  const entries = keys.map((key) => {
    const { unit } = getIndicator(key);
    return [key, roundValue(values[key], unit === 'price' || unit === 'lots' ? 4 : 2)];
  });
  return Object.fromEntries(entries) as ClosingValues;
}

/** Drops the statements and published ratios that are too old to value the last close. */
function dropOutdatedRecords(history: StockHistory): StockHistory {
  const { bars, statements, ratios, date } = history;
  if (bars.length === 0) return history;

  const statement = statements.at(-1);
  const statementAgeDays = statement ? countDays(getFilingDeadline(statement), date) : 0;
  const ratioAgeDays = countDays(ratios.at(-1)?.date ?? date, date);
  return {
    ...history,
    statements: statementAgeDays > MAX_STATEMENT_AGE_DAYS ? [] : statements,
    ratios: ratioAgeDays > MAX_RATIO_AGE_DAYS ? [] : ratios,
  };
}

function getDataDates(history: StockHistory): DataDates {
  const { bars, ratios, statements, revenues, trades } = history;
  const statement = statements.at(-1);
  return {
    close_date: (bars.at(-1) ?? ratios.at(-1))?.date ?? null,
    statement_quarter: statement ? `${statement.year}Q${statement.quarter}` : null,
    revenue_month: revenues.at(-1)?.month ?? null,
    chip_flow_date: trades.at(-1)?.date ?? null,
    foreign_holding_date: history.foreign_holdings.at(-1)?.date ?? null,
    margin_date: history.margin_balances.at(-1)?.date ?? null,
  };
}

export function calculateClosingFigures(storedHistory: StockHistory): ClosingFigures {
  const history = dropOutdatedRecords(storedHistory);
  const latestQuarter = FiscalQuarter.fromStatements(restateStatements(history));
  const { eps, pe, ...otherRatioValues } = calculatePriceRatioValues(history, latestQuarter);
  const hasLoss = eps === null ? history.ratios.at(-1)?.pe === null : eps <= 0;

  return {
    values: roundValues({
      eps,
      pe,
      ...otherRatioValues,
      ...calculateTechnicalValues(history),
      ...calculateChipFlowValues(history),
      ...calculateDividendValues(history, eps),
      ...calculateProfitValues(latestQuarter),
      ...calculateRevenueValues(history.revenues),
      ...calculateGrowthValues(latestQuarter),
      ...calculateSafetyValues(latestQuarter),
      ...calculateEfficiencyValues(latestQuarter),
    }),
    dates: getDataDates(history),
    isLossMaking: hasLoss && pe === null,
    issuedShares: history.issued_shares,
    lastBar: history.bars.at(-1),
  };
}
