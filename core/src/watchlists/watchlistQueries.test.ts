import { expect, test } from 'vitest';
import { createGroups } from '../../test/watchlistFixtures';
import { findPredecessor, listPurchasedSymbols } from './watchlistQueries';

test('lists each purchased symbol once, and none that is only watched', () => {
  const groups = createGroups(
    { symbols: ['2330', '0050'], holdingCount: 1 },
    { symbols: ['2330'], holdingCount: 1 },
    { symbols: ['2317'] },
  );

  expect(listPurchasedSymbols(groups)).toEqual(['0050', '2330']);
});

test.each([
  [0, undefined],
  [1, '2317'],
  [2, '2454'],
])('the first of three symbols, moved to index %d, follows %s', (newIndex, expectedSymbol) => {
  expect(findPredecessor(['2330', '2317', '2454'], '2330', newIndex)).toBe(expectedSymbol);
});
