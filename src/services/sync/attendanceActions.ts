import type {
  ConflictingMark,
  MarkedAttendance,
  QueuedMark,
  QueueItem,
} from '../../store/queueStore';
import type { Schemas } from '../api/types';
import { queryClient } from '../cache/queryClient';
import { examQueries } from '../cache/queryOptions';
import {
  createItemBase,
  createOperation,
  updateExamQueue,
  type ExamReference,
} from './queueActions';
import { applyPendingMarks, removeAnsweredConflicts } from './queueRules';

function createMark(
  exam: ExamReference,
  candidate: Schemas['Candidate'],
  attendance: MarkedAttendance,
): QueuedMark {
  return {
    ...createItemBase(exam),
    kind: 'attendance',
    candidateId: candidate.id,
    candidateName: candidate.name,
    attendance,
    previousOperationId: candidate.attendanceOperationId ?? null,
  };
}

/** `createMarks` receives every earlier tap, also one that the screen does not show yet. */
function enqueueMarks(
  examId: string,
  createMarks: (items: QueueItem[]) => QueuedMark[],
): Promise<void> {
  return updateExamQueue(examId, items =>
    removeAnsweredConflicts([...items, ...createMarks(items)]),
  );
}

/** Does nothing when the candidate already has `attendance`. Rejects when storage fails. */
export function markCandidate(
  exam: ExamReference,
  displayedCandidate: Schemas['Candidate'],
  attendance: MarkedAttendance,
): Promise<void> {
  return enqueueMarks(exam.id, items =>
    applyPendingMarks([displayedCandidate], items)
      .filter(candidate => candidate.attendance !== attendance)
      .map(candidate => createMark(exam, candidate, attendance)),
  );
}

/** Marks every candidate who is unmarked now, which can be fewer than a dialog has shown. */
export function markRemainingCandidates(
  exam: ExamReference,
  attendance: MarkedAttendance,
): Promise<void> {
  const { queryKey } = examQueries.createRoster(exam.id);
  return enqueueMarks(exam.id, items =>
    applyPendingMarks(queryClient.getQueryData(queryKey) ?? [], items)
      .filter(candidate => candidate.attendance === 'unknown')
      .map(candidate => createMark(exam, candidate, attendance)),
  );
}

/** Sends the mark again, as the replacement of the Present that the user was told about. */
export function overrideConflict({ conflict, ...mark }: ConflictingMark): Promise<void> {
  return enqueueMarks(mark.examId, () => [
    { ...mark, ...createOperation(), previousOperationId: conflict.operationId },
  ]);
}
