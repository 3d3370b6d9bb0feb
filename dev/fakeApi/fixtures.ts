import type { Schemas } from '../../src/services/api/types';
import { createId } from '../../src/utils/createId';
import { DAY_MS, MINUTE_MS } from '../../src/utils/time';
import { getActionWindowFixture } from './actionWindowFixtures';

export const CENTER: Schemas['TestCenter'] = {
  id: 'center-northgate',
  name: 'Northgate Test Center',
  country: 'GB',
  timezone: 'Europe/London',
  allowPreliminaryProctor: true,
  allowPreliminaryTrainer: false,
  allowTrainerCandidateDetails: false,
};

export const VENUE = {
  id: 'venue-main',
  name: 'Main campus',
  addressLine: '12 Northgate Road, London',
};
export const ROOM = { id: 'room-2', name: 'Room 2', capacity: 20 };

export const USERS = {
  manager: { id: 'user-maria', email: 'maria@northgate.example', displayName: 'Maria Lindqvist' },
  proctor: { id: 'user-priya', email: 'priya@northgate.example', displayName: 'Priya Nair' },
  trainer: { id: 'user-tom', email: 'tom@northgate.example', displayName: 'Tom Adler' },
};

function createProduct(code: string, title: string, durationMin: number): Schemas['ExamProduct'] {
  return { id: `product-${code}`, code, title, durationMin, paperBased: true };
}

export const PRODUCTS = {
  english: createProduct('BEB2', 'Business English B2', 120),
  itService: createProduct('ITSE', 'IT Service Essentials', 60),
  projectManagement: createProduct('PMF', 'Project Management Foundation', 90),
};

export function getTimestampAfter(
  durationMs: number,
  baseTime = new Date(Date.now()).toISOString(),
): string {
  return new Date(Date.parse(baseTime) + durationMs).toISOString();
}

/** By default, an approved exam that starts in 4 days, as `role` receives it. */
export function createExam(
  role: Schemas['StaffRole'],
  overrides: Partial<Schemas['Exam']> = {},
): Schemas['Exam'] {
  const {
    status = 'approved',
    startAt = getTimestampAfter(4 * DAY_MS),
    product = PRODUCTS.itService,
  } = overrides;
  const {
    registrationDeadline = getTimestampAfter(-2 * DAY_MS, startAt),
    durationMin = product.durationMin,
  } = overrides;
  const examDay = {
    presentCount: 0,
    absentCount: 0,
    submittedSheetCount: 0,
    materialCount: 0,
    incidentNoteCount: 0,
    maxExtraTimeMin: 0,
  };
  return {
    id: createId(),
    status,
    startAt,
    durationMin,
    registrationDeadline,
    endAt: getTimestampAfter(durationMin * MINUTE_MS, startAt),
    timezone: CENTER.timezone,
    centerId: CENTER.id,
    productId: product.id,
    product,
    venue: { ...VENUE },
    roomId: ROOM.id,
    room: { ...ROOM },
    proctorId: USERS.proctor.id,
    proctorName: USERS.proctor.displayName,
    trainerId: USERS.trainer.id,
    trainerName: USERS.trainer.displayName,
    createdBy: USERS.manager.id,
    needsProctor: false,
    rejectionReason: null,
    candidateCount: 0,
    registeredCount: 0,
    examDay: role === 'trainer' ? undefined : examDay,
    actionWindows: getActionWindowFixture(role, { status, startAt, registrationDeadline }),
    ...overrides,
  };
}

/** By default, an invited candidate who has not registered. */
export function createCandidate(
  examId: string,
  name: string,
  overrides: Partial<Schemas['Candidate']> = {},
): Schemas['Candidate'] {
  return {
    id: createId(),
    examId,
    name,
    email: `${name.normalize('NFD').replace(/\W/g, '').toLowerCase()}@example.com`,
    registered: false,
    registeredAt: null,
    invitedAt: getTimestampAfter(-5 * DAY_MS),
    lastReminderAt: null,
    nextReminderAt: null,
    reminderCount: 0,
    delivery: null,
    idDocType: null,
    idDocLast4: null,
    seatNumber: 1,
    extraTimeMin: 0,
    voucherId: null,
    voucherCode: null,
    attendance: 'unknown',
    attendanceOperationId: null,
    ...overrides,
  };
}
