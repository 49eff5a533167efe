import { z } from 'zod';

const categorySchema = z.enum(['quote', 'technical', 'chip_flow', 'fundamental']);

/** The categories, with `fundamental` divided into five. */
export const indicatorGroupSchema = z.enum([
  'quote',
  'technical',
  'chip_flow',
  'value',
  'profit',
  'growth',
  'safety',
  'efficiency',
]);
export type IndicatorGroup = z.infer<typeof indicatorGroupSchema>;

/** `price` is per share and `amount` is a total, both in the instrument's currency. */
const unitSchema = z.enum([
  'price',
  'amount',
  'percent',
  'times',
  'points',
  'shares',
  'lots',
  'days',
  'quarters',
  'years',
]);
export type IndicatorUnit = z.infer<typeof unitSchema>;

export const indicatorSchema = z.object({
  key: z.string(),
  category: categorySchema,
  group: indicatorGroupSchema,
  unit: unitSchema,
  /** True for a rise or a fall, which is shown with its sign and color. */
  is_signed: z.boolean().optional(),
  /** Absent where neither direction is better. */
  better: z.enum(['higher', 'lower']).optional(),
  name: z.string(),
  name_en: z.string(),
  description: z.string(),
  description_en: z.string(),
});
export type IndicatorDefinition<Key> = z.infer<typeof indicatorSchema> & { key: Key };

export function defineIndicators<const Key extends string>(
  group: IndicatorGroup,
  entries: (Omit<IndicatorDefinition<string>, 'category' | 'group'> & { key: Key })[],
): IndicatorDefinition<Key>[] {
  const category = categorySchema.options.find((option) => option === group) ?? 'fundamental';
  return entries.map((entry) => ({ ...entry, category, group }));
}
