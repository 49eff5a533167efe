export interface RowVisitor {
  isKnownHeader(cells: string[]): boolean;
  /** `rowNumber` counts from 1: the rows of a CSV file, or the data rows of a JSON table. */
  visitRow(cells: string[], rowNumber: number): void;
}
