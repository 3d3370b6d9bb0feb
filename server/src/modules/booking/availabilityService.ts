import { and, eq, gt, lt, ne, type SQL } from 'drizzle-orm';
import type { RequestContext } from '../../context.js';
import type { Queryable } from '../../db/client.js';
import { examProducts, exams, rooms } from '../../db/schema/index.js';
import { addMilliseconds, MINUTE_MS, toLocalTime } from '../../utils/time.js';
import { getManagedCenter } from '../centers/centerAccess.js';
import { assertStaffRoles, getEarliestStart } from './bookingGuards.js';
import type {
  AvailabilityQuery,
  BookedExam,
  ProctorAvailability,
  ProctorAvailabilityQuery,
  RoomAvailability,
  RoomAvailabilityQuery,
} from './bookingSchemas.js';
import { findFreeStartTimes, isRangeFree, type TimeRange } from './freeStartTimes.js';

function getRequestedRange({ startAt, durationMin }: AvailabilityQuery): TimeRange {
  return { startAt, endAt: addMilliseconds(startAt, durationMin * MINUTE_MS) };
}

/** Covers an exam of the requested duration at any start on the requested local day. */
function getDayRange({ startAt, durationMin }: AvailabilityQuery, timeZone: string): TimeRange {
  const localDay = toLocalTime(startAt, timeZone).startOf('day');
  return {
    startAt: localDay.toJSDate(),
    endAt: localDay.plus({ days: 1, minutes: durationMin }).toJSDate(),
  };
}

function listOverlappingExams(
  db: Queryable,
  range: TimeRange,
  excludedExamId: string | undefined,
  conditions: SQL[],
): Promise<(BookedExam & { centerId: string })[]> {
  return db
    .select({
      id: exams.id,
      centerId: exams.centerId,
      productTitle: examProducts.title,
      roomName: rooms.name,
      startAt: exams.startAt,
      endAt: exams.endAt,
    })
    .from(exams)
    .innerJoin(examProducts, eq(examProducts.id, exams.productId))
    .innerJoin(rooms, eq(rooms.id, exams.roomId))
    .where(
      and(
        ...conditions,
        ne(exams.status, 'cancelled'),
        lt(exams.startAt, range.endAt),
        gt(exams.endAt, range.startAt),
        excludedExamId ? ne(exams.id, excludedExamId) : undefined,
      ),
    )
    .orderBy(exams.startAt);
}

export async function getRoomAvailability(
  { db, user, clock }: RequestContext,
  centerId: string,
  query: RoomAvailabilityQuery,
): Promise<RoomAvailability> {
  const { timezone } = await getManagedCenter(db, centerId, user.id);
  const dayRange = getDayRange(query, timezone);
  const roomExams = await listOverlappingExams(db, dayRange, query.excludedExamId, [
    eq(exams.centerId, centerId),
    eq(exams.roomId, query.roomId),
  ]);

  const requestedRange = getRequestedRange(query);
  const isFree = isRangeFree(requestedRange, roomExams);
  return {
    isFree,
    exams: roomExams,
    freeStartTimes: isFree
      ? []
      : findFreeStartTimes(requestedRange, roomExams, getEarliestStart(clock.now()), timezone),
  };
}

export async function getProctorAvailability(
  { db, user }: RequestContext,
  centerId: string,
  query: ProctorAvailabilityQuery,
): Promise<ProctorAvailability> {
  await getManagedCenter(db, centerId, user.id);
  await assertStaffRoles(db, centerId, query);
  const requestedRange = getRequestedRange(query);
  const proctorExams = await listOverlappingExams(db, requestedRange, query.excludedExamId, [
    eq(exams.proctorId, query.proctorId),
    ne(exams.status, 'rejected'),
  ]);

  return {
    overlappingExams: proctorExams.filter(exam => exam.centerId === centerId),
    isBookedAtOtherCenter: proctorExams.some(exam => exam.centerId !== centerId),
  };
}
