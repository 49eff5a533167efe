import type { Trade } from '../watchlists/trades';

// Above the largest export: 1,000 watched symbols, 200 purchases and 2,000 sales.
export const MAX_IMPORT_ROW_COUNT = 5_000;
export const MAX_IMPORT_BYTES = 1_000_000;

/** Why no row of a file or a pasted text can be read. */
export type FileProblem =
  | 'empty'
  | 'too_large'
  | 'not_utf8'
  | 'unclosed_quote'
  | 'no_header'
  | 'no_shares_column'
  | 'no_price_column'
  | 'sale_columns';

/** Why one row is left out. `text` is the cell at fault. */
export interface RowProblem {
  reason:
    | 'extra_cells'
    | 'unknown_symbol'
    | 'not_tradable'
    | 'invalid_group'
    | 'invalid_side'
    | 'invalid_date'
    | 'future_date'
    | 'invalid_shares'
    | 'foreign_lots'
    | 'invalid_price';
  text: string;
}

export interface ImportedTrade extends Omit<Trade, 'id' | 'date'> {
  /** Null for a purchase from a broker's list of current holdings, which has no dates. */
  date: string | null;
}

export interface ImportRecord {
  groupName: string | null;
  /** Canonical, except that a spreadsheet may have dropped its leading zeros. */
  symbol: string;
  /** The instrument's name, or an empty string. */
  name: string;
  /** Null for a symbol that is only watched. */
  trade: ImportedTrade | null;
}

export type RowContent = { record: ImportRecord } | { problem: RowProblem };

/** `rowNumber` counts from 1, as a spreadsheet does. */
export type ImportRow = RowContent & { rowNumber: number };
