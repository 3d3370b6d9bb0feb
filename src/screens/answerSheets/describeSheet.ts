import i18next from '../../i18n';
import type { CandidateSheet } from '../../services/answerSheets/candidateSheets';
import { joinWithDots } from '../../utils/text';

/** Example: "Seat 4 · 3 pages". */
export function describeSheet({ candidate, pageCount }: CandidateSheet): string {
  return joinWithDots(
    i18next.t('common.seatNumber', { seatNumber: candidate.seatNumber }),
    i18next.t('answerSheets.pageCount', { count: pageCount }),
  );
}
