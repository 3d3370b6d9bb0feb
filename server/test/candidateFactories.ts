import { results } from '../src/db/schema/index.js';
import { createTestCandidate, createTestCenter, createTestExam, insertRow } from './factories.js';

/** Creates a center with one exam and one candidate. Each option overrides that row's values. */
export async function createCandidateFixture(overrides = {}) {
  const fixture = await createTestCenter(overrides.center);
  const exam = await createTestExam(fixture, overrides.exam);
  const candidate = await createTestCandidate(exam, overrides.candidate);
  return {
    ...fixture,
    exam,
    candidate,
    candidatePath: `/candidates/${candidate.id}`,
    registrationPath: `/register/${candidate.registrationCode}`,
  };
}

export function createTestResult(candidate, overrides = {}) {
  return insertRow(results, {
    candidateId: candidate.id,
    kind: 'preliminary',
    score: 74,
    passMark: 60,
    passed: true,
    ...overrides,
  });
}
