import { VIP_CONTEXT } from '@hongpan/core/test/watchlistFixtures';
import { applyMutations } from '@hongpan/core/watchlists/applyMutation';
import { startTestServer } from '@hongpan/server/test/testServer';
import { signInTestUser } from '@hongpan/server/test/testUsers';
import { syncWatchlists } from '@hongpan/server/watchlists/syncWatchlists';
import fastCheck from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { SyncDevice } from '../../test/syncDevice';

const SEED = 2330;
const SYMBOLS = ['2330', '2317', '2454', '0050'];

// Additions are listed more than once, so that the lists grow and reach the free limits.
const ACTIONS = [
  ...['restart', 'restart', 'sync', 'create_group', 'rename_group', 'move_group', 'remove_group'],
  ...['add_item', 'add_item', 'add_item', 'move_item', 'remove_item'],
  ...[
    'add_holding',
    'add_holding',
    'add_holding',
    'add_holding',
    'update_holding',
    'remove_holding',
  ],
  ...['add_sale', 'add_sale', 'update_sale', 'remove_sale'],
];

const stepArbitrary = fastCheck.record({
  deviceIndex: fastCheck.nat(1),
  network: fastCheck.constantFrom('online', 'losesRequests', 'losesReplies'),
  action: fastCheck.constantFrom(...ACTIONS),
  groupNumber: fastCheck.nat(11),
  itemNumber: fastCheck.nat(11),
  valueNumber: fastCheck.nat(11),
});

/** Builds the step's edit on records that the device shows, creating first what it lacks. */
function createEdit(groups, { action: type, groupNumber, itemNumber, valueNumber }) {
  const selectElement = (elements, number) => elements[number % elements.length];
  const name = `Group ${valueNumber}`;

  const group = selectElement(groups, groupNumber);
  if (!group || type === 'create_group')
    return { type: 'create_group', group_id: randomUUID(), name };
  const groupEdit = { type, group_id: group.id };
  if (type === 'rename_group') return { ...groupEdit, name };
  if (type === 'move_group')
    return { ...groupEdit, after_group_id: selectElement(groups, valueNumber).id };
  if (type === 'remove_group') return groupEdit;

  const item = selectElement(group.items, itemNumber);
  if (!item || type === 'add_item') {
    return {
      ...groupEdit,
      type: 'add_item',
      item_id: randomUUID(),
      symbol: selectElement(SYMBOLS, valueNumber),
    };
  }
  const itemEdit = { ...groupEdit, symbol: item.symbol };
  if (type === 'move_item')
    return { ...itemEdit, after_symbol: selectElement(group.items, valueNumber).symbol };
  if (type === 'remove_item') return itemEdit;

  if (type.endsWith('_sale')) {
    const sale = selectElement(item.sales, valueNumber);
    const fields = { shares: valueNumber + 1, sale_price: 600, sold_on: '2025-03-03' };
    if (!sale || type === 'add_sale')
      return { ...itemEdit, type: 'add_sale', sale_id: randomUUID(), ...fields };
    return { ...itemEdit, sale_id: sale.id, ...(type === 'update_sale' && fields) };
  }

  const holding = selectElement(item.holdings, valueNumber);
  const fields = { shares: valueNumber + 1, cost_price: 500, bought_on: '2024-08-15' };
  if (!holding || type === 'add_holding')
    return { ...itemEdit, type: 'add_holding', holding_id: randomUUID(), ...fields };
  return { ...itemEdit, holding_id: holding.id, ...(type === 'update_holding' && fields) };
}

/** Returns what a user sees of `groups`. */
function summarizeGroups(groups) {
  return groups.map(({ id, name, items }) => ({
    id,
    name,
    items: items.map(({ symbol, holdings, sales }) => ({
      symbol,
      holdings: holdings.map((holding) => [holding.id, holding.shares]),
      sales: sales.map((sale) => [sale.id, sale.shares, sale.sale_price, sale.sold_on]),
    })),
  }));
}

async function runScenario(server, steps) {
  const session = await signInTestUser(server);
  const devices = [new SyncDevice(server), new SyncDevice(server)];
  const acceptedEdits = [[], []];
  // Each mutation, with the result of its first delivery, in the order of first delivery.
  const deliveriesById = new Map();
  for (const device of devices) {
    device.onServerReply = (mutations, { results }) => {
      for (const [index, { id, ...edit }] of mutations.entries()) {
        if (!deliveriesById.has(id)) deliveriesById.set(id, { device, edit, ...results[index] });
      }
    };
    await device.signIn(session);
  }

  for (const step of steps) {
    const device = devices[step.deviceIndex];
    device.network = step.network;
    if (step.action === 'restart') await device.restartApp();
    else if (step.action === 'sync') await device.requestSync();
    else {
      const edit = createEdit(device.getState().groups, step);
      if ((await device.applyEdits(edit)) === null) acceptedEdits[step.deviceIndex].push(edit);
    }
    // A timed retry must not reach the server between steps, or a run would not be repeatable.
    device.network = 'losesRequests';
  }
  for (const device of [...devices, ...devices]) await device.requestSync('online');

  const { groups: serverGroups } = await syncWatchlists(server, session.user.id, []);
  return { devices, acceptedEdits, deliveries: [...deliveriesById.values()], serverGroups };
}

test('two devices end equal to the server, with no accepted edit lost or doubled', async () => {
  const server = await startTestServer();
  const stepsArbitrary = fastCheck.array(stepArbitrary, { maxLength: 60, size: 'max' });

  const property = fastCheck.asyncProperty(stepsArbitrary, async (steps) => {
    const { devices, acceptedEdits, deliveries, serverGroups } = await runScenario(server, steps);

    const appliedEdits = deliveries
      .filter(({ status }) => status === 'applied')
      .map(({ edit }) => edit);
    const expectedGroups = summarizeGroups(applyMutations([], appliedEdits, VIP_CONTEXT).groups);
    expect(summarizeGroups(serverGroups)).toEqual(expectedGroups);

    for (const [deviceIndex, device] of devices.entries()) {
      const { groups, rejections } = device.getState();
      const ownDeliveries = deliveries.filter((delivery) => delivery.device === device);
      const rejectedIds = ownDeliveries
        .filter(({ status }) => status === 'rejected')
        .map(({ id }) => id);
      expect(summarizeGroups(groups)).toEqual(expectedGroups);
      expect(ownDeliveries.map(({ edit }) => edit)).toEqual(acceptedEdits[deviceIndex]);
      expect(rejections.map(({ mutation }) => mutation.id)).toEqual(rejectedIds);
    }
  });

  await fastCheck.assert(property, { seed: SEED, numRuns: 40, unbiased: true });
}, 180_000);
