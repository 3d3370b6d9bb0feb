import { eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { RequestContext } from '../../context.js';
import { getSingleRow } from '../../db/rows.js';
import {
  candidates,
  examProducts,
  exams,
  voucherOrders,
  vouchers,
  type TestCenter,
} from '../../db/schema/index.js';
import { PAGE_SIZE } from '../../http/pagination.js';
import { getLocalDate } from '../../utils/time.js';
import type { ExamAccess } from '../exams/examAccess.js';
import { findDisabledReason, requireActionWindow } from '../exams/examGuards.js';
import { getManagedVoucher } from './voucherAccess.js';
import { isExpiringSoon } from './voucherConditions.js';
import type { VoucherDetail } from './voucherSchemas.js';

function canUnassignVouchers(access: ExamAccess, now: Date): boolean {
  return !findDisabledReason(requireActionWindow('unassignVouchers', access), now);
}

/** Returns up to `PAGE_SIZE + 1` vouchers of `center`, as its managers see them. */
export async function selectVoucherDetails(
  { db, clock }: RequestContext,
  center: TestCenter,
  condition: SQL,
  sortKey: (PgColumn | SQL)[] = [],
): Promise<VoucherDetail[]> {
  const now = clock.now();
  const rows = await db
    .select({
      ...getTableColumns(vouchers),
      orderedAt: voucherOrders.createdAt,
      isExpiringSoon: isExpiringSoon(getLocalDate(now, center.timezone)),
      product: examProducts,
      candidate: { name: candidates.name },
      exam: exams,
    })
    .from(vouchers)
    .innerJoin(voucherOrders, eq(voucherOrders.id, vouchers.orderId))
    .innerJoin(examProducts, eq(examProducts.id, vouchers.productId))
    .leftJoin(candidates, eq(candidates.id, vouchers.candidateId))
    .leftJoin(exams, eq(exams.id, candidates.examId))
    .where(condition)
    .orderBy(...sortKey)
    .limit(PAGE_SIZE + 1);

  return rows.map(({ product, candidate, exam, ...voucher }) => ({
    ...voucher,
    productTitle: product.title,
    assignment:
      candidate && exam
        ? {
            candidateName: candidate.name,
            examId: exam.id,
            examStartAt: exam.startAt,
            canUnassign: canUnassignVouchers({ exam, product, center, role: 'manager' }, now),
          }
        : null,
  }));
}

export async function getVoucherDetail(
  context: RequestContext,
  voucherId: string,
): Promise<VoucherDetail> {
  const { center } = await getManagedVoucher(context.db, voucherId, context.user.id);
  return getSingleRow(await selectVoucherDetails(context, center, eq(vouchers.id, voucherId)));
}
