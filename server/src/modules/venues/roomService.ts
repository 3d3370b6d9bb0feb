import { and, count, desc, eq } from 'drizzle-orm';
import type { RequestContext } from '../../context.js';
import { runInTransaction, type Transaction } from '../../db/client.js';
import { getSingleRow } from '../../db/rows.js';
import { candidates, examProducts, exams, rooms, type Room } from '../../db/schema/index.js';
import { FieldConflictError } from '../../http/errors.js';
import { reassignSeats } from '../candidates/candidateSeating.js';
import { assertNoOpenExam, formatExamName } from '../centers/openExams.js';
import { IS_OPEN_EXAM } from '../exams/examStatus.js';
import { lockManagedRoom, lockManagedVenue } from './venueAccess.js';
import type { RoomInput } from './venueSchemas.js';

export function createRoom(
  { db, user }: RequestContext,
  venueId: string,
  input: RoomInput,
): Promise<Room> {
  return runInTransaction(db, async tx => {
    await lockManagedVenue(tx, venueId, user.id);
    return getSingleRow(
      await tx
        .insert(rooms)
        .values({ ...input, venueId })
        .returning(),
    );
  });
}

async function assertOpenExamsFit(tx: Transaction, room: Room, timeZone: string): Promise<void> {
  const [largestExam] = await tx
    .select({
      id: exams.id,
      title: examProducts.title,
      startAt: exams.startAt,
      candidateCount: count(),
    })
    .from(exams)
    .innerJoin(examProducts, eq(examProducts.id, exams.productId))
    .innerJoin(candidates, eq(candidates.examId, exams.id))
    .where(and(eq(exams.roomId, room.id), IS_OPEN_EXAM))
    .groupBy(exams.id, examProducts.id)
    .orderBy(desc(count()))
    .limit(1);
  if (largestExam && largestExam.candidateCount > room.capacity) {
    const message = `${formatExamName(largestExam, timeZone)} has ${largestExam.candidateCount} candidates in this room. Keep at least that many seats.`;
    throw new FieldConflictError('capacity', 'capacity_below_candidate_count', message, {
      examId: largestExam.id,
    });
  }
}

async function reassignOpenExamSeats(tx: Transaction, room: Room): Promise<void> {
  const openExams = await tx
    .select({ id: exams.id })
    .from(exams)
    .where(and(eq(exams.roomId, room.id), IS_OPEN_EXAM))
    .for('no key update');
  for (const exam of openExams) {
    await reassignSeats(tx, exam.id, room.capacity);
  }
}

export function updateRoom(
  { db, user }: RequestContext,
  roomId: string,
  changes: Partial<RoomInput>,
): Promise<Room> {
  return runInTransaction(db, async tx => {
    const { center, room } = await lockManagedRoom(tx, roomId, user.id);
    const updatedRoom = { ...room, ...changes };
    if (updatedRoom.capacity < room.capacity) {
      await assertOpenExamsFit(tx, updatedRoom, center.timezone);
      await reassignOpenExamSeats(tx, updatedRoom);
    }

    await tx.update(rooms).set(updatedRoom).where(eq(rooms.id, roomId));
    return updatedRoom;
  });
}

export function deleteRoom({ db, user, clock }: RequestContext, roomId: string): Promise<void> {
  return runInTransaction(db, async tx => {
    const { center } = await lockManagedRoom(tx, roomId, user.id);
    const isRoomExam = eq(exams.roomId, roomId);
    await assertNoOpenExam(tx, 'room', isRoomExam, center.timezone);

    if ((await tx.$count(exams, isRoomExam)) > 0) {
      await tx.update(rooms).set({ archivedAt: clock.now() }).where(eq(rooms.id, roomId));
    } else {
      await tx.delete(rooms).where(eq(rooms.id, roomId));
    }
  });
}
