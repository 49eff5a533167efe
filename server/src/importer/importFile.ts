import pg from 'pg';
import { readBundledInstruments } from '../../sample-data/bundledInstruments';
import { selectMarketDataState } from '../marketData/marketDataState';
import { writeMarketRecords, type WriteContext } from '../marketData/writeMarketRecords';
import { ImportError } from './importError';
import { parseFile, type ParsedFile } from './parseFile';
import { readFileText, type Encoding } from './reading/inputFiles';

export interface ImportOptions {
  encoding?: Encoding;
  /** The symbol of a table that has no symbol column. */
  symbol?: string;
  /** Receives the fraction of the work that is done. */
  onProgress?: (fraction: number) => void;
}

/** Stores a file whole, or throws an ImportError and stores nothing. */
export async function importFile(
  context: WriteContext,
  filePath: string,
  { encoding = 'utf-8', symbol, onProgress }: ImportOptions = {},
): Promise<ParsedFile> {
  const file = parseFile(await readFileText(filePath, encoding), {
    symbol,
    currentTime: context.clock.getTime(),
    onProgress: (fraction) => onProgress?.(fraction / 2),
  });
  // A file without data must not delete the sample data.
  if (file.takenRowCount === 0) return file;

  // No report has the English names and aliases that search needs. Sample data includes them.
  if ((await selectMarketDataState(context.pool)).origin === 'empty') {
    await writeMarketRecords(context, { instruments: readBundledInstruments() }, 'bundled');
  }
  await writeMarketRecords(context, file.records, file.source, {
    reportDate: file.reportDate,
    inferredRecords: file.inferredRecords,
    ticks: file.ticks,
    onProgress: (fraction) => onProgress?.((1 + fraction) / 2),
  }).catch((error: unknown) => {
    if (!(error instanceof pg.DatabaseError)) throw error;
    throw new ImportError(`PostgreSQL did not store the file (${error.message})`);
  });
  return file;
}
