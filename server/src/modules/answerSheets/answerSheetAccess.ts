import { eq } from 'drizzle-orm';
import type { RequestContext } from '../../context.js';
import type { Queryable, Transaction } from '../../db/client.js';
import { answerSheets, candidates, type Candidate } from '../../db/schema/index.js';
import { NotFoundError } from '../../http/errors.js';
import { lockCandidate, type CandidateAccess } from '../candidates/candidateAccess.js';
import { getExamAccess } from '../exams/examAccess.js';
import { assertActionAllowed } from '../exams/examGuards.js';
import { getAnswerSheet } from './answerSheetQueries.js';
import type { AnswerSheet } from './answerSheetSchemas.js';

/** An answer sheet that the viewer may see. */
export interface SheetAccess extends CandidateAccess {
  sheet: AnswerSheet;
}

async function getSheetCandidate(db: Queryable, sheetId: string): Promise<Candidate> {
  const [row] = await db
    .select({ candidate: candidates })
    .from(answerSheets)
    .innerJoin(candidates, eq(candidates.id, answerSheets.candidateId))
    .where(eq(answerSheets.id, sheetId));
  if (!row) {
    throw new NotFoundError('answer sheet');
  }
  return row.candidate;
}

export async function getSheetAccess(
  context: RequestContext,
  sheetId: string,
): Promise<SheetAccess> {
  const candidate = await getSheetCandidate(context.db, sheetId);
  const access = await getExamAccess(context, candidate.examId);
  assertActionAllowed('viewAnswerSheets', access, context.clock.now());
  return { ...access, candidate, sheet: await getAnswerSheet(context.db, sheetId) };
}

/** Like `getSheetAccess`, under the exam's lock, which serializes every write to its sheets. */
export async function lockSheet(
  tx: Transaction,
  context: RequestContext,
  sheetId: string,
): Promise<SheetAccess> {
  const { id: candidateId } = await getSheetCandidate(tx, sheetId);
  const access = await lockCandidate(tx, context, candidateId);
  assertActionAllowed('viewAnswerSheets', access, context.clock.now());
  return { ...access, sheet: await getAnswerSheet(tx, sheetId) };
}
