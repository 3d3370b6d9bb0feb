import type { StoreApi } from 'zustand';
import type { KeyValueStorage, Unsubscribe } from '../services/device/types';
import { logError } from '../utils/logError';

/** Loads `store` from `storageKey`, then saves every change until the result is called. */
export async function persistStore<State>(
  store: StoreApi<State>,
  storage: KeyValueStorage,
  storageKey: string,
): Promise<Unsubscribe> {
  const json = await storage.getItem(storageKey);
  store.setState({ ...store.getInitialState(), ...JSON.parse(json ?? '{}') });
  return store.subscribe(state =>
    storage.setItem(storageKey, JSON.stringify(state)).catch(logError),
  );
}
