import { cleanCell } from '@hongpan/core/csv/cellParsers';
import { ImportError, quoteExcerpt } from './importError';
import { SkippedRow, type Column, type Report, type ReportRow } from './reports/report';

type FallbackCells = Record<NonNullable<Column<unknown>['fallback']>, string | undefined>;

export type RowParser = (cells: string[]) => ReportRow | SkippedRow;

function normalizeHeader(header: string): string {
  return header
    .normalize('NFKC')
    .toLowerCase()
    .replace(/<br\s*\/?>|[\s_]/g, '');
}

/** Finds a report's columns by name, whatever their order, letter case and spacing. */
export class TableHeader {
  /** Without the empty cells that a trailing separator leaves. */
  readonly cells: string[];
  private readonly indexesByName = new Map<string, number>();

  constructor(cells: string[]) {
    this.cells = cells.map(cleanCell);
    while (this.cells.at(-1) === '') this.cells.pop();

    const occurrenceCounts = new Map<string, number>();
    this.cells.map(normalizeHeader).forEach((name, index) => {
      const occurrence = (occurrenceCounts.get(name) ?? 0) + 1;
      occurrenceCounts.set(name, occurrence);
      this.indexesByName.set(occurrence === 1 ? name : `${name}#${occurrence}`, index);
    });
  }

  /** Returns the required columns of `report` that this header lacks. */
  listMissingHeaders(report: Report): string[] {
    return Object.entries(report.columns)
      .filter(([, column]) => !column.fallback && this.findIndex(column) === undefined)
      .map(([name, column]) => column.headers[0] ?? name);
  }

  countUsedColumns(report: Report): number {
    return Object.values(report.columns).filter((column) => this.findIndex(column) !== undefined)
      .length;
  }

  /** Returns the columns of this header that `report` does not read. */
  listUnusedHeaders(report: Report): string[] {
    const usedIndexes = Object.values(report.columns).map((column) => this.findIndex(column));
    return this.cells.filter((cell, index) => cell !== '' && !usedIndexes.includes(index));
  }

  createRowParser(report: Report, fallbackCells: FallbackCells): RowParser {
    const bindings = Object.entries(report.columns).map(([name, column]) => {
      const index = this.findIndex(column);
      const fallbackCell = column.fallback && fallbackCells[column.fallback];
      if (index === undefined && fallbackCell === undefined) {
        const advice =
          column.fallback === 'symbol_option'
            ? 'add --symbol'
            : 'the titles above it must hold exactly one date';
        throw new ImportError(`${report.name} has no ${name} column; ${advice}`);
      }
      const header = index === undefined ? name : this.cells[index];
      return { name, header, index, fallbackCell, column };
    });

    return (cells) => {
      const row: ReportRow = {};
      for (const { name, header, index, fallbackCell, column } of bindings) {
        const cell = cleanCell((index === undefined ? fallbackCell : cells[index]) ?? '');
        const value = column.parseCell(cell);
        if (value instanceof SkippedRow) return value;
        if (value === undefined) {
          throw new ImportError(
            `${header} must be ${column.expectation}, received ${quoteExcerpt(cell)}`,
          );
        }
        row[name] = value;
      }
      return row;
    };
  }

  /** Throws if a data row's cells do not line up with this header. */
  checkCellCount(cells: string[]): void {
    const expectedCount = this.cells.length;
    if (cells.length === expectedCount) return;

    const counts = `expected ${expectedCount} cells, received ${cells.length}`;
    if (cells.length < expectedCount) throw new ImportError(`${counts}; the row is truncated`);
    if (cells.slice(expectedCount).some((cell) => cell.trim() !== '')) {
      throw new ImportError(`${counts}; a value that holds the separator must be in quotes`);
    }
  }

  private findIndex(column: Column<unknown>): number | undefined {
    return column.headers
      .map((header) => this.indexesByName.get(normalizeHeader(header)))
      .find((index) => index !== undefined);
  }
}
