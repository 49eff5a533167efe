import { applyMutations } from '@hongpan/core/watchlists/applyMutation';
import { getUnmergedGroups, planGuestMerge } from '@hongpan/core/watchlists/guestMerge';
import type { MutationContext } from '@hongpan/core/watchlists/mutations/mutationOutcome';
import { rejectionReasonSchema, type Mutation } from '@hongpan/core/watchlists/mutationSchemas';
import {
  queuedMutationSchema,
  type QueuedMutation,
  type SyncReply,
} from '@hongpan/core/watchlists/syncSchemas';
import { watchGroupSchema, type WatchGroup } from '@hongpan/core/watchlists/watchlistSchemas';
import { z } from 'zod';

const rejectionSchema = z.object({ mutation: queuedMutationSchema, reason: rejectionReasonSchema });
export type Rejection = z.infer<typeof rejectionSchema>;

const snapshotSchema = z.object({
  userId: z.string(),
  groups: z.array(watchGroupSchema),
  /** True from when the guest groups are queued until the server has answered for all of them. */
  isMerging: z.boolean(),
  /** The edits that the server refused, until the user dismisses them. */
  rejections: z.array(rejectionSchema),
});

/** The watchlists on the device. They are one stored value, so every transition is atomic. */
export const replicaDataSchema = z.object({
  guestGroups: z.array(watchGroupSchema),
  /** The server's last reply. While it is null, the guest groups are shown and edited. */
  snapshot: snapshotSchema.nullable(),
  /** Unsent mutations by user id. A queue outlives its user's session. */
  queues: z.record(z.string(), z.array(queuedMutationSchema)),
});
export type ReplicaData = z.infer<typeof replicaDataSchema>;

export const EMPTY_REPLICA_DATA: ReplicaData = { guestGroups: [], snapshot: null, queues: {} };

export interface ReplicaContext extends MutationContext {
  createId: () => string;
}

export function getQueue(data: ReplicaData, userId: string): QueuedMutation[] {
  return data.queues[userId] ?? [];
}

export function replaceQueue(
  data: ReplicaData,
  userId: string,
  queue: QueuedMutation[],
): ReplicaData {
  const { [userId]: previousQueue, ...otherQueues } = data.queues;
  return { ...data, queues: queue.length > 0 ? { ...otherQueues, [userId]: queue } : otherQueues };
}

/** Returns the snapshot with its queue applied, or the guest groups if there is no snapshot. */
export function getCurrentGroups(data: ReplicaData, context: MutationContext): WatchGroup[] {
  const { snapshot } = data;
  if (!snapshot) return data.guestGroups;
  return applyMutations(snapshot.groups, getQueue(data, snapshot.userId), context).groups;
}

export function recordMutations(
  data: ReplicaData,
  mutations: Mutation[],
  context: ReplicaContext,
): ReplicaData {
  if (!data.snapshot) {
    return { ...data, guestGroups: applyMutations(data.guestGroups, mutations, context).groups };
  }

  const { userId } = data.snapshot;
  const queuedMutations = mutations.map((mutation) => ({ ...mutation, id: context.createId() }));
  return replaceQueue(data, userId, [...getQueue(data, userId), ...queuedMutations]);
}

/** Guest records are deleted only once a snapshot holds them, so an interruption loses none. */
function finishMerge(data: ReplicaData): ReplicaData {
  const { snapshot } = data;
  if (!snapshot?.isMerging || getQueue(data, snapshot.userId).length > 0) return data;

  const guestGroups = getUnmergedGroups(data.guestGroups, snapshot.groups);
  return { ...data, guestGroups, snapshot: { ...snapshot, isMerging: false } };
}

/** Returns the mutations that would copy guest records into the account now. */
export function planMerge(data: ReplicaData, context: ReplicaContext): Mutation[] {
  return planGuestMerge(
    data.guestGroups,
    getCurrentGroups(data, context),
    context,
    context.createId,
  );
}

export function startMerge(data: ReplicaData, context: ReplicaContext): ReplicaData {
  if (!data.snapshot) return data;

  const mergingData = { ...data, snapshot: { ...data.snapshot, isMerging: true } };
  return finishMerge(recordMutations(mergingData, planMerge(data, context), context));
}

/** Replaces the snapshot and dequeues the answered mutations. The first reply starts the merge. */
export function recordReply(
  data: ReplicaData,
  { user, groups, results }: SyncReply,
  context: ReplicaContext,
): ReplicaData {
  const resultsById = new Map(results.map((result) => [result.id, result]));
  const queue = getQueue(data, user.id);
  const unansweredMutations = queue.filter((mutation) => !resultsById.has(mutation.id));
  const newRejections = queue.flatMap((mutation) => {
    const reason = resultsById.get(mutation.id)?.reason;
    return reason ? { mutation, reason } : [];
  });

  const { isMerging = false, rejections = [] } = data.snapshot ?? {};
  const newData = {
    ...replaceQueue(data, user.id, unansweredMutations),
    snapshot: { userId: user.id, groups, isMerging, rejections: [...rejections, ...newRejections] },
  };
  return data.snapshot ? finishMerge(newData) : startMerge(newData, context);
}
