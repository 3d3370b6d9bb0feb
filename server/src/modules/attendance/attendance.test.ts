import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import {
  createAttendanceFixture,
  createUpdate,
  getAttendance,
  listOutcomes,
  postAttendance,
} from '../../../test/attendance.js';
import { createTestCandidate, insertRow } from '../../../test/factories.js';
import { clock, db } from '../../../test/testServer.js';
import { answerSheets, attendanceUpdates, candidates } from '../../db/schema/index.js';

describe('marking attendance', () => {
  it('stores the mark and its operation id on the roster', async () => {
    const { proctor, exam, candidate } = await createAttendanceFixture();
    const update = createUpdate(candidate, 'present');
    const expected = { attendance: 'present', attendanceOperationId: update.operationId };

    const response = await postAttendance(proctor, exam, [update]);

    expect(response.body.items).toEqual([
      {
        operationId: update.operationId,
        candidateId: candidate.id,
        outcome: 'applied',
        ...expected,
      },
    ]);
    expect((await proctor.get(`/exams/${exam.id}/candidates`)).body.items).toMatchObject([
      expected,
    ]);
  });

  it('records the author, outcome and both times of an update', async () => {
    const { proctor, exam, candidate } = await createAttendanceFixture();
    const update = createUpdate(candidate, 'absent', { operationId: randomUUID() });
    clock.advanceTime(60_000);

    await postAttendance(proctor, exam, [update]);

    expect(
      await db.select().from(attendanceUpdates).where(eq(attendanceUpdates.examId, exam.id)),
    ).toMatchObject([
      {
        ...update,
        outcome: 'applied',
        recordedBy: proctor.id,
        recordedByName: 'Priya Nair',
        recordedAt: new Date(update.recordedAt),
        receivedAt: clock.now(),
      },
    ]);
  });

  it("applies a batch's updates for one candidate in order", async () => {
    const { proctor, exam, candidate } = await createAttendanceFixture();
    const present = createUpdate(candidate, 'present');

    const response = await postAttendance(proctor, exam, [
      present,
      createUpdate(candidate, 'absent', present),
    ]);

    expect(listOutcomes(response)).toEqual(['applied', 'applied']);
    expect(await getAttendance(candidate)).toBe('absent');
  });

  it('keeps the stored operation id when an update changes nothing', async () => {
    const { proctor, manager, exam, candidate } = await createAttendanceFixture();
    const first = createUpdate(candidate, 'present');
    await postAttendance(manager, exam, [first]);

    const response = await postAttendance(proctor, exam, [createUpdate(candidate, 'present')]);

    expect(response.body.items).toMatchObject([
      { outcome: 'unchanged', attendanceOperationId: first.operationId },
    ]);
  });

  it('applies 500 updates in one request', async () => {
    const { proctor, exam } = await createAttendanceFixture();
    const rows = Array.from({ length: 500 }, (_, index) => ({
      examId: exam.id,
      name: `Candidate ${index}`,
      email: `candidate${index}@example.com`,
      registrationCode: randomUUID(),
      seatNumber: index + 2,
    }));
    const roster = await db.insert(candidates).values(rows).returning();

    const response = await postAttendance(
      proctor,
      exam,
      roster.map(candidate => createUpdate(candidate, 'present')),
    );

    expect(response.body.items.map(result => result.candidateId)).toEqual(
      roster.map(({ id }) => id),
    );
    expect((await proctor.get(`/exams/${exam.id}`)).body.examDay.presentCount).toBe(500);
  });

  it("refuses another exam's candidate and applies the rest of the batch", async () => {
    const { proctor, exam, candidate } = await createAttendanceFixture();
    const { candidate: otherCandidate } = await createAttendanceFixture();

    const response = await postAttendance(proctor, exam, [
      createUpdate(otherCandidate, 'present'),
      createUpdate(candidate, 'present'),
    ]);

    expect(response.body.items).toMatchObject([
      { outcome: 'refused', error: { code: 'candidate_not_found' } },
      { outcome: 'applied' },
    ]);
    expect(response.body.items[0]).not.toHaveProperty('attendance');
    expect(await getAttendance(otherCandidate)).toBe('unknown');
  });

  it.each([
    ['draft', { outcome: 'applied', attendance: 'absent' }],
    ['submitted', { attendance: 'present', error: { code: 'answer_sheet_submitted' } }],
    ['marked', { attendance: 'present', error: { code: 'answer_sheet_submitted' } }],
  ])('decides Absent for a candidate whose answer sheet is %s', async (status, expected) => {
    const { proctor, exam, candidate } = await createAttendanceFixture(
      {},
      { attendance: 'present' },
    );
    await insertRow(answerSheets, { candidateId: candidate.id, status });

    const response = await postAttendance(proctor, exam, [createUpdate(candidate, 'absent')]);

    expect(response.body.items).toMatchObject([expected]);
  });
});

