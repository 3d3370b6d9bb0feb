import type { Schemas } from '../../services/api/types';

export interface CandidateProps {
  exam: Schemas['Exam'];
  candidate: Schemas['Candidate'];
}

export interface CandidateFormProps extends CandidateProps {
  roster: Schemas['Candidate'][];
  /** Closes the form and shows `message`. */
  onSaved(message: string): void;
}
