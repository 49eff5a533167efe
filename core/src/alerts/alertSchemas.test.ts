import { expect, test } from 'vitest';
import { alertRuleSchema, alertUpdateSchema } from './alertSchemas';

test.each([
  ['above', 0],
  ['above', 1e13],
  ['above', '100'],
  ['pct_down', -3],
  ['pct_down', 100],
  ['equals', 100],
])('rejects the rule %s %j', (type, value) => {
  expect(alertRuleSchema.safeParse({ symbol: '2330', type, value }).success).toBe(false);
});

test.each([{}, { state: 'triggered' }, { user_id: 'another' }])(
  'rejects the update %j',
  (update) => {
    expect(alertUpdateSchema.safeParse(update).success).toBe(false);
  },
);
