import { and, eq, inArray, sql } from 'drizzle-orm';
import type { RequestContext } from '../../context.js';
import type { Transaction } from '../../db/client.js';
import { candidates, type Candidate } from '../../db/schema/index.js';
import { FieldError } from '../../http/errors.js';
import { formatCount } from '../../utils/text.js';
import { getExamDescription } from '../exams/examDescription.js';
import { assertActionAllowed } from '../exams/examGuards.js';
import { recordExamEvent } from '../history/examEvents.js';
import type { CandidateAccess } from './candidateAccess.js';
import type { SeatingChange } from './candidateEditSchemas.js';

async function assertSeatExists(
  tx: Transaction,
  examId: string,
  seatNumber: number,
): Promise<void> {
  const { room } = await getExamDescription(tx, examId);
  if (seatNumber > room.capacity) {
    const message = `${room.name} has only ${formatCount(room.capacity, 'seat')}.`;
    throw new FieldError('seatNumber', 'seat_out_of_range', message);
  }
}

/** Updates both rows in one statement, at whose end the unique constraint is checked. */
async function swapSeats(tx: Transaction, candidate: Candidate, seatNumber: number): Promise<void> {
  await tx
    .update(candidates)
    .set({
      seatNumber: sql`case when ${candidates.id} = ${candidate.id}
        then ${seatNumber}::integer else ${candidate.seatNumber}::integer end`,
    })
    .where(
      and(
        eq(candidates.examId, candidate.examId),
        inArray(candidates.seatNumber, [candidate.seatNumber, seatNumber]),
      ),
    );
}

export async function changeSeating(
  tx: Transaction,
  context: RequestContext,
  access: CandidateAccess,
  { seatNumber, extraTimeMin }: SeatingChange,
): Promise<void> {
  assertActionAllowed('changeSeating', access, context.clock.now());
  const { candidate } = access;
  const event = { examId: candidate.examId, subjectName: candidate.name };
  if (seatNumber !== undefined && seatNumber !== candidate.seatNumber) {
    await assertSeatExists(tx, candidate.examId, seatNumber);
    await swapSeats(tx, candidate, seatNumber);
    await recordExamEvent(tx, context, { ...event, type: 'seat_changed' });
  }
  if (extraTimeMin !== undefined && extraTimeMin !== candidate.extraTimeMin) {
    await tx.update(candidates).set({ extraTimeMin }).where(eq(candidates.id, candidate.id));
    await recordExamEvent(tx, context, { ...event, type: 'extra_time_changed' });
  }
}

/**
 * Moves each candidate whose seat number exceeds `capacity` to the lowest free seat. The caller must
 * hold the exam's row lock.
 */
export async function reassignSeats(
  tx: Transaction,
  examId: string,
  capacity: number,
): Promise<void> {
  await tx.execute(sql`
    with displaced_candidates as (
      select id, row_number() over (order by seat_number) as ordinal
      from candidates
      where exam_id = ${examId} and seat_number > ${capacity}
    ), free_seats as (
      select seat_number, row_number() over (order by seat_number) as ordinal
      from generate_series(1, ${capacity}::integer) as seat_number
      where seat_number not in (select seat_number from candidates where exam_id = ${examId})
    )
    update candidates set seat_number = free_seats.seat_number
    from displaced_candidates join free_seats using (ordinal)
    where candidates.id = displaced_candidates.id`);
}
