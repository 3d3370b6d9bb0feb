import { eq } from 'drizzle-orm';
import type { RequestContext } from '../../context.js';
import { runInTransaction, type Transaction } from '../../db/client.js';
import { invitations, memberships } from '../../db/schema/index.js';
import { ForbiddenError, NotFoundError } from '../../http/errors.js';
import { findInvitationByToken, getInvitationById, lockInvitation } from './invitationAccess.js';
import { applyExpiry, assertInvitationOpen } from './invitationStatus.js';
import type { ReceivedInvitation } from './staffSchemas.js';

function assertIsRecipient({ user }: RequestContext, invitation: ReceivedInvitation): void {
  if (invitation.email !== user.email) {
    throw new NotFoundError('invitation');
  }
}

export async function getInvitation(
  context: RequestContext,
  invitationId: string,
): Promise<ReceivedInvitation> {
  const invitation = await getInvitationById(context.db, invitationId);
  assertIsRecipient(context, invitation);
  return applyExpiry(invitation, context.clock.now());
}

/** The mail that holds `token` also states the invited address, so the error may name it. */
export async function getInvitationByToken(
  { db, user, clock }: RequestContext,
  token: string,
): Promise<ReceivedInvitation> {
  const invitation = await findInvitationByToken(db, token);
  if (!invitation) {
    throw new NotFoundError('invitation');
  }
  if (invitation.email !== user.email) {
    throw new ForbiddenError(
      'invitation_email_mismatch',
      `This invitation is for ${invitation.email}, but you're signed in as ${user.email}.`,
    );
  }
  return applyExpiry(invitation, clock.now());
}

async function closeInvitation(
  tx: Transaction,
  context: RequestContext,
  invitationId: string,
  status: 'accepted' | 'declined',
): Promise<ReceivedInvitation> {
  const invitation = await lockInvitation(tx, invitationId);
  assertIsRecipient(context, invitation);
  assertInvitationOpen(applyExpiry(invitation, context.clock.now()));

  await tx.update(invitations).set({ status }).where(eq(invitations.id, invitationId));
  return { ...invitation, status };
}

export function acceptInvitation(
  context: RequestContext,
  invitationId: string,
): Promise<ReceivedInvitation> {
  return runInTransaction(context.db, async tx => {
    const invitation = await closeInvitation(tx, context, invitationId, 'accepted');
    const { centerId, role } = invitation;
    await tx
      .insert(memberships)
      .values({ centerId, role, userId: context.user.id })
      .onConflictDoUpdate({
        target: [memberships.userId, memberships.centerId],
        set: { role, status: 'active' },
        setWhere: eq(memberships.status, 'revoked'),
      });
    return invitation;
  });
}

export function declineInvitation(
  context: RequestContext,
  invitationId: string,
): Promise<ReceivedInvitation> {
  return runInTransaction(context.db, tx => closeInvitation(tx, context, invitationId, 'declined'));
}
