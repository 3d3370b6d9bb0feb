import { eq, sql } from 'drizzle-orm';
import type { Dependencies } from '../../context.js';
import { runInTransaction, type Queryable } from '../../db/client.js';
import { candidates, exams, outboxMessages } from '../../db/schema/index.js';
import type { Candidate, OutboxMessage } from '../../db/schema/index.js';
import { getExamDescription } from '../exams/examDescription.js';
import { findDisabledReason } from '../exams/examGuards.js';
import { getRegistrationWindow } from '../exams/examPolicy.js';
import { createCandidateMailContent } from './candidateMailContent.js';

/** Returns undefined when the message was replaced, or its candidate removed, after the claim. */
async function findRecipient(db: Queryable, messageId: string): Promise<Candidate | undefined> {
  const [row] = await db
    .select({ candidate: candidates })
    .from(outboxMessages)
    .innerJoin(candidates, eq(candidates.id, outboxMessages.candidateId))
    .where(eq(outboxMessages.id, messageId));
  return row?.candidate;
}

/** Returns false when the message no longer exists. */
async function deleteMessage(db: Queryable, messageId: string): Promise<boolean> {
  const { rowCount } = await db.delete(outboxMessages).where(eq(outboxMessages.id, messageId));
  return rowCount === 1;
}

async function recordDelivery(
  { db, clock }: Dependencies,
  message: OutboxMessage,
  candidate: Candidate,
): Promise<void> {
  const now = clock.now();
  const reminderChanges = {
    invitedAt: candidate.invitedAt ?? now,
    lastReminderAt: now,
    reminderCount: sql`${candidates.reminderCount} + 1`,
  };

  await runInTransaction(db, async tx => {
    // A request that holds the exam's lock sees either the pending message or its timestamps.
    await tx
      .select({ id: exams.id })
      .from(exams)
      .where(eq(exams.id, candidate.examId))
      .for('share');
    if (await deleteMessage(tx, message.id)) {
      await tx
        .update(candidates)
        .set(message.kind === 'reminder' ? reminderChanges : { invitedAt: now })
        .where(eq(candidates.id, candidate.id));
    }
  });
}

/**
 * Sends a claimed invitation or reminder, or discards it when the candidate no longer needs to or
 * can no longer register. Rejects with `MailError` and leaves the candidate unchanged if SMTP fails.
 */
export async function deliverCandidateMessage(
  dependencies: Dependencies,
  message: OutboxMessage,
): Promise<void> {
  const { db, mailer, clock, config } = dependencies;
  const candidate = await findRecipient(db, message.id);
  if (!candidate) {
    return;
  }
  const description = await getExamDescription(db, candidate.examId);
  const closedReason = findDisabledReason(getRegistrationWindow(description.exam), clock.now());
  if (candidate.registered || closedReason) {
    await deleteMessage(db, message.id);
    return;
  }

  const content = createCandidateMailContent({
    candidate,
    description,
    isReminder: message.kind === 'reminder',
    publicUrl: config.PUBLIC_URL,
  });
  await mailer.sendMail({ ...content, to: candidate.email, replyTo: message.replyTo ?? undefined });
  await recordDelivery(dependencies, message, candidate);
}
