import { DateTime } from 'luxon';
import { getYear, getYearMonth } from '../dates/calendarDates';

// Each parser returns undefined for text that it cannot read without guessing.

const ROC_YEAR_OFFSET = 1911;
const MIN_YEAR = 1900;
const MAX_YEAR = 2199;

const MISSING_VALUE = /^([-－]*|N\/?A|NaN|null|尚未公告|未訂出|未結出)$/i;
const PLAIN_NUMBER = /^-?\d+(\.\d+)?$/;
const FORMATTED_NUMBER = /^[+-]?(\d+|[1-9]\d{0,2}(,\d{3})+|(?=\.))(\.\d+)?(e[+-]?\d+)?%?$/i;

// A two-digit ROC year needs its 年, because 99/01/02 has other readings.
const SEPARATED_DATE = /(\d{3,4}|\d{2}(?=年))[-/.年](\d{1,2})[-/.月](\d{1,2})日?/;
const COMPACT_DATE = /(\d{3,4})(\d{2})(\d{2})/;
const DATE = `(?:${SEPARATED_DATE.source}|${COMPACT_DATE.source})`;
const DATE_CELL = new RegExp(`^${DATE}(?:[ T]0?0:00.*)?$`);
const DATE_IN_TEXT = new RegExp(`(?<!\\d)${DATE}(?!\\d)`);

/** Removes padding, and the `="0050"` wrapper that keeps leading zeros in a spreadsheet. */
export function cleanCell(cell: string): string {
  const text = cell.trim();
  return text.startsWith('="') && text.endsWith('"') ? text.slice(2, -1).trim() : text;
}

export function isMissingValue(text: string): boolean {
  return MISSING_VALUE.test(text);
}

/** Accepts thousands commas, a percent sign, full-width digits, and (12) or −12 for -12. */
export function parseNumber(text: string): number | undefined {
  const value = Number(PLAIN_NUMBER.test(text) ? text : convertToPlainNumber(text));
  return Math.abs(value) <= Number.MAX_SAFE_INTEGER ? value : undefined;
}

function convertToPlainNumber(text: string): string | undefined {
  const asciiText = text
    .normalize('NFKC')
    .replace('−', '-')
    .replace(/^\((.*)\)$/, '-$1');
  return FORMATTED_NUMBER.test(asciiText) ? asciiText.replace(/[,%]/g, '') : undefined;
}

/** Converts an ROC or Gregorian date, year first, to `YYYY-MM-DD`. A midnight time is ignored. */
export function parseDate(text: string): string | undefined {
  const parts = DATE_CELL.exec(text.normalize('NFKC'))?.slice(1).filter(Boolean).map(Number);
  const [year, month, day] = parts ?? [];
  if (year === undefined) return undefined;

  const gregorianYear = year < 1000 ? year + ROC_YEAR_OFFSET : year;
  if (gregorianYear < MIN_YEAR || gregorianYear > MAX_YEAR) return undefined;
  const dateTime = DateTime.fromObject({ year: gregorianYear, month, day }, { zone: 'utc' });
  return dateTime.toISODate() ?? undefined;
}

/** Converts `11508`, `115/8`, `2026-08` or a date in the month to `YYYY-MM`. */
export function parseMonth(text: string): string | undefined {
  const match = /^(\d{3,4})[-/.年](\d{1,2})月?$/.exec(text) ?? /^(\d{3,4})(\d{2})$/.exec(text);
  const date = parseDate(match ? `${match[1]}-${match[2]}-01` : text);
  return date && getYearMonth(date);
}

export function parseYear(text: string): number | undefined {
  const date = parseDate(`${parseNumber(text)}-01-01`);
  return date ? getYear(date) : undefined;
}

/** Returns the first date in a title such as `115年09月11日 三大法人買賣超日報`. */
export function findDate(title: string): string | undefined {
  return parseDate(DATE_IN_TEXT.exec(title)?.[0] ?? '');
}
