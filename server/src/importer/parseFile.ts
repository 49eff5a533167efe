import { getTradingDate } from '@hongpan/core/markets/tradingHours';
import type { Tick } from '@hongpan/core/quotes/tickSchemas';
import type { MarketRecords } from '../marketData/marketRecords';
import type { Source } from '../marketData/sourcePrecedence';
import { ImportError } from './importError';
import { inferInstrument } from './inferInstrument';
import { readRows } from './reading/readRows';
import { RecordCollector } from './recordCollector';
import { ReportReader } from './reportReader';
import { SkippedRow, type Report, type ReportRow } from './reports/report';

export interface ParseOptions {
  /** The symbol of a table that has no symbol column. */
  symbol?: string;
  /** Epoch milliseconds. A report on a later day is rejected. */
  currentTime: number;
  onProgress?: (fraction: number) => void;
}

export interface ParsedFile {
  /** Empty for the reply for a closed day. */
  reportNames: string[];
  source: Source;
  /** The latest day that the file reports on. */
  reportDate?: string;
  records: MarketRecords;
  inferredRecords?: MarketRecords;
  ticks?: Tick[];
  takenRowCount: number;
  skippedRowCounts: Map<string, number>;
  unusedHeaders?: string[];
}

/** Recognizes a file by its content and validates all of it. Throws an ImportError on a defect. */
export function parseFile(text: string, options: ParseOptions): ParsedFile {
  // Tokyo is the first of the markets' time zones to reach a date.
  const currentDate = getTradingDate('JP', options.currentTime);
  const collector = new RecordCollector();
  const inferredCollector = new RecordCollector();
  const ticks: Tick[] = [];
  const skippedRowCounts = new Map<string, number>();
  let takenRowCount = 0;
  let reportDate: string | undefined;

  function collectRow(row: ReportRow | SkippedRow, report: Report): void {
    if ('date' in row && typeof row.date === 'string' && row.date > (reportDate ?? '')) {
      if (row.date > currentDate) throw new ImportError(`the date ${row.date} is in the future`);
      reportDate = row.date;
    }
    const result = row instanceof SkippedRow ? row : report.createRecords(row);
    if (result instanceof SkippedRow) {
      skippedRowCounts.set(result.reason, (skippedRowCounts.get(result.reason) ?? 0) + 1);
      return;
    }
    collector.addRecords(result);
    if (result.inferred) inferredCollector.addRecords(result.inferred);
    if (result.ticks) ticks.push(...result.ticks);
    takenRowCount++;
  }

  const reader = new ReportReader({ symbol: options.symbol, onRow: collectRow });
  readRows(text, reader, options.onProgress);
  reader.checkRecognized();

  const records = collector.getRecords();
  const barSymbols = new Set(records.daily_bars?.map((bar) => bar.symbol));
  inferredCollector.addRecords({ instruments: [...barSymbols].map(inferInstrument) });
  // An exchange's report always has columns to spare; in a CSV table, one can be a misspelling.
  const unusedHeaders = reader.tables
    .filter(({ report }) => report.source === 'csv_table')
    .flatMap(({ report, header }) => header.listUnusedHeaders(report));
  return {
    reportNames: [...new Set(reader.tables.map(({ report }) => report.name))],
    source: reader.tables[0]?.report.source ?? 'report',
    reportDate,
    records,
    inferredRecords: inferredCollector.getRecords(),
    ticks,
    takenRowCount,
    skippedRowCounts,
    unusedHeaders: [...new Set(unusedHeaders)],
  };
}
