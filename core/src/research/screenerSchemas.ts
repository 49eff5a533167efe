import { z } from 'zod';
import { createListSchema, createPageSchema, sortOrderSchema } from '../api/commonSchemas';
import { indicatorKeySchema, INDICATORS } from '../indicators/indicatorCatalog';
import { instrumentSchema } from '../instruments/instrumentSchemas';
import { groupNameSchema, idSchema } from '../watchlists/watchlistSchemas';
import { indicatorValuesSchema } from './indicatorSchemas';

export const MAX_STRATEGY_COUNT = 50;
export const DEFAULT_SORT_KEY = 'market_cap';

/** Bounds are inclusive. A stock whose value is unknown never matches. */
export const screenRuleSchema = z
  .object({ indicator: indicatorKeySchema, min: z.number().nullish(), max: z.number().nullish() })
  .superRefine(({ indicator, min, max }, context) => {
    if ((min ?? -Infinity) > (max ?? Infinity)) {
      const message = `min of ${indicator} must not exceed max, received ${min} and ${max}`;
      context.addIssue({ code: 'custom', path: ['max'], message });
    }
  });
export type ScreenRule = z.infer<typeof screenRuleSchema>;

const screenRulesSchema = z.array(screenRuleSchema).max(INDICATORS.length);

export const screenRequestSchema = z.object({
  rules: screenRulesSchema,
  sort_by: indicatorKeySchema.optional(),
  order: sortOrderSchema.default('desc'),
  limit: z.int().min(1).max(200).default(50),
  cursor: z
    .string()
    .regex(/^\d{1,9}$/, 'must be the next_cursor of a reply')
    .nullish(),
});
export type ScreenRequest = z.infer<typeof screenRequestSchema>;
export type SortOrder = ScreenRequest['order'];

/** `values` has the indicators of the rules, and that of `sort_by`. */
const screenMatchSchema = instrumentSchema.extend({ values: indicatorValuesSchema });
export type ScreenMatch = z.infer<typeof screenMatchSchema>;

export const screenReplySchema = createPageSchema(screenMatchSchema).extend({ total: z.number() });
export type ScreenReply = z.infer<typeof screenReplySchema>;

export const strategyFieldsSchema = z.object({ name: groupNameSchema, rules: screenRulesSchema });
export type StrategyFields = z.infer<typeof strategyFieldsSchema>;

export const strategySchema = strategyFieldsSchema.extend({ id: idSchema });
export type Strategy = z.infer<typeof strategySchema>;

export const strategyListSchema = createListSchema(strategySchema);
