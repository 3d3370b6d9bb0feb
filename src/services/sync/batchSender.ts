import type { QueuedCloseout, QueuedIncidentNote, QueuedMark } from '../../store/queueStore';
import { sendRequest } from '../api/client';
import { RequestError } from '../api/RequestError';
import type { QueryPersistence } from '../cache/queryPersistence';
import type { Batch, BatchOutcomes } from './queueRules';
import { cacheAttendanceResults, cacheCloseout, cacheIncidentNote } from './resultCaching';

const UNAUTHORIZED_STATUS = 401;

interface BatchResponse {
  outcomes: BatchOutcomes;
  /** Resolves once the persisted cache holds what the server returned. */
  cacheResult?(queryPersistence: QueryPersistence): Promise<void>;
}

async function sendMarks(examId: string, marks: QueuedMark[]): Promise<BatchResponse> {
  const updates = marks.map(
    ({ operationId, previousOperationId, candidateId, attendance, recordedAt }) => ({
      operationId,
      previousOperationId,
      candidateId,
      attendance,
      recordedAt,
    }),
  );
  const { items: results } = await sendRequest('POST /exams/{id}/attendance', {
    path: { id: examId },
    body: { updates },
  });
  return {
    outcomes: new Map(
      results.map(({ operationId, conflict, error }) => [
        operationId,
        conflict || error ? { conflict, refusal: error } : null,
      ]),
    ),
    cacheResult: queryPersistence => cacheAttendanceResults(queryPersistence, examId, results),
  };
}

async function sendCloseout({
  examId,
  operationId,
  report,
}: QueuedCloseout): Promise<BatchResponse> {
  const closeout = await sendRequest('POST /exams/{id}/closeout', {
    path: { id: examId },
    body: { ...report, operationId },
  });
  return {
    outcomes: new Map([[operationId, null]]),
    cacheResult: queryPersistence => cacheCloseout(queryPersistence, closeout),
  };
}

async function sendIncidentNote({
  examId,
  operationId,
  text,
  recordedAt,
}: QueuedIncidentNote): Promise<BatchResponse> {
  const note = await sendRequest('POST /exams/{id}/incident-notes', {
    path: { id: examId },
    body: { operationId, text, recordedAt },
  });
  return {
    outcomes: new Map([[operationId, null]]),
    cacheResult: queryPersistence => cacheIncidentNote(queryPersistence, note),
  };
}

/** A 401 passes with the next sign-in, and `exam_not_started` with time: the clock was ahead. */
function isRefusal(error: unknown): error is RequestError {
  return (
    error instanceof RequestError &&
    !error.isTransient &&
    error.status !== UNAUTHORIZED_STATUS &&
    error.code !== 'exam_not_started'
  );
}

function refuseBatch(
  batch: Batch,
  { status, code, message, details }: RequestError,
): BatchResponse {
  const items = batch.kind === 'attendance' ? batch.marks : [batch];
  const refusal = { status, code, message, details };
  return { outcomes: new Map(items.map(item => [item.operationId, { refusal }])) };
}

/** Rejects when the batch has to be sent again. */
export async function sendBatch(batch: Batch): Promise<BatchResponse> {
  try {
    switch (batch.kind) {
      case 'attendance':
        return await sendMarks(batch.examId, batch.marks);
      case 'closeout':
        return await sendCloseout(batch);
      case 'incidentNote':
        return await sendIncidentNote(batch);
    }
  } catch (error) {
    if (isRefusal(error)) {
      return refuseBatch(batch, error);
    }
    throw error;
  }
}
