import { expect, test } from 'vitest';
import { parseTableRow } from './parseTableRow';

/** Parses a row of 2330 from a table that has the columns of `cellsByColumn`. */
function parseCells(cellsByColumn) {
  const row = { symbol: '2330', ...cellsByColumn };
  const columns = Object.fromEntries(Object.keys(row).map((name, index) => [name, index]));
  return parseTableRow(Object.values(row), columns, {
    today: '2026-12-31',
    quantityUnit: 'shares',
  });
}

test.each([
  [{ lots: '500股' }, 500],
  [{ lots: '2', shares: '1' }, 2001],
])('reads %j as %d shares', (cells, expectedShares) => {
  expect(parseCells({ ...cells, price: '100' }).record.trade.shares).toBe(expectedShares);
});

test.each([
  { lots: '2', shares: 'some' },
  { lots: 'two', shares: '500' },
  { lots: '2', shares: '-500' },
  { lots: '2', shares: '1000' },
])('does not guess the shares of %j', (cells) => {
  expect(parseCells({ ...cells, price: '100' }).problem.reason).toBe('invalid_shares');
});

test.each([
  [{ side: 'Buy' }, 'invalid_shares'],
  [{ price: '100' }, 'invalid_shares'],
  [{ shares: '1000' }, 'invalid_price'],
  [{ lots: '1' }, 'invalid_price'],
  [{ quantity: '1000' }, 'invalid_price'],
])('reports the incomplete trade %j as %s', (cells, expectedReason) => {
  expect(parseCells(cells).problem.reason).toBe(expectedReason);
});

test('accepts a trade of today', () => {
  const { record } = parseCells({ date: '2026-12-31', shares: '1000', price: '100' });

  expect(record.trade.date).toBe('2026-12-31');
});

test('reports a group name of 21 characters', () => {
  expect(parseCells({ group: '股'.repeat(21) }).problem.reason).toBe('invalid_group');
});
