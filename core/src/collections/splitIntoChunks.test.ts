import { expect, test } from 'vitest';
import { splitIntoChunks } from './splitIntoChunks';

test('puts the remainder in a last chunk', () => {
  expect(splitIntoChunks([1, 2, 3], 2)).toEqual([[1, 2], [3]]);
});

test('returns no chunk for no items', () => {
  expect(splitIntoChunks([], 2)).toEqual([]);
});
