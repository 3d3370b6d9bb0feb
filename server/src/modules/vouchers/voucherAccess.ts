import { eq } from 'drizzle-orm';
import type { Queryable } from '../../db/client.js';
import { memberships, testCenters, vouchers, type TestCenter } from '../../db/schema/index.js';
import { ForbiddenError, NotFoundError } from '../../http/errors.js';
import { isActiveMember } from '../centers/centerAccess.js';

export type Voucher = typeof vouchers.$inferSelect;

/** Throws `NotFoundError` outside the user's centers, and `ForbiddenError` for other roles. */
export async function getManagedVoucher(
  db: Queryable,
  voucherId: string,
  userId: string,
): Promise<{ voucher: Voucher; center: TestCenter }> {
  const [access] = await db
    .select({ voucher: vouchers, center: testCenters, role: memberships.role })
    .from(vouchers)
    .innerJoin(testCenters, eq(testCenters.id, vouchers.centerId))
    .innerJoin(memberships, isActiveMember(userId))
    .where(eq(vouchers.id, voucherId));
  if (!access) {
    throw new NotFoundError('voucher');
  }
  if (access.role !== 'manager') {
    throw new ForbiddenError();
  }
  return access;
}
