import { getYearMonth } from '@hongpan/core/dates/calendarDates';
import type { Market } from '@hongpan/core/markets/marketSchemas';
import type { ReportedPeriodRecord } from './marketRecords';

/** Ex-dates are covered by the month, since many a day has none and leaves no row. */
export function createExDatePeriod(market: Market, date: string): ReportedPeriodRecord {
  return { market, topic: 'ex_dates', period: getYearMonth(date) };
}

export function createTradePeriod(market: Market, date: string): ReportedPeriodRecord {
  return { market, topic: 'institutional_trades', period: date };
}

/** Returns SQL for an array of the latest periods of `topic` in the market `instruments.market`. */
export function aggregateReportedPeriods(
  topic: ReportedPeriodRecord['topic'],
  limit: number | 'ALL' = 'ALL',
): string {
  return `to_json(ARRAY(
    SELECT period FROM reported_periods
    WHERE market = instruments.market AND topic = '${topic}' ORDER BY period DESC LIMIT ${limit}
  ))`;
}
