import { eq } from 'drizzle-orm';
import type { RequestContext } from '../../context.js';
import { runInTransaction, type Transaction } from '../../db/client.js';
import { getSingleRow } from '../../db/rows.js';
import { vouchers } from '../../db/schema/index.js';
import { ConflictError, NotFoundError, ValidationError } from '../../http/errors.js';
import { formatExamDate, getLocalDate } from '../../utils/time.js';
import { lockCandidate, type CandidateAccess } from '../candidates/candidateAccess.js';
import { lockExam } from '../exams/examAccess.js';
import { assertActionAllowed } from '../exams/examGuards.js';
import { recordExamEvent } from '../history/examEvents.js';
import { assignAvailableVouchers } from './bulkAssignment.js';
import { getManagedVoucher, type Voucher } from './voucherAccess.js';
import { getVoucherDetail } from './voucherDetails.js';
import { releaseCandidateVoucher } from './voucherLifecycle.js';
import type { BulkAssignmentResult, VoucherDetail } from './voucherSchemas.js';

async function lockVoucher(tx: Transaction, voucherId: string): Promise<Voucher> {
  return getSingleRow(
    await tx.select().from(vouchers).where(eq(vouchers.id, voucherId)).for('update'),
  );
}

async function assertAssignable(
  tx: Transaction,
  voucher: Voucher,
  { candidate, exam, product, center }: CandidateAccess,
): Promise<void> {
  if (voucher.state !== 'not_scheduled') {
    throw new ConflictError(
      'voucher_not_available',
      'This voucher is already assigned to another candidate.',
    );
  }
  if (voucher.productId !== exam.productId) {
    throw new ValidationError(
      'voucher_product_mismatch',
      `This voucher isn't for ${product.title}.`,
    );
  }
  if (voucher.expiresAt < getLocalDate(exam.startAt, center.timezone)) {
    const expiryDate = formatExamDate(new Date(voucher.expiresAt), 'UTC');
    throw new ValidationError(
      'voucher_expires_before_exam',
      `This voucher is valid only until ${expiryDate}, which is before the exam.`,
    );
  }
  if ((await tx.$count(vouchers, eq(vouchers.candidateId, candidate.id))) > 0) {
    throw new ConflictError('candidate_has_voucher', `${candidate.name} already has a voucher.`);
  }
}

/** Repeating an assignment changes nothing, so a retry after a lost response succeeds. */
export async function assignVoucher(
  context: RequestContext,
  voucherId: string,
  candidateId: string,
): Promise<VoucherDetail> {
  await runInTransaction(context.db, async tx => {
    const { center } = await getManagedVoucher(tx, voucherId, context.user.id);
    const access = await lockCandidate(tx, context, candidateId);
    if (access.center.id !== center.id) {
      throw new NotFoundError('candidate');
    }
    const voucher = await lockVoucher(tx, voucherId);
    if (voucher.candidateId === candidateId) {
      return;
    }
    assertActionAllowed('assignVouchers', access, context.clock.now());
    await assertAssignable(tx, voucher, access);

    await tx
      .update(vouchers)
      .set({ state: 'scheduled', candidateId })
      .where(eq(vouchers.id, voucherId));
    await recordExamEvent(tx, context, {
      examId: access.exam.id,
      type: 'vouchers_assigned',
      subjectName: access.candidate.name,
      itemCount: 1,
    });
  });
  return getVoucherDetail(context, voucherId);
}

/** Unassigning a voucher without a candidate changes nothing. */
export async function unassignVoucher(
  context: RequestContext,
  voucherId: string,
): Promise<VoucherDetail> {
  await runInTransaction(context.db, async tx => {
    const { voucher } = await getManagedVoucher(tx, voucherId, context.user.id);
    if (voucher.candidateId === null) {
      return;
    }
    const access = await lockCandidate(tx, context, voucher.candidateId);
    // A concurrent request may have released the voucher while this one waited for the exam's lock.
    if ((await lockVoucher(tx, voucherId)).candidateId !== voucher.candidateId) {
      return;
    }
    assertActionAllowed('unassignVouchers', access, context.clock.now());

    await releaseCandidateVoucher(tx, voucher.candidateId);
    await recordExamEvent(tx, context, {
      examId: access.exam.id,
      type: 'voucher_unassigned',
      subjectName: access.candidate.name,
    });
  });
  return getVoucherDetail(context, voucherId);
}

export function assignExamVouchers(
  context: RequestContext,
  examId: string,
  candidateIds: string[] | undefined,
): Promise<BulkAssignmentResult> {
  return runInTransaction(context.db, async tx => {
    const access = await lockExam(tx, context, examId);
    return assignAvailableVouchers(tx, context, access, candidateIds);
  });
}
