import type { QueueItem } from '../../store/queueStore';
import { logError } from '../../utils/logError';
import type { KeyValueStorage } from '../device/types';

const KEY_PREFIX = 'queue.v1.';

interface StoredEntry {
  sequenceNumber: number;
  item: QueueItem;
}

export interface QueueStorage {
  /** Returns the items in the order in which they were first written. */
  readItems(): Promise<QueueItem[]>;
  writeChanges(storedItems: QueueItem[], nextItems: QueueItem[]): Promise<void>;
}

/** An unreadable entry is skipped, so that it does not block the others. */
function parseEntry(json: string | null): StoredEntry[] {
  try {
    return json === null ? [] : [JSON.parse(json)];
  } catch (error) {
    logError(error);
    return [];
  }
}

/** Each item has its own entry, so a tap writes one small value however long the queue is. */
export function createQueueStorage(storage: KeyValueStorage, userId: string): QueueStorage {
  const prefix = `${KEY_PREFIX}${userId}.`;
  const sequenceNumbers = new Map<string, number>();
  let lastSequenceNumber = 0;

  function getKey(item: QueueItem): string {
    return prefix + item.operationId;
  }

  function serializeEntry(item: QueueItem): string {
    const sequenceNumber = sequenceNumbers.get(item.operationId) ?? ++lastSequenceNumber;
    sequenceNumbers.set(item.operationId, sequenceNumber);
    return JSON.stringify({ sequenceNumber, item } satisfies StoredEntry);
  }

  return {
    async readItems() {
      const keys = (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
      const entries = Object.values(await storage.getMany(keys))
        .flatMap(parseEntry)
        .sort((first, second) => first.sequenceNumber - second.sequenceNumber);
      for (const { sequenceNumber, item } of entries) {
        sequenceNumbers.set(item.operationId, sequenceNumber);
        lastSequenceNumber = sequenceNumber;
      }
      return entries.map(entry => entry.item);
    },
    async writeChanges(storedItems, nextItems) {
      const storedItemSet = new Set(storedItems);
      const changedItems = nextItems.filter(item => !storedItemSet.has(item));
      if (changedItems.length > 0) {
        await storage.setMany(
          Object.fromEntries(changedItems.map(item => [getKey(item), serializeEntry(item)])),
        );
      }
      const nextKeys = new Set(nextItems.map(getKey));
      const removedKeys = storedItems.map(getKey).filter(key => !nextKeys.has(key));
      if (removedKeys.length > 0) {
        await storage.removeMany(removedKeys);
      }
    },
  };
}
