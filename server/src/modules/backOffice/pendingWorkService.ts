import { and, desc, eq, gt, isNull, or, type SQL } from 'drizzle-orm';
import type { Dependencies } from '../../context.js';
import type { Queryable } from '../../db/client.js';
import {
  attendanceUpdates,
  candidates,
  examProducts,
  exams,
  testCenters,
  voucherOrders,
} from '../../db/schema/index.js';

export type ReportRow = Record<string, string | number | Date | null>;

function listExams(db: Queryable, condition: SQL | undefined): Promise<ReportRow[]> {
  return db
    .select({
      examId: exams.id,
      startAt: exams.startAt,
      product: examProducts.code,
      candidates: db.$count(candidates, eq(candidates.examId, exams.id)),
      center: testCenters.name,
    })
    .from(exams)
    .innerJoin(examProducts, eq(examProducts.id, exams.productId))
    .innerJoin(testCenters, eq(testCenters.id, exams.centerId))
    .where(condition)
    .orderBy(exams.startAt);
}

function listSubmittedOrders(db: Queryable): Promise<ReportRow[]> {
  return db
    .select({
      orderId: voucherOrders.id,
      createdAt: voucherOrders.createdAt,
      product: examProducts.code,
      quantity: voucherOrders.quantity,
      center: testCenters.name,
    })
    .from(voucherOrders)
    .innerJoin(examProducts, eq(examProducts.id, voucherOrders.productId))
    .innerJoin(testCenters, eq(testCenters.id, voucherOrders.centerId))
    .where(eq(voucherOrders.status, 'submitted'))
    .orderBy(voucherOrders.createdAt);
}

/** Lists each candidate's latest late update, unless a correction has followed it. */
async function listLateAttendanceUpdates(db: Queryable): Promise<ReportRow[]> {
  const isCorrection = isNull(attendanceUpdates.recordedBy);
  const latestUpdates = await db
    .selectDistinctOn([attendanceUpdates.candidateId], {
      candidateId: candidates.id,
      examId: candidates.examId,
      stored: candidates.attendance,
      reported: attendanceUpdates.attendance,
      reportedBy: attendanceUpdates.recordedByName,
      candidate: candidates.name,
    })
    .from(attendanceUpdates)
    .innerJoin(candidates, eq(candidates.id, attendanceUpdates.candidateId))
    .where(or(eq(attendanceUpdates.errorCode, 'exam_closed_out'), isCorrection))
    .orderBy(
      attendanceUpdates.candidateId,
      desc(attendanceUpdates.receivedAt),
      desc(attendanceUpdates.recordedAt),
    );
  return latestUpdates.filter(update => update.reported !== update.stored);
}

/** Returns the back office's open work, keyed by heading. */
export async function listPendingWork({
  db,
  clock,
}: Dependencies): Promise<Record<string, ReportRow[]>> {
  return {
    'Exams to approve or reject': await listExams(
      db,
      and(eq(exams.status, 'pending_approval'), gt(exams.startAt, clock.now())),
    ),
    'Voucher orders to fulfil or reject': await listSubmittedOrders(db),
    'Exams waiting for official results': await listExams(db, eq(exams.status, 'closed_out')),
    'Attendance reported after closeout': await listLateAttendanceUpdates(db),
  };
}
