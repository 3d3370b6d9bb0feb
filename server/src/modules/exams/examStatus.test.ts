import { expect, it } from 'vitest';
import { createTestCenter, createTestExam, findRow, updateRow } from '../../../test/factories.js';
import { clock, runJobs } from '../../../test/testServer.js';
import { exams } from '../../db/schema/index.js';
import { MINUTE_MS } from '../../utils/time.js';

it.each([
  ['approved', 'started'],
  ['pending_approval', 'pending_approval'],
])('at startAt, stores an exam that is %s as %s', async (status, expectedStatus) => {
  const exam = await createTestExam(await createTestCenter(), { status });
  clock.setTime(exam.startAt);

  await runJobs();

  expect((await findRow(exams, exam.id)).status).toBe(expectedStatus);
});

it.each([
  ['pending_approval', 'started'],
  ['rejected', 'approved'],
  ['started', 'cancelled'],
  ['cancelled', 'approved'],
  ['approved', 'completed'],
])('refuses an SQL update from %s to %s', async (status, nextStatus) => {
  const exam = await createTestExam(await createTestCenter(), { status });

  await expect(updateRow(exams, exam.id, { status: nextStatus })).rejects.toMatchObject({
    cause: { message: expect.stringContaining(`cannot change from ${status} to ${nextStatus}`) },
  });
});

it('refuses an SQL approval after the start', async () => {
  const exam = await createTestExam(await createTestCenter(), {
    status: 'pending_approval',
    startAt: clock.getTimeAfter(-MINUTE_MS),
  });

  await expect(updateRow(exams, exam.id, { status: 'approved' })).rejects.toMatchObject({
    cause: { message: expect.stringContaining('cannot be approved') },
  });
});
