import { and, eq } from 'drizzle-orm';
import type { RequestContext } from '../../context.js';
import { countWhere } from '../../db/expressions.js';
import { candidates, voucherOrders, vouchers } from '../../db/schema/index.js';
import { getLocalDate } from '../../utils/time.js';
import { getManagedCenter } from '../centers/centerAccess.js';
import { getExamAccess } from '../exams/examAccess.js';
import { requireActionWindow } from '../exams/examGuards.js';
import {
  hasNoVoucher,
  isAvailableForExam,
  isExpiringSoon,
  matchesVoucherSearch,
} from './voucherConditions.js';
import type { VoucherAvailability, VoucherCounts, VoucherFilter } from './voucherSchemas.js';

export async function countVouchers(
  { db, user, clock }: RequestContext,
  centerId: string,
  search: string | undefined,
): Promise<VoucherCounts> {
  const center = await getManagedCenter(db, centerId, user.id);
  const products = await db
    .select({
      productId: vouchers.productId,
      not_scheduled: countWhere(eq(vouchers.state, 'not_scheduled')),
      scheduled: countWhere(eq(vouchers.state, 'scheduled')),
      redeemed: countWhere(eq(vouchers.state, 'redeemed')),
      expiring: countWhere(isExpiringSoon(getLocalDate(clock.now(), center.timezone))),
    })
    .from(vouchers)
    .where(and(eq(vouchers.centerId, centerId), matchesVoucherSearch(db, centerId, search)))
    .groupBy(vouchers.productId);
  const getTotal = (filter: VoucherFilter): number =>
    products.reduce((total, product) => total + product[filter], 0);

  return {
    not_scheduled: getTotal('not_scheduled'),
    scheduled: getTotal('scheduled'),
    redeemed: getTotal('redeemed'),
    expiring: getTotal('expiring'),
    products,
    submittedOrderCount: await db.$count(
      voucherOrders,
      and(eq(voucherOrders.centerId, centerId), eq(voucherOrders.status, 'submitted')),
    ),
  };
}

export async function getVoucherAvailability(
  context: RequestContext,
  examId: string,
): Promise<VoucherAvailability> {
  const { db } = context;
  const access = await getExamAccess(context, examId);
  requireActionWindow('assignVouchers', access);
  return {
    availableCount: await db.$count(vouchers, isAvailableForExam(access)),
    requiredCount: await db.$count(
      candidates,
      and(eq(candidates.examId, examId), hasNoVoucher(db)),
    ),
  };
}
