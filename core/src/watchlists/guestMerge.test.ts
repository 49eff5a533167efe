import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  createGroups,
  createSymbols,
  FREE_CONTEXT,
  getSymbolsByGroup,
  VIP_CONTEXT,
} from '../../test/watchlistFixtures';
import { applyMutations } from './applyMutation';
import { getUnmergedGroups, planGuestMerge } from './guestMerge';
import { listHoldings, listSales } from './watchlistQueries';

function mergeGroups(guestGroups, accountGroups, context = FREE_CONTEXT) {
  const mutations = planGuestMerge(guestGroups, accountGroups, context, randomUUID);
  const { groups } = applyMutations(accountGroups, mutations, context);
  return { mergedGroups: groups, unmergedGroups: getUnmergedGroups(guestGroups, groups) };
}

test('merges groups by name without duplicate symbols', () => {
  const guestGroups = createGroups(
    { name: 'Tech', symbols: ['2330', '2454'] },
    { name: 'ETFs', symbols: ['0050'] },
  );
  const accountGroups = createGroups({ name: 'Tech', symbols: ['2317', '2330'] });

  const { mergedGroups, unmergedGroups } = mergeGroups(guestGroups, accountGroups);

  expect(getSymbolsByGroup(mergedGroups)).toEqual({
    Tech: ['2317', '2330', '2454'],
    ETFs: ['0050'],
  });
  expect(unmergedGroups).toEqual([]);
});

test('plans nothing for a merge that is repeated', () => {
  const guestGroups = createGroups({ symbols: ['2330'], holdingCount: 2, saleCount: 1 });
  const { mergedGroups } = mergeGroups(guestGroups, []);

  expect(planGuestMerge(guestGroups, mergedGroups, FREE_CONTEXT, randomUUID)).toEqual([]);
});

test('leaves nothing unmerged after the account renames a merged group', () => {
  const guestGroups = createGroups({ name: 'Tech', symbols: ['2330'] });
  const [mergedGroup] = mergeGroups(guestGroups, []).mergedGroups;

  expect(getUnmergedGroups(guestGroups, [{ ...mergedGroup, name: 'Chips' }])).toEqual([]);
});

test('leaves the groups and items that exceed the limits unmerged', () => {
  const guestGroups = createGroups(
    { name: 'Tech', symbols: ['2330', '2454'] },
    { name: 'ETFs', symbols: ['0050'] },
  );
  const accountGroups = createGroups({ name: 'Tech', symbols: createSymbols(19) }, {});

  const { unmergedGroups } = mergeGroups(guestGroups, accountGroups);

  expect(getSymbolsByGroup(unmergedGroups)).toEqual({ Tech: ['2454'], ETFs: ['0050'] });
});

test('leaves the holdings that exceed the limit unmerged', () => {
  const guestGroups = createGroups({ symbols: ['2330'], holdingCount: 3 });
  const accountGroups = createGroups({ symbols: ['2330'], holdingCount: 4 });

  const { unmergedGroups } = mergeGroups(guestGroups, accountGroups);

  expect(listHoldings(unmergedGroups)).toHaveLength(2);
});

test('merges the sales of a symbol that the account already has', () => {
  const guestGroups = createGroups({ symbols: ['2330'], saleCount: 2 });

  const { mergedGroups, unmergedGroups } = mergeGroups(
    guestGroups,
    createGroups({ symbols: ['2330'] }),
  );

  expect(listSales(mergedGroups)).toEqual(listSales(guestGroups));
  expect(unmergedGroups).toEqual([]);
});

test('leaves a sale unmerged while one of its purchases exceeds the limit', () => {
  const guestGroups = createGroups({ symbols: ['2330'], holdingCount: 2, saleCount: 1 });
  const accountGroups = createGroups({ symbols: ['2330'], holdingCount: 4 });

  const { unmergedGroups } = mergeGroups(guestGroups, accountGroups);

  expect(listSales(unmergedGroups)).toHaveLength(1);
});

test('merges the remainder after an upgrade', () => {
  const guestGroups = createGroups({ symbols: ['2330'], holdingCount: 3 });
  const firstMerge = mergeGroups(guestGroups, createGroups({ symbols: ['2330'], holdingCount: 4 }));

  const secondMerge = mergeGroups(firstMerge.unmergedGroups, firstMerge.mergedGroups, VIP_CONTEXT);

  expect(listHoldings(secondMerge.mergedGroups)).toHaveLength(7);
  expect(secondMerge.unmergedGroups).toEqual([]);
});

test('merges an empty group', () => {
  const { mergedGroups } = mergeGroups(createGroups({ name: 'Ideas' }), []);

  expect(getSymbolsByGroup(mergedGroups)).toEqual({ Ideas: [] });
});
