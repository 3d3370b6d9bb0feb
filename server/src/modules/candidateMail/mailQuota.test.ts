import { expect, it } from 'vitest';
import {
  createTestCandidate,
  createTestCenter,
  createTestExam,
  createUniqueEmail,
} from '../../../test/factories.js';
import { db } from '../../../test/testServer.js';
import { consumeMailQuota } from './mailQuota.js';

/** Returns a function that invites candidates as a manager who has sent 599 mails today. */
async function createInviterNearLimit(status) {
  const fixture = await createTestCenter();
  const { manager, center } = fixture;
  await consumeMailQuota(db, { userId: manager.id, centerId: center.id, mailCount: 599 });
  const exam = await createTestExam(fixture, { status });

  return candidateCount =>
    manager.post(`/exams/${exam.id}/candidates`, {
      candidates: Array.from({ length: candidateCount }, () => ({
        name: 'Bo Li',
        email: createUniqueEmail(),
      })),
    });
}

it('states the daily limit to a center with no approved exam', async () => {
  const inviteCandidates = await createInviterNearLimit('pending_approval');

  const response = await inviteCandidates(2);

  expect(response.status).toBe(429);
  expect(response.body.message).toContain('600 invitations and reminders a day');
});

it('does not count a refused batch', async () => {
  const inviteCandidates = await createInviterNearLimit('pending_approval');
  await inviteCandidates(2);

  const response = await inviteCandidates(1);

  expect(response.status).toBe(202);
});

it('does not limit a center with an approved exam', async () => {
  const inviteCandidates = await createInviterNearLimit('approved');

  const response = await inviteCandidates(2);

  expect(response.status).toBe(202);
});

it('counts the notices of a rescheduled exam', async () => {
  const fixture = await createTestCenter();
  const { manager, center } = fixture;
  const exam = await createTestExam(fixture, { status: 'pending_approval' });
  await createTestCandidate(exam);
  await consumeMailQuota(db, { userId: manager.id, centerId: center.id, mailCount: 600 });

  const response = await manager.patch(`/exams/${exam.id}`, { durationMin: 90 });

  expect(response.status).toBe(429);
});
