import { and, eq, ne } from 'drizzle-orm';
import type { Dependencies } from '../../context.js';
import { runInTransaction } from '../../db/client.js';
import { getSingleRow } from '../../db/rows.js';
import { answerSheets, attendanceUpdates, candidates } from '../../db/schema/index.js';
import { refinalizeCandidateVoucher } from '../vouchers/voucherLifecycle.js';
import { lockExamInStatus } from './examLock.js';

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
    await lockExamInStatus(tx, examId, ['closed_out', 'completed'], now);

    const isSubmittedSheet = and(
      eq(answerSheets.candidateId, candidateId),
      ne(answerSheets.status, 'draft'),
    );
    if (attendance === 'absent' && (await tx.$count(answerSheets, isSubmittedSheet)) > 0) {
      throw new Error(`Candidate ${candidateId} has a submitted answer sheet and cannot be absent`);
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
