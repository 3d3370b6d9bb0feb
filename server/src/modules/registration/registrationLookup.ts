import { eq, inArray } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../db/client.js';
import { candidates, exams, type Candidate } from '../../db/schema/index.js';
import { getExamDescription, type ExamDescription } from '../exams/examDescription.js';
import { findDisabledReason } from '../exams/examGuards.js';
import { getRegistrationWindow } from '../exams/examPolicy.js';
import { getEffectiveStatus } from '../exams/examStatus.js';

export interface CandidateDescription extends ExamDescription {
  candidate: Candidate;
}

export type RegistrationState = 'open' | 'registered' | 'closed' | 'cancelled' | 'not_approved';

/** Removes separators and applies Crockford's decoding rules: O is 0, and I and L are 1. */
function normalizeCode(codeText: string): string {
  return codeText
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

export async function findCandidateByCode(
  db: Queryable,
  codeText: string,
): Promise<CandidateDescription | undefined> {
  const [candidate] = await db
    .select()
    .from(candidates)
    .where(eq(candidates.registrationCode, normalizeCode(codeText)));
  return candidate && { candidate, ...(await getExamDescription(db, candidate.examId)) };
}

/** Like `findCandidateByCode`, and locks the exam's row before it reads the candidate. */
export async function lockCandidateByCode(
  tx: Transaction,
  codeText: string,
): Promise<CandidateDescription | undefined> {
  const examIds = tx
    .select({ examId: candidates.examId })
    .from(candidates)
    .where(eq(candidates.registrationCode, normalizeCode(codeText)));
  await tx
    .select({ id: exams.id })
    .from(exams)
    .where(inArray(exams.id, examIds))
    .for('no key update');
  return findCandidateByCode(tx, codeText);
}

/** An exam that will not take place takes precedence over the candidate's registration. */
export function getRegistrationState(
  { candidate, exam }: CandidateDescription,
  now: Date,
): RegistrationState {
  const status = getEffectiveStatus(exam, now);
  if (status === 'cancelled') {
    return 'cancelled';
  }
  if (status === 'rejected' || (status === 'pending_approval' && exam.startAt <= now)) {
    return 'not_approved';
  }
  if (candidate.registered) {
    return 'registered';
  }
  return findDisabledReason(getRegistrationWindow({ ...exam, status }), now) ? 'closed' : 'open';
}
