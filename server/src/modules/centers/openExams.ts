import { and, eq, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../db/client.js';
import { examProducts, exams } from '../../db/schema/index.js';
import { ConflictError } from '../../http/errors.js';
import { formatExamDate } from '../../utils/time.js';
import { IS_OPEN_EXAM } from '../exams/examStatus.js';

/** Example: "IT Service Essentials on Tuesday 15 June 2027". */
export function formatExamName(exam: { title: string; startAt: Date }, timeZone: string): string {
  return `${exam.title} on ${formatExamDate(exam.startAt, timeZone)}`;
}

/** Throws an error that names the earliest open exam that matches `examCondition`. */
export async function assertNoOpenExam(
  tx: Transaction,
  resourceName: 'center' | 'venue' | 'room',
  examCondition: SQL,
  timeZone: string,
): Promise<void> {
  const [exam] = await tx
    .select({ id: exams.id, title: examProducts.title, startAt: exams.startAt })
    .from(exams)
    .innerJoin(examProducts, eq(examProducts.id, exams.productId))
    .where(and(examCondition, IS_OPEN_EXAM))
    .orderBy(exams.startAt)
    .limit(1);
  if (exam) {
    throw new ConflictError(
      `${resourceName}_in_use`,
      `${formatExamName(exam, timeZone)} needs this ${resourceName}. Cancel or close out that exam first.`,
      { examId: exam.id },
    );
  }
}
