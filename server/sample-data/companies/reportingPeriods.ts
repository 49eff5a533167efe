import { addToDate } from '@hongpan/core/dates/calendarDates';
import type { Timeline } from '../timeline';

export interface Quarter {
  year: number;
  quarter: number;
  /** Each as `YYYY-MM`. */
  months: string[];
  endDate: string;
  publishedOn: string;
}

/** The periods whose figures have been published, oldest first. */
export interface ReportingPeriods {
  months: string[];
  quarters: Quarter[];
}

// The PE of five years ago needs the statements of the two calendar years before it.
const HISTORY_YEAR_COUNT = 7;
const REVENUE_DEADLINE_DAY = 10;
const QUARTERLY_FILING_DAYS = 45;
const ANNUAL_FILING_DAYS = 90;

function createQuarter(year: number, quarter: number): Quarter {
  const startDate = addToDate(`${year}-01-01`, { months: (quarter - 1) * 3 });
  const endDate = addToDate(startDate, { months: 3, days: -1 });
  const filingDays = quarter === 4 ? ANNUAL_FILING_DAYS : QUARTERLY_FILING_DAYS;
  return {
    year,
    quarter,
    months: [0, 1, 2].map((months) => addToDate(startDate, { months }).slice(0, 7)),
    endDate,
    publishedOn: addToDate(endDate, { days: filingDays }),
  };
}

export function listReportingPeriods({ year, latestCloseDate }: Timeline): ReportingPeriods {
  const quarters: Quarter[] = [];
  for (let quarterYear = year - HISTORY_YEAR_COUNT; quarterYear <= year; quarterYear++) {
    quarters.push(...[1, 2, 3, 4].map((quarter) => createQuarter(quarterYear, quarter)));
  }
  return {
    months: quarters
      .flatMap(({ months }) => months)
      .filter(
        (month) => addToDate(`${month}-${REVENUE_DEADLINE_DAY}`, { months: 1 }) <= latestCloseDate,
      ),
    quarters: quarters.filter(({ publishedOn }) => publishedOn <= latestCloseDate),
  };
}
