import { renderPage } from '../../pages/renderPage.js';
import { formatExamDateTime } from '../../utils/time.js';
import { PROVISIONAL_DATE_PARAGRAPH } from '../candidateMail/candidateMailContent.js';
import { ID_DOCUMENT_PARAGRAPH } from '../candidates/idDocument.js';
import { ExamDetails } from './pageComponents.js';
import type { CandidateDescription, RegistrationState } from './registrationLookup.js';

type ClosedState = Exclude<RegistrationState, 'open'>;

function getStatusText(
  state: ClosedState,
  { candidate, exam, center }: CandidateDescription,
): { title: string; paragraphs: string[] } {
  const rebookingParagraph = `Contact ${center.name} about another date.`;
  return {
    registered: {
      title: "You're registered",
      paragraphs: [
        `Thank you, ${candidate.name}. Your confirmation and a calendar entry come by email.`,
        ID_DOCUMENT_PARAGRAPH,
        ...(exam.status === 'pending_approval' ? [PROVISIONAL_DATE_PARAGRAPH] : []),
      ],
    },
    closed: {
      title: 'Registration closed',
      paragraphs: [
        `The deadline was ${formatExamDateTime(exam.registrationDeadline, center.timezone)}.`,
        `If you still want to take this exam, contact ${center.name}.`,
      ],
    },
    cancelled: {
      title: 'This exam is cancelled',
      paragraphs: ['It will not take place.', rebookingParagraph],
    },
    not_approved: {
      title: 'This exam will not take place',
      paragraphs: ["The awarding body didn't approve the booking.", rebookingParagraph],
    },
  }[state];
}

export function renderStatusPage(state: ClosedState, description: CandidateDescription): string {
  const { title, paragraphs } = getStatusText(state, description);
  return renderPage(
    title,
    <>
      {paragraphs.map(paragraph => (
        <p>{paragraph}</p>
      ))}
      <ExamDetails description={description} />
    </>,
  );
}