describe('two phones', () => {
  it('keeps a Present that the sender had not seen, and names its author and time', async () => {
    const { proctor, manager, exam, candidate } = await createAttendanceFixture();
    const { operationId, recordedAt, ...present } = createUpdate(candidate, 'present');
    await postAttendance(manager, exam, [{ operationId, recordedAt, ...present }]);

    const response = await postAttendance(proctor, exam, [createUpdate(candidate, 'absent')]);

    expect(response.body.items).toMatchObject([
      {
        outcome: 'conflict',
        attendance: 'present',
        conflict: { operationId, recordedAt, recordedByName: 'Maria Lindqvist' },
      },
    ]);
  });

  it('reports the conflict when an offline phone tapped Present by mistake, then Absent', async () => {
    const { proctor, manager, exam, candidate } = await createAttendanceFixture();
    await postAttendance(manager, exam, [createUpdate(candidate, 'present')]);
    const present = createUpdate(candidate, 'present');

    const response = await postAttendance(proctor, exam, [
      present,
      createUpdate(candidate, 'absent', present),
    ]);

    expect(listOutcomes(response)).toEqual(['unchanged', 'conflict']);
    expect(await getAttendance(candidate)).toBe('present');
  });

  it('replaces a Present that the update names', async () => {
    const { proctor, manager, exam, candidate } = await createAttendanceFixture();
    const present = createUpdate(candidate, 'present');
    await postAttendance(manager, exam, [present]);

    await postAttendance(proctor, exam, [createUpdate(candidate, 'absent', present)]);

    expect(await getAttendance(candidate)).toBe('absent');
  });

  it('replaces an Absent that the sender had not seen', async () => {
    const { proctor, manager, exam, candidate } = await createAttendanceFixture();
    await postAttendance(manager, exam, [createUpdate(candidate, 'absent')]);

    await postAttendance(proctor, exam, [createUpdate(candidate, 'present')]);

    expect(await getAttendance(candidate)).toBe('present');
  });

  it('ends with Present when opposite batches arrive at once', async () => {
    const { proctor, manager, exam, candidate } = await createAttendanceFixture();
    const second = await createTestCandidate(exam);

    await Promise.all([
      postAttendance(manager, exam, [
        createUpdate(candidate, 'present'),
        createUpdate(second, 'absent'),
      ]),
      postAttendance(proctor, exam, [
        createUpdate(second, 'present'),
        createUpdate(candidate, 'absent'),
      ]),
    ]);

    expect(await Promise.all([candidate, second].map(getAttendance))).toEqual([
      'present',
      'present',
    ]);
  });
});

describe('request checks', () => {
  it.each([
    ['approved', 'exam_not_started'],
    ['pending_approval', 'exam_not_approved'],
    ['cancelled', 'exam_cancelled'],
  ])('returns 409 while the exam is %s', async (status, expectedCode) => {
    const { proctor, exam, candidate } = await createAttendanceFixture({ status });

    const response = await postAttendance(proctor, exam, [createUpdate(candidate, 'present')]);

    expect(response.status).toBe(409);
    expect(response.body.code).toBe(expectedCode);
  });

  it('accepts a mark at startAt, before the job has started the exam', async () => {
    const { proctor, exam, candidate } = await createAttendanceFixture({ status: 'approved' });
    clock.setTime(exam.startAt);

    const response = await postAttendance(proctor, exam, [createUpdate(candidate, 'present')]);

    expect(listOutcomes(response)).toEqual(['applied']);
  });

  it('states the limit for an oversized batch', async () => {
    const { proctor, exam, candidate } = await createAttendanceFixture();
    const updates = Array.from({ length: 2001 }, () => createUpdate(candidate, 'present'));

    const response = await postAttendance(proctor, exam, updates);

    expect(response.status).toBe(422);
    expect(response.body.message).toContain('2,000 marks');
  });
});
