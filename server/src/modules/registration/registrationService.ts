import { eq } from 'drizzle-orm';
import type { RequestContext } from '../../context.js';
import { runInTransaction, type Transaction } from '../../db/client.js';
import { getSingleRow } from '../../db/rows.js';
import { candidates, examEvents, outboxMessages } from '../../db/schema/index.js';
import { ConflictError } from '../../http/errors.js';
import { enqueueNotices } from '../../mail/outbox.js';
import { lockCandidate } from '../candidates/candidateAccess.js';
import type { RosterCandidate } from '../candidates/candidateSchemas.js';
import { listRoster } from '../candidates/rosterService.js';
import { getExamDescription } from '../exams/examDescription.js';
import { assertActionAllowed } from '../exams/examGuards.js';
import { getActorName } from '../users/userService.js';
import { redeemCandidateVoucher } from '../vouchers/voucherLifecycle.js';
import { createConfirmationMail } from './confirmationMail.js';
import type { CandidateDescription } from './registrationLookup.js';
import type { Registration, StaffRegistration } from './registrationSchemas.js';

interface RegistrationOrigin {
  now: Date;
  /** The staff member's name, or null when candidates register themselves. */
  actorName: string | null;
}

/** Returns `description` with the updated candidate. The caller must hold the exam's row lock. */
export async function storeRegistration(
  tx: Transaction,
  description: CandidateDescription,
  registration: Registration,
  { now, actorName }: RegistrationOrigin,
): Promise<CandidateDescription> {
  const candidate = getSingleRow(
    await tx
      .update(candidates)
      .set({ ...registration, registered: true, registeredAt: now })
      .where(eq(candidates.id, description.candidate.id))
      .returning(),
  );
  await redeemCandidateVoucher(tx, candidate.id);
  // A pending or failed invitation or reminder is obsolete once the candidate has registered.
  await tx.delete(outboxMessages).where(eq(outboxMessages.candidateId, candidate.id));
  await tx.insert(examEvents).values({
    examId: candidate.examId,
    type: 'candidate_registered',
    actorName,
    subjectName: candidate.name,
    createdAt: now,
  });

  const updatedDescription = { ...description, candidate };
  await enqueueNotices(tx, [createConfirmationMail(updatedDescription, now)]);
  return updatedDescription;
}

export function registerCandidateAsStaff(
  context: RequestContext,
  candidateId: string,
  registration: StaffRegistration,
): Promise<RosterCandidate> {
  return runInTransaction(context.db, async tx => {
    const access = await lockCandidate(tx, context, candidateId);
    const { candidate, exam } = access;
    const now = context.clock.now();
    assertActionAllowed('registerCandidates', access, now);
    if (candidate.registered) {
      throw new ConflictError('already_registered', `${candidate.name} is already registered.`);
    }

    const name = registration.name ?? candidate.name;
    const description = { ...(await getExamDescription(tx, exam.id)), candidate };
    const origin = { now, actorName: getActorName(context) };
    await storeRegistration(tx, description, { ...registration, name }, origin);
    return getSingleRow(await listRoster(tx, access, candidateId));
  });
}
