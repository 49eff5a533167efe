import {
  isMissingValue,
  parseDate,
  parseMonth,
  parseNumber,
  parseYear,
} from '@hongpan/core/csv/cellParsers';
import { symbolSchema } from '@hongpan/core/instruments/symbols';
import { getSecurityType } from '@hongpan/core/markets/taiwanCodes';
import { LRUCache } from 'lru-cache';
import { collapseWhitespace } from '../../text/normalizeText';
import { SkippedRow, type Column } from './report';

// Column types and their modifiers: `column.makeOptional(column.positive('開盤價'))`.

type CellParser<Value> = Column<Value>['parseCell'];

const UNSUPPORTED_SECURITY = new SkippedRow('warrant or bond');

function defineType<Value>(expectation: string, parseCell: CellParser<Value>) {
  return (...headers: string[]): Column<Value> => ({ headers, expectation, parseCell });
}

/** An empty cell, or a mark such as `--`, is null. */
function defineNullableType<Value>(expectation: string, parseCell: CellParser<Value>) {
  return defineType<Value | null>(expectation, (cell) =>
    isMissingValue(cell) ? null : parseCell(cell),
  );
}

function defineNumberType(
  kind: string,
  convertValue: (value: number) => number | null | undefined,
) {
  return defineType<number | null>(`${kind} written as 1234.5 or 1,234.5`, (cell) => {
    const value = parseNumber(cell);
    if (value !== undefined) return convertValue(value);
    return isMissingValue(cell) ? null : undefined;
  });
}

/** Symbols and dates repeat throughout a file, and are slow to validate. */
function memoizeParser<Value>(parseCell: CellParser<Value>): CellParser<Value> {
  const cache = new LRUCache({
    max: 50_000,
    memoMethod: (cell: string) => ({ value: parseCell(cell) }),
  });
  return (cell) => cache.memo(cell).value;
}

function parseSymbol(cell: string): string | SkippedRow | undefined {
  const { data: code } = symbolSchema.safeParse(cell);
  if (code === undefined || cell === 'NaN') return undefined;
  // A file that has 50 for 0050 also has 6208 for 006208, and 6208 is another security's code.
  if (/^(\d{1,3}|[\d.]*\.\d+)$/.test(code)) return undefined;
  const isTaiwanCode = /^[A-Z]?\d{3}[\dA-Z]*$/.test(code);
  return isTaiwanCode && getSecurityType(code) === null ? UNSUPPORTED_SECURITY : code;
}

export const text = defineNullableType('text', collapseWhitespace);

export const number = defineNumberType('a number', (value) => value);
export const integer = defineNumberType('a number', Math.round);
export const amount = defineNumberType('a number ≥ 0', (value) => (value < 0 ? undefined : value));
export const count = defineNumberType('a number ≥ 0', (value) =>
  value < 0 ? undefined : Math.round(value),
);
/** Reports write an unknown price or ratio as 0, which becomes null. */
export const positive = defineNumberType('a positive number', (value) =>
  value < 0 ? undefined : value || null,
);

export const symbol = defineType(
  'a symbol such as 2330, 0050 (with its leading zeros) or INTC',
  memoizeParser(parseSymbol),
);
export const date = defineType(
  'a date with the year first, such as 2026-09-11 or 115/09/11',
  memoizeParser(parseDate),
);
export const month = defineType('a month such as 2026-08 or 11508', memoizeParser(parseMonth));
export const year = defineType('a year such as 2026 or 115', parseYear);
export const quarter = defineType('1, 2, 3 or 4', (cell) =>
  [1, 2, 3, 4].find((value) => value === parseNumber(cell)),
);
export const sector = defineNullableType('an industry code such as 24', (cell) =>
  /^\d{1,2}$/.test(cell) ? cell.padStart(2, '0') : undefined,
);
export const currency = defineType('a currency code such as USD', (cell) =>
  /^[A-Z]{3}$/i.test(cell) ? cell.toUpperCase() : undefined,
);

export function defineChoice<const Value extends string>(
  values: readonly Value[],
  ...headers: string[]
) {
  return defineType(`one of ${values.join(', ')}`, (cell) =>
    values.find((value) => value.toLowerCase() === cell.toLowerCase()),
  )(...headers);
}

/** The file may lack the column, and a cell may be empty. */
export function makeOptional<Value>(column: Column<Value>): Column<Value | null> {
  const { headers, expectation, parseCell } = column;
  return { ...defineNullableType(expectation, parseCell)(...headers), fallback: 'empty_cell' };
}

/** Every cell must have a value. */
export function requireValue<Value>(column: Column<Value | null>): Column<Value> {
  return { ...column, parseCell: (cell) => column.parseCell(cell) ?? undefined };
}
