import type { RequestBody, Schemas } from '../../../src/services/api/types';
import { createId } from '../../../src/utils/createId';
import { DAY_MS, toLocalDateTime } from '../../../src/utils/time';
import type { CoreData } from '../coreData';
import { findById } from '../errors';
import type { FakeData } from '../fakeData';
import { createExam, getTimestampAfter, USERS } from '../fixtures';
import type { FakeRequest, Handlers } from '../types';
import { getExamDetail, listRoster } from './examHandlers';

type HistoryEntry = Schemas['HistoryEntry'];
type Booking = RequestBody<'POST /centers/{id}/exams'> &
  Pick<Schemas['Exam'], 'id' | 'centerId' | 'status'>;

export interface BookingData {
  /** Latest entry first. */
  historyByExamId: Partial<Record<string, HistoryEntry[]>>;
}

/** By default, an action of the manager. */
export function createHistoryEntry(
  type: HistoryEntry['type'],
  timestamp: string,
  overrides: Partial<HistoryEntry> = {},
): HistoryEntry {
  return {
    id: createId(),
    type,
    actorName: USERS.manager.displayName,
    itemCount: overrides.subjectNames?.length ?? 1,
    subjectNames: [],
    firstEventAt: timestamp,
    lastEventAt: timestamp,
    ...overrides,
  };
}

function createHistory(exam: Schemas['Exam'], roster: Schemas['Candidate'][]): HistoryEntry[] {
  const getTimeBeforeStart = (dayCount: number): string =>
    getTimestampAfter(-dayCount * DAY_MS, exam.startAt);
  const subjectNames = roster.filter(({ registered }) => registered).map(({ name }) => name);
  return [
    createHistoryEntry('candidate_registered', getTimeBeforeStart(11), {
      actorName: null,
      subjectNames,
    }),
    createHistoryEntry('candidates_invited', getTimeBeforeStart(12), { itemCount: roster.length }),
    createHistoryEntry('approved', getTimeBeforeStart(12), { actorName: null }),
    createHistoryEntry('booked', getTimeBeforeStart(14)),
  ].filter(({ type }) => type !== 'approved' || exam.status !== 'pending_approval');
}

export function createBookingData(data: CoreData): BookingData {
  return {
    historyByExamId: Object.fromEntries(
      data.exams.map(exam => [exam.id, createHistory(exam, listRoster(data, exam.id))]),
    ),
  };
}

function storeExam(data: FakeData, booking: Booking): Schemas['Exam'] {
  const { id, centerId, status, startAt, durationMin, registrationDeadline } = booking;
  const { productId, roomId, proctorId, trainerId = null } = booking;
  const room = findById(
    data.venues.flatMap(venue => venue.rooms),
    roomId,
  );
  const findName = (userId: string | null): string | null =>
    data.staffMembers.find(member => member.userId === userId)?.displayName ?? null;
  const exam = createExam('manager', {
    id,
    centerId,
    status,
    startAt,
    durationMin,
    registrationDeadline,
    roomId,
    proctorId,
    trainerId,
    room,
    venue: findById(data.venues, room.venueId),
    product: findById(data.products, productId),
    proctorName: findName(proctorId),
    trainerName: findName(trainerId),
  });
  data.exams = [...data.exams.filter(otherExam => otherExam.id !== id), exam];
  return getExamDetail(data, id);
}

function listExamsOnDay(
  data: FakeData,
  { startAt = '', excludedExamId }: FakeRequest['query'],
): (Schemas['Exam'] & Schemas['BookedExam'])[] {
  return data.exams
    .filter(exam => exam.id !== excludedExamId)
    .filter(
      exam =>
        toLocalDateTime(exam.startAt, exam.timezone).date ===
        toLocalDateTime(startAt, exam.timezone).date,
    )
    .map(exam => ({ ...exam, productTitle: exam.product.title, roomName: exam.room.name }));
}

// Availability is a fixture: only an exam with the identical start counts as a clash.
export const bookingHandlers: Handlers = {
  'POST /centers/{id}/exams': ({ path, body: { id = createId(), ...booking } }, data) => {
    data.historyByExamId[id] = [createHistoryEntry('booked', getTimestampAfter(0))];
    return storeExam(data, { ...booking, id, centerId: path.id, status: 'pending_approval' });
  },
  'PATCH /exams/{id}': ({ path, body }, data) => {
    const exam = findById(data.exams, path.id);
    return storeExam(data, { ...exam, proctorId: exam.proctorId ?? '', ...body });
  },
  'GET /centers/{id}/room-availability': ({ query }, data) => {
    const exams = listExamsOnDay(data, query).filter(exam => exam.roomId === query.roomId);
    const freeStartTimes = exams
      .filter(exam => exam.startAt === query.startAt)
      .map(exam => exam.endAt);
    return { exams, freeStartTimes, isFree: freeStartTimes.length === 0 };
  },
  'GET /centers/{id}/proctor-availability': ({ query }, data) => ({
    overlappingExams: listExamsOnDay(data, query).filter(
      exam => exam.proctorId === query.proctorId && exam.startAt === query.startAt,
    ),
    isBookedAtOtherCenter: false,
  }),
  'GET /exams/{id}/history': ({ path }, data) => ({ items: data.historyByExamId[path.id] ?? [] }),
};
