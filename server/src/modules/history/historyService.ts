import { and, desc, eq, or } from 'drizzle-orm';
import type { RequestContext } from '../../context.js';
import type { Queryable } from '../../db/client.js';
import {
  attendanceUpdates,
  candidates,
  examEvents,
  type AttendanceRecord,
  type Exam,
} from '../../db/schema/index.js';
import { getExamAccess } from '../exams/examAccess.js';
import { assertActionAllowed } from '../exams/examGuards.js';
import { STARTED_OR_LATER_STATUSES } from '../exams/examStatus.js';
import { groupEvents, type HistoryEvent } from './groupEvents.js';
import type { HistoryEntry } from './historySchemas.js';

function toAttendanceEvent(update: AttendanceRecord, subjectName: string): HistoryEvent {
  const event = { actorName: update.recordedByName, attendance: update.attendance, subjectName };
  if (update.outcome === 'refused') {
    return { ...event, type: 'attendance_refused', createdAt: update.receivedAt };
  }
  const type = update.recordedBy ? 'attendance_marked' : 'attendance_corrected';
  return { ...event, type, createdAt: update.recordedAt };
}

/** Returns each author's latest mark for a candidate, so a corrected tap is not counted twice. */
async function listAttendanceEvents(db: Queryable, examId: string): Promise<HistoryEvent[]> {
  const { candidateId, recordedBy, outcome, errorCode, recordedAt } = attendanceUpdates;
  const distinctColumns = [candidates.seatNumber, recordedBy, outcome];
  const rows = await db
    .selectDistinctOn(distinctColumns, { update: attendanceUpdates, name: candidates.name })
    .from(attendanceUpdates)
    .innerJoin(candidates, and(eq(candidates.id, candidateId), eq(candidates.examId, examId)))
    .where(
      and(
        eq(attendanceUpdates.examId, examId),
        or(eq(outcome, 'applied'), eq(errorCode, 'exam_closed_out')),
      ),
    )
    .orderBy(...distinctColumns, desc(recordedAt));
  return rows.map(({ update, name }) => toAttendanceEvent(update, name));
}

/** The start is automatic, so it has no row in `exam_events`. */
function listStartEvents({ status, startAt }: Exam): HistoryEvent[] {
  const hasStarted = STARTED_OR_LATER_STATUSES.includes(status);
  return hasStarted ? [{ type: 'started', actorName: null, createdAt: startAt }] : [];
}

export async function listExamHistory(
  context: RequestContext,
  examId: string,
): Promise<HistoryEntry[]> {
  const { db, clock } = context;
  const access = await getExamAccess(context, examId);
  assertActionAllowed('viewHistory', access, clock.now());

  const events = [
    ...listStartEvents(access.exam),
    ...(await db
      .select()
      .from(examEvents)
      .where(eq(examEvents.examId, examId))
      .orderBy(examEvents.id)),
    ...(await listAttendanceEvents(db, examId)),
  ];
  return groupEvents(events, access.center.timezone).toReversed();
}
