import { useQueueStore, type QueueItem } from '../../store/queueStore';
import type { QueueStorage } from './queueStorage';

/** One user's items. While it is open, `useQueueStore` mirrors what storage holds. */
export interface WriteQueue {
  waitUntilLoaded(): Promise<void>;
  getItems(): QueueItem[];
  /** Runs after every earlier update. Rejects, and keeps the items, when storage fails. */
  updateItems(getNextItems: (items: QueueItem[]) => QueueItem[]): Promise<void>;
  isOpen(): boolean;
  close(): void;
}

export function openWriteQueue(queueStorage: QueueStorage): WriteQueue {
  let items: QueueItem[] = [];
  let isOpen = true;

  function setItems(nextItems: QueueItem[]): void {
    items = nextItems;
    if (isOpen) {
      useQueueStore.setState({ items });
    }
  }

  const initialRead = queueStorage.readItems().then(setItems);
  let lastUpdate = initialRead;

  return {
    waitUntilLoaded: () => initialRead,
    getItems: () => items,
    updateItems(getNextItems) {
      async function runUpdate(): Promise<void> {
        const nextItems = getNextItems(items);
        await queueStorage.writeChanges(items, nextItems);
        setItems(nextItems);
      }
      // The caller of an earlier update handles its rejection.
      lastUpdate = lastUpdate.then(runUpdate, runUpdate);
      return lastUpdate;
    },
    isOpen: () => isOpen,
    close() {
      isOpen = false;
      useQueueStore.setState(useQueueStore.getInitialState());
    },
  };
}
