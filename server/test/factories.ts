import { eq } from 'drizzle-orm';
import {
  candidates,
  examProducts,
  exams,
  memberships,
  rooms,
  testCenters,
  users,
  venues,
  voucherOrders,
  vouchers,
} from '../src/db/schema/index.js';
import { hashSecret } from '../src/modules/auth/secretHash.js';
import { createSession } from '../src/modules/auth/sessionService.js';
import { generateRegistrationCode } from '../src/modules/candidates/registrationCode.js';
import { addMilliseconds, DAY_MS, getLocalDate, MINUTE_MS } from '../src/utils/time.js';
import { clock, createApiClient, db } from './testServer.js';

let sequenceNumber = 0;

export function createUniqueEmail() {
  return `person${++sequenceNumber}@example.com`;
}

export async function insertRow(table, values) {
  const [row] = await db.insert(table).values(values).returning();
  return row;
}

export async function findRow(table, id) {
  const [row] = await db.select().from(table).where(eq(table.id, id));
  return row;
}

export async function updateRow(table, id, values) {
  await db.update(table).set(values).where(eq(table.id, id));
}

/** Returns the user's row together with a signed-in API client. */
export async function createTestUser(overrides = {}) {
  const user = await insertRow(users, {
    email: createUniqueEmail(),
    displayName: 'Sam Taylor',
    ...overrides,
  });
  const token = await createSession(db, user.id, 'password', clock.now());
  return { ...user, token, ...createApiClient(token) };
}

export async function createUserWithPassword(password) {
  return createTestUser({ passwordHash: await hashSecret(password) });
}

export async function createTestMember(center, role, overrides = {}) {
  const user = await createTestUser(overrides);
  const membership = await insertRow(memberships, { centerId: center.id, userId: user.id, role });
  return { ...user, membershipId: membership.id };
}

export function createTestProduct(overrides = {}) {
  return insertRow(examProducts, {
    code: `ITSE${++sequenceNumber}`,
    title: 'IT Service Essentials',
    durationMin: 60,
    ...overrides,
  });
}

export function createTestRoom(venue, overrides = {}) {
  return insertRow(rooms, { venueId: venue.id, name: 'Room 2', capacity: 20, ...overrides });
}

/** Creates a center with a venue, a 20-seat room, a product and one member of each role. */
export async function createTestCenter(overrides = {}) {
  const center = await insertRow(testCenters, {
    name: 'Northgate Test Center',
    country: 'GB',
    timezone: 'Europe/London',
    ...overrides,
  });
  const venue = await insertRow(venues, {
    centerId: center.id,
    name: 'Main campus',
    addressLine: '12 Northgate Road, London',
  });
  return {
    center,
    venue,
    room: await createTestRoom(venue),
    product: await createTestProduct(),
    manager: await createTestMember(center, 'manager', { displayName: 'Maria Lindqvist' }),
    proctor: await createTestMember(center, 'proctor', { displayName: 'Priya Nair' }),
    trainer: await createTestMember(center, 'trainer', { displayName: 'Tom Adler' }),
  };
}

/**
 * Creates an exam for the result of `createTestCenter`. It is approved and starts in 7 days; with
 * the status `started` or a later one, it started 10 minutes ago.
 */
export function createTestExam(fixture, overrides = {}) {
  const status = overrides.status ?? 'approved';
  const hasStarted = ['started', 'closed_out', 'completed'].includes(status);
  const startAt =
    overrides.startAt ?? clock.getTimeAfter(hasStarted ? -10 * MINUTE_MS : 7 * DAY_MS);
  return insertRow(exams, {
    centerId: fixture.center.id,
    roomId: fixture.room.id,
    productId: fixture.product.id,
    proctorId: fixture.proctor.id,
    trainerId: fixture.trainer.id,
    createdBy: fixture.manager.id,
    startAt,
    durationMin: 60,
    registrationDeadline: addMilliseconds(startAt, -DAY_MS),
    status,
    processedStatus: status,
    ...overrides,
  });
}

/** Creates an invited, non-registered candidate in the next seat. */
export async function createTestCandidate(exam, overrides = {}) {
  const candidateCount = await db.$count(candidates, eq(candidates.examId, exam.id));
  return insertRow(candidates, {
    examId: exam.id,
    name: 'Ana Ruiz',
    email: createUniqueEmail(),
    registrationCode: generateRegistrationCode(),
    seatNumber: candidateCount + 1,
    invitedAt: clock.now(),
    ...overrides,
  });
}

/** Creates a fulfilled order with one voucher for the result of `createTestCenter`. */
export async function createTestVoucher(fixture, overrides = {}) {
  const productId = overrides.productId ?? fixture.product.id;
  const order = await insertRow(voucherOrders, {
    centerId: fixture.center.id,
    productId,
    quantity: 1,
    status: 'fulfilled',
    processedStatus: 'fulfilled',
  });
  return insertRow(vouchers, {
    orderId: order.id,
    productId,
    code: `ITSE-TEST-${++sequenceNumber}`,
    state: overrides.candidateId ? 'scheduled' : 'not_scheduled',
    expiresAt: getLocalDate(clock.getTimeAfter(365 * DAY_MS), 'UTC'),
    ...overrides,
  });
}
