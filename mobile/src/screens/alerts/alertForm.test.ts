import { expect, test } from 'vitest';
import { alertFormSchema, convertToFormValues } from './alertForm';

const FIELDS = { symbol: '2330', type: 'above', price: '1,000', percent: '3.5' };

test.each([
  ['below', 1000],
  ['pct_down', 3.5],
])('a rule of type %s takes the value %d', (type, value) => {
  expect(alertFormSchema.parse({ ...FIELDS, type })).toEqual({ symbol: '2330', type, value });
});

test.each([
  [{ price: '' }, 'price'],
  [{ price: '41,39' }, 'price'],
  [{ price: '0' }, 'price'],
  [{ type: 'pct_down', percent: '100' }, 'percent'],
])('%j is an error of the field %s', (fields, fieldName) => {
  const { error } = alertFormSchema.safeParse({ ...FIELDS, ...fields });

  expect(error.issues).toMatchObject([{ path: [fieldName] }]);
});

test('a small price is edited without an exponent', () => {
  expect(convertToFormValues({ symbol: 'SHIB-USD', type: 'above', value: 1e-7 }).price).toBe(
    '0.0000001',
  );
});
