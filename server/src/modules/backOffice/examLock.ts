import { eq } from 'drizzle-orm';
import type { Queryable } from '../../db/client.js';
import { exams, type Exam, type ExamStatus } from '../../db/schema/index.js';
import { getEffectiveStatus } from '../exams/examStatus.js';

/** Locks an exam of any center, and throws unless its effective status is in `expectedStatuses`. */
export async function lockExamInStatus(
  db: Queryable,
  examId: string,
  expectedStatuses: readonly ExamStatus[],
  now: Date,
): Promise<Exam> {
  const [exam] = await db.select().from(exams).where(eq(exams.id, examId)).for('no key update');
  if (!exam) {
    throw new Error(`No exam has the id ${examId}`);
  }
  const status = getEffectiveStatus(exam, now);
  if (!expectedStatuses.includes(status)) {
    throw new Error(
      `Exam ${examId} has the status ${status}; expected ${expectedStatuses.join(' or ')}`,
    );
  }
  return exam;
}
