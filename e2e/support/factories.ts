// Rows use the database's snake-case column names.
import { randomBytes } from 'node:crypto';
import { insertRow, runQuery } from './database';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export function getTimeAfter(durationMs) {
  return new Date(Date.now() + durationMs);
}

export function createUniqueEmail(localPart) {
  return `${localPart}.${randomBytes(3).toString('hex')}@example.com`;
}

/** The user has the password of the seed's test logins. */
export async function createTestUser(displayName) {
  const [{ password_hash }] = await runQuery(
    "select password_hash from users where email = 'maria@northgate.example'",
  );
  const email = createUniqueEmail(displayName.split(' ')[0].toLowerCase());
  return insertRow('users', { email, display_name: displayName, password_hash });
}

async function createTestMember(center, role, displayName) {
  const user = await createTestUser(displayName);
  await insertRow('memberships', { center_id: center.id, user_id: user.id, role });
  return user;
}

/** Creates a center with a venue, a 20-seat room and one member of each role. */
export async function createTestCenter(overrides = {}) {
  const center = await insertRow('test_centers', {
    name: 'Westbrook College',
    country: 'GB',
    timezone: 'Europe/London',
    ...overrides,
  });
  const venue = await insertRow('venues', {
    center_id: center.id,
    name: 'Main campus',
    address_line: '4 College Road, London',
  });
  const [product] = await runQuery("select * from exam_products where code = 'ITSE'");
  return {
    center,
    venue,
    product,
    room: await insertRow('rooms', { venue_id: venue.id, name: 'Room 2', capacity: 20 }),
    manager: await createTestMember(center, 'manager', 'Maria Lindqvist'),
    proctor: await createTestMember(center, 'proctor', 'Priya Nair'),
    trainer: await createTestMember(center, 'trainer', 'Tom Adler'),
  };
}

/**
 * Creates an "IT Service Essentials" exam. It is approved and starts in 7 days; with the status
 * `started` or a later one, it started 10 minutes ago.
 */
export function createTestExam(fixture, overrides = {}) {
  const status = overrides.status ?? 'approved';
  const hasStarted = ['started', 'closed_out', 'completed'].includes(status);
  const startAt = overrides.start_at ?? getTimeAfter(hasStarted ? -10 * MINUTE_MS : 7 * DAY_MS);
  return insertRow('exams', {
    center_id: fixture.center.id,
    room_id: fixture.room.id,
    product_id: fixture.product.id,
    proctor_id: fixture.proctor.id,
    trainer_id: fixture.trainer.id,
    created_by: fixture.manager.id,
    start_at: startAt,
    duration_min: 60,
    registration_deadline: new Date(startAt.getTime() - DAY_MS),
    status,
    processed_status: status,
    ...overrides,
  });
}

/** Creates an invited, non-registered candidate in the next seat. */
export async function createTestCandidate(exam, name, overrides = {}) {
  const roster = await runQuery('select from candidates where exam_id = $1', [exam.id]);
  return insertRow('candidates', {
    exam_id: exam.id,
    name,
    email: createUniqueEmail('candidate'),
    registration_code: randomBytes(6).toString('hex').toUpperCase(),
    seat_number: roster.length + 1,
    invited_at: new Date(),
    ...overrides,
  });
}
