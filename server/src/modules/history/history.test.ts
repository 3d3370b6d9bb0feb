import { expect, it } from 'vitest';
import {
  createTestCandidate,
  createTestCenter,
  createTestExam,
  insertRow,
} from '../../../test/factories.js';
import { clock } from '../../../test/testServer.js';
import { attendanceUpdates } from '../../db/schema/index.js';

async function createHistoryFixture(status) {
  const fixture = await createTestCenter();
  const exam = await createTestExam(fixture, { status });
  const candidate = await createTestCandidate(exam);
  return {
    ...fixture,
    exam,
    listHistory: async () => (await fixture.manager.get(`/exams/${exam.id}/history`)).body.items,
    recordMark: (overrides = {}) =>
      insertRow(attendanceUpdates, {
        examId: exam.id,
        candidateId: candidate.id,
        attendance: 'present',
        outcome: 'applied',
        recordedBy: fixture.proctor.id,
        recordedByName: fixture.proctor.displayName,
        recordedAt: clock.now(),
        receivedAt: clock.now(),
        ...overrides,
      }),
  };
}

it('lists who did what, latest first', async () => {
  const { exam, manager, listHistory } = await createHistoryFixture('approved');
  await manager.patch(`/exams/${exam.id}`, { proctorId: manager.id });
  await manager.post(`/exams/${exam.id}/cancel`);

  expect(await listHistory()).toMatchObject([
    { type: 'cancelled', actorName: 'Maria Lindqvist' },
    { type: 'proctor_changed', subjectNames: ['Maria Lindqvist'] },
  ]);
});

it('shows the start as soon as it is due', async () => {
  const { exam, listHistory } = await createHistoryFixture('approved');
  clock.setTime(exam.startAt);

  expect(await listHistory()).toMatchObject([
    { type: 'started', firstEventAt: exam.startAt.toISOString() },
  ]);
});

it.each([
  { type: 'attendance_marked', update: {} },
  { type: 'attendance_refused', update: { outcome: 'refused', errorCode: 'exam_closed_out' } },
  { type: 'attendance_corrected', update: { recordedBy: null, recordedByName: null } },
])('names the candidate in an entry of type $type', async ({ type, update }) => {
  const { recordMark, listHistory } = await createHistoryFixture('closed_out');
  await recordMark(update);

  const [latestEntry] = await listHistory();

  expect(latestEntry).toMatchObject({ type, attendance: 'present', subjectNames: ['Ana Ruiz'] });
});

it.each(['unchanged', 'conflict'])('omits a mark with the outcome %s', async outcome => {
  const { recordMark, listHistory } = await createHistoryFixture('started');
  await recordMark({ outcome });

  expect(await listHistory()).toMatchObject([{ type: 'started' }]);
});

it('omits a mark that its author has since replaced', async () => {
  const { recordMark, listHistory } = await createHistoryFixture('started');
  await recordMark({ attendance: 'absent', recordedAt: clock.getTimeAfter(-1000) });
  await recordMark({ attendance: 'present' });

  expect(await listHistory()).toMatchObject([{ attendance: 'present' }, { type: 'started' }]);
});
