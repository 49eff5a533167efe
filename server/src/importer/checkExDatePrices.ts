import {
  calculateExDatePrices,
  calculateLimits,
  type DayPrices,
} from '@hongpan/core/markets/dayPrices';
import { roundToTick } from '@hongpan/core/markets/tickSizes';
import type { CorporateActionRecord } from '../marketData/marketRecords';
import { readRows } from './reading/readRows';
import { ReportReader } from './reportReader';
import { tpexExDateResults, twseExDateResults } from './reports/actionReports';
import { SkippedRow, type Report, type ReportRow } from './reports/report';

export interface PriceCheck {
  reportName: string;
  published: CorporateActionRecord;
  computed: DayPrices;
  /** False if the row omits the terms, so that only the rounding of its references is checked. */
  hasTerms: boolean;
}

/** Returns our prices beside the published ones, for each row of an ex-date results report. */
export function checkExDatePrices(text: string): PriceCheck[] {
  const checks: PriceCheck[] = [];
  const reader = new ReportReader({
    onRow: (row, report) => {
      const isExDateResult = report === twseExDateResults || report === tpexExDateResults;
      if (isExDateResult && !(row instanceof SkippedRow)) checks.push(...checkRow(row, report));
    },
  });
  readRows(text, reader);
  return checks;
}

function checkRow(row: ReportRow, report: Report): PriceCheck[] {
  const records = report.createRecords(row);
  if (records instanceof SkippedRow) return [];

  return (records.corporate_actions ?? []).map((published) => {
    const { symbol } = published;
    const market = report === twseExDateResults ? 'TWSE' : 'TPEX';
    const limitPct = getPublishedLimitPct(published);
    const fromTerms = calculateExDatePrices({ symbol, market }, published, limitPct);
    const dividendReference = Number(row.dividendReference);
    const computed = fromTerms ?? {
      reference_price: roundToTick(symbol, dividendReference),
      ...calculateLimits(symbol, [Number(row.adjustedPrice), dividendReference], limitPct),
    };
    return { reportName: report.name, published, computed, hasTerms: fromTerms !== null };
  });
}

/** Only the report tells whether a security has limits. A leveraged ETF's are twice as wide. */
function getPublishedLimitPct({ symbol, upper_limit }: CorporateActionRecord): number | null {
  if (!upper_limit) return null;
  return symbol.endsWith('L') ? 20 : 10;
}

export function hasSameReference({ published, computed }: PriceCheck): boolean {
  return published.reference_price === computed.reference_price;
}

export function hasSameLimits({ published, computed }: PriceCheck): boolean {
  return (
    published.upper_limit === computed.upper_limit && published.lower_limit === computed.lower_limit
  );
}
