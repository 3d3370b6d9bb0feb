import { eq } from 'drizzle-orm';
import type { Queryable } from '../../db/client.js';
import { exams, voucherOrders } from '../../db/schema/index.js';

// These functions run the same statements as the SQL contract. The database refuses an illegal
// transition, and a job applies the consequences.

export async function setExamStatus(
  db: Queryable,
  examId: string,
  status: 'approved' | 'rejected',
  rejectionReason?: string,
): Promise<void> {
  const { rowCount } = await db
    .update(exams)
    .set({ status, rejectionReason })
    .where(eq(exams.id, examId));
  if (rowCount === 0) {
    throw new Error(`No exam has the id ${examId}`);
  }
}

export async function setOrderStatus(
  db: Queryable,
  orderId: string,
  status: 'fulfilled' | 'rejected',
  rejectionReason?: string,
): Promise<void> {
  const { rowCount } = await db
    .update(voucherOrders)
    .set({ status, rejectionReason })
    .where(eq(voucherOrders.id, orderId));
  if (rowCount === 0) {
    throw new Error(`No voucher order has the id ${orderId}`);
  }
}
