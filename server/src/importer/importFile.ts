import pg from 'pg';
import { readBundledInstruments } from '../../sample-data/bundledInstruments';
import { selectMarketDataState } from '../marketData/marketDataState';
import { writeMarketRecords, type WriteContext } from '../marketData/writeMarketRecords';
import { createNewsRecords } from '../news/feeds/createNewsRecords';
import { parseNewsFile } from '../news/feeds/parseNewsFile';
import { isFeedText } from '../news/feeds/readFeed';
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
  const text = await readFileText(filePath, encoding);
  if (isFeedText(text)) return importNewsFeed(context, text);

  const file = parseFile(text, {
    symbol,
    currentTime: context.clock.getTime(),
    onProgress: (fraction) => onProgress?.(fraction / 2),
  });
  // A file without data must not delete the sample data.
  if (file.takenRowCount === 0) return file;

  await storeBundledInstruments(context);
  await storeFile(context, file, (fraction) => onProgress?.((1 + fraction) / 2));
  return file;
}

async function importNewsFeed(context: WriteContext, text: string): Promise<ParsedFile> {
  const { reportName, items, skippedRowCounts } = parseNewsFile(text, context.clock.getTime());
  const file: ParsedFile = {
    reportNames: [reportName],
    source: 'news_feed',
    records: {},
    takenRowCount: items.length,
    skippedRowCounts,
  };
  if (items.length === 0) return file;

  // Tagging reads the instruments, so those are stored first.
  await storeBundledInstruments(context);
  file.records = await createNewsRecords(context.pool, items);
  await storeFile(context, file);
  return file;
}

/** No report has the English names and aliases that search needs. Sample data includes them. */
async function storeBundledInstruments(context: WriteContext): Promise<void> {
  if ((await selectMarketDataState(context.pool)).origin === 'empty') {
    await writeMarketRecords(context, { instruments: readBundledInstruments() }, 'bundled');
  }
}

async function storeFile(
  context: WriteContext,
  file: ParsedFile,
  onProgress?: ImportOptions['onProgress'],
): Promise<void> {
  await writeMarketRecords(context, file.records, file.source, {
    reportDate: file.reportDate,
    inferredRecords: file.inferredRecords,
    ticks: file.ticks,
    onProgress,
  }).catch((error: unknown) => {
    if (!(error instanceof pg.DatabaseError)) throw error;
    throw new ImportError(`PostgreSQL did not store the file (${error.message})`);
  });
}
