import { isDeepStrictEqual } from 'node:util';
import { and, eq } from 'drizzle-orm';
import type { RequestContext } from '../../context.js';
import type { Transaction } from '../../db/client.js';
import { candidates, outboxMessages, type Candidate } from '../../db/schema/index.js';
import { FieldConflictError } from '../../http/errors.js';
import { enqueueNotices } from '../../mail/outbox.js';
import { enqueueInvitations } from '../candidateMail/candidateOutbox.js';
import { consumeMailQuota } from '../candidateMail/mailQuota.js';
import { getExamDescription } from '../exams/examDescription.js';
import { assertActionAllowed, findDisabledReason } from '../exams/examGuards.js';
import { getRegistrationWindow } from '../exams/examPolicy.js';
import { recordExamEvent } from '../history/examEvents.js';
import { createConfirmationMail } from '../registration/confirmationMail.js';
import type { CandidateAccess } from './candidateAccess.js';
import type { CandidateCorrection } from './candidateEditSchemas.js';
import { generateRegistrationCode } from './registrationCode.js';

async function assertEmailUnused(tx: Transaction, { examId, email }: Candidate): Promise<void> {
  const [otherCandidate] = await tx
    .select({ name: candidates.name })
    .from(candidates)
    .where(and(eq(candidates.examId, examId), eq(candidates.email, email)));
  if (otherCandidate) {
    const message = `${otherCandidate.name} is already on this exam with this address.`;
    throw new FieldConflictError('email', 'duplicate_email', message);
  }
}

/** Invalidates the code that the previous address received, and clears that address's mail state. */
async function revokeInvitation(tx: Transaction, candidateId: string): Promise<void> {
  await tx
    .update(candidates)
    .set({
      registrationCode: generateRegistrationCode(),
      invitedAt: null,
      lastReminderAt: null,
      reminderCount: 0,
    })
    .where(eq(candidates.id, candidateId));
  await tx.delete(outboxMessages).where(eq(outboxMessages.candidateId, candidateId));
}

/**
 * A registered candidate gets the confirmation again. Any other gets an invitation, unless
 * registration has closed.
 */
async function enqueueMailToNewAddress(
  tx: Transaction,
  context: RequestContext,
  { exam, candidate }: CandidateAccess,
): Promise<void> {
  const now = context.clock.now();
  if (candidate.registered) {
    await consumeMailQuota(tx, { userId: context.user.id, centerId: exam.centerId, mailCount: 1 });
    const description = { ...(await getExamDescription(tx, exam.id)), candidate };
    await enqueueNotices(tx, [createConfirmationMail(description, now)]);
  } else if (!findDisabledReason(getRegistrationWindow(exam), now)) {
    await enqueueInvitations(tx, context, exam.centerId, [candidate.id]);
  }
}

export async function correctCandidate(
  tx: Transaction,
  context: RequestContext,
  access: CandidateAccess,
  correction: CandidateCorrection,
): Promise<void> {
  assertActionAllowed('editCandidates', access, context.clock.now());
  const candidate = { ...access.candidate, ...correction };
  if (isDeepStrictEqual(candidate, access.candidate)) {
    return;
  }
  if (candidate.email !== access.candidate.email) {
    await assertEmailUnused(tx, candidate);
    await revokeInvitation(tx, candidate.id);
    await enqueueMailToNewAddress(tx, context, { ...access, candidate });
  }
  await tx.update(candidates).set(correction).where(eq(candidates.id, candidate.id));
  await recordExamEvent(tx, context, {
    examId: candidate.examId,
    type: 'candidate_corrected',
    subjectName: candidate.name,
  });
}
