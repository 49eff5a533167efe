import { expect, test } from 'vitest';
import { groupNameSchema, holdingFieldsSchema } from './watchlistSchemas';

test('counts a group name in code points, after trimming', () => {
  const name = '📈'.repeat(20);

  expect(groupNameSchema.parse(`  ${name} `)).toBe(name);
});

test.each([
  ['21 code points', '股'.repeat(21)],
  ['only spaces', '   '],
  ['a NUL character', 'a\u0000b'],
  ['a lone surrogate', 'a\ud83d'],
])('rejects a group name with %s', (_description, name) => {
  expect(groupNameSchema.safeParse(name).success).toBe(false);
});

test.each([
  { shares: 0 },
  { shares: -1 },
  { cost_price: 0 },
  { cost_price: -0.5 },
  { bought_on: '2024-02-30' },
  { bought_on: '0000-01-01' },
])('rejects a holding with %o', (invalidField) => {
  const holding = { shares: 1000, cost_price: 500, bought_on: '2024-08-15', ...invalidField };

  expect(holdingFieldsSchema.safeParse(holding).success).toBe(false);
});
