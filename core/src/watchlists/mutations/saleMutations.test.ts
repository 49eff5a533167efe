import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  createAddHoldingMutation,
  createAddSaleMutation,
  createGroups,
  createMutation,
  FREE_CONTEXT,
} from '../../../test/watchlistFixtures';
import { applyMutation } from '../applyMutation';
import { listSales } from '../watchlistQueries';

const groups = createGroups({ symbols: ['2330'], holdingCount: 5, saleCount: 1 });
const groupId = groups[0].id;
const sale_id = listSales(groups)[0].id;

test('a sale does not count toward the holding limit', () => {
  const outcome = applyMutation(groups, createAddSaleMutation(groupId, '2330'), FREE_CONTEXT);

  expect(listSales(outcome.groups)).toHaveLength(2);
});

test('a purchase that is sold out still counts toward the holding limit', () => {
  const [group] = createGroups({ symbols: ['2330'], holdingCount: 5, saleCount: 10 });

  const outcome = applyMutation([group], createAddHoldingMutation(group.id, '2330'), FREE_CONTEXT);

  expect(outcome).toEqual({ status: 'rejected', reason: 'holding_limit' });
});

test('rejects the 2,001st sale', () => {
  const [group] = createGroups({ symbols: ['2330'], saleCount: 2000 });

  const outcome = applyMutation([group], createAddSaleMutation(group.id, '2330'), FREE_CONTEXT);

  expect(outcome).toEqual({ status: 'rejected', reason: 'sale_limit' });
});

test.each([
  ['add_sale', [{ shares: 400 }]],
  ['update_sale', [{ shares: 700 }]],
  ['remove_sale', []],
])('applies %s to a sale that exists', (type, expectedSales) => {
  const mutation = { ...createAddSaleMutation(groupId, '2330', { sale_id, shares: 700 }), type };

  expect(listSales(applyMutation(groups, mutation, FREE_CONTEXT).groups)).toMatchObject(
    expectedSales,
  );
});

test("updates one of an item's two sales", () => {
  const [group] = createGroups({ symbols: ['2330'], saleCount: 2 });
  const fields = { sale_id: listSales([group])[1].id, shares: 700 };
  const mutation = { ...createAddSaleMutation(group.id, '2330', fields), type: 'update_sale' };

  const outcome = applyMutation([group], mutation, FREE_CONTEXT);

  expect(listSales(outcome.groups)).toMatchObject([{ shares: 400 }, { shares: 700 }]);
});

test('rejects the update of a sale that is gone', () => {
  const mutation = {
    ...createAddSaleMutation(groupId, '2330', { sale_id: randomUUID() }),
    type: 'update_sale',
  };

  expect(applyMutation(groups, mutation, FREE_CONTEXT).reason).toBe('not_found');
});

test('removing a purchase keeps the sales of its shares', () => {
  const [group] = createGroups({ symbols: ['2330'], holdingCount: 1, saleCount: 1 });
  const holding_id = group.items[0].holdings[0].id;
  const mutation = createMutation('remove_holding', group.id, { symbol: '2330', holding_id });

  expect(listSales(applyMutation([group], mutation, FREE_CONTEXT).groups)).toHaveLength(1);
});
