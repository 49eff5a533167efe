import { formatIsoDate } from '@hongpan/core/dates/calendarDates';
import { DAYS_PER_WEEK } from '@hongpan/core/dates/durations';
import { DateTime } from 'luxon';
import type { Language } from '../../i18n/defineMessages';

const MONTH_PATTERNS: Record<Language, string> = { en: 'MMM yyyy', 'zh-TW': 'yyyy年M月' };

export interface Month {
  firstDate: string;
  lastDate: string;
  /** Rows of seven from Sunday, as Taiwan's calendars have them. Null pads the first and last. */
  weeks: (string | null)[][];
}

/** Returns the month that lies `monthOffset` months after that of `date`. */
export function getMonth(date: string, monthOffset: number): Month {
  const firstDay = DateTime.fromISO(date, { zone: 'utc' })
    .startOf('month')
    .plus({ months: monthOffset });
  const lastDay = firstDay.endOf('month');
  const leadingCellCount = firstDay.weekday % DAYS_PER_WEEK;
  const weekCount = Math.ceil((leadingCellCount + lastDay.day) / DAYS_PER_WEEK);

  const weeks = Array.from({ length: weekCount }, (_, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => {
      const day = firstDay.plus({ weeks: weekIndex, days: dayIndex - leadingCellCount });
      return day.month === firstDay.month ? formatIsoDate(day) : null;
    }),
  );
  return {
    firstDate: formatIsoDate(firstDay),
    lastDate: formatIsoDate(lastDay),
    weeks,
  };
}

/** `2026-09-01` → `Sep 2026` or `2026年9月`. */
export function formatMonth(date: string, language: Language): string {
  const dateTime = DateTime.fromISO(date, { zone: 'utc', locale: 'en-US' });
  return dateTime.toFormat(MONTH_PATTERNS[language]);
}
