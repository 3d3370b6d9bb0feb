import { randomUUID } from 'node:crypto';
import { candidates } from '../src/db/schema/index.js';
import { createCandidateFixture } from './candidateFactories.js';
import { findRow } from './factories.js';
import { clock } from './testServer.js';

/** Creates a center with a started exam and its candidate Ana Ruiz. */
export function createAttendanceFixture(examOverrides = {}, candidateOverrides = {}) {
  return createCandidateFixture({
    exam: { status: 'started', ...examOverrides },
    candidate: candidateOverrides,
  });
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
