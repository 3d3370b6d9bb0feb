import { and, eq, getTableColumns, isNull, type SQL } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../db/client.js';
import { invitations, testCenters } from '../../db/schema/index.js';
import { NotFoundError } from '../../http/errors.js';
import { hashToken } from '../../utils/tokens.js';
import { lockCenter } from '../centers/centerLock.js';
import type { ReceivedInvitation } from './staffSchemas.js';

async function findInvitation(
  db: Queryable,
  condition: SQL,
): Promise<ReceivedInvitation | undefined> {
  const [invitation] = await db
    .select({
      ...getTableColumns(invitations),
      centerName: testCenters.name,
      timezone: testCenters.timezone,
    })
    .from(invitations)
    .innerJoin(testCenters, eq(testCenters.id, invitations.centerId))
    .where(and(condition, isNull(testCenters.archivedAt)));
  return invitation;
}

export function findInvitationByToken(
  db: Queryable,
  token: string,
): Promise<ReceivedInvitation | undefined> {
  return findInvitation(db, eq(invitations.tokenHash, hashToken(token)));
}

/** Checks no permission, and returns the stored status. */
export async function getInvitationById(
  db: Queryable,
  invitationId: string,
): Promise<ReceivedInvitation> {
  const invitation = await findInvitation(db, eq(invitations.id, invitationId));
  if (!invitation) {
    throw new NotFoundError('invitation');
  }
  return invitation;
}

/** Like `getInvitationById`, after the center lock that serializes every invitation write. */
export async function lockInvitation(
  tx: Transaction,
  invitationId: string,
): Promise<ReceivedInvitation> {
  const { centerId } = await getInvitationById(tx, invitationId);
  await lockCenter(tx, centerId);
  return getInvitationById(tx, invitationId);
}
