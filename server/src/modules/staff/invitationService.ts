import { and, eq, sql } from 'drizzle-orm';
import type { RequestContext } from '../../context.js';
import { runInTransaction, type Queryable } from '../../db/client.js';
import { getSingleRow } from '../../db/rows.js';
import { invitations, memberships, users } from '../../db/schema/index.js';
import { FieldConflictError } from '../../http/errors.js';
import type { Mail } from '../../mail/mailer.js';
import { addMilliseconds, DAY_MS } from '../../utils/time.js';
import { generateToken, hashToken } from '../../utils/tokens.js';
import { consumeMailQuota, refundMailQuota } from '../candidateMail/mailQuota.js';
import { getManagedCenter } from '../centers/centerAccess.js';
import { lockManagedCenter } from '../centers/centerLock.js';
import { getActorName } from '../users/userService.js';
import { getInvitationById, lockInvitation } from './invitationAccess.js';
import { createInvitationMail } from './invitationMail.js';
import { assertInvitationOpen } from './invitationStatus.js';
import type { Invitation, InvitationInput } from './staffSchemas.js';

const INVITATION_LIFETIME_MS = 7 * DAY_MS;

async function assertNotMember(db: Queryable, centerId: string, email: string): Promise<void> {
  const [member] = await db
    .select({ role: memberships.role })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(
      and(
        eq(memberships.centerId, centerId),
        eq(memberships.status, 'active'),
        eq(users.email, email),
      ),
    );
  if (member) {
    const message = `This person is already a ${member.role} at this center.`;
    throw new FieldConflictError('email', 'already_member', message);
  }
}

async function sendMailWithinQuota(
  { db, user, mailer }: RequestContext,
  centerId: string,
  mail: Mail,
): Promise<void> {
  const usage = { userId: user.id, centerId, mailCount: 1 };
  await runInTransaction(db, tx => consumeMailQuota(tx, usage));
  try {
    await mailer.sendMail(mail);
  } catch (error) {
    await refundMailQuota(db, usage);
    throw error;
  }
}

/** Replaces an unanswered invitation to the same address, whose link then stops working. */
function storeInvitation(
  { db, user }: RequestContext,
  row: typeof invitations.$inferInsert,
): Promise<Invitation> {
  return runInTransaction(db, async tx => {
    await lockManagedCenter(tx, row.centerId, user.id);
    await assertNotMember(tx, row.centerId, row.email);
    return getSingleRow(
      await tx
        .insert(invitations)
        .values(row)
        .onConflictDoUpdate({
          target: [invitations.email, invitations.centerId],
          targetWhere: sql`${invitations.status} = 'sent'`,
          set: row,
        })
        .returning(),
    );
  });
}

/** Sends the mail before it stores the invitation, so an SMTP failure changes nothing. */
export async function inviteStaff(
  context: RequestContext,
  centerId: string,
  { email, role }: InvitationInput,
): Promise<Invitation> {
  const { db, user, clock, config } = context;
  const center = await getManagedCenter(db, centerId, user.id);
  await assertNotMember(db, centerId, email);

  const token = generateToken();
  const row = {
    centerId,
    email,
    role,
    tokenHash: hashToken(token),
    invitedByName: getActorName(context),
    expiresAt: addMilliseconds(clock.now(), INVITATION_LIFETIME_MS),
  };
  const content = createInvitationMail(row, center, `${config.PUBLIC_URL}/join/${token}`);
  await sendMailWithinQuota(context, centerId, { ...content, to: email, replyTo: user.email });
  return storeInvitation(context, row);
}

export async function resendInvitation(
  context: RequestContext,
  invitationId: string,
): Promise<Invitation> {
  const invitation = await getInvitationById(context.db, invitationId);
  await getManagedCenter(context.db, invitation.centerId, context.user.id);
  assertInvitationOpen(invitation);
  return inviteStaff(context, invitation.centerId, invitation);
}

export function withdrawInvitation(
  { db, user }: RequestContext,
  invitationId: string,
): Promise<void> {
  return runInTransaction(db, async tx => {
    const invitation = await lockInvitation(tx, invitationId);
    await getManagedCenter(tx, invitation.centerId, user.id);
    assertInvitationOpen(invitation);
    await tx.delete(invitations).where(eq(invitations.id, invitationId));
  });
}
