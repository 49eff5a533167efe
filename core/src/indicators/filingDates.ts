import { addToDate } from '../dates/calendarDates';
import type { Statement } from './stockHistory';

const QUARTER_END_DAYS = ['03-31', '06-30', '09-30', '12-31'];
const QUARTERLY_FILING_DAYS = 45;
const ANNUAL_FILING_DAYS = 90;

export function getQuarterEnd({ year, quarter }: Statement): string {
  return `${year}-${QUARTER_END_DAYS[quarter - 1]}`;
}

export function getFilingDeadline(statement: Statement): string {
  const days = statement.quarter === 4 ? ANNUAL_FILING_DAYS : QUARTERLY_FILING_DAYS;
  return addToDate(getQuarterEnd(statement), { days });
}
