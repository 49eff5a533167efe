import { z } from 'zod';
import { indicatorKeySchema } from '../indicators/indicatorCatalog';
import { dataDatesSchema } from './indicatorSchemas';

export const dimensionKeySchema = z.enum([
  'profitability',
  'growth',
  'safety',
  'efficiency',
  'value',
  'momentum',
]);
export type DimensionKey = z.infer<typeof dimensionKeySchema>;

const scoreSchema = z.object({
  /** From 0 to 100. */
  score: z.number().nullable(),
  /** Why `score` is null. */
  reason: z.enum(['not_applicable', 'not_enough_data']).nullable(),
});
export type Score = z.infer<typeof scoreSchema>;

const metricSchema = scoreSchema.extend({
  key: indicatorKeySchema,
  value: z.number().nullable(),
  /** The stocks that the score ranks among, this one included. */
  peers: z.object({ scope: z.enum(['sector', 'market']), count: z.number() }).nullable(),
});
export type HealthMetric = z.infer<typeof metricSchema>;

const dimensionSchema = scoreSchema.extend({
  key: dimensionKeySchema,
  metrics: z.array(metricSchema),
});
export type HealthDimension = z.infer<typeof dimensionSchema>;

export const healthCheckSchema = scoreSchema.extend({
  symbol: z.string(),
  is_financial: z.boolean(),
  dimensions: z.array(dimensionSchema),
  as_of: dataDatesSchema,
});
export type HealthCheck = z.infer<typeof healthCheckSchema>;
