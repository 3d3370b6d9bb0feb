import { and, eq, isNotNull, or } from 'drizzle-orm';
import type { Transaction } from '../../db/client.js';
import { candidates, outboxMessages } from '../../db/schema/index.js';
import type { Mail } from '../../mail/mailer.js';
import { enqueueNotices } from '../../mail/outbox.js';
import { formatExamDetails, getExamDescription } from './examDescription.js';

/** Queues `notice`, with a greeting, for each candidate who has been told about the exam. */
export async function enqueueCandidateNotices(
  tx: Transaction,
  examId: string,
  notice: Omit<Mail, 'to'>,
): Promise<void> {
  const isInvitationInFlight = isNotNull(outboxMessages.lockedUntil);
  const recipients = await tx
    .select({ name: candidates.name, email: candidates.email })
    .from(candidates)
    .leftJoin(outboxMessages, eq(outboxMessages.candidateId, candidates.id))
    .where(
      and(
        eq(candidates.examId, examId),
        or(isNotNull(candidates.invitedAt), eq(candidates.registered, true), isInvitationInFlight),
      ),
    );
  await enqueueNotices(
    tx,
    recipients.map(({ name, email }) => ({
      ...notice,
      to: email,
      paragraphs: [`Hello ${name},`, ...notice.paragraphs],
    })),
  );
}

/** Tells candidates that an exam will not take place, after a cancellation or rejection. */
export async function enqueueCancellationNotices(
  tx: Transaction,
  examId: string,
  replyTo: string | undefined,
): Promise<void> {
  const description = await getExamDescription(tx, examId);
  await enqueueCandidateNotices(tx, examId, {
    replyTo,
    subject: `Cancelled: ${description.product.title}`,
    heading: 'Your exam is cancelled',
    paragraphs: [
      `This exam will not take place. Contact ${description.center.name} about another date.`,
    ],
    details: formatExamDetails(description),
  });
}
