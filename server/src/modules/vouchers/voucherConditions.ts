import { and, eq, gte, inArray, notExists, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/client.js';
import { candidates, voucherOrders, vouchers } from '../../db/schema/index.js';
import { getLocalDate } from '../../utils/time.js';
import type { ExamAccess } from '../exams/examAccess.js';

export function belongsToCenter(db: Queryable, centerId: string): SQL {
  return inArray(
    vouchers.orderId,
    db
      .select({ id: voucherOrders.id })
      .from(voucherOrders)
      .where(eq(voucherOrders.centerId, centerId)),
  );
}

/** Builds the condition for vouchers that can be assigned to a candidate of the exam. */
export function isAvailableForExam(db: Queryable, { exam, center }: ExamAccess): SQL | undefined {
  return and(
    belongsToCenter(db, center.id),
    eq(vouchers.productId, exam.productId),
    eq(vouchers.state, 'not_scheduled'),
    gte(vouchers.expiresAt, getLocalDate(exam.startAt, center.timezone)),
  );
}

/** Builds a condition on `candidates`. */
export function hasNoVoucher(db: Queryable): SQL {
  return notExists(
    db.select({ id: vouchers.id }).from(vouchers).where(eq(vouchers.candidateId, candidates.id)),
  );
}
