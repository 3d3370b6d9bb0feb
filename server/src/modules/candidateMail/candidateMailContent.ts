import type { Candidate } from '../../db/schema/index.js';
import type { MailContent } from '../../mail/mailer.js';
import { formatExamDateTime } from '../../utils/time.js';
import { formatCodeInGroups } from '../../utils/tokens.js';
import { getRegistrationUrl } from '../candidates/registrationCode.js';
import { formatExamDetails, type ExamDescription } from '../exams/examDescription.js';

export const PROVISIONAL_DATE_PARAGRAPH =
  "The date is provisional until the awarding body approves the exam. We'll email you if it changes.";

interface CandidateMailInput {
  candidate: Candidate;
  description: ExamDescription;
  isReminder: boolean;
  publicUrl: string;
}

export function createCandidateMailContent({
  candidate,
  description,
  isReminder,
  publicUrl,
}: CandidateMailInput): MailContent {
  const { exam, product, center } = description;
  const deadline = formatExamDateTime(exam.registrationDeadline, center.timezone);

  return {
    subject: `${isReminder ? 'Reminder' : 'Invitation'}: register for ${product.title}`,
    heading: isReminder ? "You haven't registered yet" : 'Register for your exam',
    paragraphs: [
      `Hello ${candidate.name},`,
      `${center.name} has invited you to take ${product.title}. Registering takes a minute. Have the ID document at hand that you'll bring on the day.`,
      ...(exam.status === 'pending_approval' ? [PROVISIONAL_DATE_PARAGRAPH] : []),
    ],
    details: [...formatExamDetails(description), { label: 'Register by', value: deadline }],
    link: { label: 'Register', url: getRegistrationUrl(publicUrl, candidate.registrationCode) },
    code: { label: 'Registration code', value: formatCodeInGroups(candidate.registrationCode) },
    footer: `If the link doesn't open, enter the code at ${publicUrl}/register. Reply to this email with any questions.`,
  };
}
