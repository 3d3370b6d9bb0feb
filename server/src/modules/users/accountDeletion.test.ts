import { expect, it } from 'vitest';
import {
  createTestCenter,
  createTestExam,
  createTestMember,
  createTestUser,
  insertRow,
} from '../../../test/factories.js';
import { clock } from '../../../test/testServer.js';
import { closeoutReports } from '../../db/schema/index.js';

it('ends the sessions of a deleted account', async () => {
  const user = await createTestUser();

  await user.delete('/me');

  expect((await user.get('/me')).status).toBe(401);
});

it('refuses the last manager, naming the center', async () => {
  const { manager } = await createTestCenter();

  const response = await manager.delete('/me');

  expect(response.status).toBe(409);
  expect(response.body.message).toContain('last manager of Northgate Test Center');
});

it('deletes the last manager of an archived center', async () => {
  const { manager } = await createTestCenter({ archivedAt: clock.now() });

  const response = await manager.delete('/me');

  expect(response.status).toBe(204);
});

it('keeps one of two managers who delete their accounts in parallel', async () => {
  const { center, manager } = await createTestCenter();
  const secondManager = await createTestMember(center, 'manager');

  const responses = await Promise.all([manager.delete('/me'), secondManager.delete('/me')]);

  expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
});

it("marks a deleted proctor's open exam as needing a proctor", async () => {
  const fixture = await createTestCenter();
  const exam = await createTestExam(fixture);

  await fixture.proctor.delete('/me');

  expect((await fixture.manager.get(`/exams/${exam.id}`)).body.needsProctor).toBe(true);
});

it('keeps the name on a report that the user signed', async () => {
  const fixture = await createTestCenter();
  const exam = await createTestExam(fixture, { status: 'closed_out' });
  await insertRow(closeoutReports, {
    examId: exam.id,
    actualStart: exam.startAt,
    actualEnd: exam.endAt,
    submittedBy: fixture.proctor.id,
    submittedByName: fixture.proctor.displayName,
    submittedAt: clock.now(),
  });

  await fixture.proctor.delete('/me').expect(204);

  expect((await fixture.manager.get(`/exams/${exam.id}/closeout`)).text).toContain('Priya Nair');
});
