import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { beforeEach, expect, it } from 'vitest';
import { addIncidentNote, submitCloseout } from '../../../test/closeoutRequests.js';
import {
  createTestCandidate,
  createTestCenter,
  createTestExam,
  createTestVoucher,
  findRow,
  updateRow,
} from '../../../test/factories.js';
import { clock, db } from '../../../test/testServer.js';
import { examEvents, exams, users, vouchers } from '../../db/schema/index.js';

let fixture;
let exam;

beforeEach(async () => {
  fixture = await createTestCenter();
  exam = await createTestExam(fixture, { status: 'started' });
});

it('moves the exam to closed_out', async () => {
  await createTestCandidate(exam, { attendance: 'present' });

  const response = await submitCloseout(fixture.proctor, exam);

  expect(response.status).toBe(201);
  expect(await findRow(exams, exam.id)).toMatchObject({ status: 'closed_out' });
});

it('closes out an approved exam whose start the job has not stored yet', async () => {
  const approvedExam = await createTestExam(fixture);
  clock.setTime(approvedExam.endAt);

  await submitCloseout(fixture.proctor, approvedExam);

  expect(await findRow(exams, approvedExam.id)).toMatchObject({ status: 'closed_out' });
});

it('refuses a closeout while a candidate is unmarked', async () => {
  await createTestCandidate(exam);

  const response = await submitCloseout(fixture.proctor, exam);

  expect(response.status).toBe(409);
  expect(response.body.message).toBe(
    'Mark 1 more candidate present or absent before you close out.',
  );
  expect(await findRow(exams, exam.id)).toMatchObject({ status: 'started' });
});

it.each([
  ['approved', 'exam_not_started'],
  ['pending_approval', 'exam_not_approved'],
  ['cancelled', 'exam_cancelled'],
])('refuses to close out an exam that is %s', async (status, expectedCode) => {
  const response = await submitCloseout(fixture.proctor, await createTestExam(fixture, { status }));

  expect(response.status).toBe(409);
  expect(response.body.code).toBe(expectedCode);
});

it.each([
  ['an end at the start', 'actualEnd', { actualStart: new Date(0), actualEnd: new Date(0) }],
  ['a malformed time', 'actualStart', { actualStart: '09:00' }],
  ['an incident without notes', 'incidentNotes', { incident: true, incidentNotes: ' ' }],
  ['no signature', 'signatureConfirmed', { signatureConfirmed: false }],
  ['text over the limit', 'irregularities', { irregularities: 'a'.repeat(5001) }],
])('rejects a report with %s', async (_, fieldName, overrides) => {
  const response = await submitCloseout(fixture.proctor, exam, overrides);

  expect(response.status).toBe(422);
  expect(response.body.details.fieldErrors).toHaveProperty(fieldName);
});

it('accepts a timestamped note as the description of an incident', async () => {
  await addIncidentNote(fixture.proctor, exam);

  const response = await submitCloseout(fixture.proctor, exam, { incident: true });

  expect(response.status).toBe(201);
});

it.each([
  ['present', 'redeemed'],
  ['absent', 'not_scheduled'],
])(
  'sets the voucher of a non-registered, %s candidate to %s',
  async (attendance, expectedState) => {
    const candidate = await createTestCandidate(exam, { attendance });
    const voucher = await createTestVoucher(fixture, { candidateId: candidate.id });

    await submitCloseout(fixture.proctor, exam);

    expect(await findRow(vouchers, voucher.id)).toMatchObject({ state: expectedState });
  },
);

it('returns the stored report for a replayed operationId', async () => {
  const operationId = randomUUID();
  const firstResponse = await submitCloseout(fixture.proctor, exam, { operationId });

  const response = await submitCloseout(fixture.proctor, exam, { operationId });

  expect(response.body).toEqual(firstResponse.body);
});

it("does not return another exam's report for its operationId", async () => {
  const operationId = randomUUID();
  await submitCloseout(fixture.proctor, exam, { operationId });
  const otherFixture = await createTestCenter();
  const otherExam = await createTestExam(otherFixture, { status: 'started' });

  const response = await submitCloseout(otherFixture.proctor, otherExam, { operationId });

  expect(response.body.code).toBe('operation_id_conflict');
  expect(await findRow(exams, otherExam.id)).toMatchObject({ status: 'started' });
});

it.each(['closed_out', 'completed'])(
  'stores a later report for a %s exam as an addendum',
  async status => {
    await submitCloseout(fixture.proctor, exam);
    await updateRow(exams, exam.id, { status });

    const response = await submitCloseout(fixture.manager, exam);

    expect(response.body).toMatchObject({
      submittedByName: 'Priya Nair',
      addenda: [{ submittedByName: 'Maria Lindqvist' }],
    });
  },
);

it('closes the exam once when reports arrive in parallel', async () => {
  await Promise.all([fixture.proctor, fixture.manager].map(user => submitCloseout(user, exam)));

  const events = await db
    .select()
    .from(examEvents)
    .where(eq(examEvents.examId, exam.id))
    .orderBy(examEvents.id);
  expect(events.map(event => event.type)).toEqual(['closed_out', 'addendum_submitted']);
});

it("keeps the signer's name after their account is deleted", async () => {
  await submitCloseout(fixture.proctor, exam);
  await db.delete(users).where(eq(users.id, fixture.proctor.id));

  const response = await fixture.manager.get(`/exams/${exam.id}/closeout`);

  expect(response.body).toMatchObject({ submittedBy: null, submittedByName: 'Priya Nair' });
});

it('has no report before the closeout', async () => {
  const response = await fixture.proctor.get(`/exams/${exam.id}/closeout`);

  expect(response.body.code).toBe('exam_not_closed_out');
});

it('forbids a trainer to replay a closeout', async () => {
  const operationId = randomUUID();
  await submitCloseout(fixture.proctor, exam, { operationId });

  const response = await submitCloseout(fixture.trainer, exam, { operationId });

  expect(response.status).toBe(403);
});
