import { cleanCell, findDate } from '@hongpan/core/csv/cellParsers';
import { ImportError, quoteExcerpt } from './importError';
import type { RowVisitor } from './reading/rowVisitor';
import { findReport, findSimilarReport } from './reports/findReport';
import { SkippedRow, type Report, type ReportRow } from './reports/report';
import { TableHeader, type RowParser } from './tableHeader';

const MAX_ROWS_BEFORE_HEADER = 2_000;
const CLOSED_DAY_REPLY = '沒有符合條件的資料';
const TOTALS_LABEL = /^\s*(totals?\s*$|合計|總計)/i;
/** A lone cell like this is no title: it is a data row, truncated or with another separator. */
const DATA_CELL = /^[\d^="A-Z][\d./"=A-Z-]*([,;|\t]|$)/;

export interface ReportTable {
  report: Report;
  header: TableHeader;
}

export interface ReportReaderOptions {
  /** The symbol of a table that has no symbol column. */
  symbol?: string;
  onRow: (row: ReportRow | SkippedRow, report: Report) => void;
}

/** Finds the known tables among a file's rows, and passes their data rows, parsed, to `onRow`. */
export class ReportReader implements RowVisitor {
  readonly tables: ReportTable[] = [];
  private currentTable: (ReportTable & { parseRow: RowParser }) | null = null;
  private readonly leadingRows: TableHeader[] = [];
  private firstTitle: string | undefined;
  /** The dates in the titles since the last table began. */
  private readonly titleDates = new Set<string>();
  private tableDate: string | undefined;
  private followsTitle = false;

  constructor(private readonly options: ReportReaderOptions) {}

  isKnownHeader(cells: string[]): boolean {
    return canBeHeader(cells) && findReport(new TableHeader(cells)) !== undefined;
  }

  visitRow(cells: string[], rowNumber?: number): void {
    const [firstCell, secondCell] = cells.filter((cell) => cell.trim() !== '');
    if (firstCell === undefined) return;

    const isTitle = secondCell === undefined && !(this.currentTable && DATA_CELL.test(firstCell));
    try {
      if (isTitle) this.visitTitle(firstCell, rowNumber);
      else this.visitTableRow(cells);
    } catch (error) {
      throw error instanceof ImportError ? new ImportError(error.message, rowNumber) : error;
    }
    this.followsTitle = isTitle;
  }

  /** Throws unless the file held a known table or the exchange's reply for a closed day. */
  checkRecognized(): void {
    if (this.tables.length > 0 || this.firstTitle?.includes(CLOSED_DAY_REPLY)) return;

    for (const header of this.leadingRows) {
      const report = findSimilarReport(header);
      const missingHeaders = report && header.listMissingHeaders(report).join(', ');
      if (report) throw new ImportError(`${report.name} needs the column ${missingHeaders}`);
    }
    const firstRow = this.leadingRows[0]?.cells.join() ?? this.firstTitle;
    if (firstRow === undefined) throw new ImportError('the file is empty or holds no table');
    throw new ImportError(
      `unknown layout that starts with ${quoteExcerpt(firstRow)}; docs/market-data.md lists the known ones`,
    );
  }

  /** A footer counts as a title too. */
  private visitTitle(title: string, rowNumber?: number): void {
    this.firstTitle ??= title;
    const date = findDate(title);
    if (date) this.titleDates.add(date);
    if (this.currentTable && rowNumber) {
      this.options.onRow(new SkippedRow('title or footer'), this.currentTable.report);
    }
  }

  private visitTableRow(cells: string[]): void {
    const isRepeatedHeader = cleanCell(cells[0] ?? '') === this.currentTable?.header.cells[0];
    if ((!this.currentTable || this.followsTitle || isRepeatedHeader) && canBeHeader(cells)) {
      const header = new TableHeader(cells);
      const report = findReport(header);
      if (report) return this.startTable({ report, header });
      // Some reports also hold tables that the app has no use for.
      if (header.cells.length !== this.currentTable?.header.cells.length) this.currentTable = null;
    }

    const lastTable = this.tables.at(-1);
    if (lastTable) this.options.onRow(this.parseDataRow(cells), lastTable.report);
    else this.leadingRows.push(new TableHeader(cells));
    if (this.leadingRows.length > MAX_ROWS_BEFORE_HEADER) this.checkRecognized();
  }

  private startTable({ report, header }: ReportTable): void {
    // A table without a dated title shares the date of the one before it.
    if (this.titleDates.size > 0) {
      this.tableDate = this.titleDates.size === 1 ? [...this.titleDates][0] : undefined;
      this.titleDates.clear();
    }
    const parseRow = header.createRowParser(report, {
      empty_cell: '',
      title_date: this.tableDate,
      symbol_option: this.options.symbol,
    });
    this.currentTable = { report, header, parseRow };
    this.tables.push({ report, header });
  }

  private parseDataRow(cells: string[]): ReportRow | SkippedRow {
    if (!this.currentTable) return new SkippedRow('other table');
    if (TOTALS_LABEL.test(cells[0] || (cells[1] ?? ''))) return new SkippedRow('totals');
    this.currentTable.header.checkCellCount(cells);
    return this.currentTable.parseRow(cells);
  }
}

function canBeHeader(cells: string[]): boolean {
  return cells.length > 1 && !cells.some((cell) => /^[\d,.]+$/.test(cell));
}
