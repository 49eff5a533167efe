import { isDeepStrictEqual } from 'node:util';
import {
  KEY_COLUMNS,
  listTables,
  type MarketRecords,
  type MarketRow,
  type MarketTableName,
} from '../marketData/marketRecords';
import { ImportError } from './importError';

/** The records of one file, with distinct keys. */
export class RecordCollector {
  private readonly tables = new Map<MarketTableName, Map<string, MarketRow>>();

  /** Ignores an exact repeat, and throws if a key repeats with other values. */
  addRecords(records: MarketRecords): void {
    for (const [tableName, rows] of listTables(records)) {
      const rowsByKey = this.tables.get(tableName) ?? new Map<string, MarketRow>();
      this.tables.set(tableName, rowsByKey);
      for (const row of rows) {
        const key = KEY_COLUMNS[tableName].map((column) => row[column]).join(' ');
        const earlierRow = rowsByKey.get(key);
        if (earlierRow && !isDeepStrictEqual(earlierRow, row)) {
          throw new ImportError(`an earlier row has other values for ${key}; remove one of them`);
        }
        rowsByKey.set(key, row);
      }
    }
  }

  getRecords(): MarketRecords {
    const entries = [...this.tables].map(([name, rowsByKey]) => [name, [...rowsByKey.values()]]);
    return Object.fromEntries(entries) as MarketRecords;
  }
}
