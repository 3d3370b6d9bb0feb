import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createTestCenter,
  createTestExam,
  createTestRoom,
  updateRow,
} from '../../../test/factories.js';
import { clock } from '../../../test/testServer.js';
import { memberships } from '../../db/schema/index.js';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '../../utils/time.js';

function bookExam(fixture, overrides = {}, user = fixture.manager) {
  return user.post(`/centers/${fixture.center.id}/exams`, {
    productId: fixture.product.id,
    roomId: fixture.room.id,
    proctorId: fixture.proctor.id,
    startAt: clock.getTimeAfter(7 * DAY_MS),
    durationMin: 60,
    registrationDeadline: clock.getTimeAfter(DAY_MS),
    ...overrides,
  });
}

it('saves a booking as pending approval', async () => {
  const fixture = await createTestCenter();

  const response = await bookExam(fixture, { status: 'approved' });

  expect(response.status).toBe(201);
  expect(response.body).toMatchObject({
    status: 'pending_approval',
    createdBy: fixture.manager.id,
    proctorName: 'Priya Nair',
    trainerId: null,
  });
});

describe('room', () => {
  it.each([
    { label: 'ends when the other starts', offsetMin: -60, durationMin: 60, expectedStatus: 201 },
    { label: 'starts when the other ends', offsetMin: 60, durationMin: 60, expectedStatus: 201 },
    {
      label: "covers the other's first minute",
      offsetMin: -59,
      durationMin: 60,
      expectedStatus: 409,
    },
    {
      label: "covers the other's last minute",
      offsetMin: 59,
      durationMin: 60,
      expectedStatus: 409,
    },
    { label: 'lies within the other', offsetMin: 15, durationMin: 30, expectedStatus: 409 },
    { label: 'contains the other', offsetMin: -30, durationMin: 120, expectedStatus: 409 },
  ])(
    'gives $expectedStatus for an exam that $label',
    async ({ offsetMin, durationMin, expectedStatus }) => {
      const fixture = await createTestCenter();
      const otherExam = await createTestExam(fixture);
      const startAt = addMilliseconds(otherExam.startAt, offsetMin * MINUTE_MS);

      const response = await bookExam(fixture, { startAt, durationMin });

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('reports an overlap under the room field', async () => {
    const fixture = await createTestCenter();
    await bookExam(fixture);

    const { body } = await bookExam(fixture);

    const message = 'Room already booked at this time';
    expect(body).toMatchObject({ message, details: { fieldErrors: { roomId: message } } });
  });

  it.each([
    ['rejected', 409],
    ['cancelled', 201],
  ])('answers a booking at the time of a %s exam with %i', async (status, expectedStatus) => {
    const fixture = await createTestCenter();
    const { startAt } = await createTestExam(fixture, { status });

    const response = await bookExam(fixture, { startAt });

    expect(response.status).toBe(expectedStatus);
  });

  it('accepts one of 50 parallel bookings of one slot', async () => {
    const fixture = await createTestCenter();

    const responses = await Promise.all(Array.from({ length: 50 }, () => bookExam(fixture)));

    expect(responses.map(({ status }) => status).sort()).toEqual([201, ...Array(49).fill(409)]);
  });

  it('refuses an archived room', async () => {
    const fixture = await createTestCenter();
    const room = await createTestRoom(fixture.venue, { archivedAt: clock.now() });

    const response = await bookExam(fixture, { roomId: room.id });

    expect(response.body.code).toBe('invalid_room');
  });

  it("refuses another center's room", async () => {
    const fixture = await createTestCenter();
    const { room } = await createTestCenter();

    const response = await bookExam(fixture, { roomId: room.id });

    expect(response.body.code).toBe('invalid_room');
  });
});

describe('time', () => {
  it.each([
    { label: 'exactly 48 hours', leadTimeMs: 48 * HOUR_MS, expectedStatus: 201 },
    { label: 'just under 48 hours', leadTimeMs: 48 * HOUR_MS - 1, expectedStatus: 422 },
  ])('gives $expectedStatus for a start $label ahead', async ({ leadTimeMs, expectedStatus }) => {
    const fixture = await createTestCenter();

    const response = await bookExam(fixture, { startAt: clock.getTimeAfter(leadTimeMs) });

    expect(response.status).toBe(expectedStatus);
  });

  it.each([
    ['09:00', 422],
    ['10:00', 201],
  ])('counts elapsed hours across a clock change: %s gives %i', async (time, expectedStatus) => {
    clock.setTime('2027-03-26T09:00:00Z');
    const fixture = await createTestCenter();

    const response = await bookExam(fixture, { startAt: `2027-03-28T${time}:00+01:00` });

    expect(response.status).toBe(expectedStatus);
  });

  it.each([
    { label: 'now', offsetMs: 0, expectedStatus: 422 },
    { label: 'at the start', offsetMs: 7 * DAY_MS, expectedStatus: 201 },
    { label: 'after the start', offsetMs: 7 * DAY_MS + 1, expectedStatus: 422 },
  ])('gives $expectedStatus for a deadline $label', async ({ offsetMs, expectedStatus }) => {
    const fixture = await createTestCenter();

    const response = await bookExam(fixture, {
      registrationDeadline: clock.getTimeAfter(offsetMs),
    });

    expect(response.status).toBe(expectedStatus);
  });

  it.each([0, 1.5, 1441])('states the limit for a duration of %d minutes', async durationMin => {
    const fixture = await createTestCenter();

    const response = await bookExam(fixture, { durationMin });

    expect(response.body.message).toBe('Enter a duration of 1 to 1,440 minutes.');
  });
});

describe('product and staff', () => {
  it('refuses an unknown product', async () => {
    const fixture = await createTestCenter();

    const response = await bookExam(fixture, { productId: randomUUID() });

    expect(response.body.code).toBe('invalid_product');
  });

  it('accepts a manager as proctor', async () => {
    const fixture = await createTestCenter();

    const response = await bookExam(fixture, { proctorId: fixture.manager.id });

    expect(response.body.proctorName).toBe('Maria Lindqvist');
  });

  it('refuses a trainer as proctor', async () => {
    const fixture = await createTestCenter();

    const response = await bookExam(fixture, { proctorId: fixture.trainer.id });

    expect(response.body.code).toBe('invalid_proctor');
  });

  it('refuses a revoked proctor', async () => {
    const fixture = await createTestCenter();
    await updateRow(memberships, fixture.proctor.membershipId, { status: 'revoked' });

    const response = await bookExam(fixture);

    expect(response.body.code).toBe('invalid_proctor');
  });

  it('refuses a proctor as trainer', async () => {
    const fixture = await createTestCenter();

    const response = await bookExam(fixture, { trainerId: fixture.proctor.id });

    expect(response.body.code).toBe('invalid_trainer');
  });
});

describe('client id', () => {
  it('returns the same exam for parallel retries', async () => {
    const fixture = await createTestCenter();
    const id = randomUUID();

    const responses = await Promise.all([bookExam(fixture, { id }), bookExam(fixture, { id })]);

    expect(responses.map(({ body }) => body.id)).toEqual([id, id]);
  });

  it('refuses a retry with another start', async () => {
    const fixture = await createTestCenter();
    const { id } = await createTestExam(fixture);

    const response = await bookExam(fixture, { id, startAt: clock.getTimeAfter(9 * DAY_MS) });

    expect(response.body.code).toBe('booking_already_saved');
  });

  it("does not return another center's exam", async () => {
    const fixture = await createTestCenter();
    const { id } = await createTestExam(await createTestCenter());

    const response = await bookExam(fixture, { id });

    expect(response.status).toBe(409);
  });
});
