import { expect, test } from 'vitest';
import { convertToFormValues, createHoldingFormSchema } from './holdingForm';

const schema = createHoldingFormSchema('2026-09-11');
const VALUES = {
  quantity: '1,000',
  unit: 'shares',
  cost_price: '$1,234.56',
  bought_on: '2024-08-15',
};

test('parses typed amounts', () => {
  expect(schema.parse(VALUES)).toEqual({
    shares: 1000,
    cost_price: 1234.56,
    bought_on: '2024-08-15',
  });
});

test('converts lots to shares in decimal', () => {
  expect(schema.parse({ ...VALUES, quantity: '1.005', unit: 'lots' }).shares).toBe(1005);
});

test.each([
  ['quantity', '0'],
  ['quantity', '999,999,999,999'],
  ['cost_price', '41,39'],
  ['cost_price', '-5'],
  ['bought_on', '2026-09-12'],
])('rejects %s "%s"', (fieldName, text) => {
  const { error } = schema.safeParse({ ...VALUES, unit: 'lots', [fieldName]: text });

  expect(error.issues.map((issue) => issue.path)).toEqual([[fieldName]]);
});

test.each([
  [2000, true, { quantity: '2', unit: 'lots' }],
  [2500, true, { quantity: '2500', unit: 'shares' }],
  [2000, false, { quantity: '2000', unit: 'shares' }],
  [0.00000012, false, { quantity: '0.00000012', unit: 'shares' }],
])('shows %d shares, where hasLots is %s, as %o', (shares, hasLots, expected) => {
  const holding = { shares, cost_price: 500, bought_on: '2024-08-15' };

  expect(convertToFormValues(holding, hasLots)).toMatchObject(expected);
});
