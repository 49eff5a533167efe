import { ConfigurationError } from '@hongpan/server/configurationError';
import { connectPool } from '@hongpan/server/database/pool';
import { randomBytes } from 'node:crypto';
import pg from 'pg';

const UNDEFINED_DATABASE_CODE = '3D000';

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/hongpan';
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Returns an unused database address on the configured PostgreSQL server. */
export function generateTestDatabaseUrl(): string {
  return replaceDatabaseName(getDatabaseUrl(), `hongpan_test_${randomBytes(6).toString('hex')}`);
}

function getDatabaseIdentifier(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

async function runMaintenanceStatement(databaseUrl: string, statement: string): Promise<void> {
  const pool = await connectPool(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    await pool.query(statement);
  } finally {
    await pool.end();
  }
}

export function createDatabase(databaseUrl: string): Promise<void> {
  const identifier = getDatabaseIdentifier(databaseUrl);
  const statement = `CREATE DATABASE ${identifier} TEMPLATE template0 ENCODING 'UTF8' LOCALE 'C'`;
  return runMaintenanceStatement(databaseUrl, statement);
}

/** Nothing may be connected to the database at `templateUrl`. */
export function copyDatabase(templateUrl: string, databaseUrl: string): Promise<void> {
  const identifier = getDatabaseIdentifier(databaseUrl);
  const statement = `CREATE DATABASE ${identifier} TEMPLATE ${getDatabaseIdentifier(templateUrl)}`;
  return runMaintenanceStatement(databaseUrl, statement);
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  const statement = `DROP DATABASE IF EXISTS ${getDatabaseIdentifier(databaseUrl)} WITH (FORCE)`;
  return runMaintenanceStatement(databaseUrl, statement);
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    const pool = await connectPool(databaseUrl);
    await pool.end();
  } catch (error) {
    const cause = error instanceof ConfigurationError ? error.cause : null;
    const isMissing = cause instanceof pg.DatabaseError && cause.code === UNDEFINED_DATABASE_CODE;
    if (!isMissing) throw error;
    await createDatabase(databaseUrl);
  }
}
