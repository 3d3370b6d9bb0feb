import ical, { ICalCalendarMethod, ICalEventStatus } from 'ical-generator';
import type { MailAttachment } from '../../mail/mailer.js';
import { SECOND_MS } from '../../utils/time.js';
import { ID_DOCUMENT_PARAGRAPH } from '../candidates/idDocument.js';
import type { ExamDescription } from './examDescription.js';

/**
 * A calendar replaces an event with one that has the same UID and a higher SEQUENCE. The UID is
 * `candidateId`, and SEQUENCE is the booking's age in seconds.
 */
export function createCalendarAttachment(
  { exam, product, center, venue, room }: ExamDescription,
  candidateId: string,
  now: Date,
): MailAttachment {
  const bookingAgeMs = Math.max(0, now.getTime() - exam.createdAt.getTime());
  const isCancelled = exam.status === 'cancelled' || exam.status === 'rejected';
  const calendar = ical({
    prodId: { company: 'Invigil', product: 'Invigil' },
    method: ICalCalendarMethod.PUBLISH,
  });
  calendar.createEvent({
    id: candidateId,
    sequence: Math.floor(bookingAgeMs / SECOND_MS),
    stamp: now,
    start: exam.startAt,
    end: exam.endAt,
    summary: `${isCancelled ? 'Cancelled' : 'Exam'}: ${product.title}`,
    location: `${venue.name}, ${venue.addressLine}`,
    description: `${center.name}, ${room.name}. ${ID_DOCUMENT_PARAGRAPH}`,
    // Candidates get no mail on approval, so a TENTATIVE event would never be confirmed.
    status: isCancelled ? ICalEventStatus.CANCELLED : null,
  });
  return {
    filename: 'exam.ics',
    contentType: 'text/calendar; charset=utf-8; method=PUBLISH',
    content: calendar.toString(),
  };
}
