import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import { exams, type Exam, type ExamStatus } from '../../db/schema/index.js';

/** An approved exam counts as started from `startAt`, whether or not that is stored yet. */
export function getEffectiveStatus(exam: Pick<Exam, 'status' | 'startAt'>, now: Date): ExamStatus {
  return exam.status === 'approved' && exam.startAt <= now ? 'started' : exam.status;
}

/** Builds the SQL condition for exams whose effective status is `started` but not stored yet. */
export function isDueToStart(now: Date | Placeholder): SQL {
  return sql`(${exams.status} = 'approved' and ${exams.startAt} <= ${now})`;
}
