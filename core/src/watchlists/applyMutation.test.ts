import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  createAddHoldingMutation,
  createAddItemMutation,
  createAddSaleMutation,
  createGroups,
  createMutation,
  FREE_CONTEXT,
  getSymbolsByGroup,
  VIP_CONTEXT,
} from '../../test/watchlistFixtures';
import { applyMutation } from './applyMutation';

const groups = createGroups(
  { name: 'Tech', symbols: ['2330', '2317', '2454'], holdingCount: 1 },
  { name: 'ETFs' },
);
const [tech, etfs] = groups;
const holdingKey = { symbol: '2330', holding_id: tech.items[0].holdings[0].id };

describe('groups', () => {
  test('appends a new group', () => {
    const mutation = createMutation('create_group', randomUUID(), { name: 'Banks' });

    const outcome = applyMutation(groups, mutation, VIP_CONTEXT);

    expect(outcome.groups[2]).toMatchObject({ name: 'Banks', creation_index: 2, items: [] });
  });

  test('ignores the creation of a group that exists', () => {
    const mutation = createMutation('create_group', tech.id, { name: 'Other' });

    expect(applyMutation(groups, mutation, FREE_CONTEXT)).toEqual({ status: 'applied', groups });
  });

  test.each([
    ['rename_group', { name: 'Chips' }, ['Chips', 'ETFs']],
    ['move_group', { after_group_id: etfs.id }, ['ETFs', 'Tech']],
    ['remove_group', {}, ['ETFs']],
  ])('applies %s', (type, fields, expectedNames) => {
    const outcome = applyMutation(groups, createMutation(type, tech.id, fields), FREE_CONTEXT);

    expect(outcome.groups.map((group) => group.name)).toEqual(expectedNames);
  });

  test("sets a VIP's columns", () => {
    const mutation = createMutation('set_columns', tech.id, { columns: ['pe', 'pb'] });

    const outcome = applyMutation(groups, mutation, VIP_CONTEXT);

    expect(outcome.groups[0].columns).toEqual(['pe', 'pb']);
  });
});

describe('items', () => {
  test('appends a new item', () => {
    const outcome = applyMutation(groups, createAddItemMutation(tech.id, '2303'), FREE_CONTEXT);

    expect(getSymbolsByGroup(outcome.groups).Tech).toEqual(['2330', '2317', '2454', '2303']);
  });

  test('ignores a symbol that its group already has', () => {
    const outcome = applyMutation(groups, createAddItemMutation(tech.id, '2330'), FREE_CONTEXT);

    expect(outcome).toEqual({ status: 'applied', groups });
  });

  test('rejects an item_id that another item has', () => {
    const mutation = { ...createAddItemMutation(etfs.id, '0050'), item_id: tech.items[0].id };

    expect(applyMutation(groups, mutation, FREE_CONTEXT).reason).toBe('invalid');
  });

  test.each([
    ['2330', '2317', ['2317', '2330', '2454']],
    ['2454', '2330', ['2330', '2454', '2317']],
    ['2454', null, ['2454', '2330', '2317']],
    ['2317', '2317', ['2330', '2317', '2454']],
  ])('moves %s after %s', (symbol, after_symbol, expectedSymbols) => {
    const mutation = createMutation('move_item', tech.id, { symbol, after_symbol });

    const outcome = applyMutation(groups, mutation, FREE_CONTEXT);

    expect(getSymbolsByGroup(outcome.groups).Tech).toEqual(expectedSymbols);
  });

  test('removes an item', () => {
    const mutation = createMutation('remove_item', tech.id, { symbol: '2317' });

    const outcome = applyMutation(groups, mutation, FREE_CONTEXT);

    expect(getSymbolsByGroup(outcome.groups).Tech).toEqual(['2330', '2454']);
  });
});

describe('holdings', () => {
  const fields = { shares: 250, cost_price: 612.5, bought_on: '2025-01-02' };

  test('appends a new holding', () => {
    const mutation = createAddHoldingMutation(tech.id, '2330', fields);

    const outcome = applyMutation(groups, mutation, FREE_CONTEXT);

    expect(outcome.groups[0].items[0].holdings[1]).toEqual({ id: mutation.holding_id, ...fields });
  });

  test('ignores the addition of a holding that exists', () => {
    const mutation = createAddHoldingMutation(tech.id, '2330', holdingKey);

    expect(applyMutation(groups, mutation, FREE_CONTEXT)).toEqual({ status: 'applied', groups });
  });

  test('updates a holding', () => {
    const mutation = createMutation('update_holding', tech.id, { ...holdingKey, ...fields });

    const outcome = applyMutation(groups, mutation, FREE_CONTEXT);

    expect(outcome.groups[0].items[0].holdings).toEqual([{ id: holdingKey.holding_id, ...fields }]);
  });

  test("updates one of an item's two holdings", () => {
    const [group] = createGroups({ symbols: ['2330'], holdingCount: 2 });
    const holding_id = group.items[0].holdings[1].id;
    const mutation = createMutation('update_holding', group.id, {
      symbol: '2330',
      holding_id,
      ...fields,
    });

    const outcome = applyMutation([group], mutation, FREE_CONTEXT);

    expect(outcome.groups[0].items[0].holdings).toMatchObject([{ shares: 1000 }, { shares: 250 }]);
  });

  test('removes a holding', () => {
    const mutation = createMutation('remove_holding', tech.id, holdingKey);

    const outcome = applyMutation(groups, mutation, FREE_CONTEXT);

    expect(outcome.groups[0].items[0].holdings).toEqual([]);
  });
});

describe('a target that is gone', () => {
  test.each([
    createMutation('remove_group', randomUUID()),
    createMutation('remove_item', etfs.id, { symbol: '2330' }),
    createMutation('remove_holding', etfs.id, holdingKey),
    createMutation('remove_sale', etfs.id, { symbol: '2330', sale_id: randomUUID() }),
  ])('accepts $type', (mutation) => {
    expect(applyMutation(groups, mutation, FREE_CONTEXT)).toEqual({ status: 'applied', groups });
  });

  test.each([
    createAddItemMutation(randomUUID(), '2330'),
    createAddHoldingMutation(etfs.id, '2330'),
    createAddSaleMutation(etfs.id, '2330'),
    createMutation('move_item', tech.id, { symbol: '0050', after_symbol: null }),
    createMutation('move_group', tech.id, { after_group_id: randomUUID() }),
    createMutation('move_item', tech.id, { symbol: '2330', after_symbol: '0050' }),
    createMutation('update_holding', tech.id, { symbol: '2330', holding_id: randomUUID() }),
  ])('rejects $type', (mutation) => {
    expect(applyMutation(groups, mutation, FREE_CONTEXT).reason).toBe('not_found');
  });
});
