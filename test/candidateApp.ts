import { EXAM_IDS, getCandidateId } from '../dev/fakeApi/coreData';
import { findById } from '../dev/fakeApi/errors';
import { createTestApp } from './testApp';

/** The seat of Jonas Weber, the sample candidate who has not registered. */
export const NON_REGISTERED_SEAT = 4;

/** A test app with the stored `exam` and `candidate` whose screens `openScreen` launches. */
export function createCandidateApp({
  role = 'proctor',
  examId = EXAM_IDS.approved,
  seatNumber = 1,
} = {}) {
  const app = createTestApp(role);
  const params = { examId, candidateId: getCandidateId(examId, seatNumber) };
  return {
    ...app,
    exam: findById(app.api.data.exams, examId),
    candidate: findById(app.api.data.candidates, params.candidateId),
    openScreen: (routeName = 'CandidateDetail') => app.launch(routeName, params),
  };
}
