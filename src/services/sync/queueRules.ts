import {
  hasConflict,
  isMark,
  isPending,
  type QueuedCloseout,
  type QueuedIncidentNote,
  type QueuedMark,
  type QueueItem,
} from '../../store/queueStore';
import type { Schemas } from '../api/types';

const MAX_MARKS_PER_REQUEST = 500;

/** The items of one request. */
export type Batch =
  { kind: 'attendance'; examId: string; marks: QueuedMark[] } | QueuedCloseout | QueuedIncidentNote;

/** By `operationId`: null for an item that the server accepted, or why it did not. */
export type BatchOutcomes = Map<string, Pick<QueuedMark, 'refusal' | 'conflict'> | null>;

/** A closeout waits while its exam has an unanswered conflict among `items`. */
export function isBlockedByConflict({ kind, examId }: QueueItem, items: QueueItem[]): boolean {
  return kind === 'closeout' && items.some(item => item.examId === examId && hasConflict(item));
}

/** Returns undefined when the exam has nothing that can be sent. */
export function selectNextBatch(items: QueueItem[], examId: string): Batch | undefined {
  const pendingItems = items.filter(item => item.examId === examId && isPending(item));
  const nextDocument = pendingItems.find(item => item.kind !== 'attendance');
  // A closeout locks attendance, so later marks, such as the answer to a conflict, go before it.
  const endIndex =
    nextDocument?.kind === 'incidentNote' ? pendingItems.indexOf(nextDocument) : undefined;
  const marks = pendingItems.slice(0, endIndex).filter(isMark);

  if (marks.length > 0) {
    return { kind: 'attendance', examId, marks: marks.slice(0, MAX_MARKS_PER_REQUEST) };
  }
  return nextDocument && isBlockedByConflict(nextDocument, items) ? undefined : nextDocument;
}

function indexLastMarks(items: QueueItem[]): Map<string, QueuedMark> {
  return new Map(items.filter(isMark).map(mark => [mark.candidateId, mark]));
}

/** A later mark for the same candidate answers a conflict. */
export function removeAnsweredConflicts(items: QueueItem[]): QueueItem[] {
  const lastMarks = indexLastMarks(items);
  return items.filter(item => !hasConflict(item) || lastMarks.get(item.candidateId) === item);
}

export function applyOutcomes(items: QueueItem[], outcomes: BatchOutcomes): QueueItem[] {
  const updatedItems = items.map(item => {
    const outcome = outcomes.get(item.operationId);
    return outcome ? { ...item, ...outcome } : item;
  });
  return removeAnsweredConflicts(updatedItems).filter(
    item => outcomes.get(item.operationId) !== null,
  );
}

/** Returns `candidates` as the user sees them: each with their last pending mark, if any. */
export function applyPendingMarks(
  candidates: Schemas['Candidate'][],
  items: QueueItem[],
): Schemas['Candidate'][] {
  const lastMarks = indexLastMarks(items.filter(isPending));
  return candidates.map(candidate => {
    const mark = lastMarks.get(candidate.id);
    return mark
      ? { ...candidate, attendance: mark.attendance, attendanceOperationId: mark.operationId }
      : candidate;
  });
}
