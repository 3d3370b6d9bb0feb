// STUB
import type { Schemas } from '../../services/api/types';

export default function CandidateResultCard(_props: {
  exam: Schemas['Exam'];
  candidate: Schemas['Candidate'];
}): null {
  return null;
}
