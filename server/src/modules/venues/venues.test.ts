import { describe, expect, it } from 'vitest';
import { createCandidateFixture } from '../../../test/candidateFactories.js';
import {
  createTestCandidate,
  createTestCenter,
  createTestExam,
  createTestRoom,
  findRow,
} from '../../../test/factories.js';
import { clock } from '../../../test/testServer.js';
import { rooms } from '../../db/schema/index.js';
import { DAY_MS } from '../../utils/time.js';

async function listRooms({ center, manager }) {
  const response = await manager.get(`/centers/${center.id}/venues`);
  return response.body.items.flatMap(venue => venue.rooms);
}

it('lists a new venue with its room', async () => {
  const { center, manager } = await createTestCenter();
  const venue = { name: 'Annex', addressLine: '3 Wharf Lane' };
  const room = { name: 'Lab 1', capacity: 20 };

  const { body } = await manager.post(`/centers/${center.id}/venues`, venue).expect(201);
  await manager.post(`/venues/${body.id}/rooms`, room).expect(201);

  const response = await manager.get(`/centers/${center.id}/venues`);
  expect(response.body.items[0]).toMatchObject({ ...venue, rooms: [room] });
});

it('changes only the given fields of a venue', async () => {
  const { venue, manager } = await createTestCenter();

  const response = await manager.patch(`/venues/${venue.id}`, { name: 'North campus' });

  expect(response.body).toMatchObject({ name: 'North campus', addressLine: venue.addressLine });
});

it('sorts Room 2 before Room 10', async () => {
  const fixture = await createTestCenter();
  await createTestRoom(fixture.venue, { name: 'Room 10' });

  expect(await listRooms(fixture)).toMatchObject([{ name: 'Room 2' }, { name: 'Room 10' }]);
});

it("counts only a room's own open exams that are still ahead", async () => {
  const fixture = await createTestCenter();
  await createTestRoom(fixture.venue, { name: 'Room 3' });
  await createTestExam(fixture);
  await createTestExam(fixture, { status: 'started' });
  await createTestExam(fixture, { status: 'cancelled', startAt: clock.getTimeAfter(DAY_MS) });

  expect(await listRooms(fixture)).toMatchObject([
    { upcomingExamCount: 1 },
    { upcomingExamCount: 0 },
  ]);
});

it.each([
  [0, 422],
  [1, 201],
  [500, 201],
  [501, 422],
  [2.5, 422],
  ['20', 422],
])('answers the capacity %j with %i', async (capacity, expectedStatus) => {
  const { venue, manager } = await createTestCenter();

  const response = await manager.post(`/venues/${venue.id}/rooms`, { name: 'Lab 1', capacity });

  expect(response.status).toBe(expectedStatus);
});

it.each([
  { status: 'approved', capacity: 1, expectedStatus: 409 },
  { status: 'approved', capacity: 2, expectedStatus: 200 },
  { status: 'completed', capacity: 1, expectedStatus: 200 },
])(
  'answers capacity $capacity with $expectedStatus when an exam of 2 candidates is $status',
  async ({ status, capacity, expectedStatus }) => {
    const fixture = await createTestCenter();
    const exam = await createTestExam(fixture, { status });
    await createTestCandidate(exam);
    await createTestCandidate(exam);

    const response = await fixture.manager.patch(`/rooms/${fixture.room.id}`, { capacity });

    expect(response.status).toBe(expectedStatus);
  },
);

it('moves a candidate whose seat a lower capacity removes', async () => {
  const { manager, room, exam } = await createCandidateFixture({ candidate: { seatNumber: 20 } });

  await manager.patch(`/rooms/${room.id}`, { capacity: 5 });

  expect((await manager.get(`/exams/${exam.id}/candidates`)).body.items).toMatchObject([
    { seatNumber: 1 },
  ]);
});

describe.each(['center', 'venue', 'room'])('a %s with an open exam', resourceName => {
  it.each(['pending_approval', 'approved', 'started'])(
    'is not deleted while it is %s',
    async status => {
      const fixture = await createTestCenter();
      const exam = await createTestExam(fixture, { status });

      const response = await fixture.manager.delete(
        `/${resourceName}s/${fixture[resourceName].id}`,
      );

      expect(response.status).toBe(409);
      expect(response.body).toMatchObject({
        code: `${resourceName}_in_use`,
        message: expect.stringContaining('IT Service Essentials on'),
        details: { examId: exam.id },
      });
    },
  );
});

describe.each(['venue', 'room'])('deleting a %s', resourceName => {
  function deleteResource(fixture) {
    return fixture.manager.delete(`/${resourceName}s/${fixture[resourceName].id}`).expect(204);
  }

  it('removes a room without history', async () => {
    const fixture = await createTestCenter();

    await deleteResource(fixture);

    expect(await findRow(rooms, fixture.room.id)).toBeUndefined();
  });

  it('hides a room with history from the list', async () => {
    const fixture = await createTestCenter();
    await createTestExam(fixture, { status: 'completed' });

    await deleteResource(fixture);

    expect(await listRooms(fixture)).toEqual([]);
  });

  it('keeps the room on a past exam', async () => {
    const fixture = await createTestCenter();
    const exam = await createTestExam(fixture, { status: 'completed' });

    await deleteResource(fixture);

    expect((await fixture.manager.get(`/exams/${exam.id}`)).body.room.name).toBe('Room 2');
  });

  it('makes an archived room unavailable for edits', async () => {
    const fixture = await createTestCenter();
    await createTestExam(fixture, { status: 'cancelled' });
    await deleteResource(fixture);

    const response = await fixture.manager.patch(`/rooms/${fixture.room.id}`, { capacity: 5 });

    expect(response.status).toBe(404);
  });
});

it('accepts only one of a booking and a concurrent deletion of its room', async () => {
  const { center, room, product, manager } = await createTestCenter();

  const responses = await Promise.all([
    manager.post(`/centers/${center.id}/exams`, {
      productId: product.id,
      roomId: room.id,
      proctorId: manager.id,
      startAt: clock.getTimeAfter(7 * DAY_MS),
      durationMin: 60,
      registrationDeadline: clock.getTimeAfter(DAY_MS),
    }),
    manager.delete(`/rooms/${room.id}`),
  ]);

  expect(responses.map(response => response.statusType).toSorted()).toEqual([2, 4]);
});
