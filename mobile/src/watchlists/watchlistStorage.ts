import type { User } from '@hongpan/core/auth/authSchemas';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { loadPersistentStore } from '../storage/persistentStore';
import { readStoredValue, writeStoredValue } from '../storage/storedValue';
import { EMPTY_REPLICA_DATA, replicaDataSchema } from './replicaData';
import { WatchlistReplica } from './watchlistReplica';

const REPLICA_FORMAT = { key: 'hongpan.watchlists', schema: replicaDataSchema, migrations: [] };

const SELECTED_GROUP_FORMAT = {
  key: 'hongpan.selectedGroup',
  schema: z.object({ groupId: z.string().nullable() }),
  migrations: [],
};

export async function loadWatchlistReplica(user: User | null, onWriteError: () => void) {
  const data = await readStoredValue(REPLICA_FORMAT);
  return new WatchlistReplica(data ?? EMPTY_REPLICA_DATA, user, {
    createId: randomUUID,
    saveData: (newData) => writeStoredValue(REPLICA_FORMAT, newData).catch(onWriteError),
  });
}

export function loadSelectedGroupStore(onWriteError: () => void) {
  return loadPersistentStore(SELECTED_GROUP_FORMAT, { groupId: null }, onWriteError);
}
