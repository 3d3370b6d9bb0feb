import type { Candidate } from '../../db/schema/index.js';
import { ConflictError } from '../../http/errors.js';
import { assertActionAllowed } from '../exams/examGuards.js';
import type { SheetAccess } from './answerSheetAccess.js';

/** Every change to a sheet passes this guard. */
export function assertSheetEditable(access: SheetAccess, now: Date): void {
  assertActionAllowed('editAnswerSheets', access, now);
  if (access.sheet.status !== 'draft') {
    throw new ConflictError(
      'answer_sheet_submitted',
      "This answer sheet was submitted for marking and can't be changed.",
    );
  }
}

export function assertCandidatePresent(candidate: Candidate): void {
  if (candidate.attendance !== 'present') {
    throw new ConflictError(
      'candidate_not_present',
      'Only a candidate who is marked present can have an answer sheet.',
    );
  }
}
