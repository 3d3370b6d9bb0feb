import { inArray, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { exams, type Exam, type ExamStatus } from '../../db/schema/index.js';

/** The exam can still take place or is running, so it needs its room and its proctor. */
export const OPEN_STATUSES: ExamStatus[] = ['pending_approval', 'approved', 'started'];
export const CLOSED_OUT_STATUSES: ExamStatus[] = ['closed_out', 'completed'];
export const STARTED_OR_LATER_STATUSES: ExamStatus[] = ['started', ...CLOSED_OUT_STATUSES];
export const APPROVED_OR_LATER_STATUSES: ExamStatus[] = ['approved', ...STARTED_OR_LATER_STATUSES];

export const IS_OPEN_EXAM = inArray(exams.status, OPEN_STATUSES);

/** An approved exam counts as started from `startAt`, whether or not that is stored yet. */
export function getEffectiveStatus(exam: Pick<Exam, 'status' | 'startAt'>, now: Date): ExamStatus {
  return exam.status === 'approved' && exam.startAt <= now ? 'started' : exam.status;
}

/** Builds the SQL condition for exams whose effective status is `started` but not stored yet. */
export function isDueToStart(now: Date | Placeholder): SQL {
  return sql`(${exams.status} = 'approved' and ${exams.startAt} <= ${now})`;
}
