import { and, eq } from 'drizzle-orm';
import type { Dependencies } from '../../context.js';
import { runInTransaction, type Transaction } from '../../db/client.js';
import { getSingleRow } from '../../db/rows.js';
import { answerSheets, attendanceUpdates, candidates, results } from '../../db/schema/index.js';
import { IS_SUBMITTED_SHEET } from '../answerSheets/answerSheetQueries.js';
import { CLOSED_OUT_STATUSES } from '../exams/examStatus.js';
import { refinalizeCandidateVoucher } from '../vouchers/voucherLifecycle.js';
import { lockExamInStatus } from './examLock.js';

async function assertCanBeAbsent(tx: Transaction, candidateId: string): Promise<void> {
  const sheetCount = await tx.$count(
    answerSheets,
    and(eq(answerSheets.candidateId, candidateId), IS_SUBMITTED_SHEET),
  );
  if (sheetCount > 0) {
    throw new Error(`Candidate ${candidateId} has a submitted answer sheet and cannot be absent`);
  }
  if ((await tx.$count(results, eq(results.candidateId, candidateId))) > 0) {
    throw new Error(
      `Candidate ${candidateId} has a result and cannot be absent. Delete it from the results table first.`,
    );
  }
}

export async function correctAttendance(
  { db, clock }: Dependencies,
  candidateId: string,
  attendance: 'present' | 'absent',
): Promise<void> {
  const now = clock.now();
  await runInTransaction(db, async tx => {
    const [candidate] = await tx
      .select({ examId: candidates.examId })
      .from(candidates)
      .where(eq(candidates.id, candidateId));
    if (!candidate) {
      throw new Error(`No candidate has the id ${candidateId}`);
    }
    const { examId } = candidate;
    await lockExamInStatus(tx, examId, CLOSED_OUT_STATUSES, now);

    if (attendance === 'absent') {
      await assertCanBeAbsent(tx, candidateId);
    }

    const update = {
      examId,
      candidateId,
      attendance,
      outcome: 'applied',
      recordedAt: now,
      receivedAt: now,
    } as const;
    const { operationId } = getSingleRow(
      await tx.insert(attendanceUpdates).values(update).returning(),
    );
    await tx
      .update(candidates)
      .set({ attendance, attendanceOperationId: operationId })
      .where(eq(candidates.id, candidateId));
    await refinalizeCandidateVoucher(tx, candidateId);
  });
}
