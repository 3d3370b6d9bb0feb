// STUB
import type { QueryPersistence } from '../cache/queryPersistence';
import type { KeyValueStorage, Unsubscribe } from '../device/types';

export interface SyncOptions {
  storage: KeyValueStorage;
  userId: string;
  queryPersistence: QueryPersistence;
}

export async function startSync(_options: SyncOptions): Promise<Unsubscribe> {
  return () => {};
}
