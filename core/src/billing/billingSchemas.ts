import { z } from 'zod';
import { createListSchema } from '../api/commonSchemas';

const MAX_RECEIPT_LENGTH = 1_000;

export const planIdSchema = z.enum(['monthly', 'yearly']);
export type PlanId = z.infer<typeof planIdSchema>;

const planSchema = z.object({
  id: planIdSchema,
  price: z.number(),
  currency: z.string(),
  duration_months: z.number(),
  trial_days: z.number(),
  /** Where the operator sells activation codes. */
  purchase_url: z.string().optional(),
});
export type Plan = z.infer<typeof planSchema>;

export const planListSchema = createListSchema(planSchema);

export const receiptSubmissionSchema = z.object({
  receipt: z.string().trim().min(1).max(MAX_RECEIPT_LENGTH),
});
