import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import {
  createAttendanceFixture,
  createUpdate,
  getAttendance,
  listOutcomes,
  postAttendance,
} from '../../../test/attendance.js';
import { updateRow } from '../../../test/factories.js';
import { db } from '../../../test/testServer.js';
import { attendanceUpdates, exams, outboxMessages } from '../../db/schema/index.js';

async function listQueuedMails() {
  return (await db.select().from(outboxMessages)).map(message => message.mail);
}

function createClosedOutFixture() {
  return createAttendanceFixture({ status: 'closed_out' }, { attendance: 'absent' });
}

describe('a repeated operation id', () => {
  it('returns the recorded outcome without undoing a later mark', async () => {
    const { proctor, manager, exam, candidate } = await createAttendanceFixture();
    const present = createUpdate(candidate, 'present');
    await postAttendance(proctor, exam, [present]);
    await postAttendance(manager, exam, [createUpdate(candidate, 'absent', present)]);

    const response = await postAttendance(proctor, exam, [present]);

    expect(response.body.items).toMatchObject([{ outcome: 'applied', attendance: 'absent' }]);
  });

  it('returns the same conflict again', async () => {
    const { proctor, manager, exam, candidate } = await createAttendanceFixture();
    await postAttendance(manager, exam, [createUpdate(candidate, 'present')]);
    const updates = [createUpdate(candidate, 'absent')];
    const firstResponse = await postAttendance(proctor, exam, updates);

    const response = await postAttendance(proctor, exam, updates);

    expect(response.body).toEqual(firstResponse.body);
  });

  it('returns the recorded outcome after the closeout', async () => {
    const { proctor, exam, candidate } = await createAttendanceFixture();
    const updates = [createUpdate(candidate, 'absent'), createUpdate(candidate, 'present')];
    await postAttendance(proctor, exam, updates);
    await updateRow(exams, exam.id, { status: 'closed_out' });

    const response = await postAttendance(proctor, exam, updates);

    expect(listOutcomes(response)).toEqual(['applied', 'applied']);
  });

  it('is recorded once, within a batch and across parallel requests', async () => {
    const { proctor, exam, candidate } = await createAttendanceFixture();
    const update = createUpdate(candidate, 'present');

    const responses = await Promise.all([
      postAttendance(proctor, exam, [update, update]),
      postAttendance(proctor, exam, [update, update]),
    ]);

    expect(responses.flatMap(listOutcomes)).toEqual(Array(4).fill('applied'));
    expect(await db.$count(attendanceUpdates, eq(attendanceUpdates.examId, exam.id))).toBe(1);
  });

  it('reveals and changes nothing when it belongs to another exam', async () => {
    const other = await createAttendanceFixture();
    const update = createUpdate(other.candidate, 'present');
    await postAttendance(other.proctor, other.exam, [update]);
    const { proctor, exam, candidate } = await createAttendanceFixture();

    const response = await postAttendance(proctor, exam, [
      { ...update, candidateId: candidate.id },
    ]);

    expect(response.body).toEqual({ code: 'operation_id_in_use', message: expect.any(String) });
    expect(await getAttendance(candidate)).toBe('unknown');
  });
});

describe('an update after the closeout', () => {
  it('is refused when it differs from the stored value', async () => {
    const { proctor, exam, candidate } = await createClosedOutFixture();

    const response = await postAttendance(proctor, exam, [createUpdate(candidate, 'present')]);

    expect(response.body.items).toMatchObject([
      { outcome: 'refused', error: { code: 'exam_closed_out' } },
    ]);
    expect(await getAttendance(candidate)).toBe('absent');
  });

  it('is mailed to the manager once, also when it is sent twice', async () => {
    const { proctor, manager, exam, candidate } = await createClosedOutFixture();
    const updates = [createUpdate(candidate, 'present')];

    await postAttendance(proctor, exam, updates);
    await postAttendance(proctor, exam, updates);

    const mails = await listQueuedMails();
    expect(mails).toMatchObject([{ to: manager.email }]);
    expect(mails[0].paragraphs.join(' ')).toMatch(
      /Priya Nair.*Ana Ruiz: marked present at \d\d:\d\d, but stays absent/,
    );
  });

  it('is accepted without mail when it equals the stored value', async () => {
    const { proctor, exam, candidate } = await createClosedOutFixture();

    const response = await postAttendance(proctor, exam, [createUpdate(candidate, 'absent')]);

    expect(listOutcomes(response)).toEqual(['unchanged']);
    expect(await listQueuedMails()).toEqual([]);
  });

  it('is not mailed when its author corrected it in the same batch', async () => {
    const { proctor, exam, candidate } = await createClosedOutFixture();

    await postAttendance(proctor, exam, [
      createUpdate(candidate, 'present'),
      createUpdate(candidate, 'absent'),
    ]);

    expect(await listQueuedMails()).toEqual([]);
  });
});
