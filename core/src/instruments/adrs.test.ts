import { expect, test } from 'vitest';
import { ADR_TERMS, calculateAdrPremium, convertAdrPrice } from './adrs';

test('converts the price of an ADR to TWD per Taiwan share', () => {
  expect(convertAdrPrice(412.5, 32, ADR_TERMS.get('TSM'))).toBe(2640);
});

test('measures the premium from the Taiwan price', () => {
  expect(calculateAdrPremium(2640, 2400)).toBe(10);
});
