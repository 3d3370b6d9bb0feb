import { expect, it } from 'vitest';
import {
  createTestCandidate,
  createTestCenter,
  createTestExam,
  createTestProduct,
} from '../../../test/factories.js';

it('counts registered and marked candidates', async () => {
  const fixture = await createTestCenter();
  const exam = await createTestExam(fixture, { status: 'started' });
  await createTestCandidate(exam, { registered: true, attendance: 'present' });
  await createTestCandidate(exam, { attendance: 'absent' });
  await createTestCandidate(exam);

  const response = await fixture.proctor.get(`/exams/${exam.id}`);

  expect(response.body).toMatchObject({
    candidateCount: 3,
    registeredCount: 1,
    examDay: { presentCount: 1, absentCount: 1 },
  });
});

it('opens attendance at the start of an approved exam', async () => {
  const fixture = await createTestCenter();
  const exam = await createTestExam(fixture);

  const response = await fixture.proctor.get(`/exams/${exam.id}`);

  expect(response.body.actionWindows.markAttendance).toEqual({
    opensAt: exam.startAt.toISOString(),
  });
});

it('gives a trainer only the invitation, reminder and result actions', async () => {
  const fixture = await createTestCenter();
  const exam = await createTestExam(fixture);

  const response = await fixture.trainer.get(`/exams/${exam.id}`);

  expect(Object.keys(response.body.actionWindows)).toEqual(['invite', 'remind', 'viewResults']);
});

it('omits exam day counts for a trainer', async () => {
  const fixture = await createTestCenter();
  const exam = await createTestExam(fixture, { status: 'started' });

  const response = await fixture.trainer.get(`/exams/${exam.id}`).expect(200);

  expect(response.body).not.toHaveProperty('examDay');
});

it('has no answer sheet action for a product that is not paper based', async () => {
  const fixture = await createTestCenter();
  const product = await createTestProduct({ paperBased: false });
  const exam = await createTestExam(fixture, { productId: product.id });

  const response = await fixture.proctor.get(`/exams/${exam.id}`);

  expect(response.body.actionWindows).not.toHaveProperty('editAnswerSheets');
});
