import { isDeepStrictEqual } from 'node:util';
import {
  KEY_COLUMNS,
  listTables,
  type MarketRecords,
  type MarketRow,
  type MarketTableName,
} from '../marketData/marketRecords';
import { ImportError } from './importError';

/** Rows by their first key column, then by the others. One flat map is slower and much larger. */
type RowGroups = Map<unknown, Map<unknown, MarketRow>>;

/** The records of one file, with distinct keys. */
export class RecordCollector {
  private readonly tables = new Map<MarketTableName, RowGroups>();

  /** Ignores an exact repeat, and throws if a key repeats with other values. */
  addRecords(records: MarketRecords): void {
    for (const [tableName, rows] of listTables(records)) {
      for (const row of rows) this.addRow(tableName, row);
    }
  }

  getRecords(): MarketRecords {
    const entries = [...this.tables].map(([tableName, groups]) => [
      tableName,
      [...groups.values()].flatMap((group) => [...group.values()]),
    ]);
    return Object.fromEntries(entries) as MarketRecords;
  }

  private addRow(tableName: MarketTableName, row: MarketRow): void {
    const key = KEY_COLUMNS[tableName].map((column) => row[column]);
    const group = getOrCreateMap(getOrCreateMap(this.tables, tableName), key[0]);
    const keyInGroup = key.length === 2 ? key[1] : key.join();
    const earlierRow = group.get(keyInGroup);
    if (earlierRow && !isDeepStrictEqual(earlierRow, row)) {
      throw new ImportError(`an earlier row has other values for ${key.join(' ')}; remove one`);
    }
    group.set(keyInGroup, row);
  }
}

function getOrCreateMap<Key, Value>(maps: Map<Key, Map<unknown, Value>>, key: Key) {
  let map = maps.get(key);
  if (!map) {
    map = new Map();
    maps.set(key, map);
  }
  return map;
}
