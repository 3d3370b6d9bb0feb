import { and, eq, inArray } from 'drizzle-orm';
import type { Database, Queryable, Transaction } from '../../db/client.js';
import { exams } from '../../db/schema/index.js';
import { defineRateLimit } from '../../http/rateLimit.js';
import { DAY_MS } from '../../utils/time.js';
import { APPROVED_OR_LATER_STATUSES } from '../exams/examStatus.js';

const MAX_MAILS_PER_DAY = 600;

const mailLimit = defineRateLimit({
  name: 'unapproved_center_mail',
  maxCount: MAX_MAILS_PER_DAY,
  windowMs: DAY_MS,
  message: `Until this center has an approved exam, you can send ${MAX_MAILS_PER_DAY} invitations and reminders a day, including notices of a change.`,
});

interface MailSender {
  userId: string;
  centerId: string;
}

async function hasApprovedExam(db: Queryable, centerId: string): Promise<boolean> {
  const approvedExams = await db
    .select({ id: exams.id })
    .from(exams)
    .where(and(eq(exams.centerId, centerId), inArray(exams.status, APPROVED_OR_LATER_STATUSES)))
    .limit(1);
  return approvedExams.length > 0;
}

/**
 * Limits the mail from a center with no approved exam, since anyone can create a center. Throws
 * `RateLimitError` past the limit. Inside a transaction, pass that transaction as `db`.
 */
export async function consumeMailQuota(
  db: Database | Transaction,
  { userId, centerId, mailCount }: MailSender & { mailCount: number },
): Promise<void> {
  if (!(await hasApprovedExam(db, centerId))) {
    await mailLimit.consume(db, userId, mailCount);
  }
}

/** Restores the quota of one mail that was consumed but not sent. */
export async function refundMailQuota(
  db: Database | Transaction,
  { userId, centerId }: MailSender,
): Promise<void> {
  if (!(await hasApprovedExam(db, centerId))) {
    await mailLimit.refund(db, userId);
  }
}
