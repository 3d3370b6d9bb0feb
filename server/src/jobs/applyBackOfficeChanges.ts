import { and, eq, ne } from 'drizzle-orm';
import type { Dependencies } from '../context.js';
import { runInTransaction, type Transaction } from '../db/client.js';
import { exams, voucherOrders } from '../db/schema/index.js';
import { applyExamConsequences } from '../modules/backOffice/examConsequences.js';
import { applyOrderConsequences } from '../modules/backOffice/orderConsequences.js';

const IS_EXAM_UNPROCESSED = ne(exams.status, exams.processedStatus);
const IS_ORDER_UNPROCESSED = ne(voucherOrders.status, voucherOrders.processedStatus);

async function processExam(tx: Transaction, examId: string, now: Date): Promise<void> {
  const hasId = eq(exams.id, examId);
  const [exam] = await tx
    .select()
    .from(exams)
    .where(and(hasId, IS_EXAM_UNPROCESSED))
    .for('no key update', { skipLocked: true });
  if (exam) {
    await applyExamConsequences(tx, exam, now);
    await tx.update(exams).set({ processedStatus: exam.status }).where(hasId);
  }
}

async function processOrder(tx: Transaction, orderId: string, now: Date): Promise<void> {
  const hasId = eq(voucherOrders.id, orderId);
  const [order] = await tx
    .select()
    .from(voucherOrders)
    .where(and(hasId, IS_ORDER_UNPROCESSED))
    .for('no key update', { skipLocked: true });
  if (order) {
    await applyOrderConsequences(tx, order, now);
    await tx.update(voucherOrders).set({ processedStatus: order.status }).where(hasId);
  }
}

/** Each row has its own transaction, so one that fails does not hold up the others. */
async function processRows(
  { db, clock, logger }: Dependencies,
  rows: { id: string }[],
  processRow: typeof processExam,
): Promise<void> {
  for (const { id } of rows) {
    try {
      await runInTransaction(db, tx => processRow(tx, id, clock.now()));
    } catch (error) {
      logger.error({ err: error, rowId: id }, 'Back-office change failed');
    }
  }
}

export async function applyBackOfficeChanges(dependencies: Dependencies): Promise<void> {
  const { db } = dependencies;
  const examRows = await db.select({ id: exams.id }).from(exams).where(IS_EXAM_UNPROCESSED);
  await processRows(dependencies, examRows, processExam);

  const orderRows = await db
    .select({ id: voucherOrders.id })
    .from(voucherOrders)
    .where(IS_ORDER_UNPROCESSED);
  await processRows(dependencies, orderRows, processOrder);
}
