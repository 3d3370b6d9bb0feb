import type { RequestContext } from '../../context.js';
import { runInTransaction, type Transaction } from '../../db/client.js';
import type { AttendanceErrorCode, AttendanceRecord } from '../../db/schema/index.js';
import { lockExam } from '../exams/examAccess.js';
import { assertActionAllowed, requireActionWindow } from '../exams/examGuards.js';
import { findRecords, listCandidateStates, saveUpdates } from './attendanceQueries.js';
import { decideBatch, type CandidateState, type Decision } from './attendanceRules.js';
import type { AttendanceResult, AttendanceUpdate } from './attendanceSchemas.js';
import { enqueueLateAttendanceNotices } from './lateAttendanceNotice.js';

const MESSAGES_BY_ERROR_CODE: Record<AttendanceErrorCode, string> = {
  exam_closed_out:
    'This exam was already closed out. Only the awarding body can correct its attendance.',
  answer_sheet_submitted: "A candidate with a submitted answer sheet can't be marked absent.",
  candidate_not_found: "This candidate is no longer on the exam's list.",
};

type RecordedDecision = Decision & Pick<AttendanceRecord, 'operationId' | 'candidateId'>;

async function createResults(
  tx: Transaction,
  examId: string,
  decisions: RecordedDecision[],
  candidatesById: Map<string, CandidateState>,
): Promise<AttendanceResult[]> {
  const conflictingIds = decisions.flatMap(decision => decision.conflictingOperationId ?? []);
  const conflictingRecords = await findRecords(tx, examId, conflictingIds);

  function describeConflict(operationId: string | null = null): AttendanceResult['conflict'] {
    const record = operationId === null ? undefined : conflictingRecords.get(operationId);
    return {
      operationId,
      recordedByName: record?.recordedByName ?? null,
      recordedAt: record?.recordedAt ?? null,
    };
  }

  return decisions.map(
    ({ operationId, candidateId, outcome, errorCode, conflictingOperationId }) => {
      const candidate = candidatesById.get(candidateId);
      return {
        operationId,
        candidateId,
        outcome,
        attendance: candidate?.attendance,
        attendanceOperationId: candidate?.attendanceOperationId,
        conflict: outcome === 'conflict' ? describeConflict(conflictingOperationId) : undefined,
        error: errorCode
          ? { code: errorCode, message: MESSAGES_BY_ERROR_CODE[errorCode] }
          : undefined,
      };
    },
  );
}

/** Returns one result per update, in order. A known `operationId` gets its recorded outcome. */
export function recordAttendance(
  context: RequestContext,
  examId: string,
  updates: AttendanceUpdate[],
): Promise<AttendanceResult[]> {
  const operationIds = updates.map(update => update.operationId);
  const candidateIds = updates.map(update => update.candidateId);

  return runInTransaction(context.db, async tx => {
    const access = await lockExam(tx, context, examId);
    const { disabledReason } = requireActionWindow('markAttendance', access);
    const isClosedOut = disabledReason === 'exam_closed_out';
    const decisionsById: Map<string, RecordedDecision> = await findRecords(
      tx,
      examId,
      operationIds,
    );
    const newUpdates = updates.filter(update => !decisionsById.has(update.operationId));
    if (newUpdates.length > 0 && !isClosedOut) {
      assertActionAllowed('markAttendance', access, context.clock.now());
    }

    const candidates = await listCandidateStates(tx, examId, candidateIds);
    const batch = decideBatch(newUpdates, candidates, isClosedOut);
    await saveUpdates(tx, context, examId, batch.updates);
    if (isClosedOut) {
      await enqueueLateAttendanceNotices(tx, context, access, batch);
    }

    batch.updates.forEach(update => decisionsById.set(update.operationId, update));
    const decisions = operationIds.flatMap(operationId => decisionsById.get(operationId) ?? []);
    return createResults(tx, examId, decisions, batch.candidatesById);
  });
}
