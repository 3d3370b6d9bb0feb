import { isDeepStrictEqual } from 'node:util';
import { eq } from 'drizzle-orm';
import type { RequestContext } from '../../context.js';
import { runInTransaction, type Transaction } from '../../db/client.js';
import { exams, users, type Exam } from '../../db/schema/index.js';
import { lockManagedCenter } from '../centers/centerLock.js';
import { getExamAccess, lockExam } from '../exams/examAccess.js';
import { getExamDetail } from '../exams/examDetailService.js';
import { assertActionAllowed } from '../exams/examGuards.js';
import type { ExamDetail } from '../exams/examSchemas.js';
import { recordExamEvent } from '../history/examEvents.js';
import { assertDeadlineInRange, assertStaffRoles, lockCenterRoom } from './bookingGuards.js';
import type { ExamChanges } from './bookingSchemas.js';
import { rescheduleExam } from './rescheduleService.js';

const STAFF_FIELDS = ['proctorId', 'trainerId'] as const;

async function changeDeadline(tx: Transaction, context: RequestContext, exam: Exam): Promise<void> {
  const { id: examId, registrationDeadline } = exam;
  assertDeadlineInRange(exam, context.clock.now());

  await tx.update(exams).set({ registrationDeadline }).where(eq(exams.id, examId));
  await recordExamEvent(tx, context, { examId, type: 'deadline_changed' });
}

async function changeStaff(
  tx: Transaction,
  context: RequestContext,
  exam: Exam,
  fieldName: (typeof STAFF_FIELDS)[number],
): Promise<void> {
  const userId = exam[fieldName];
  const change = { [fieldName]: userId };
  await assertStaffRoles(tx, exam.centerId, change);

  await tx.update(exams).set(change).where(eq(exams.id, exam.id));
  const [user] = userId ? await tx.select().from(users).where(eq(users.id, userId)) : [];
  await recordExamEvent(tx, context, {
    examId: exam.id,
    type: fieldName === 'proctorId' ? 'proctor_changed' : 'trainer_changed',
    subjectName: user?.displayName,
  });
}

/** A value in `changes` that equals the stored one is not a change, and is not checked. */
export async function updateExam(
  context: RequestContext,
  examId: string,
  changes: ExamChanges,
): Promise<ExamDetail> {
  const { centerId, roomId } = (await getExamAccess(context, examId)).exam;

  await runInTransaction(context.db, async tx => {
    await lockManagedCenter(tx, centerId, context.user.id, 'share');
    const room = await lockCenterRoom(tx, centerId, changes.roomId ?? roomId);
    const access = await lockExam(tx, context, examId);
    const updatedExam = { ...access.exam, ...changes };
    const isChanged = (fieldName: keyof ExamChanges): boolean =>
      !isDeepStrictEqual(updatedExam[fieldName], access.exam[fieldName]);

    if (isChanged('startAt') || isChanged('durationMin') || isChanged('roomId')) {
      assertActionAllowed('reschedule', access, context.clock.now());
      await rescheduleExam(tx, context, updatedExam, room);
    }
    if (isChanged('registrationDeadline')) {
      // The window is that of the new start, so an exam that was not approved in time can move.
      assertActionAllowed('changeDeadline', { ...access, exam: updatedExam }, context.clock.now());
      await changeDeadline(tx, context, updatedExam);
    }
    for (const fieldName of STAFF_FIELDS.filter(isChanged)) {
      assertActionAllowed('changeStaff', access, context.clock.now());
      await changeStaff(tx, context, updatedExam, fieldName);
    }
  });
  return getExamDetail(context, examId);
}
