import { and, eq, isNull, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/client.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import {
  memberships,
  testCenters,
  type StaffRole,
  type TestCenter,
} from '../../db/schema/index.js';
import { ForbiddenError, NotFoundError } from '../../http/errors.js';

export interface CenterAccess {
  center: TestCenter;
  role: StaffRole;
}

/** Builds the condition that joins `memberships` and `testCenters` for a current member. */
export function isActiveMember(userId: string | Placeholder): SQL | undefined {
  return and(
    eq(memberships.centerId, testCenters.id),
    eq(memberships.userId, userId),
    eq(memberships.status, 'active'),
    isNull(testCenters.archivedAt),
  );
}

const getCenterAccessQuery = definePreparedQuery(db =>
  db
    .select({ center: testCenters, role: memberships.role })
    .from(testCenters)
    .innerJoin(memberships, isActiveMember(sql.placeholder('userId')))
    .where(eq(testCenters.id, sql.placeholder('centerId')))
    .prepare('get_center_access'),
);

/** Throws `NotFoundError` unless the user is an active member of the center. */
export async function getCenterAccess(
  db: Queryable,
  centerId: string,
  userId: string,
): Promise<CenterAccess> {
  const [access] = await getCenterAccessQuery(db).execute({ centerId, userId });
  if (!access) {
    throw new NotFoundError('center');
  }
  return access;
}

/** Like `getCenterAccess`, and throws `ForbiddenError` unless the member is a manager. */
export async function getManagedCenter(
  db: Queryable,
  centerId: string,
  userId: string,
): Promise<TestCenter> {
  const { center, role } = await getCenterAccess(db, centerId, userId);
  if (role !== 'manager') {
    throw new ForbiddenError();
  }
  return center;
}
