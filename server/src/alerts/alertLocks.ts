import type pg from 'pg';

// Edits and evaluation exclude each other on every server until their transactions end. An edit
// therefore either commits before a tick is evaluated, or reads the quote that the tick stored.

export async function lockAlertsForEvaluation(client: pg.PoolClient): Promise<void> {
  await client.query("SELECT pg_advisory_xact_lock(hashtext('alerts'))");
}

/** Edits do not block each other. Call this before locking any row, to prevent a deadlock. */
export async function lockAlertsForEdit(client: pg.PoolClient): Promise<void> {
  await client.query("SELECT pg_advisory_xact_lock_shared(hashtext('alerts'))");
}
