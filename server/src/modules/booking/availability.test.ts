import { beforeEach, describe, expect, it } from 'vitest';
import { createTestCenter, createTestExam } from '../../../test/factories.js';
import { clock } from '../../../test/testServer.js';

function getTimestamp(time) {
  return `2027-01-21T${time}:00.000Z`;
}

function createExamAt(fixture, time, overrides = {}) {
  return createTestExam(fixture, { startAt: new Date(getTimestamp(time)), ...overrides });
}

async function getAvailability(fixture, resourceName, overrides = {}) {
  const response = await fixture.manager
    .get(`/centers/${fixture.center.id}/${resourceName}-availability`)
    .query({
      roomId: fixture.room.id,
      proctorId: fixture.proctor.id,
      startAt: getTimestamp('10:00'),
      durationMin: 60,
      ...overrides,
    });
  return response.body;
}

beforeEach(() => clock.setTime('2027-01-10T09:00:00Z'));

describe('room', () => {
  it("lists the exams of the center's local day", async () => {
    const fixture = await createTestCenter({ timezone: 'America/New_York' });
    await createExamAt(fixture, '02:00');
    const { id } = await createExamAt(fixture, '14:00');

    const availability = await getAvailability(fixture, 'room');

    expect(availability).toMatchObject({ isFree: true, exams: [{ id }] });
  });

  it('offers the nearest free starts on a clash', async () => {
    const fixture = await createTestCenter();
    await createExamAt(fixture, '09:30', { durationMin: 105 });

    const { freeStartTimes } = await getAvailability(fixture, 'room');

    expect(freeStartTimes).toEqual(['08:30', '11:15', '11:30'].map(getTimestamp));
  });

  it('offers no start in a gap that is too short', async () => {
    const fixture = await createTestCenter();
    await createExamAt(fixture, '08:00', { durationMin: 180 });
    await createExamAt(fixture, '11:30');

    const { freeStartTimes } = await getAvailability(fixture, 'room');

    expect(freeStartTimes[0]).toBe(getTimestamp('12:30'));
  });

  it('offers no start less than 48 hours ahead', async () => {
    clock.setTime('2027-01-19T10:00:00Z');
    const fixture = await createTestCenter();
    await createExamAt(fixture, '10:00');

    const { freeStartTimes } = await getAvailability(fixture, 'room');

    expect(freeStartTimes[0]).toBe(getTimestamp('11:00'));
  });

  it('ignores the exam that is being edited', async () => {
    const fixture = await createTestCenter();
    const exam = await createExamAt(fixture, '10:00');

    const { isFree } = await getAvailability(fixture, 'room', { excludedExamId: exam.id });

    expect(isFree).toBe(true);
  });

  it("lists no exam of another center's room", async () => {
    const fixture = await createTestCenter();
    const { roomId } = await createExamAt(await createTestCenter(), '10:00');

    const { exams } = await getAvailability(fixture, 'room', { roomId });

    expect(exams).toEqual([]);
  });
});

describe('proctor', () => {
  it('names an overlapping exam of the same center', async () => {
    const fixture = await createTestCenter();
    await createExamAt(fixture, '09:00');
    const { id } = await createExamAt(fixture, '10:30');

    const { overlappingExams } = await getAvailability(fixture, 'proctor');

    expect(overlappingExams).toMatchObject([{ id, roomName: 'Room 2' }]);
  });

  it('reveals only the fact of a clash at another center', async () => {
    const fixture = await createTestCenter();
    await createExamAt(await createTestCenter(), '10:00', { proctorId: fixture.proctor.id });

    const availability = await getAvailability(fixture, 'proctor');

    expect(availability).toEqual({ overlappingExams: [], isBookedAtOtherCenter: true });
  });

  it.each(['rejected', 'cancelled'])('ignores a %s exam', async status => {
    const fixture = await createTestCenter();
    await createExamAt(fixture, '10:00', { status });

    const { overlappingExams } = await getAvailability(fixture, 'proctor');

    expect(overlappingExams).toEqual([]);
  });

  it('refuses a user who does not work at the center', async () => {
    const fixture = await createTestCenter();
    const { proctor } = await createTestCenter();

    const { code } = await getAvailability(fixture, 'proctor', { proctorId: proctor.id });

    expect(code).toBe('invalid_proctor');
  });
});
