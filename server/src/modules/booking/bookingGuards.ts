import { and, eq, inArray } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../db/client.js';
import { isConstraintViolation } from '../../db/errors.js';
import { memberships, rooms, venues, type Room, type StaffRole } from '../../db/schema/index.js';
import { FieldConflictError, FieldError } from '../../http/errors.js';
import { addMilliseconds, HOUR_MS } from '../../utils/time.js';
import type { Booking, ExamChanges } from './bookingSchemas.js';

const MIN_LEAD_TIME_MS = 48 * HOUR_MS;

export function getEarliestStart(now: Date): Date {
  return addMilliseconds(now, MIN_LEAD_TIME_MS);
}

export function assertLeadTime(startAt: Date, now: Date): void {
  if (startAt < getEarliestStart(now)) {
    throw new FieldError('startAt', 'start_too_soon', 'Choose a start at least 48 hours from now.');
  }
}

export function assertDeadlineInRange(
  { startAt, registrationDeadline }: Pick<Booking, 'startAt' | 'registrationDeadline'>,
  now: Date,
): void {
  if (registrationDeadline <= now || registrationDeadline > startAt) {
    throw new FieldError(
      'registrationDeadline',
      'deadline_out_of_range',
      'Choose a deadline between now and the start of the exam.',
    );
  }
}

async function hasRole(
  db: Queryable,
  centerId: string,
  userId: string,
  roles: StaffRole[],
): Promise<boolean> {
  const membershipCount = await db.$count(
    memberships,
    and(
      eq(memberships.centerId, centerId),
      eq(memberships.userId, userId),
      eq(memberships.status, 'active'),
      inArray(memberships.role, roles),
    ),
  );
  return membershipCount > 0;
}

export async function assertStaffRoles(
  db: Queryable,
  centerId: string,
  { proctorId, trainerId }: Pick<ExamChanges, 'proctorId' | 'trainerId'>,
): Promise<void> {
  if (proctorId && !(await hasRole(db, centerId, proctorId, ['proctor', 'manager']))) {
    throw new FieldError(
      'proctorId',
      'invalid_proctor',
      'Choose a proctor or manager of this center.',
    );
  }
  if (trainerId && !(await hasRole(db, centerId, trainerId, ['trainer']))) {
    throw new FieldError('trainerId', 'invalid_trainer', 'Choose a trainer of this center.');
  }
}

/** Without this lock, concurrent writes for one room deadlock on the exclusion constraint. */
export async function lockCenterRoom(
  tx: Transaction,
  centerId: string,
  roomId: string,
): Promise<Room | undefined> {
  const [row] = await tx
    .select({ room: rooms })
    .from(rooms)
    .innerJoin(venues, eq(venues.id, rooms.venueId))
    .where(and(eq(rooms.id, roomId), eq(venues.centerId, centerId)))
    .for('no key update', { of: rooms });
  return row?.room;
}

export function assertRoomBookable(room: Room | undefined): asserts room is Room {
  if (!room || room.archivedAt) {
    throw new FieldError('roomId', 'invalid_room', "Choose one of this center's current rooms.");
  }
}

/** Rethrows `error`, as a `ConflictError` if it is a violation of the room overlap constraint. */
export function rethrowRoomOverlap(error: unknown): never {
  if (!isConstraintViolation(error, 'exams_room_overlap')) {
    throw error;
  }
  const message = 'Room already booked at this time';
  throw new FieldConflictError('roomId', 'room_already_booked', message);
}
