import { and, eq, gt, isNull } from 'drizzle-orm';
import type { Identity, RequestContext } from '../../context.js';
import { invitations, memberships, testCenters, users } from '../../db/schema/index.js';
import { UnauthorizedError } from '../../http/errors.js';
import { isActiveMember } from '../centers/centerAccess.js';
import type { CurrentUser } from './userSchemas.js';

/** Returns the name to record for an action: the address while the profile is incomplete. */
export function getActorName({ user }: Identity): string {
  return user.displayName || user.email;
}

function listMemberships({ db, user }: RequestContext): Promise<CurrentUser['memberships']> {
  return db
    .select({
      id: memberships.id,
      centerId: memberships.centerId,
      role: memberships.role,
      center: testCenters,
    })
    .from(memberships)
    .innerJoin(testCenters, isActiveMember(user.id))
    .orderBy(memberships.role, testCenters.name);
}

function listPendingInvitations({
  db,
  user,
  clock,
}: RequestContext): Promise<CurrentUser['invitations']> {
  return db
    .select({
      id: invitations.id,
      centerName: testCenters.name,
      role: invitations.role,
      expiresAt: invitations.expiresAt,
    })
    .from(invitations)
    .innerJoin(testCenters, eq(testCenters.id, invitations.centerId))
    .where(
      and(
        eq(invitations.email, user.email),
        eq(invitations.status, 'sent'),
        gt(invitations.expiresAt, clock.now()),
        isNull(testCenters.archivedAt),
      ),
    )
    .orderBy(invitations.expiresAt);
}

export async function getCurrentUser(context: RequestContext): Promise<CurrentUser> {
  const [row] = await context.db.select().from(users).where(eq(users.id, context.user.id));
  if (!row) {
    throw new UnauthorizedError('unauthenticated', 'This account was deleted.');
  }
  const { passwordHash, ...user } = row;
  return {
    ...user,
    hasPassword: passwordHash !== null,
    memberships: await listMemberships(context),
    invitations: await listPendingInvitations(context),
  };
}

export async function updateDisplayName(
  context: RequestContext,
  displayName: string,
): Promise<CurrentUser> {
  await context.db.update(users).set({ displayName }).where(eq(users.id, context.user.id));
  return getCurrentUser(context);
}
