import { ConflictError } from '../../http/errors.js';
import type { ExamAccess } from '../exams/examAccess.js';
import { findDisabledReason, requireActionWindow } from '../exams/examGuards.js';

/** True when a report has closed the exam, so a further report or note is an addendum. */
export function isClosedOut(access: ExamAccess, now: Date): boolean {
  return findDisabledReason(requireActionWindow('viewCloseout', access), now) === undefined;
}

/** The `operationId` of a request is already stored for another exam. */
export class OperationIdConflictError extends ConflictError {
  constructor() {
    super('operation_id_conflict', "This couldn't be saved. Enter it again.");
  }
}
