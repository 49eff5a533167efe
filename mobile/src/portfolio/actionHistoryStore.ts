import { actionHistoriesSchema } from '@hongpan/core/portfolio/portfolioSchemas';
import { loadPersistentStore } from '../storage/persistentStore';

/** Keeps the corporate actions of the user's holdings on the device, for P/L without a network. */
export function loadActionHistoryStore(onWriteError: () => void) {
  return loadPersistentStore(
    { key: 'hongpan.actionHistories', schema: actionHistoriesSchema, migrations: [] },
    { as_of: '', data_version: 0, items: [] },
    onWriteError,
  );
}
