import ical, { ICalCalendarMethod, ICalEventStatus } from 'ical-generator';
import type { Mail } from '../../mail/mailer.js';
import { PROVISIONAL_DATE_PARAGRAPH } from '../candidateMail/candidateMailContent.js';
import { formatExamDetails } from '../exams/examDescription.js';
import type { CandidateDescription } from './registrationLookup.js';

export const ID_DOCUMENT_PARAGRAPH = 'On the day, bring the ID document that you registered with.';

/** The event's UID is the candidate's id, so a second confirmation creates no duplicate event. */
function createCalendarFile(
  { candidate, exam, product, center, venue, room }: CandidateDescription,
  now: Date,
): string {
  return ical({
    prodId: { company: 'Invigil', product: 'Invigil' },
    method: ICalCalendarMethod.PUBLISH,
    events: [
      {
        id: candidate.id,
        stamp: now,
        start: exam.startAt,
        end: exam.endAt,
        summary: `Exam: ${product.title}`,
        location: `${venue.name}, ${venue.addressLine}`,
        description: `${center.name}, ${room.name}. ${ID_DOCUMENT_PARAGRAPH}`,
        status:
          exam.status === 'pending_approval'
            ? ICalEventStatus.TENTATIVE
            : ICalEventStatus.CONFIRMED,
      },
    ],
  }).toString();
}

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
    attachments: [
      {
        filename: 'exam.ics',
        contentType: 'text/calendar; charset=utf-8; method=PUBLISH',
        content: createCalendarFile(description, now),
      },
    ],
  };
}
