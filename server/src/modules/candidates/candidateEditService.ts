import { eq } from 'drizzle-orm';
import type { RequestContext } from '../../context.js';
import { runInTransaction } from '../../db/client.js';
import { getSingleRow } from '../../db/rows.js';
import { candidates } from '../../db/schema/index.js';
import { assertActionAllowed, requireActionWindow } from '../exams/examGuards.js';
import { recordExamEvent } from '../history/examEvents.js';
import { releaseCandidateVoucher } from '../vouchers/voucherLifecycle.js';
import { lockCandidate } from './candidateAccess.js';
import { correctCandidate } from './candidateCorrection.js';
import type { CandidateChanges } from './candidateEditSchemas.js';
import type { RosterCandidate } from './candidateSchemas.js';
import { changeSeating } from './candidateSeating.js';
import { listRoster } from './rosterService.js';

/** Seating and the other fields have separate action windows. Each applies when its fields are set. */
export function updateCandidate(
  context: RequestContext,
  candidateId: string,
  { seatNumber, extraTimeMin, ...correction }: CandidateChanges,
): Promise<RosterCandidate> {
  return runInTransaction(context.db, async tx => {
    const access = await lockCandidate(tx, context, candidateId);
    requireActionWindow('editCandidates', access);

    if (Object.keys(correction).length > 0) {
      await correctCandidate(tx, context, access, correction);
    }
    if (seatNumber !== undefined || extraTimeMin !== undefined) {
      await changeSeating(tx, context, access, { seatNumber, extraTimeMin });
    }
    return getSingleRow(await listRoster(tx, access, candidateId));
  });
}

export async function removeCandidate(context: RequestContext, candidateId: string): Promise<void> {
  await runInTransaction(context.db, async tx => {
    const access = await lockCandidate(tx, context, candidateId);
    assertActionAllowed('editCandidates', access, context.clock.now());

    await releaseCandidateVoucher(tx, candidateId);
    await tx.delete(candidates).where(eq(candidates.id, candidateId));
    await recordExamEvent(tx, context, {
      examId: access.exam.id,
      type: 'candidate_removed',
      subjectName: access.candidate.name,
    });
  });
}
