import type { Query, QueryKey } from '@tanstack/react-query';
import { logError } from '../../utils/logError';
import { DAY_MS, MINUTE_MS } from '../../utils/time';
import { isAccessError } from '../api/RequestError';
import type { KeyValueStorage } from '../device/types';
import { queryClient } from './queryClient';

const KEY_PREFIX = 'query.v1.';
const MAX_AGE_MS = 30 * DAY_MS;

interface StoredQuery {
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

export interface QueryPersistence {
  /** Resolves once storage holds the current data of `queryKey`, and rejects when it cannot. */
  saveQuery(queryKey: QueryKey): Promise<void>;
  stop(): void;
}

async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
}

async function restoreQueries(storage: KeyValueStorage, prefix: string): Promise<void> {
  const expiredKeys: string[] = [];
  for (const [key, json] of Object.entries(
    await storage.getMany(await listKeys(storage, prefix)),
  )) {
    const storedQuery: StoredQuery | null = JSON.parse(json ?? 'null');
    if (storedQuery && Date.now() - storedQuery.updatedAt < MAX_AGE_MS) {
      queryClient.setQueryData(storedQuery.queryKey, storedQuery.data, {
        updatedAt: storedQuery.updatedAt,
      });
    } else {
      expiredKeys.push(key);
    }
  }
  await queryClient.invalidateQueries({ refetchType: 'none' });
  await storage.removeMany(expiredKeys);
}

export async function deletePersistedQueries(storage: KeyValueStorage): Promise<void> {
  await storage.removeMany(await listKeys(storage, KEY_PREFIX));
}

/** Restores a user's cache, then mirrors it to storage with one entry per query. */
export async function startQueryPersistence(
  storage: KeyValueStorage,
  userId: string,
): Promise<QueryPersistence> {
  const prefix = `${KEY_PREFIX}${userId}.`;
  const lastWrites = new Map<string, StoredQuery>();
  // The server holds all of this data, so an unreadable cache must not stop the app.
  await restoreQueries(storage, prefix).catch(logError);

  async function writeQuery({ queryKey, queryHash, state }: Query): Promise<void> {
    const storedQuery = { queryKey, data: state.data, updatedAt: state.dataUpdatedAt };
    lastWrites.set(queryHash, storedQuery);
    await storage.setItem(prefix + queryHash, JSON.stringify(storedQuery));
  }

  async function mirrorQuery(query: Query, isRemoved: boolean): Promise<void> {
    const { data, dataUpdatedAt, error } = query.state;
    if (isRemoved || data === undefined || isAccessError(error)) {
      lastWrites.delete(query.queryHash);
      await storage.removeItem(prefix + query.queryHash);
      return;
    }
    // Polling returns identical data every few seconds; its timestamp is saved once a minute.
    const lastWrite = lastWrites.get(query.queryHash);
    if (!lastWrite || lastWrite.data !== data || dataUpdatedAt - lastWrite.updatedAt >= MINUTE_MS) {
      await writeQuery(query);
    }
  }

  const stop = queryClient.getQueryCache().subscribe(({ type, query }) => {
    if ((type === 'updated' || type === 'removed') && !query.meta?.isMemoryOnly) {
      mirrorQuery(query, type === 'removed').catch(logError);
    }
  });

  return {
    stop,
    async saveQuery(queryKey) {
      const query = queryClient.getQueryCache().find({ queryKey });
      if (query?.state.data !== undefined) {
        await writeQuery(query);
      }
    },
  };
}
