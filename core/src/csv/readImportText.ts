import Papa from 'papaparse';
import { cleanCell, parseDate } from './cellParsers';
import {
  MAX_IMPORT_BYTES,
  MAX_IMPORT_ROW_COUNT,
  type FileProblem,
  type ImportRow,
} from './importRows';
import { parseSymbol, parseTableRow, type RowOptions } from './parseTableRow';
import { findColumns, findHeaderProblem } from './tradeColumns';

const DELIMITERS = [',', '\t', ';', '，'];
// A broker's file has a few title rows above its header.
const HEADER_SEARCH_ROW_COUNT = 20;
const TOTAL_LABEL = /^(total|[合總小]計)[:：]?$/i;
const CODE_SEPARATOR = /[\s,;、，]+/;

export type ReadResult =
  | { fileProblem: FileProblem }
  /** `needsUnit` is true if `rows` depend on the `quantityUnit` option. */
  | { rows: ImportRow[]; needsUnit: boolean };

/** Returns the row and the delimiter that give the most known columns, a symbol among them. */
function findHeader(text: string) {
  const headers = DELIMITERS.flatMap((delimiter) => {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: HEADER_SEARCH_ROW_COUNT });
    return data.map((cells, rowIndex) => {
      const columns = findColumns(cells.map(cleanCell));
      return { delimiter, rowIndex, cells, columns, columnCount: Object.keys(columns).length };
    });
  });
  return headers
    .filter(({ columns }) => columns.symbol !== undefined)
    .sort((first, second) => second.columnCount - first.columnCount)[0];
}

type Header = NonNullable<ReturnType<typeof findHeader>>;

function readTable(text: string, header: Header, options: RowOptions): ReadResult {
  const fileProblem = findHeaderProblem(header.cells);
  if (fileProblem) return { fileProblem };
  const { data, errors } = Papa.parse<string[]>(text, { delimiter: header.delimiter });
  if (errors.some(({ type }) => type === 'Quotes')) return { fileProblem: 'unclosed_quote' };

  const { columns } = header;
  const headerText = header.cells.join();
  const rows = data.flatMap((rawCells, rowIndex): ImportRow | [] => {
    const rowNumber = rowIndex + 1;
    const cells = rawCells.map(cleanCell);
    const isHeader = rowIndex <= header.rowIndex || rawCells.join() === headerText;
    if (isHeader || cells.every((cell) => cell === '')) return [];

    // An unquoted thousands separator shifts the cells after it into other columns.
    const extraCell = cells.slice(header.cells.length).find((cell) => cell !== '');
    if (extraCell) return { rowNumber, problem: { reason: 'extra_cells', text: extraCell } };

    const isTotal = cells.some((cell, index) => index !== columns.group && TOTAL_LABEL.test(cell));
    return isTotal ? [] : { rowNumber, ...parseTableRow(cells, columns, options) };
  });
  return { rows, needsUnit: columns.quantity !== undefined };
}

/** Reads codes that any separator divides. A name beside a code is ignored. */
function readCodeList(text: string): ReadResult {
  // Dates and prices belong to a table without a header, whose numbers are not codes.
  const words = text.split(CODE_SEPARATOR);
  if (words.some((word) => parseDate(word) !== undefined || /^\d+\.\d+$/.test(word))) {
    return { fileProblem: 'no_header' };
  }

  const rows = text.split('\n').flatMap((line, lineIndex): ImportRow[] => {
    const rowNumber = lineIndex + 1;
    const symbols = line.split(CODE_SEPARATOR).flatMap((word) => parseSymbol(word) ?? []);
    if (symbols.length === 0 && line.trim() !== '') {
      return [{ rowNumber, problem: { reason: 'unknown_symbol', text: line.trim() } }];
    }
    return symbols.map((symbol) => ({
      rowNumber,
      record: { groupName: null, symbol, name: '', trade: null },
    }));
  });
  return { rows, needsUnit: false };
}

/** Reads a table with English or Chinese titles, or else a list of codes. */
export function readImportText(rawText: string, options: RowOptions): ReadResult {
  if (rawText.length > MAX_IMPORT_BYTES) return { fileProblem: 'too_large' };

  const text = rawText.replace(/\r\n?/g, '\n');
  const header = findHeader(text);
  const result = header ? readTable(text, header, options) : readCodeList(text);
  if ('fileProblem' in result) return result;
  if (result.rows.length > MAX_IMPORT_ROW_COUNT) return { fileProblem: 'too_large' };
  return result.rows.length > 0 ? result : { fileProblem: 'empty' };
}
