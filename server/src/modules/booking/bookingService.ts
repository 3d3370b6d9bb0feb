import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import type { RequestContext } from '../../context.js';
import { runInTransaction, type Transaction } from '../../db/client.js';
import { exams } from '../../db/schema/index.js';
import { ConflictError } from '../../http/errors.js';
import { lockManagedCenter } from '../centers/centerLock.js';
import { getExamDetail } from '../exams/examDetailService.js';
import type { ExamDetail } from '../exams/examSchemas.js';
import { recordExamEvent } from '../history/examEvents.js';
import { assertProductExists } from '../products/productGuards.js';
import {
  assertDeadlineInRange,
  assertLeadTime,
  assertRoomBookable,
  assertStaffRoles,
  lockCenterRoom,
  rethrowRoomOverlap,
} from './bookingGuards.js';
import type { Booking } from './bookingSchemas.js';

type NewExam = typeof exams.$inferInsert & { id: string };

async function isAlreadyStored(tx: Transaction, exam: NewExam): Promise<boolean> {
  const matchCount = await tx.$count(
    exams,
    and(
      eq(exams.id, exam.id),
      eq(exams.centerId, exam.centerId),
      eq(exams.productId, exam.productId),
      eq(exams.roomId, exam.roomId),
      eq(exams.startAt, exam.startAt),
    ),
  );
  return matchCount > 0;
}

async function insertExam(tx: Transaction, exam: NewExam): Promise<void> {
  const { rowCount } = await tx
    .insert(exams)
    .values(exam)
    .onConflictDoNothing({ target: exams.id })
    .catch(rethrowRoomOverlap);
  if (rowCount === 0) {
    throw new ConflictError(
      'booking_already_saved',
      'This booking was already saved with other details. Open it under Exams to change it.',
    );
  }
}

export async function bookExam(
  context: RequestContext,
  centerId: string,
  booking: Booking,
): Promise<ExamDetail> {
  const now = context.clock.now();
  const examId = booking.id ?? randomUUID();
  const exam = { ...booking, id: examId, centerId, createdBy: context.user.id, createdAt: now };

  await runInTransaction(context.db, async tx => {
    await lockManagedCenter(tx, centerId, context.user.id, 'share');
    const room = await lockCenterRoom(tx, centerId, exam.roomId);
    if (await isAlreadyStored(tx, exam)) {
      return;
    }
    assertRoomBookable(room);
    assertLeadTime(exam.startAt, now);
    assertDeadlineInRange(exam, now);
    await assertProductExists(tx, exam.productId);
    await assertStaffRoles(tx, centerId, exam);

    await insertExam(tx, exam);
    await recordExamEvent(tx, context, { examId, type: 'booked' });
  });
  return getExamDetail(context, examId);
}
