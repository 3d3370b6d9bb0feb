import { and, eq, inArray, sql } from 'drizzle-orm';
import type { RequestContext } from '../../context.js';
import type { Transaction } from '../../db/client.js';
import { candidates, vouchers } from '../../db/schema/index.js';
import type { ExamAccess } from '../exams/examAccess.js';
import { assertActionAllowed } from '../exams/examGuards.js';
import { recordExamEvent } from '../history/examEvents.js';
import { hasNoVoucher, isAvailableForExam } from './voucherConditions.js';
import type { BulkAssignmentResult } from './voucherSchemas.js';

async function listCandidateIdsWithoutVoucher(
  tx: Transaction,
  examId: string,
  candidateIds: string[] | undefined,
): Promise<string[]> {
  const rows = await tx
    .select({ id: candidates.id })
    .from(candidates)
    .where(
      and(
        eq(candidates.examId, examId),
        candidateIds && inArray(candidates.id, candidateIds),
        hasNoVoucher(tx),
      ),
    )
    .orderBy(candidates.seatNumber);
  return rows.map(row => row.id);
}

async function lockAvailableVouchers(
  tx: Transaction,
  access: ExamAccess,
  maxCount: number,
): Promise<string[]> {
  // The order is total, so concurrent assignments for other exams lock without a deadlock.
  const rows = await tx
    .select({ id: vouchers.id })
    .from(vouchers)
    .where(isAvailableForExam(access))
    .orderBy(vouchers.expiresAt, vouchers.code)
    .limit(maxCount)
    .for('update');
  return rows.map(row => row.id);
}

/** Assigns each voucher to the candidate at the same index of `candidateIds`. */
async function scheduleVouchers(
  tx: Transaction,
  voucherIds: string[],
  candidateIds: string[],
): Promise<void> {
  const pairs = sql`unnest(${sql.param(voucherIds)}::uuid[], ${sql.param(candidateIds)}::uuid[])`;
  await tx
    .update(vouchers)
    .set({ state: 'scheduled', candidateId: sql`pair.candidate_id` })
    .from(sql`${pairs} as pair (voucher_id, candidate_id)`)
    .where(eq(vouchers.id, sql`pair.voucher_id`));
}

/**
 * Assigns available vouchers, earliest expiry first, to the exam's candidates without one, or only
 * to those in `candidateIds`. `access` must come from `lockExam` in the same transaction. Checks the
 * `assignVouchers` action and records the history event.
 */
export async function assignAvailableVouchers(
  tx: Transaction,
  context: RequestContext,
  access: ExamAccess,
  candidateIds?: string[],
): Promise<BulkAssignmentResult> {
  assertActionAllowed('assignVouchers', access, context.clock.now());
  const examId = access.exam.id;
  const recipientIds = await listCandidateIdsWithoutVoucher(tx, examId, candidateIds);
  const voucherIds = await lockAvailableVouchers(tx, access, recipientIds.length);
  const assignedCount = voucherIds.length;

  if (assignedCount > 0) {
    await scheduleVouchers(tx, voucherIds, recipientIds);
    await recordExamEvent(tx, context, {
      examId,
      type: 'vouchers_assigned',
      itemCount: assignedCount,
    });
  }
  return { assignedCount, shortfallCount: recipientIds.length - assignedCount };
}
