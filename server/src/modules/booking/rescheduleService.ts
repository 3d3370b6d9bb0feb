import { and, eq, inArray, lt } from 'drizzle-orm';
import type { RequestContext } from '../../context.js';
import type { Transaction } from '../../db/client.js';
import { candidates, exams, vouchers, type Exam, type Room } from '../../db/schema/index.js';
import { FieldError } from '../../http/errors.js';
import { formatCount } from '../../utils/text.js';
import { formatExamDateTime, getLocalDate } from '../../utils/time.js';
import { consumeMailQuota } from '../candidateMail/mailQuota.js';
import { reassignSeats } from '../candidates/candidateSeating.js';
import {
  formatExamDetails,
  getExamDescription,
  type ExamDescription,
} from '../exams/examDescription.js';
import { enqueueCandidateNotices } from '../exams/examNotices.js';
import { recordExamEvent } from '../history/examEvents.js';
import {
  assertDeadlineInRange,
  assertLeadTime,
  assertRoomBookable,
  rethrowRoomOverlap,
} from './bookingGuards.js';

async function assertCapacity(tx: Transaction, { exam, room }: ExamDescription): Promise<void> {
  const candidateCount = await tx.$count(candidates, eq(candidates.examId, exam.id));
  if (candidateCount > room.capacity) {
    throw new FieldError(
      'roomId',
      'room_too_small',
      `${room.name} has ${formatCount(room.capacity, 'seat')}, but this exam has ${candidateCount} candidates.`,
    );
  }
}

async function assertVouchersValid(
  tx: Transaction,
  { exam, center }: ExamDescription,
): Promise<void> {
  const candidateIds = tx
    .select({ id: candidates.id })
    .from(candidates)
    .where(eq(candidates.examId, exam.id));
  const expiredCount = await tx.$count(
    vouchers,
    and(
      inArray(vouchers.candidateId, candidateIds),
      lt(vouchers.expiresAt, getLocalDate(exam.startAt, center.timezone)),
    ),
  );
  if (expiredCount > 0) {
    throw new FieldError(
      'startAt',
      'voucher_expired',
      `${formatCount(expiredCount, 'assigned voucher')} would expire before this date. Choose an earlier date, or unassign first.`,
    );
  }
}

async function enqueueRescheduleNotices(
  tx: Transaction,
  { user, clock }: RequestContext,
  description: ExamDescription,
): Promise<void> {
  const { exam, product, center } = description;
  const notice = {
    replyTo: user.email,
    subject: `Changed: ${product.title}`,
    heading: 'Your exam has a new time or room',
    paragraphs: [
      `${center.name} has changed this exam. These details replace the earlier ones. The date is provisional until the awarding body approves it.`,
      "If you have already registered, you don't need to register again.",
    ],
    details: [
      ...formatExamDetails(description),
      {
        label: 'Register by',
        value: formatExamDateTime(exam.registrationDeadline, center.timezone),
      },
    ],
  };
  const mailCount = await enqueueCandidateNotices(tx, description, notice, clock.now());
  await consumeMailQuota(tx, { userId: user.id, centerId: center.id, mailCount });
}

/** Stores the times and room of `exam`. The caller has locked `lockedRoom` and the exam's row. */
export async function rescheduleExam(
  tx: Transaction,
  context: RequestContext,
  exam: Exam,
  lockedRoom: Room | undefined,
): Promise<void> {
  const { id: examId, startAt, durationMin, roomId, registrationDeadline } = exam;
  assertRoomBookable(lockedRoom);
  assertLeadTime(startAt, context.clock.now());
  assertDeadlineInRange(exam, context.clock.now());

  await tx
    .update(exams)
    .set({ startAt, durationMin, roomId, registrationDeadline })
    .where(eq(exams.id, examId))
    .catch(rethrowRoomOverlap);
  const description = await getExamDescription(tx, examId);
  await assertCapacity(tx, description);
  await assertVouchersValid(tx, description);

  await reassignSeats(tx, examId, description.room.capacity);
  await recordExamEvent(tx, context, { examId, type: 'rescheduled' });
  await enqueueRescheduleNotices(tx, context, description);
}
