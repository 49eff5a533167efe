import { expect, test } from 'vitest';
import { createRandom } from './random';

test('equal keys give equal draws', () => {
  expect(createRandom('bars 2330').drawNormal(1)).toBe(createRandom('bars 2330').drawNormal(1));
});

test('different keys give different draws', () => {
  expect(createRandom('bars 2330').drawNormal(1)).not.toBe(createRandom('bars 2317').drawNormal(1));
});
