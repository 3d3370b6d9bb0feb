import { getServerTime } from '../../store/clockStore';
import {
  isRefused,
  type CloseoutInput,
  type QueuedCloseout,
  type QueuedIncidentNote,
  type QueueItem,
  type QueueItemBase,
} from '../../store/queueStore';
import { createId } from '../../utils/createId';
import { RequestError } from '../api/RequestError';
import type { Schemas } from '../api/types';
import { getActiveSync } from './startSync';

const CONFLICT_STATUS = 409;

export type ExamReference = Pick<Schemas['Exam'], 'id' | 'product' | 'timezone'>;

type QueueOutcome =
  { status: 'sent' } | { status: 'refused'; error: RequestError } | { status: 'pending' };

export function createOperation(): Pick<QueueItem, 'operationId' | 'recordedAt'> {
  return { operationId: createId(), recordedAt: new Date(getServerTime()).toISOString() };
}

export function createItemBase(exam: ExamReference): QueueItemBase {
  return {
    ...createOperation(),
    examId: exam.id,
    examTitle: exam.product.title,
    timeZone: exam.timezone,
  };
}

/** Resolves once the change is stored, then sends what it can. Rejects when storage fails. */
export async function updateExamQueue(
  examId: string,
  getNextItems: (items: QueueItem[]) => QueueItem[],
): Promise<void> {
  const { queue, worker } = getActiveSync();
  await queue.updateItems(getNextItems);
  void worker.flushExam(examId);
}

/** Replaces the exam's refused closeouts. Resolves once stored; rejects when storage fails. */
export async function enqueueCloseout(
  exam: ExamReference,
  report: CloseoutInput,
): Promise<QueuedCloseout> {
  const closeout: QueuedCloseout = { ...createItemBase(exam), kind: 'closeout', report };
  const isReplaced = (item: QueueItem): boolean =>
    item.kind === 'closeout' && item.examId === exam.id && isRefused(item);
  await updateExamQueue(exam.id, items => [...items.filter(item => !isReplaced(item)), closeout]);
  return closeout;
}

/** Resolves once stored; rejects when storage fails. */
export async function enqueueIncidentNote(
  exam: ExamReference,
  text: string,
): Promise<QueuedIncidentNote> {
  const note: QueuedIncidentNote = { ...createItemBase(exam), kind: 'incidentNote', text };
  await updateExamQueue(exam.id, items => [...items, note]);
  return note;
}

/** Resolves after one attempt to send the item. With `sent`, the cache holds the result. */
export async function waitForOutcome({ operationId, examId }: QueueItem): Promise<QueueOutcome> {
  const { queue, worker } = getActiveSync();
  await worker.flushExam(examId);

  const storedItem = queue.getItems().find(item => item.operationId === operationId);
  if (!storedItem) {
    return { status: 'sent' };
  }
  if (storedItem.refusal) {
    const { status, ...body } = storedItem.refusal;
    return { status: 'refused', error: new RequestError(status ?? CONFLICT_STATUS, body) };
  }
  return { status: 'pending' };
}

/** Attempts to send every pending item now. */
export function flushQueue(): Promise<void> {
  return getActiveSync().worker.flushAllExams();
}

/** Removes refused items, or answers conflicts with the server's value. */
export async function dismissQueueItems(dismissedItems: QueueItem[]): Promise<void> {
  const { queue, worker } = getActiveSync();
  const operationIds = new Set(dismissedItems.map(item => item.operationId));
  await queue.updateItems(items => items.filter(item => !operationIds.has(item.operationId)));
  void worker.flushAllExams();
}
