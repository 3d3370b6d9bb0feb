import { and, eq, inArray, not, sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../db/client.js';
import { candidates, vouchers } from '../../db/schema/index.js';
import { hasNoVoucher } from './voucherConditions.js';

// Every function in this file requires the caller to hold the exam's row lock.

const RELEASED_VOUCHER = { state: 'not_scheduled', candidateId: null } as const;
const IS_REGISTERED_OR_PRESENT = sql`(${candidates.registered} or ${candidates.attendance} = 'present')`;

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

async function finalizeVouchers(tx: Transaction, candidateCondition: SQL): Promise<void> {
  await tx
    .update(vouchers)
    .set({ state: 'redeemed' })
    .where(
      and(
        eq(vouchers.state, 'scheduled'),
        isAssignedTo(tx, and(candidateCondition, IS_REGISTERED_OR_PRESENT)),
      ),
    );

  const shouldRelease = and(candidateCondition, not(IS_REGISTERED_OR_PRESENT));
  await tx
    .update(candidates)
    .set({ releasedVoucherId: vouchers.id })
    .from(vouchers)
    .where(and(eq(vouchers.candidateId, candidates.id), shouldRelease));
  await tx.update(vouchers).set(RELEASED_VOUCHER).where(isAssignedTo(tx, shouldRelease));
}

/** Redeems the scheduled vouchers of registered or present candidates, and releases the others. */
export async function finalizeExamVouchers(tx: Transaction, examId: string): Promise<void> {
  await finalizeVouchers(tx, eq(candidates.examId, examId));
}

/**
 * Applies the closeout rule again after an attendance correction. A candidate who is now present
 * gets back the voucher that the closeout released, unless it has been assigned since.
 */
export async function refinalizeCandidateVoucher(
  tx: Transaction,
  candidateId: string,
): Promise<void> {
  const isCandidate = eq(candidates.id, candidateId);
  const releasedVoucherIds = tx
    .select({ id: candidates.releasedVoucherId })
    .from(candidates)
    .where(and(isCandidate, IS_REGISTERED_OR_PRESENT, hasNoVoucher(tx)));
  await tx
    .update(vouchers)
    .set({ state: 'scheduled', candidateId })
    .where(and(inArray(vouchers.id, releasedVoucherIds), eq(vouchers.state, 'not_scheduled')));
  await finalizeVouchers(tx, isCandidate);
}
