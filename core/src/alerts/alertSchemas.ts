import { z } from 'zod';
import { createListSchema, timestampSchema } from '../api/commonSchemas';
import { symbolSchema } from '../instruments/symbols';

export const MAX_ALERT_COUNT = 200;
const MIN_ALERT_VALUE = 1e-12;
const MAX_ALERT_VALUE = 1e12;
/** The decimals that show `MIN_ALERT_VALUE`. */
export const MAX_ALERT_DECIMALS = 12;

export const alertTypeSchema = z.enum(['above', 'below', 'pct_up', 'pct_down']);
export type AlertType = z.infer<typeof alertTypeSchema>;

const alertStateSchema = z.enum(['active', 'triggered', 'off']);

export const alertRuleShape = {
  symbol: symbolSchema,
  type: alertTypeSchema,
  /** A price, or a positive percentage of the reference price: 3 means 3%, up or down. */
  value: z.number().min(MIN_ALERT_VALUE).max(MAX_ALERT_VALUE),
};

export const alertRuleSchema = z
  .object(alertRuleShape)
  .refine(({ type, value }) => type !== 'pct_down' || value < 100, {
    path: ['value'],
    error: 'must be less than 100 for pct_down',
  });
export type AlertRule = z.infer<typeof alertRuleSchema>;

/** An update leaves the alert active, unless it sets `state` to `off`. */
export const alertUpdateSchema = z
  .object({ ...alertRuleShape, state: alertStateSchema.exclude(['triggered']) })
  .partial()
  .refine((update) => Object.keys(update).length > 0, 'must set symbol, type, value or state');
export type AlertUpdate = z.infer<typeof alertUpdateSchema>;

export const alertSchema = z.object({
  id: z.uuid(),
  user_id: z.uuid(),
  ...alertRuleShape,
  state: alertStateSchema,
  last_fired_at: timestampSchema.nullable(),
});
export type Alert = z.infer<typeof alertSchema>;

export const alertListSchema = createListSchema(alertSchema);
