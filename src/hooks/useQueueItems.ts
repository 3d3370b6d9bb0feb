import { useShallow } from 'zustand/react/shallow';
import { useQueueStore, type QueueItem } from '../store/queueStore';

type ItemOfKind<Kind> = Extract<QueueItem, { kind: Kind }>;

/** Returns an exam's pending, refused and conflicting items of one kind, oldest first. */
export function useQueueItems<Kind extends QueueItem['kind']>(
  examId: string,
  kind: Kind,
): ItemOfKind<Kind>[] {
  return useQueueStore(
    useShallow(({ items }) =>
      items.filter(
        (item): item is ItemOfKind<Kind> => item.examId === examId && item.kind === kind,
      ),
    ),
  );
}
