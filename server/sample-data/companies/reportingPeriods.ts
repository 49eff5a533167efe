import { addToDate, addToYearMonth, getYearMonth } from '@hongpan/core/dates/calendarDates';
import { getFilingDeadline, getQuarterEnd } from '@hongpan/core/indicators/filingDates';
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

function createQuarter(year: number, quarter: number): Quarter {
  const endDate = getQuarterEnd({ year, quarter });
  return {
    year,
    quarter,
    months: [-2, -1, 0].map((offset) => addToYearMonth(getYearMonth(endDate), offset)),
    endDate,
    publishedOn: getFilingDeadline({ year, quarter }),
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
