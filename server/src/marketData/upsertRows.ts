import { pipeline } from 'node:stream/promises';
import pg from 'pg';
import { from as copyFrom } from 'pg-copy-streams';
import { KEY_COLUMNS, type MarketRow, type MarketTableName } from './marketRecords';

const UNIQUE_VIOLATION_CODE = '23505';
const COPY_CHUNK_LENGTH = 65_536;

/**
 * Writes `rows` inside the client's transaction. A value replaces the stored one unless that has a
 * higher precedence, and a missing value replaces nothing. Keys must be distinct within `rows`.
 */
export async function upsertRows(
  client: pg.PoolClient,
  tableName: MarketTableName,
  rows: readonly MarketRow[],
  precedence: number,
): Promise<void> {
  const valueColumns = await selectValueColumns(client, tableName);
  const columns = [...KEY_COLUMNS[tableName], ...valueColumns];
  const copyRows = (targetName: string) =>
    pipeline(
      formatCsvChunks(rows, columns, precedence),
      client.query(copyFrom(`COPY ${targetName} (${columns.join()}, precedence) FROM STDIN CSV`)),
    );

  // Most writes hold only new rows, and COPY stores those much faster than an upsert does.
  await client.query('SAVEPOINT before_copy');
  try {
    await copyRows(tableName);
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION_CODE)) throw error;
    await client.query('ROLLBACK TO before_copy');
    await client.query(`CREATE TEMPORARY TABLE incoming_rows (LIKE ${tableName})`);
    await copyRows('incoming_rows');
    await client.query(createMergeStatement(tableName, valueColumns));
    await client.query('DROP TABLE incoming_rows');
  }
  await client.query('RELEASE before_copy');
}

async function selectValueColumns(client: pg.PoolClient, tableName: MarketTableName) {
  const { fields } = await client.query(`SELECT * FROM ${tableName} LIMIT 0`);
  const otherColumns = [...KEY_COLUMNS[tableName], 'precedence', 'column_precedences'];
  return fields.map((field) => field.name).filter((name) => !otherColumns.includes(name));
}

function* formatCsvChunks(rows: readonly MarketRow[], columns: string[], precedence: number) {
  let chunk = '';
  for (const row of rows) {
    for (const column of columns) {
      const value = row[column];
      chunk += typeof value === 'string' ? `"${value.replaceAll('"', '""')}",` : `${value ?? ''},`;
    }
    chunk += `${precedence}\n`;
    if (chunk.length >= COPY_CHUNK_LENGTH) {
      yield chunk;
      chunk = '';
    }
  }
  yield chunk;
}

function createMergeStatement(tableName: MarketTableName, valueColumns: string[]): string {
  const insertion = `INSERT INTO ${tableName} AS stored SELECT * FROM incoming_rows
    ON CONFLICT (${KEY_COLUMNS[tableName].join()})`;
  if (valueColumns.length === 0) return `${insertion} DO NOTHING`;

  const merges = valueColumns.map((column, index) => {
    const storedPrecedence = `coalesce(stored.column_precedences[${index + 1}], stored.precedence, 0)`;
    const isReplaced = `excluded.${column} IS NOT NULL
      AND (stored.${column} IS NULL OR excluded.precedence >= ${storedPrecedence})`;
    return {
      assignment: `${column} = CASE WHEN ${isReplaced} THEN excluded.${column} ELSE stored.${column} END`,
      precedence: `CASE WHEN ${isReplaced} THEN excluded.precedence ELSE ${storedPrecedence} END`,
    };
  });
  return `${insertion} DO UPDATE SET ${merges.map((merge) => merge.assignment).join()},
    column_precedences = ARRAY[${merges.map((merge) => merge.precedence).join()}]`;
}
