import { and, eq, ne, or, sql } from 'drizzle-orm';
import type { RequestContext } from '../../context.js';
import type { Transaction } from '../../db/client.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import {
  examProducts,
  exams,
  memberships,
  testCenters,
  type Exam,
  type ExamProduct,
} from '../../db/schema/index.js';
import { NotFoundError } from '../../http/errors.js';
import { isActiveMember, type CenterAccess } from '../centers/centerAccess.js';
import { getEffectiveStatus } from './examStatus.js';

/** An exam that the viewer may see. `exam.status` is the effective status. */
export interface ExamAccess extends CenterAccess {
  exam: Exam;
  product: ExamProduct;
}

const getExamAccessQueries = definePreparedQuery(db => {
  const userId = sql.placeholder('userId');
  const query = db
    .select({ exam: exams, product: examProducts, center: testCenters, role: memberships.role })
    .from(exams)
    .innerJoin(examProducts, eq(examProducts.id, exams.productId))
    .innerJoin(testCenters, eq(testCenters.id, exams.centerId))
    .innerJoin(memberships, isActiveMember(userId))
    .where(
      and(
        eq(exams.id, sql.placeholder('examId')),
        or(ne(memberships.role, 'trainer'), eq(exams.trainerId, userId)),
      ),
    );
  // `for` mutates the builder, so the statement without a lock is prepared first.
  const withoutLock = query.prepare('get_exam_access');
  return { withoutLock, withLock: query.for('no key update', { of: exams }).prepare('lock_exam') };
});

function applyEffectiveStatus(row: ExamAccess | undefined, now: Date): ExamAccess {
  if (!row) {
    throw new NotFoundError('exam');
  }
  return { ...row, exam: { ...row.exam, status: getEffectiveStatus(row.exam, now) } };
}

/** Throws `NotFoundError` when the exam is outside the user's scope. */
export async function getExamAccess(
  { db, user, clock }: RequestContext,
  examId: string,
): Promise<ExamAccess> {
  const [row] = await getExamAccessQueries(db).withoutLock.execute({ examId, userId: user.id });
  return applyEffectiveStatus(row, clock.now());
}

/** Like `getExamAccess`, and also locks the exam's row and stores a start that is due. */
export async function lockExam(
  tx: Transaction,
  { user, clock }: RequestContext,
  examId: string,
): Promise<ExamAccess> {
  const [row] = await getExamAccessQueries(tx).withLock.execute({ examId, userId: user.id });
  const access = applyEffectiveStatus(row, clock.now());
  if (access.exam.status !== row?.exam.status) {
    await tx.update(exams).set({ status: access.exam.status }).where(eq(exams.id, examId));
  }
  return access;
}
