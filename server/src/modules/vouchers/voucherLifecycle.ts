import { and, eq, inArray, or, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../db/client.js';
import { candidates, vouchers } from '../../db/schema/index.js';

// Every function in this file requires the caller to hold the exam's row lock.

const RELEASED_VOUCHER = { state: 'not_scheduled', candidateId: null } as const;

function isAssignedTo(tx: Transaction, candidateCondition: SQL | undefined): SQL {
  return inArray(
    vouchers.candidateId,
    tx.select({ id: candidates.id }).from(candidates).where(candidateCondition),
  );
}

export async function redeemCandidateVoucher(tx: Transaction, candidateId: string): Promise<void> {
  await tx.update(vouchers).set({ state: 'redeemed' }).where(eq(vouchers.candidateId, candidateId));
}

export async function releaseCandidateVoucher(tx: Transaction, candidateId: string): Promise<void> {
  await tx.update(vouchers).set(RELEASED_VOUCHER).where(eq(vouchers.candidateId, candidateId));
}

/** Releases scheduled and redeemed vouchers, for a cancelled or rejected exam. */
export async function releaseExamVouchers(tx: Transaction, examId: string): Promise<void> {
  await tx
    .update(vouchers)
    .set(RELEASED_VOUCHER)
    .where(isAssignedTo(tx, eq(candidates.examId, examId)));
}

/** Redeems the scheduled vouchers of registered or present candidates, and releases the others. */
export async function finalizeExamVouchers(tx: Transaction, examId: string): Promise<void> {
  const isScheduled = eq(vouchers.state, 'scheduled');
  const isInExam = eq(candidates.examId, examId);
  const isRegisteredOrPresent = or(
    eq(candidates.registered, true),
    eq(candidates.attendance, 'present'),
  );

  await tx
    .update(vouchers)
    .set({ state: 'redeemed' })
    .where(and(isScheduled, isAssignedTo(tx, and(isInExam, isRegisteredOrPresent))));
  await tx
    .update(vouchers)
    .set(RELEASED_VOUCHER)
    .where(and(isScheduled, isAssignedTo(tx, isInExam)));
}
