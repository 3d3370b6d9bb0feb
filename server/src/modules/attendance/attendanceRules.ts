import type { AttendanceRecord, Candidate } from '../../db/schema/index.js';
import type { AttendanceUpdate } from './attendanceSchemas.js';

export interface CandidateState extends Pick<
  Candidate,
  'id' | 'name' | 'attendance' | 'attendanceOperationId'
> {
  hasSubmittedSheet: boolean;
}

export type Decision = Pick<AttendanceRecord, 'outcome'> &
  Partial<Pick<AttendanceRecord, 'errorCode' | 'conflictingOperationId'>>;

export type DecidedUpdate = AttendanceUpdate & Decision;

export interface DecidedBatch {
  updates: DecidedUpdate[];
  /** The candidates' state after the last update. */
  candidatesById: Map<string, CandidateState>;
}

function decideUpdate(
  update: AttendanceUpdate,
  candidate: CandidateState | undefined,
  isClosedOut: boolean,
): Decision {
  if (!candidate) {
    return { outcome: 'refused', errorCode: 'candidate_not_found' };
  }
  if (update.attendance === candidate.attendance) {
    return { outcome: 'unchanged' };
  }
  if (isClosedOut) {
    return { outcome: 'refused', errorCode: 'exam_closed_out' };
  }
  if (update.attendance === 'absent' && candidate.hasSubmittedSheet) {
    return { outcome: 'refused', errorCode: 'answer_sheet_submitted' };
  }
  if (
    candidate.attendance === 'present' &&
    update.previousOperationId !== candidate.attendanceOperationId
  ) {
    return { outcome: 'conflict', conflictingOperationId: candidate.attendanceOperationId };
  }
  return { outcome: 'applied' };
}

/** Decides each update on the state that the earlier ones left. Skips a repeated `operationId`. */
export function decideBatch(
  updates: AttendanceUpdate[],
  candidates: CandidateState[],
  isClosedOut: boolean,
): DecidedBatch {
  const candidatesById = new Map(candidates.map(candidate => [candidate.id, candidate]));
  const updatesById = new Map<string, DecidedUpdate>();

  for (const update of updates) {
    if (updatesById.has(update.operationId)) {
      continue;
    }
    const candidate = candidatesById.get(update.candidateId);
    const decision = decideUpdate(update, candidate, isClosedOut);
    updatesById.set(update.operationId, Object.assign(decision, update));
    if (candidate && decision.outcome === 'applied') {
      candidatesById.set(candidate.id, {
        ...candidate,
        attendance: update.attendance,
        attendanceOperationId: update.operationId,
      });
    }
  }
  return { updates: [...updatesById.values()], candidatesById };
}

/** Returns the last of each candidate's updates. */
export function listLastUpdates(updates: DecidedUpdate[]): DecidedUpdate[] {
  return [...new Map(updates.map(update => [update.candidateId, update])).values()];
}
