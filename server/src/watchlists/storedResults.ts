import type { RejectionReason } from '@hongpan/core/watchlists/mutationSchemas';
import type { MutationResult } from '@hongpan/core/watchlists/syncSchemas';
import type pg from 'pg';

export function createResult(id: string | null, reason: RejectionReason | null): MutationResult {
  return reason ? { id, status: 'rejected', reason } : { id, status: 'applied' };
}

/** Returns the results of those `mutationIds` that an earlier request of the user included. */
export async function selectResults(
  client: pg.PoolClient,
  userId: string,
  mutationIds: string[],
): Promise<MutationResult[]> {
  const { rows } = await client.query<{ id: string; reason: RejectionReason | null }>(
    'SELECT id, reason FROM mutation_results WHERE user_id = $1 AND id = ANY ($2)',
    [userId, mutationIds],
  );
  return rows.map((row) => createResult(row.id, row.reason));
}

export async function insertResults(
  client: pg.PoolClient,
  userId: string,
  results: MutationResult[],
): Promise<void> {
  await client.query(
    `INSERT INTO mutation_results (user_id, id, reason)
     SELECT $1, * FROM unnest($2::uuid[], $3::text[])`,
    [userId, results.map((result) => result.id), results.map((result) => result.reason)],
  );
}
