import { desc, eq, getTableColumns } from 'drizzle-orm';
import type { RequestContext } from '../../context.js';
import { candidates, results } from '../../db/schema/index.js';
import type { ExamAccess } from '../exams/examAccess.js';
import { assertActionAllowed } from '../exams/examGuards.js';
import { canViewExamDayData } from '../exams/examPolicy.js';
import type { CandidateResult } from './resultSchemas.js';

/** Lists one result per candidate, in seat order. An official result replaces a preliminary one. */
export async function listResults(
  { db, clock }: RequestContext,
  access: ExamAccess,
): Promise<CandidateResult[]> {
  assertActionAllowed('viewResults', access, clock.now());
  return db
    .selectDistinctOn([candidates.seatNumber], {
      ...getTableColumns(results),
      candidateName: candidates.name,
      ...(canViewExamDayData(access) ? { seatNumber: candidates.seatNumber } : {}),
    })
    .from(results)
    .innerJoin(candidates, eq(candidates.id, results.candidateId))
    .where(eq(candidates.examId, access.exam.id))
    .orderBy(candidates.seatNumber, desc(eq(results.kind, 'official')));
}
