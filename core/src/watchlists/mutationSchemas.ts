import { z } from 'zod';
import { symbolSchema } from '../instruments/symbols';
import {
  columnKeysSchema,
  groupNameSchema,
  holdingFieldsSchema,
  idSchema,
  saleFieldsSchema,
} from './watchlistSchemas';

const groupKey = { group_id: idSchema };
// An item is addressed by its symbol, because two devices that add one symbol give it two ids.
const itemKey = { ...groupKey, symbol: symbolSchema };
const holdingKey = { ...itemKey, holding_id: idSchema };
const saleKey = { ...itemKey, sale_id: idSchema };

/** One edit of a user's watchlists. A move names its predecessor, or null for the first position. */
export const mutationSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('create_group'), ...groupKey, name: groupNameSchema }),
  z.object({ type: z.literal('rename_group'), ...groupKey, name: groupNameSchema }),
  z.object({ type: z.literal('move_group'), ...groupKey, after_group_id: idSchema.nullable() }),
  z.object({ type: z.literal('set_columns'), ...groupKey, columns: columnKeysSchema }),
  z.object({ type: z.literal('remove_group'), ...groupKey }),
  z.object({ type: z.literal('add_item'), ...itemKey, item_id: idSchema }),
  z.object({ type: z.literal('move_item'), ...itemKey, after_symbol: symbolSchema.nullable() }),
  z.object({ type: z.literal('remove_item'), ...itemKey }),
  z.object({ type: z.literal('add_holding'), ...holdingKey, ...holdingFieldsSchema.shape }),
  z.object({ type: z.literal('update_holding'), ...holdingKey, ...holdingFieldsSchema.shape }),
  z.object({ type: z.literal('remove_holding'), ...holdingKey }),
  z.object({ type: z.literal('add_sale'), ...saleKey, ...saleFieldsSchema.shape }),
  z.object({ type: z.literal('update_sale'), ...saleKey, ...saleFieldsSchema.shape }),
  z.object({ type: z.literal('remove_sale'), ...saleKey }),
]);
export type Mutation = z.infer<typeof mutationSchema>;
export type MutationOfType<Type extends Mutation['type']> = Extract<Mutation, { type: Type }>;

export const rejectionReasonSchema = z.enum([
  'group_limit',
  'item_limit',
  'holding_limit',
  'sale_limit',
  'read_only',
  'vip_required',
  'not_found',
  'invalid',
]);
export type RejectionReason = z.infer<typeof rejectionReasonSchema>;
