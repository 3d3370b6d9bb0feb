import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { addIncidentNote, submitCloseout } from '../../../test/closeoutRequests.js';
import { createTestCenter, createTestExam } from '../../../test/factories.js';

let fixture;
let exam;

beforeEach(async () => {
  fixture = await createTestCenter();
  exam = await createTestExam(fixture, { status: 'started' });
});

it('lists notes in the order in which they were recorded', async () => {
  await addIncidentNote(fixture.proctor, exam, { text: 'Second' });
  await addIncidentNote(fixture.manager, exam, { text: 'First', recordedAt: exam.startAt });

  const response = await fixture.proctor.get(`/exams/${exam.id}/incident-notes`);

  expect(response.body.items).toMatchObject([
    { text: 'First', recordedByName: 'Maria Lindqvist' },
    { text: 'Second', recordedByName: 'Priya Nair' },
  ]);
});

it('returns the stored note for an operationId that is replayed after the closeout', async () => {
  const operationId = randomUUID();
  const firstResponse = await addIncidentNote(fixture.proctor, exam, { operationId });
  await submitCloseout(fixture.manager, exam);

  const response = await addIncidentNote(fixture.proctor, exam, { operationId });

  expect(response.body).toEqual({ ...firstResponse.body, isAddendum: false });
});

it("does not return another exam's note for its operationId", async () => {
  const operationId = randomUUID();
  await addIncidentNote(fixture.proctor, exam, { operationId });
  const otherFixture = await createTestCenter();
  const otherExam = await createTestExam(otherFixture, { status: 'started' });

  const response = await addIncidentNote(otherFixture.proctor, otherExam, { operationId });

  expect(response.body.code).toBe('operation_id_conflict');
});

it('stores a note that arrives after the closeout as an addendum', async () => {
  await submitCloseout(fixture.manager, exam);

  const response = await addIncidentNote(fixture.proctor, exam);

  expect(response.body.isAddendum).toBe(true);
});

it('refuses a note before the start', async () => {
  const response = await addIncidentNote(fixture.proctor, await createTestExam(fixture));

  expect(response.body.code).toBe('exam_not_started');
});

it('rejects an empty note', async () => {
  const response = await addIncidentNote(fixture.proctor, exam, { text: '  ' });

  expect(response.status).toBe(422);
});
