import { useSessionStore } from '../../store/sessionStore';
import type { QueryPersistence } from '../cache/queryPersistence';
import type { KeyValueStorage, Unsubscribe } from '../device/types';
import { subscribeToResume } from '../subscribeToResume';
import { startPrefetcher } from './prefetcher';
import { createQueueStorage } from './queueStorage';
import { createQueueWorker, type QueueWorker } from './queueWorker';
import { openWriteQueue, type WriteQueue } from './writeQueue';

interface SyncOptions {
  storage: KeyValueStorage;
  userId: string;
  queryPersistence: QueryPersistence;
}

interface ActiveSync {
  queue: WriteQueue;
  worker: QueueWorker;
}

let activeSync: ActiveSync | undefined;

export function getActiveSync(): ActiveSync {
  if (!activeSync?.queue.isOpen()) {
    throw new Error('The write queue requires a signed-in user');
  }
  return activeSync;
}

/** Loads the user's write queue, then sends and prefetches until the result is called. */
export async function startSync({
  storage,
  userId,
  queryPersistence,
}: SyncOptions): Promise<Unsubscribe> {
  const { session } = useSessionStore.getState();
  const queue = openWriteQueue(createQueueStorage(storage, userId));
  const worker = createQueueWorker(queue, queryPersistence);
  const prefetcher = startPrefetcher();
  activeSync = { queue, worker };

  function runSync(): void {
    void worker.flushAllExams().then(prefetcher.schedulePrefetch);
  }

  const unsubscribeFromResume = subscribeToResume(runSync);

  function stopSync(): void {
    unsubscribeFromResume();
    prefetcher.stop();
    worker.stop();
    queue.close();
  }

  try {
    await queue.waitUntilLoaded();
  } catch (error) {
    stopSync();
    throw error;
  }
  // A session that ended during the load could not call `stopSync` yet.
  if (useSessionStore.getState().session === session) {
    runSync();
  } else {
    stopSync();
  }
  return stopSync;
}
