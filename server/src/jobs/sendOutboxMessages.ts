import { and, eq, exists, inArray, isNull, lte, or, sql, type SQL } from 'drizzle-orm';
import type { Dependencies } from '../context.js';
import type { Queryable } from '../db/client.js';
import { candidates, exams, outboxMessages, type OutboxMessage } from '../db/schema/index.js';
import { MailError } from '../mail/MailError.js';
import { MAX_SMTP_CONNECTIONS } from '../mail/smtpMailer.js';
import { deliverCandidateMessage } from '../modules/candidateMail/candidateMailDelivery.js';
import { addMilliseconds, HOUR_MS, MINUTE_MS, SECOND_MS } from '../utils/time.js';

// Two connections stay free for sign-in codes and staff invitations, which a request waits for.
const BATCH_SIZE = MAX_SMTP_CONNECTIONS - 2;
const LEASE_MS = 2 * MINUTE_MS;
const MAX_NOTICE_ATTEMPTS = 60;

/** A delivery cannot be recorded while its exam is locked, so the mail would be sent again. */
function hasNoLockedExam(db: Queryable): SQL | undefined {
  const unlockedExam = db
    .select({ id: exams.id })
    .from(exams)
    .innerJoin(candidates, eq(candidates.examId, exams.id))
    .where(eq(candidates.id, outboxMessages.candidateId))
    .for('share', { of: exams, skipLocked: true });
  return or(isNull(outboxMessages.candidateId), exists(unlockedExam));
}

async function claimMessages({ db, clock }: Dependencies): Promise<OutboxMessage[]> {
  const now = clock.now();
  const isUnlocked = or(isNull(outboxMessages.lockedUntil), lte(outboxMessages.lockedUntil, now));
  const dueMessages = db.$with('due_messages').as(
    db
      .select({ id: outboxMessages.id })
      .from(outboxMessages)
      .where(and(eq(outboxMessages.status, 'pending'), isUnlocked, hasNoLockedExam(db)))
      .orderBy(outboxMessages.createdAt)
      .limit(BATCH_SIZE)
      .for('update', { skipLocked: true }),
  );
  return db
    .with(dueMessages)
    .update(outboxMessages)
    .set({
      lockedUntil: addMilliseconds(now, LEASE_MS),
      attemptCount: sql`${outboxMessages.attemptCount} + 1`,
    })
    .where(inArray(outboxMessages.id, db.select().from(dueMessages)))
    .returning();
}

/** A notice retries with exponential backoff. An invitation or reminder fails at once. */
async function recordFailure(
  { db, clock }: Dependencies,
  message: OutboxMessage,
  error: MailError,
): Promise<void> {
  const shouldRetry =
    message.kind === 'notice' &&
    error.reason === 'server_unavailable' &&
    message.attemptCount < MAX_NOTICE_ATTEMPTS;
  const retryDelayMs = Math.min(2 ** message.attemptCount * SECOND_MS, HOUR_MS);
  await db
    .update(outboxMessages)
    .set({
      status: shouldRetry ? 'pending' : 'failed',
      failureReason: error.reason,
      lockedUntil: shouldRetry ? addMilliseconds(clock.now(), retryDelayMs) : null,
    })
    .where(eq(outboxMessages.id, message.id));
}

async function deliverMessage(dependencies: Dependencies, message: OutboxMessage): Promise<void> {
  const { db, mailer, logger } = dependencies;
  try {
    if (message.mail) {
      await mailer.sendMail(message.mail);
      await db.delete(outboxMessages).where(eq(outboxMessages.id, message.id));
    } else {
      await deliverCandidateMessage(dependencies, message);
    }
  } catch (error) {
    if (!(error instanceof MailError)) {
      throw error;
    }
    logger.warn({ err: error, messageId: message.id }, 'Mail delivery failed');
    await recordFailure(dependencies, message, error);
  }
}

/** Sends due messages in batches, until none is left or `signal` aborts. */
export async function sendOutboxMessages(
  dependencies: Dependencies,
  signal?: AbortSignal,
): Promise<void> {
  let messages: OutboxMessage[];
  do {
    messages = await claimMessages(dependencies);
    await Promise.all(messages.map(message => deliverMessage(dependencies, message)));
  } while (messages.length === BATCH_SIZE && !signal?.aborted);
}
