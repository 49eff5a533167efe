import { sumValues } from '@hongpan/core/numbers/sumValues';
import { listTables, type MarketRecords } from '../marketData/marketRecords';
import type { ImportError } from './importError';
import type { ParsedFile } from './parseFile';

function formatCount(count: number): string {
  return count.toLocaleString('en-US');
}

/** Returns the first and the last day, month or quarter that `records` describe. */
function formatPeriod(records: MarketRecords): string | undefined {
  const periods = new Set<string>();
  for (const [, rows] of listTables(records)) {
    for (const { date, ex_date, month, year, quarter } of rows) {
      const period = year ? `${year}Q${quarter}` : (date ?? ex_date ?? month);
      if (period) periods.add(String(period));
    }
  }
  const [firstPeriod, ...laterPeriods] = [...periods].sort();
  return laterPeriods.length > 0 ? `${firstPeriod} to ${laterPeriods.at(-1)}` : firstPeriod;
}

/** Returns the line that ends a file's import: report, date, rows taken, rows skipped and why. */
export function formatSummary(fileName: string, file: ParsedFile): string {
  const skips = [...file.skippedRowCounts];
  const skippedCount = sumValues([...file.skippedRowCounts.values()]);
  const reasons = skips.map(([reason, count]) => `${reason}: ${formatCount(count)}`).join(', ');
  const parts = [
    file.reportNames.join(' and ') || 'Reply for a closed day',
    formatPeriod(file.records) ?? file.reportDate,
    `${formatCount(file.takenRowCount)} ${file.takenRowCount === 1 ? 'row' : 'rows'} taken`,
    `${formatCount(skippedCount)} skipped${reasons && ` (${reasons})`}`,
    file.unusedHeaders?.length && `columns ignored: ${file.unusedHeaders.join(', ')}`,
  ];
  return `${fileName}: ${parts.filter(Boolean).join(', ')}`;
}

export function formatRejection(fileName: string, { rowNumber, message }: ImportError): string {
  return `Rejected ${fileName}${rowNumber ? ` row ${rowNumber}` : ''}: ${message}`;
}
