import { eq } from 'drizzle-orm';
import type { RequestContext } from '../../context.js';
import { runInTransaction, type Transaction } from '../../db/client.js';
import { getSingleRow } from '../../db/rows.js';
import {
  exams,
  invitations,
  memberships,
  testCenters,
  voucherOrders,
  type TestCenter,
} from '../../db/schema/index.js';
import { lockManagedCenter } from './centerLock.js';
import type { CenterInput } from './centerSchemas.js';
import { assertNoOpenExam } from './openExams.js';

export function createCenter(
  { db, user, clock }: RequestContext,
  input: CenterInput,
): Promise<TestCenter> {
  return runInTransaction(db, async tx => {
    const center = getSingleRow(
      await tx
        .insert(testCenters)
        .values({ ...input, createdAt: clock.now() })
        .returning(),
    );
    await tx.insert(memberships).values({ centerId: center.id, userId: user.id, role: 'manager' });
    return center;
  });
}

export function updateCenter(
  { db, user }: RequestContext,
  centerId: string,
  changes: Partial<CenterInput>,
): Promise<TestCenter> {
  return runInTransaction(db, async tx => {
    const center = await lockManagedCenter(tx, centerId, user.id);
    const updatedCenter = { ...center, ...changes };
    await tx.update(testCenters).set(updatedCenter).where(eq(testCenters.id, centerId));
    return updatedCenter;
  });
}

async function hasHistory(tx: Transaction, centerId: string): Promise<boolean> {
  const examCount = await tx.$count(exams, eq(exams.centerId, centerId));
  const orderCount = await tx.$count(voucherOrders, eq(voucherOrders.centerId, centerId));
  return examCount + orderCount > 0;
}

export function deleteCenter({ db, user, clock }: RequestContext, centerId: string): Promise<void> {
  return runInTransaction(db, async tx => {
    // FOR UPDATE also blocks inserts that reference the center, so `hasHistory` stays valid.
    const center = await lockManagedCenter(tx, centerId, user.id, 'update');
    await assertNoOpenExam(tx, 'center', eq(exams.centerId, centerId), center.timezone);

    if (await hasHistory(tx, centerId)) {
      await tx
        .update(testCenters)
        .set({ archivedAt: clock.now() })
        .where(eq(testCenters.id, centerId));
      await tx.delete(invitations).where(eq(invitations.centerId, centerId));
    } else {
      await tx.delete(testCenters).where(eq(testCenters.id, centerId));
    }
  });
}
