import { and, eq, inArray, ne, notExists, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/client.js';
import { exams, memberships } from '../../db/schema/index.js';

/** Builds a column that is true when an open exam's proctor can no longer run it. */
export function selectNeedsProctor(db: Queryable): SQL<boolean> {
  const proctorMembership = db
    .select({ id: memberships.id })
    .from(memberships)
    .where(
      and(
        eq(memberships.userId, exams.proctorId),
        eq(memberships.centerId, exams.centerId),
        eq(memberships.status, 'active'),
        ne(memberships.role, 'trainer'),
      ),
    );
  const isOpen = inArray(exams.status, ['pending_approval', 'approved', 'started']);
  return sql<boolean>`${and(isOpen, notExists(proctorMembership))}`;
}
