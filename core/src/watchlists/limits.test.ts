import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  createAddHoldingMutation,
  createAddItemMutation,
  createGroups,
  createMutation,
  createSymbols,
  FREE_CONTEXT,
  VIP_CONTEXT,
} from '../../test/watchlistFixtures';
import { applyMutation } from './applyMutation';
import { isGroupReadOnly, TIER_LIMITS } from './limits';

describe.each([
  { tier: 'free', context: FREE_CONTEXT, groupCount: 2, itemCount: 20, holdingCount: 5 },
  { tier: 'vip', context: VIP_CONTEXT, groupCount: 20, itemCount: 50, holdingCount: 200 },
])('the $tier tier', ({ context, groupCount, itemCount, holdingCount }) => {
  test.each([
    [groupCount, { status: 'applied' }],
    [groupCount + 1, { status: 'rejected', reason: 'group_limit' }],
  ])('answers group number %d with %o', (groupNumber, expected) => {
    const groups = createGroups(...Array(groupNumber - 1).fill({}));
    const mutation = createMutation('create_group', randomUUID(), { name: 'New' });

    expect(applyMutation(groups, mutation, context)).toMatchObject(expected);
  });

  test.each([
    [itemCount, { status: 'applied' }],
    [itemCount + 1, { status: 'rejected', reason: 'item_limit' }],
  ])('answers item number %d of a group with %o', (itemNumber, expected) => {
    const groups = createGroups({ symbols: createSymbols(itemNumber - 1) });
    const mutation = createAddItemMutation(groups[0].id, '2330');

    expect(applyMutation(groups, mutation, context)).toMatchObject(expected);
  });

  test.each([
    [holdingCount, { status: 'applied' }],
    [holdingCount + 1, { status: 'rejected', reason: 'holding_limit' }],
  ])('answers holding number %d across groups with %o', (holdingNumber, expected) => {
    const groups = createGroups(
      { symbols: ['2330'], holdingCount: holdingNumber - 1 },
      { symbols: ['0050'] },
    );
    const mutation = createAddHoldingMutation(groups[1].id, '0050');

    expect(applyMutation(groups, mutation, context)).toMatchObject(expected);
  });
});

test("rejects a free user's columns", () => {
  const groups = createGroups({});
  const mutation = createMutation('set_columns', groups[0].id, { columns: ['pe'] });

  expect(applyMutation(groups, mutation, FREE_CONTEXT).reason).toBe('vip_required');
});

describe('after VIP expires', () => {
  const [oldest, middle, newest] = createGroups({}, {}, { symbols: ['2330'] });
  const groups = [newest, oldest, middle];

  test('keeps the two oldest groups editable, wherever they were moved', () => {
    const readOnlyFlags = groups.map((group) => isGroupReadOnly(group, groups, TIER_LIMITS.free));

    expect(readOnlyFlags).toEqual([true, false, false]);
  });

  test.each([
    createMutation('rename_group', newest.id, { name: 'Renamed' }),
    createAddItemMutation(newest.id, '2317'),
    createAddHoldingMutation(newest.id, '2330'),
  ])('rejects $type in an extra group', (mutation) => {
    expect(applyMutation(groups, mutation, FREE_CONTEXT).reason).toBe('read_only');
  });

  test('deletes an extra group on request', () => {
    const outcome = applyMutation(groups, createMutation('remove_group', newest.id), FREE_CONTEXT);

    expect(outcome.groups).toEqual([oldest, middle]);
  });
});
