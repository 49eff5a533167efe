import { expect, test } from 'vitest';
import { convertToFormValues, createTradeFormSchema } from './tradeForm';

const schema = createTradeFormSchema('2026-09-11');
const VALUES = {
  quantity: '1,000',
  unit: 'shares',
  price: '$1,234.56',
  date: '2024-08-15',
};

test('parses typed amounts', () => {
  expect(schema.parse(VALUES)).toEqual({
    shares: 1000,
    price: 1234.56,
    date: '2024-08-15',
  });
});

test('converts lots to shares in decimal', () => {
  expect(schema.parse({ ...VALUES, quantity: '1.005', unit: 'lots' }).shares).toBe(1005);
});

test.each([
  ['quantity', '0'],
  ['quantity', '999,999,999,999'],
  ['price', '41,39'],
  ['price', '-5'],
  ['date', '2026-09-12'],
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
  const trade = { shares, price: 500, date: '2024-08-15' };

  expect(convertToFormValues(trade, hasLots)).toMatchObject(expected);
});
