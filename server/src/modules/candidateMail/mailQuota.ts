import { and, eq, inArray } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/client.js';
import { exams, type ExamStatus } from '../../db/schema/index.js';
import { defineRateLimit } from '../../http/rateLimit.js';
import { DAY_MS } from '../../utils/time.js';

const MAX_MAILS_PER_DAY = 600;
const APPROVED_STATUSES: ExamStatus[] = ['approved', 'started', 'closed_out', 'completed'];

const mailLimit = defineRateLimit({
  name: 'unapproved_center_mail',
  maxCount: MAX_MAILS_PER_DAY,
  windowMs: DAY_MS,
  message: `Until this center has an approved exam, you can send ${MAX_MAILS_PER_DAY} invitations and reminders a day.`,
});

interface MailUsage {
  userId: string;
  centerId: string;
  mailCount: number;
}

/**
 * Limits the mail from a center with no approved exam, since anyone can create a center. Throws
 * `RateLimitError` past the limit. Inside a transaction, pass that transaction as `db`.
 */
export async function consumeMailQuota(
  db: Database | Transaction,
  { userId, centerId, mailCount }: MailUsage,
): Promise<void> {
  const [approvedExam] = await db
    .select({ id: exams.id })
    .from(exams)
    .where(and(eq(exams.centerId, centerId), inArray(exams.status, APPROVED_STATUSES)))
    .limit(1);
  if (!approvedExam) {
    await mailLimit.consume(db, userId, mailCount);
  }
}
