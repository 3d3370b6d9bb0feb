import { and, eq, inArray, lt, sql } from 'drizzle-orm';
import type { RequestContext } from '../../context.js';
import type { Transaction } from '../../db/client.js';
import { candidates, exams, vouchers, type Exam, type Room } from '../../db/schema/index.js';
import { FieldError } from '../../http/errors.js';
import { formatCount } from '../../utils/text.js';
import { formatExamDateTime, getLocalDate } from '../../utils/time.js';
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

/** Moves each candidate whose seat number exceeds the room's capacity to the lowest free seat. */
async function reassignSeats(tx: Transaction, { exam, room }: ExamDescription): Promise<void> {
  await tx.execute(sql`
    with displaced_candidates as (
      select id, row_number() over (order by seat_number) as ordinal
      from candidates
      where exam_id = ${exam.id} and seat_number > ${room.capacity}
    ), free_seats as (
      select seat_number, row_number() over (order by seat_number) as ordinal
      from generate_series(1, ${room.capacity}::integer) as seat_number
      where seat_number not in (select seat_number from candidates where exam_id = ${exam.id})
    )
    update candidates set seat_number = free_seats.seat_number
    from displaced_candidates join free_seats using (ordinal)
    where candidates.id = displaced_candidates.id`);
}

function enqueueRescheduleNotices(
  tx: Transaction,
  description: ExamDescription,
  replyTo: string,
): Promise<void> {
  const { exam, product, center } = description;
  return enqueueCandidateNotices(tx, exam.id, {
    replyTo,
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
  });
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

  await reassignSeats(tx, description);
  await recordExamEvent(tx, context, { examId, type: 'rescheduled' });
  await enqueueRescheduleNotices(tx, description, context.user.email);
}
