import { createStore, type StoreApi } from 'zustand/vanilla';
import { readStoredValue, writeStoredValue, type StoredValueFormat } from './storedValue';

/** Returns a store that starts from the value on the device and saves every change. */
export async function loadPersistentStore<State extends object>(
  format: StoredValueFormat<State>,
  defaultState: State,
  onWriteError: () => void,
): Promise<StoreApi<State>> {
  const storedState = await readStoredValue(format);
  const store = createStore(() => storedState ?? defaultState);
  store.subscribe((state) => {
    writeStoredValue(format, state).catch(onWriteError);
  });
  return store;
}
