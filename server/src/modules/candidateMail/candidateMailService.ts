import type { RequestContext } from '../../context.js';
import { runInTransaction, type Transaction } from '../../db/client.js';
import { NotFoundError } from '../../http/errors.js';
import type { RosterCandidate } from '../candidates/candidateSchemas.js';
import { listRoster } from '../candidates/rosterService.js';
import { lockExam, type ExamAccess } from '../exams/examAccess.js';
import { assertActionAllowed } from '../exams/examGuards.js';
import { recordExamEvent } from '../history/examEvents.js';
import type { QueuedMail } from './candidateMailSchemas.js';
import { enqueueCandidateMessages } from './candidateOutbox.js';
import { canRemindCandidate, createReminderError } from './reminderEligibility.js';

async function listRecipients(
  tx: Transaction,
  access: ExamAccess,
  candidateIds: string[] | undefined,
): Promise<RosterCandidate[]> {
  const roster = await listRoster(tx, access);
  if (!candidateIds) {
    return roster.filter(candidate => !candidate.registered);
  }
  const selectedIds = new Set(candidateIds);
  const recipients = roster.filter(candidate => selectedIds.has(candidate.id));
  if (recipients.length < selectedIds.size) {
    throw new NotFoundError('candidate');
  }
  return recipients;
}

export function sendReminders(
  context: RequestContext,
  examId: string,
  candidateIds: string[] | undefined,
): Promise<QueuedMail> {
  return runInTransaction(context.db, async tx => {
    const access = await lockExam(tx, context, examId);
    const recipients = await listRecipients(tx, access, candidateIds);
    const now = context.clock.now();
    assertActionAllowed('remind', access, now);

    const messages = recipients
      .filter(candidate => canRemindCandidate(candidate, now))
      .map(candidate => ({ candidateId: candidate.id, kind: 'reminder' as const }));
    const queuedCount = messages.length;
    if (queuedCount === 0) {
      throw createReminderError(recipients, now, access.center.timezone);
    }

    await enqueueCandidateMessages(tx, context, access.center.id, messages);
    await recordExamEvent(tx, context, { examId, type: 'reminders_sent', itemCount: queuedCount });
    return { queuedCount, skippedCount: recipients.length - queuedCount };
  });
}

export function retryFailedMail(
  context: RequestContext,
  examId: string,
  candidateIds: string[] | undefined,
): Promise<QueuedMail> {
  return runInTransaction(context.db, async tx => {
    const access = await lockExam(tx, context, examId);
    const recipients = await listRecipients(tx, access, candidateIds);
    assertActionAllowed('invite', access, context.clock.now());

    const messages = recipients.flatMap(({ id, delivery }) =>
      delivery?.status === 'failed' ? { candidateId: id, kind: delivery.kind } : [],
    );
    await enqueueCandidateMessages(tx, context, access.center.id, messages);
    return { queuedCount: messages.length, skippedCount: recipients.length - messages.length };
  });
}
