import type { StoredGroup } from '@hongpan/core/watchlists/syncSchemas';
import type { WatchGroup } from '@hongpan/core/watchlists/watchlistSchemas';
import type pg from 'pg';

type StoredItem = StoredGroup['items'][number];
type StoredHolding = StoredItem['holdings'][number];
type StoredSale = StoredItem['sales'][number];

/** The caller holds the user's row lock, which keeps the four reads consistent. */
export async function selectGroups(client: pg.PoolClient, userId: string): Promise<StoredGroup[]> {
  const groups = await client.query<Omit<StoredGroup, 'items'>>(
    `SELECT id, user_id, name, position, creation_index, columns
     FROM watch_groups WHERE user_id = $1 ORDER BY position`,
    [userId],
  );
  const items = await client.query<Omit<StoredItem, 'holdings' | 'sales'>>(
    `SELECT id, group_id, symbol, position, added_at
     FROM watch_items WHERE user_id = $1 ORDER BY position`,
    [userId],
  );
  const holdings = await client.query<StoredHolding>(
    `SELECT id, item_id, shares, cost_price, bought_on
     FROM holdings WHERE user_id = $1 ORDER BY position`,
    [userId],
  );
  const sales = await client.query<StoredSale>(
    `SELECT id, item_id, shares, sale_price, sold_on
     FROM sales WHERE user_id = $1 ORDER BY position`,
    [userId],
  );

  return groups.rows.map((group) => ({
    ...group,
    items: items.rows
      .filter((item) => item.group_id === group.id)
      .map((item) => ({
        ...item,
        holdings: holdings.rows.filter((holding) => holding.item_id === item.id),
        sales: sales.rows.filter((sale) => sale.item_id === item.id),
      })),
  }));
}

/** Properties of a row that are not columns of the table are ignored. */
async function insertRows(
  client: pg.PoolClient,
  tableName: 'watch_groups' | 'watch_items' | 'holdings' | 'sales',
  rows: object[],
): Promise<void> {
  await client.query(
    `INSERT INTO ${tableName} SELECT * FROM json_populate_recordset(NULL::${tableName}, $1)`,
    [JSON.stringify(rows)],
  );
}

/**
 * Replaces `storedGroups` with `groups`, rewriting only the groups that changed or moved.
 * `applyMutation` returns the same object for a group that it did not change.
 */
export async function saveGroups(
  client: pg.PoolClient,
  userId: string,
  storedGroups: WatchGroup[],
  groups: WatchGroup[],
): Promise<void> {
  const unchangedIds = groups
    .filter((group, position) => group === storedGroups[position])
    .map((group) => group.id);

  const groupRows = groups
    .map((group, position) => ({ ...group, user_id: userId, position }))
    .filter((group) => !unchangedIds.includes(group.id));
  const itemRows = groupRows.flatMap((group) =>
    group.items.map((item, position) => ({
      ...item,
      user_id: userId,
      group_id: group.id,
      position,
    })),
  );
  const listTradeRows = (tableName: 'holdings' | 'sales') =>
    itemRows.flatMap((item) =>
      item[tableName].map((trade, position) => ({
        ...trade,
        user_id: userId,
        item_id: item.id,
        position,
      })),
    );

  // The deletion cascades to items, holdings and sales.
  await client.query('DELETE FROM watch_groups WHERE user_id = $1 AND id <> ALL ($2)', [
    userId,
    unchangedIds,
  ]);
  await insertRows(client, 'watch_groups', groupRows);
  await insertRows(client, 'watch_items', itemRows);
  await insertRows(client, 'holdings', listTradeRows('holdings'));
  await insertRows(client, 'sales', listTradeRows('sales'));
}
