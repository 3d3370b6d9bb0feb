import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { RequestContext } from '../../context.js';
import { runInTransaction, type Queryable } from '../../db/client.js';
import { getSingleRow } from '../../db/rows.js';
import { exams, invitations, memberships, users, type StaffRole } from '../../db/schema/index.js';
import { NotFoundError } from '../../http/errors.js';
import { getManagedCenter } from '../centers/centerAccess.js';
import { lockManagedCenter } from '../centers/centerLock.js';
import { IS_OPEN_EXAM } from '../exams/examStatus.js';
import { applyExpiry } from './invitationStatus.js';
import { assertNotLastManager } from './lastManager.js';
import type { StaffList, StaffMember } from './staffSchemas.js';

function listMembers(db: Queryable, condition: SQL): Promise<StaffMember[]> {
  const openExamCount = db.$count(
    exams,
    and(
      eq(exams.proctorId, memberships.userId),
      eq(exams.centerId, memberships.centerId),
      IS_OPEN_EXAM,
    ),
  );
  return db
    .select({
      ...getTableColumns(memberships),
      displayName: users.displayName,
      email: users.email,
      openExamCount,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(condition)
    .orderBy(memberships.status, memberships.role, users.displayName, users.email);
}

export async function listStaff(
  { db, user, clock }: RequestContext,
  centerId: string,
): Promise<StaffList> {
  await getManagedCenter(db, centerId, user.id);
  const unansweredInvitations = await db
    .select()
    .from(invitations)
    .where(and(eq(invitations.centerId, centerId), eq(invitations.status, 'sent')))
    .orderBy(invitations.email);
  return {
    items: await listMembers(db, eq(memberships.centerId, centerId)),
    invitations: unansweredInvitations.map(invitation => applyExpiry(invitation, clock.now())),
  };
}

function updateMembership(
  { db, user }: RequestContext,
  membershipId: string,
  changes: { role?: StaffRole; status?: 'revoked' },
): Promise<StaffMember> {
  const isTargetMembership = eq(memberships.id, membershipId);
  return runInTransaction(db, async tx => {
    const [membership] = await tx.select().from(memberships).where(isTargetMembership);
    if (!membership) {
      throw new NotFoundError('staff member');
    }
    const center = await lockManagedCenter(tx, membership.centerId, user.id);
    if (changes.role !== 'manager') {
      await assertNotLastManager(tx, center, membership.userId);
    }

    await tx.update(memberships).set(changes).where(isTargetMembership);
    return getSingleRow(await listMembers(tx, isTargetMembership));
  });
}

export function changeRole(
  context: RequestContext,
  membershipId: string,
  role: StaffRole,
): Promise<StaffMember> {
  return updateMembership(context, membershipId, { role });
}

export function revokeMembership(
  context: RequestContext,
  membershipId: string,
): Promise<StaffMember> {
  return updateMembership(context, membershipId, { status: 'revoked' });
}
