import { and, eq, getTableColumns, isNotNull, or } from 'drizzle-orm';
import type { Transaction } from '../../db/client.js';
import { candidates, outboxMessages } from '../../db/schema/index.js';
import type { Mail } from '../../mail/mailer.js';
import { enqueueNotices } from '../../mail/outbox.js';
import { createCalendarAttachment } from './examCalendar.js';
import { formatExamDetails, getExamDescription, type ExamDescription } from './examDescription.js';

const CALENDAR_UPDATE_PARAGRAPH = 'To update your calendar, open the attached file.';

/**
 * Queues `notice`, with a greeting, for each candidate who has been told about the exam. Registered
 * candidates also get an update of the calendar event from their confirmation. Returns the
 * number of mails.
 */
export async function enqueueCandidateNotices(
  tx: Transaction,
  description: ExamDescription,
  notice: Omit<Mail, 'to'>,
  now: Date,
): Promise<number> {
  const isInvitationInFlight = isNotNull(outboxMessages.lockedUntil);
  const recipients = await tx
    .select(getTableColumns(candidates))
    .from(candidates)
    .leftJoin(outboxMessages, eq(outboxMessages.candidateId, candidates.id))
    .where(
      and(
        eq(candidates.examId, description.exam.id),
        or(isNotNull(candidates.invitedAt), eq(candidates.registered, true), isInvitationInFlight),
      ),
    );
  const mails = recipients.map(({ id, name, email, registered }) => ({
    ...notice,
    to: email,
    paragraphs: [
      `Hello ${name},`,
      ...notice.paragraphs,
      ...(registered ? [CALENDAR_UPDATE_PARAGRAPH] : []),
    ],
    attachments: registered ? [createCalendarAttachment(description, id, now)] : [],
  }));
  await enqueueNotices(tx, mails);
  return mails.length;
}

/** Tells candidates that an exam will not take place, after a cancellation or rejection. */
export async function enqueueCancellationNotices(
  tx: Transaction,
  examId: string,
  now: Date,
  replyTo?: string,
): Promise<void> {
  const description = await getExamDescription(tx, examId);
  const notice = {
    replyTo,
    subject: `Cancelled: ${description.product.title}`,
    heading: 'Your exam is cancelled',
    paragraphs: [
      `This exam will not take place. Contact ${description.center.name} about another date.`,
    ],
    details: formatExamDetails(description),
  };
  await enqueueCandidateNotices(tx, description, notice, now);
}
