import { and, eq, gte, inArray, notExists, or, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/client.js';
import { containsText } from '../../db/expressions.js';
import { candidates, examProducts, exams, vouchers } from '../../db/schema/index.js';
import { getLocalDate } from '../../utils/time.js';
import type { ExamAccess } from '../exams/examAccess.js';

const EXPIRY_WARNING_DAYS = 30;

/** Builds the condition for vouchers that can be assigned to a candidate of the exam. */
export function isAvailableForExam({ exam, center }: ExamAccess): SQL | undefined {
  return and(
    eq(vouchers.centerId, center.id),
    eq(vouchers.productId, exam.productId),
    eq(vouchers.state, 'not_scheduled'),
    gte(vouchers.expiresAt, getLocalDate(exam.startAt, center.timezone)),
  );
}

/** Builds the condition for unassigned vouchers that expire within 30 days of the date `today`. */
export function isExpiringSoon(today: string): SQL<boolean> {
  return sql`(${vouchers.state} = 'not_scheduled'
    and ${vouchers.expiresAt} between ${today} and ${today}::date + ${EXPIRY_WARNING_DAYS}::integer)`;
}

export function matchesVoucherSearch(
  db: Queryable,
  centerId: string,
  search: string | undefined,
): SQL | undefined {
  if (!search) {
    return undefined;
  }
  const productIds = db
    .select({ id: examProducts.id })
    .from(examProducts)
    .where(containsText(examProducts.title, search));
  const examIds = db.select({ id: exams.id }).from(exams).where(eq(exams.centerId, centerId));
  // With a join instead of the array, PostgreSQL matches the names of every center's candidates.
  const isCenterCandidate = sql`${candidates.examId} = any(array${examIds})`;
  const candidateIds = db
    .select({ id: candidates.id })
    .from(candidates)
    .where(and(isCenterCandidate, containsText(candidates.name, search)));
  return or(
    inArray(vouchers.productId, productIds),
    // Codes have no accents, and `unaccent` would dominate the cost of scanning a center's vouchers.
    sql`strpos(lower(${vouchers.code}), lower(${search})) > 0`,
    inArray(vouchers.candidateId, candidateIds),
  );
}

/** Builds a condition on `candidates`. */
export function hasNoVoucher(db: Queryable): SQL {
  return notExists(
    db.select({ id: vouchers.id }).from(vouchers).where(eq(vouchers.candidateId, candidates.id)),
  );
}
