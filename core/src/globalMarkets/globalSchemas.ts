import { z } from 'zod';
import { createPageSchema } from '../api/commonSchemas';
import { instrumentSchema } from '../instruments/instrumentSchemas';
import { quoteSchema } from '../quotes/quoteSchemas';

export const GLOBAL_PAGE_SIZE = 50;

export const globalCategorySchema = z.enum([
  'indices',
  'fx',
  'us',
  'hk',
  'china',
  'adrs',
  'commodities',
  'crypto',
]);
export type GlobalCategory = z.infer<typeof globalCategorySchema>;

/** The headings within the indices, FX and commodities, in the order that they are listed. */
export const globalGroupSchema = z.enum([
  'us',
  'japan',
  'korea',
  'hong_kong',
  'shanghai',
  'shenzhen',
  'in_twd',
  'per_usd',
  'metals',
  'energy',
  'grains',
  'other',
]);
export type GlobalGroup = z.infer<typeof globalGroupSchema>;

const globalItemSchema = instrumentSchema.extend({
  group: globalGroupSchema.nullable(),
  quote: quoteSchema.nullable(),
});
export type GlobalItem = z.infer<typeof globalItemSchema>;

export const globalPageSchema = createPageSchema(globalItemSchema);
