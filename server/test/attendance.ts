import { randomUUID } from 'node:crypto';
import { candidates } from '../src/db/schema/index.js';
import { createTestCandidate, createTestCenter, createTestExam, findRow } from './factories.js';
import { clock } from './testServer.js';

/** Creates a center with a started exam and its candidate Ana Ruiz. */
export async function createAttendanceFixture(examOverrides = {}, candidateOverrides = {}) {
  const fixture = await createTestCenter();
  const exam = await createTestExam(fixture, { status: 'started', ...examOverrides });
  return { ...fixture, exam, candidate: await createTestCandidate(exam, candidateOverrides) };
}

export function createUpdate(candidate, attendance, previousUpdate?) {
  return {
    operationId: randomUUID(),
    previousOperationId: previousUpdate?.operationId ?? null,
    candidateId: candidate.id,
    attendance,
    recordedAt: clock.now().toISOString(),
  };
}

export function postAttendance(user, exam, updates) {
  return user.post(`/exams/${exam.id}/attendance`, { updates });
}

export function listOutcomes(response) {
  return response.body.items.map(result => result.outcome);
}

export async function getAttendance(candidate) {
  return (await findRow(candidates, candidate.id)).attendance;
}
