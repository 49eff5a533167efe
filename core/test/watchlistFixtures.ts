import { randomUUID } from 'node:crypto';
import { TIER_LIMITS } from '../src/watchlists/limits';

const TIMESTAMP = '2026-09-11T02:00:00.000Z';
const HOLDING_FIELDS = { shares: 1000, cost_price: 500, bought_on: '2024-08-15' };
const SALE_FIELDS = { shares: 400, sale_price: 600, sold_on: '2025-03-03' };

export const FREE_CONTEXT = { limits: TIER_LIMITS.free, timestamp: TIMESTAMP };
export const VIP_CONTEXT = { limits: TIER_LIMITS.vip, timestamp: TIMESTAMP };

/** Returns `count` distinct symbols: 1101, 1102 and so on. */
export function createSymbols(count) {
  return Array.from({ length: count }, (_, index) => String(1101 + index));
}

/** Builds groups, oldest first. Each item gets `holdingCount` holdings and `saleCount` sales. */
export function createGroups(...descriptions) {
  return descriptions.map(({ name, symbols = [], holdingCount = 0, saleCount = 0 }, index) => ({
    id: randomUUID(),
    name: name ?? `Group ${index + 1}`,
    creation_index: index,
    columns: [],
    items: symbols.map((symbol) => ({
      id: randomUUID(),
      symbol,
      added_at: TIMESTAMP,
      holdings: Array.from({ length: holdingCount }, () => ({
        id: randomUUID(),
        ...HOLDING_FIELDS,
      })),
      sales: Array.from({ length: saleCount }, () => ({ id: randomUUID(), ...SALE_FIELDS })),
    })),
  }));
}

/** Returns `{ [group name]: symbols }`. */
export function getSymbolsByGroup(groups) {
  return Object.fromEntries(
    groups.map((group) => [group.name, group.items.map((item) => item.symbol)]),
  );
}

export function createMutation(type, groupId, fields = {}) {
  return { id: randomUUID(), type, group_id: groupId, ...fields };
}

export function createAddItemMutation(groupId, symbol) {
  return createMutation('add_item', groupId, { item_id: randomUUID(), symbol });
}

export function createAddHoldingMutation(groupId, symbol, fields = {}) {
  const holding = { holding_id: randomUUID(), ...HOLDING_FIELDS, ...fields };
  return createMutation('add_holding', groupId, { symbol, ...holding });
}

export function createAddSaleMutation(groupId, symbol, fields = {}) {
  const sale = { sale_id: randomUUID(), ...SALE_FIELDS, ...fields };
  return createMutation('add_sale', groupId, { symbol, ...sale });
}

/** Returns the mutations that create a group and add `symbols` to it. */
export function createGroupMutations(groupId, name, symbols = []) {
  return [
    createMutation('create_group', groupId, { name }),
    ...symbols.map((symbol) => createAddItemMutation(groupId, symbol)),
  ];
}
