import { expect, test } from 'vitest';
import { createListRows, getBlockIndex, listSymbolsAroundBlock } from './globalRows';

const GOLD = { symbol: 'GC=F', group: 'metals' };
const SILVER = { symbol: 'SI=F', group: 'metals' };
const CORN = { symbol: 'ZC=F', group: 'grains' };
const INTEL = { symbol: 'INTC', group: null };

test('puts a heading before each group', () => {
  expect(createListRows([GOLD, SILVER, CORN])).toEqual(['metals', GOLD, SILVER, 'grains', CORN]);
});

test('lists an item of two pages once', () => {
  expect(createListRows([INTEL, { ...INTEL }])).toEqual([INTEL]);
});

test('keeps 75 of 30,000 symbols live, around the first visible row', () => {
  const rows = Array.from({ length: 30_000 }, (_, index) => ({ symbol: `S${index}` }));

  const symbols = listSymbolsAroundBlock(rows, getBlockIndex(20_010));

  expect([symbols.length, symbols[0], symbols.at(-1)]).toEqual([75, 'S19975', 'S20049']);
});
