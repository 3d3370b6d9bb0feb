import { eq } from 'drizzle-orm';
import type { RequestContext } from '../../context.js';
import type { Transaction } from '../../db/client.js';
import { candidates, type Candidate } from '../../db/schema/index.js';
import { NotFoundError } from '../../http/errors.js';
import { lockExam, type ExamAccess } from '../exams/examAccess.js';

export interface CandidateAccess extends ExamAccess {
  candidate: Candidate;
}

/**
 * Locks the candidate's exam, then the candidate. Throws `NotFoundError` when the candidate does
 * not exist or the exam is outside the user's scope.
 */
export async function lockCandidate(
  tx: Transaction,
  context: RequestContext,
  candidateId: string,
): Promise<CandidateAccess> {
  const hasId = eq(candidates.id, candidateId);
  const [reference] = await tx.select({ examId: candidates.examId }).from(candidates).where(hasId);
  if (!reference) {
    throw new NotFoundError('candidate');
  }
  const access = await lockExam(tx, context, reference.examId);
  // A concurrent transaction may have changed or deleted the row while this one waited for the lock.
  const [candidate] = await tx.select().from(candidates).where(hasId).for('no key update');
  if (!candidate) {
    throw new NotFoundError('candidate');
  }
  return { ...access, candidate };
}
