import type { Tick } from '@hongpan/core/quotes/tickSchemas';
import type { MarketRecords } from '../../marketData/marketRecords';
import type { Source } from '../../marketData/sourcePrecedence';

/** A valid row that the app has no use for. The file's summary counts these by reason. */
export class SkippedRow {
  constructor(readonly reason: string) {}
}

export interface Column<Value> {
  /** The column's header in each edition. `name#2` is the second column with that header. */
  headers: string[];
  /** Completes the message "<header> must be …". */
  expectation: string;
  /** Returns undefined for an invalid cell. */
  parseCell: (text: string) => Value | SkippedRow | undefined;
  /** What stands for the cell if a file lacks the column. Without this, the column is required. */
  fallback?: 'empty_cell' | 'title_date' | 'symbol_option';
}

export type ReportRow = Record<string, unknown>;

export type Columns<Row> = { [Name in keyof Row]: Column<Row[Name]> };

export interface RowRecords extends MarketRecords {
  /** Values that the row only implies, so that any other source of them wins. */
  inferred?: MarketRecords;
  ticks?: Tick[];
}

/**
 * The mapping of one layout. Cells are parsed in the order of `columns`. A column named `date` is
 * the day that the row reports on: it cannot be in the future, and the latest one dates the file.
 */
export interface Report<Row = ReportRow> {
  name: string;
  source: Source;
  columns: Columns<Row>;
  createRecords(row: Row): RowRecords | SkippedRow;
}

/** Infers the type of the row that `createRecords` receives from `columns`. */
export function defineReport<Row>(report: Report<Row>): Report<Row> {
  return report;
}
