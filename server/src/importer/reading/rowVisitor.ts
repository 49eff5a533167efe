export interface RowVisitor {
  isKnownHeader(cells: string[]): boolean;
  /** `rowNumber` counts from 1: every row of a CSV file, or only the data rows of a JSON table. */
  visitRow(cells: string[], rowNumber?: number): void;
}
