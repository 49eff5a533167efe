import { applyMutation } from '@hongpan/core/watchlists/applyMutation';
import { TIER_LIMITS } from '@hongpan/core/watchlists/limits';
import {
  queuedMutationSchema,
  type MutationResult,
  type QueuedMutation,
  type SyncReply,
} from '@hongpan/core/watchlists/syncSchemas';
import type { WatchGroup } from '@hongpan/core/watchlists/watchlistSchemas';
import type { User } from '@hongpan/core/auth/authSchemas';
import type pg from 'pg';
import { z } from 'zod';
import { lockUser } from '../auth/users';
import { runInTransaction } from '../database/pool';
import type { ServerContext } from '../serverContext';
import { saveGroups, selectGroups } from './storedGroups';
import { createResult, insertResults, selectResults } from './storedResults';

const identifiedObjectSchema = z.object({ id: z.string() });

/** Applies each mutation that has no stored result. Returns the stored and the new results. */
async function applyNewMutations(
  client: pg.PoolClient,
  user: User,
  mutations: QueuedMutation[],
  time: number,
): Promise<MutationResult[]> {
  if (mutations.length === 0) return [];

  const context = { limits: TIER_LIMITS[user.tier], timestamp: new Date(time).toISOString() };
  const mutationIds = mutations.map((mutation) => mutation.id);
  const storedResults = await selectResults(client, user.id, mutationIds);
  const storedGroups = await selectGroups(client, user.id);

  let groups: WatchGroup[] = storedGroups;
  const newResults: MutationResult[] = [];
  const handledIds = new Set(storedResults.map((result) => result.id));
  for (const mutation of mutations) {
    if (handledIds.has(mutation.id)) continue;
    handledIds.add(mutation.id);

    const outcome = applyMutation(groups, mutation, context);
    if (outcome.status === 'applied') groups = outcome.groups;
    newResults.push(
      createResult(mutation.id, outcome.status === 'applied' ? null : outcome.reason),
    );
  }

  await saveGroups(client, user.id, storedGroups, groups);
  await insertResults(client, user.id, newResults);
  return [...storedResults, ...newResults];
}

/** Applies a batch in one transaction. The reply has one result for each of `inputs`, in order. */
export function syncWatchlists(
  { pool, clock }: Pick<ServerContext, 'pool' | 'clock'>,
  userId: string,
  inputs: unknown[],
): Promise<SyncReply> {
  const parsedMutations = inputs.map((input) => queuedMutationSchema.safeParse(input).data);
  const validMutations = parsedMutations.filter((mutation) => mutation !== undefined);

  return runInTransaction(pool, async (client) => {
    const time = clock.getTime();
    const user = await lockUser(client, userId, time);
    const validResults = await applyNewMutations(client, user, validMutations, time);

    const results = inputs.map((input, index) => {
      const result = validResults.find(({ id }) => id === parsedMutations[index]?.id);
      const inputId = identifiedObjectSchema.safeParse(input).data?.id ?? null;
      return result ? { ...result, id: inputId } : createResult(inputId, 'invalid');
    });
    return { results, groups: await selectGroups(client, userId), user };
  });
}
