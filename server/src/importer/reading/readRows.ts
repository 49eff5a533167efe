import { readCsvRows } from './readCsvRows';
import { readJsonRows } from './readJsonRows';
import type { RowVisitor } from './rowVisitor';

/** Passes every row of a JSON or CSV file to `visitor`: titles, headers, data and footers alike. */
export function readRows(
  text: string,
  visitor: RowVisitor,
  onProgress?: (fraction: number) => void,
): void {
  if (/^\s*[[{]/.test(text)) readJsonRows(text, visitor);
  else readCsvRows(text, visitor, onProgress);
}
