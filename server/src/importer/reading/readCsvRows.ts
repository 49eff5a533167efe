import Papa from 'papaparse';
import { ImportError } from '../importError';
import type { RowVisitor } from './rowVisitor';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LENGTH = 65_536;
const PROGRESS_INTERVAL_ROWS = 10_000;

export function readCsvRows(
  text: string,
  visitor: RowVisitor,
  onProgress?: (fraction: number) => void,
): void {
  const normalizedText = text.replace(/\r\n?/g, '\n');
  let rowNumber = 0;
  Papa.parse<string[]>(normalizedText, {
    delimiter: findDelimiter(normalizedText.slice(0, HEADER_SEARCH_LENGTH), visitor),
    newline: '\n',
    // Fast mode would hold every line of the file in memory at once.
    fastMode: false,
    step: ({ data: cells, errors, meta }) => {
      rowNumber++;
      const error = errors.find(({ type }) => type === 'Quotes');
      if (error) {
        throw new ImportError(`the CSV is truncated or malformed (${error.message})`, rowNumber);
      }
      visitor.visitRow(cells, rowNumber);
      if (rowNumber % PROGRESS_INTERVAL_ROWS === 0) {
        onProgress?.(meta.cursor / normalizedText.length);
      }
    },
  });
}

/** Title rows and thousands separators mislead Papa Parse's own guess, so the header decides. */
function findDelimiter(leadingText: string, visitor: RowVisitor): string | undefined {
  return DELIMITERS.find((delimiter) => {
    const { data: rows } = Papa.parse<string[]>(leadingText, { delimiter });
    return rows.some((cells) => visitor.isKnownHeader(cells));
  });
}
