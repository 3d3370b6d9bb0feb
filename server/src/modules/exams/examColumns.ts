import { and, eq, ne, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/client.js';
import { exams, memberships } from '../../db/schema/index.js';
import { IS_OPEN_EXAM } from './examStatus.js';

/** Builds a column that is true when an open exam's proctor can no longer run it. */
export function selectNeedsProctor(db: Queryable): SQL<boolean> {
  // With `not exists` instead of a count, PostgreSQL hashes the memberships of every center.
  const membershipCount = db.$count(
    memberships,
    and(
      eq(memberships.userId, exams.proctorId),
      eq(memberships.centerId, exams.centerId),
      eq(memberships.status, 'active'),
      ne(memberships.role, 'trainer'),
    ),
  );
  return sql<boolean>`${and(IS_OPEN_EXAM, eq(membershipCount, 0))}`;
}
