import { expect, it } from 'vitest';
import {
  createTestCandidate,
  createTestCenter,
  createTestExam,
  createTestMember,
  createTestRoom,
  updateRow,
} from '../../../test/factories.js';
import { clock } from '../../../test/testServer.js';
import { memberships } from '../../db/schema/index.js';
import { DAY_MS } from '../../utils/time.js';

const STATUSES_BY_DAY_OFFSET = [
  [-4, 'completed'],
  [-3, 'closed_out'],
  [-2, 'pending_approval'],
  [-1, 'started'],
  [1, 'approved'],
  [2, 'pending_approval'],
  [3, 'rejected'],
  [4, 'cancelled'],
];

async function createCenterWithEveryStatus() {
  const fixture = await createTestCenter();
  for (const [dayOffset, status] of STATUSES_BY_DAY_OFFSET) {
    await createTestExam(fixture, { status, startAt: clock.getTimeAfter(dayOffset * DAY_MS) });
  }
  return fixture;
}

async function listExams(user, center, query = {}) {
  const response = await user.get(`/centers/${center.id}/exams`).query(query).expect(200);
  return response.body;
}

it.each([
  ['upcoming', ['approved', 'pending_approval', 'rejected', 'cancelled']],
  ['past', ['started', 'pending_approval', 'closed_out', 'completed']],
  ['pending_approval', ['pending_approval', 'pending_approval']],
  ['approved', ['approved']],
  ['started', ['started']],
  ['completed', ['completed']],
])('lists the exams of the %s filter in order', async (filter, expectedStatuses) => {
  const { manager, center } = await createCenterWithEveryStatus();

  const { items } = await listExams(manager, center, { filter });

  expect(items.map(exam => exam.status)).toEqual(expectedStatuses);
});

it('counts the exams of every filter', async () => {
  const { manager, center } = await createCenterWithEveryStatus();

  const response = await manager.get(`/centers/${center.id}/exam-counts`);

  expect(response.body).toEqual({
    upcoming: 4,
    past: 4,
    pending_approval: 2,
    approved: 1,
    started: 1,
    completed: 1,
  });
});

it('lists an approved exam as started from startAt, before the job has run', async () => {
  const fixture = await createTestCenter();
  const exam = await createTestExam(fixture);
  clock.setTime(exam.startAt);

  const { items } = await listExams(fixture.manager, fixture.center, { filter: 'started' });

  expect(items).toMatchObject([{ id: exam.id, status: 'started' }]);
});

it("counts each exam's own candidates", async () => {
  const fixture = await createTestCenter();
  await createTestCandidate(await createTestExam(fixture));
  await createTestExam(fixture, { startAt: clock.getTimeAfter(9 * DAY_MS) });

  const { items } = await listExams(fixture.manager, fixture.center);

  expect(items.map(exam => exam.candidateCount)).toEqual([1, 0]);
});

it('shows a trainer only their own exams', async () => {
  const fixture = await createTestCenter();
  const ownExam = await createTestExam(fixture);
  await createTestExam(fixture, { trainerId: null, startAt: clock.getTimeAfter(9 * DAY_MS) });

  const { items } = await listExams(fixture.trainer, fixture.center);

  expect(items.map(exam => exam.id)).toEqual([ownExam.id]);
});

it.each(['dí', 'diaz'])('finds Inés Díaz by "%s"', async search => {
  const fixture = await createTestCenter();
  const proctor = await createTestMember(fixture.center, 'proctor', { displayName: 'Inés Díaz' });
  const matchingExam = await createTestExam(fixture, { proctorId: proctor.id });
  await createTestExam(fixture, { startAt: clock.getTimeAfter(9 * DAY_MS) });

  const { items } = await listExams(fixture.manager, fixture.center, { search });

  expect(items.map(exam => exam.id)).toEqual([matchingExam.id]);
});

it.each([
  ['upcoming', 'approved'],
  ['past', 'completed'],
])('pages through %s exams that share a start time', async (filter, status) => {
  const fixture = await createTestCenter();
  for (let examIndex = 0; examIndex < 35; examIndex++) {
    const room = await createTestRoom(fixture.venue);
    await createTestExam(fixture, { status, roomId: room.id });
  }

  const firstPage = await listExams(fixture.manager, fixture.center, { filter });
  const lastPage = await listExams(fixture.manager, fixture.center, {
    filter,
    cursor: firstPage.nextCursor,
  });

  expect(new Set([...firstPage.items, ...lastPage.items].map(exam => exam.id)).size).toBe(35);
  expect(lastPage).toMatchObject({ items: { length: 5 }, nextCursor: null });
});

it("tells managers that a revoked proctor's exam needs a proctor", async () => {
  const fixture = await createTestCenter();
  await createTestExam(fixture);
  await createTestExam(fixture, {
    proctorId: fixture.manager.id,
    startAt: clock.getTimeAfter(9 * DAY_MS),
  });
  await updateRow(memberships, fixture.proctor.membershipId, { status: 'revoked' });

  const { items } = await listExams(fixture.manager, fixture.center);

  expect(items.map(exam => exam.needsProctor)).toEqual([true, false]);
});
