import { z } from 'zod';
import { userSchema } from '../auth/authSchemas';
import { mutationSchema, rejectionReasonSchema } from './mutationSchemas';
import {
  holdingSchema,
  idSchema,
  saleSchema,
  watchGroupSchema,
  watchItemSchema,
} from './watchlistSchemas';

export const MAX_MUTATIONS_PER_REQUEST = 100;

/** A mutation with the id by which the server recognizes a retry. */
export const queuedMutationSchema = z.object({ id: idSchema }).and(mutationSchema);
export type QueuedMutation = z.infer<typeof queuedMutationSchema>;

/** Mutations are validated one by one, so that a malformed one does not block the others. */
export const syncRequestSchema = z.object({
  mutations: z.array(z.unknown()).max(MAX_MUTATIONS_PER_REQUEST).default([]),
});

const mutationResultSchema = z.object({
  /** Null for a mutation that was sent without an id. */
  id: z.string().nullable(),
  status: z.enum(['applied', 'rejected']),
  reason: rejectionReasonSchema.optional(),
});
export type MutationResult = z.infer<typeof mutationResultSchema>;

const storedItemSchema = watchItemSchema.extend({
  group_id: idSchema,
  position: z.number(),
  holdings: z.array(holdingSchema.extend({ item_id: idSchema })),
  sales: z.array(saleSchema.extend({ item_id: idSchema })),
});

const storedGroupSchema = watchGroupSchema.extend({
  user_id: idSchema,
  position: z.number(),
  items: z.array(storedItemSchema),
});
export type StoredGroup = z.infer<typeof storedGroupSchema>;

export const syncReplySchema = z.object({
  results: z.array(mutationResultSchema),
  groups: z.array(storedGroupSchema),
  /** Carries the tier whose limits the server applied. */
  user: userSchema,
});
export type SyncReply = z.infer<typeof syncReplySchema>;
