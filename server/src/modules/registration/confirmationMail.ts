import type { Mail } from '../../mail/mailer.js';
import { PROVISIONAL_DATE_PARAGRAPH } from '../candidateMail/candidateMailContent.js';
import { ID_DOCUMENT_PARAGRAPH } from '../candidates/idDocument.js';
import { createCalendarAttachment } from '../exams/examCalendar.js';
import { formatExamDetails } from '../exams/examDescription.js';
import type { CandidateDescription } from './registrationLookup.js';

export function createConfirmationMail(description: CandidateDescription, now: Date): Mail {
  const { candidate, exam, product, center } = description;
  return {
    to: candidate.email,
    subject: `Registration confirmed: ${product.title}`,
    heading: "You're registered",
    paragraphs: [
      `Hello ${candidate.name},`,
      `${center.name} has your registration. ${ID_DOCUMENT_PARAGRAPH}`,
      ...(exam.status === 'pending_approval' ? [PROVISIONAL_DATE_PARAGRAPH] : []),
      'To add the exam to your calendar, open the attached file.',
    ],
    details: formatExamDetails(description),
    footer: `If you can't attend, or a detail is wrong, contact ${center.name}.`,
    attachments: [createCalendarAttachment(description, candidate.id, now)],
  };
}
