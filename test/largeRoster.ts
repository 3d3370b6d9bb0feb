import { getCandidateId } from '../dev/fakeApi/coreData';
import { createCandidate } from '../dev/fakeApi/fixtures';

/** Creates unmarked candidates named "Candidate 1" to "Candidate <candidateCount>". */
export function createLargeRoster(examId, candidateCount) {
  return Array.from({ length: candidateCount }, (_, index) =>
    createCandidate(examId, `Candidate ${index + 1}`, {
      id: getCandidateId(examId, index + 1),
      seatNumber: index + 1,
    }),
  );
}
