import { expect, test } from 'vitest';
import { convertToFormValues, createRuleFormSchema, formatRuleRange } from './ruleForm';

test.each([
  ['pe', { min: ' ', max: '15' }, { max: 15 }],
  ['change_pct', { min: '-3', max: '0' }, { min: -3, max: 0 }],
  ['volume', { min: '1,000', max: '' }, { min: 1_000_000 }],
  ['market_cap', { min: '1.1', max: '' }, { min: 110_000_000 }],
])('parses the bounds of %s %j as %j', (indicator, formValues, expectedBounds) => {
  expect(createRuleFormSchema(indicator, 'zh-TW').parse(formValues)).toEqual({
    indicator,
    ...expectedBounds,
  });
});

test.each([
  [{ min: '', max: '' }, 'min'],
  [{ min: '41,39', max: '50' }, 'min'],
  [{ min: '20', max: '10' }, 'max'],
])('rejects %j at the %s field', (formValues, expectedField) => {
  const { error } = createRuleFormSchema('pe', 'en').safeParse(formValues);

  expect(error.issues.map(({ path }) => path)).toEqual([[expectedField]]);
});

test('shows a stored amount in the input unit of the language', () => {
  expect(convertToFormValues({ indicator: 'market_cap', min: 110_000_000 }, 'en')).toEqual({
    min: '110',
    max: '',
  });
});

test.each([
  [{ min: 0 }, '≥ 0%'],
  [{ max: 15, min: null }, '≤ 15%'],
  [{ min: 10, max: 20 }, '10 – 20%'],
])('formats the bounds %j as %s', (bounds, expectedText) => {
  expect(formatRuleRange({ indicator: 'roe_pct', ...bounds }, 'en')).toBe(expectedText);
});
