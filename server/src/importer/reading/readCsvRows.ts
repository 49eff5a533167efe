import Papa from 'papaparse';
import { ImportError } from '../importError';
import type { RowVisitor } from './rowVisitor';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LENGTH = 65_536;
// A file's rows are all held in memory, and this many fit in a heap of 2 GB.
const MAX_LINE_COUNT = 5_000_000;
const PROGRESS_INTERVAL_ROWS = 10_000;

export function readCsvRows(
  text: string,
  visitor: RowVisitor,
  onProgress?: (fraction: number) => void,
): void {
  const normalizedText = text.replace(/\r\n?/g, '\n');
  if (countLineEnds(normalizedText) > MAX_LINE_COUNT) {
    throw new ImportError(`the file exceeds the limit of ${MAX_LINE_COUNT} lines; split it`);
  }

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

function countLineEnds(text: string): number {
  let count = 0;
  for (let index = text.indexOf('\n'); index >= 0; index = text.indexOf('\n', index + 1)) count++;
  return count;
}

/** Title rows and thousands separators mislead Papa Parse's own guess, so the header decides. */
function findDelimiter(leadingText: string, visitor: RowVisitor): string | undefined {
  return DELIMITERS.find((delimiter) => {
    const { data: rows } = Papa.parse<string[]>(leadingText, { delimiter });
    return rows.some((cells) => visitor.isKnownHeader(cells));
  });
}
