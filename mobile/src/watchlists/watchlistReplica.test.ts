import {
  createAddHoldingMutation,
  createAddItemMutation,
  createGroupMutations,
  createGroups,
  createMutation,
  createSymbols,
} from '@hongpan/core/test/watchlistFixtures';
import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { WatchlistReplica } from './watchlistReplica';

const USER = { id: randomUUID(), tier: 'free' };
const GROUPS = createGroups({ symbols: ['2330'], holdingCount: 2 });
const GROUP_ID = GROUPS[0].id;
const UNDO_TIMEOUT_MS = 5_000;

function createReplica(saveData = () => Promise.resolve()) {
  const snapshot = { userId: USER.id, groups: GROUPS, isMerging: false, rejections: [] };
  return new WatchlistReplica({ guestGroups: [], snapshot, queues: {} }, USER, {
    createId: randomUUID,
    saveData,
  });
}

async function listQueuedTypes(replica) {
  return (await replica.readSavedQueue(USER.id)).map((mutation) => mutation.type);
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

test('releases a mutation for sending only after it is saved', async () => {
  const events = [];
  const replica = createReplica(async () => {
    await new Promise((resolve) => setTimeout(resolve, 100));
    events.push('saved');
  });
  replica.applyEdits([createAddItemMutation(GROUP_ID, '2317')]);

  replica.readSavedQueue(USER.id).then(() => events.push('released'));
  await vi.runAllTimersAsync();

  expect(events).toEqual(['saved', 'released']);
});

test('applies none of the edits if one is rejected', () => {
  const replica = createReplica();

  const reason = replica.applyEdits(createGroupMutations(randomUUID(), 'Full', createSymbols(21)));

  expect(reason).toBe('item_limit');
  expect(replica.store.getState().groups).toEqual(GROUPS);
});

test('rejects an edit that could not be read back from the device', () => {
  const replica = createReplica();

  expect(replica.applyEdits([createAddHoldingMutation(GROUP_ID, '2330', { shares: NaN })])).toBe(
    'invalid',
  );
});

describe('a staged removal', () => {
  function createReplicaWithStagedRemoval() {
    const replica = createReplica();
    const removal = createMutation('remove_item', GROUP_ID, { symbol: '2330' });
    replica.stageRemoval(removal, UNDO_TIMEOUT_MS, () => undefined);
    return replica;
  }

  test('hides its row before it is queued', () => {
    const replica = createReplicaWithStagedRemoval();

    vi.advanceTimersByTime(UNDO_TIMEOUT_MS - 1);

    expect(replica.store.getState()).toMatchObject({ groups: [{ items: [] }], unsentCount: 0 });
  });

  test('is queued at the undo timeout', async () => {
    const replica = createReplicaWithStagedRemoval();

    vi.advanceTimersByTime(UNDO_TIMEOUT_MS);

    expect(await listQueuedTypes(replica)).toEqual(['remove_item']);
  });

  test('can be undone, holdings included', () => {
    const replica = createReplicaWithStagedRemoval();

    replica.undoRemoval();
    vi.runAllTimers();

    expect(replica.store.getState()).toMatchObject({ groups: GROUPS, unsentCount: 0 });
  });

  test('is queued before the next edit', async () => {
    const replica = createReplicaWithStagedRemoval();

    replica.applyEdits([createAddItemMutation(GROUP_ID, '2330')]);

    expect(await listQueuedTypes(replica)).toEqual(['remove_item', 'add_item']);
  });

  test('is queued for its own user at sign-out', async () => {
    const replica = createReplicaWithStagedRemoval();

    replica.setUser(null);

    expect(await listQueuedTypes(replica)).toEqual(['remove_item']);
  });
});
